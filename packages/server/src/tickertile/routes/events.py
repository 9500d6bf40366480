import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from tickertile.routes.dependencies import ContextDependency
from tickertile.schemas.base import ApiModel
from tickertile.services.events import Subscriber

router = APIRouter()


class Identification(ApiModel):
    """The client's optional message. The id is kept out of the URL, which proxies log."""

    install_id: UUID


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDependency) -> None:
    hub = context.event_hub
    with hub.subscribe() as subscriber:
        await websocket.accept()
        sender = asyncio.create_task(_send_events(websocket, subscriber))
        try:
            while (message := await websocket.receive())["type"] != "websocket.disconnect":
                with suppress(ValidationError):
                    identification = Identification.model_validate_json(message.get("text") or "")
                    hub.identify(subscriber, identification.install_id)
        finally:
            sender.cancel()


async def _send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for event in await subscriber.take_events():
                await websocket.send_text(event)
