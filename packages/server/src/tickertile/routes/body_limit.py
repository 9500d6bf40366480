"""A limit on request bodies. Starlette's own answers in plain text, not with an `ErrorBody`."""

from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            max_bytes = self._max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
            receive = _limit_body(scope, receive, max_bytes)
        await self._app(scope, receive, send)


def _limit_body(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    """Refuse a body by its declared length before reading it, or once a chunked one is too long."""
    declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
    byte_count = 0

    def check_size(size: int) -> None:
        if size > max_bytes:
            # FastAPI turns any other exception raised while it reads a body into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body is over {max_bytes} bytes"
            )

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        check_size(declared_byte_count)
        message = await receive()
        byte_count += len(message.get("body", b""))
        check_size(byte_count)
        return message

    return receive_within_limit
