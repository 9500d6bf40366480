"""Ways for the feed to fail on request."""

import asyncio
from enum import StrEnum

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, JSONResponse
from starlette.middleware.base import RequestResponseEndpoint

CONTROL_PREFIX = "/control"

# The fields of all documents of the contract, so that it parses as any of them.
_EMPTY_DOCUMENT: dict[str, object] = {
    "isSimulated": True,
    "marketIds": [],
    "listings": [],
    "cursor": "empty",
    "quotes": [],
    "splits": [],
    "unitsPerUsd": {},
    "adjustedThrough": None,
    "series": [],
}


class Fault(StrEnum):
    HANG = "hang"
    GARBAGE = "garbage"
    EMPTY = "empty"
    ERROR = "error"


class FaultInjector:
    def __init__(self) -> None:
        self._fault: Fault | None = None
        self._fault_changed = asyncio.Event()

    def set_fault(self, fault: Fault | None) -> None:
        self._fault = fault
        self._fault_changed.set()
        self._fault_changed = asyncio.Event()

    async def handle_request(
        self, request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        if request.url.path.startswith(CONTROL_PREFIX):
            return await call_next(request)
        while self._fault is Fault.HANG:
            await self._fault_changed.wait()
        match self._fault:
            case Fault.GARBAGE:
                return HTMLResponse("<html><body>Down for maintenance</body></html>")
            case Fault.EMPTY:
                return JSONResponse(_EMPTY_DOCUMENT)
            case Fault.ERROR:
                return JSONResponse({"detail": "Injected fault"}, status_code=503)
        return await call_next(request)
