"""A limit on request bodies. Starlette's own answers in plain text, not with an `ErrorBody`."""

from collections.abc import Collection
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]) -> None:
        self._app = app
        self._exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request body is over {MAX_BODY_BYTES} bytes",
                )
            return message

        is_limited = scope["type"] == "http" and scope["path"] not in self._exempt_paths
        await self._app(scope, receive_within_limit if is_limited else receive, send)
