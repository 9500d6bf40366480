"""Messages from any process to all API processes, through PostgreSQL's NOTIFY."""

from collections.abc import AsyncIterator, Iterable
from uuid import UUID

from psycopg import AsyncConnection
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from tickertile.database import CONNECT_TIMEOUT_SECONDS

_CHANNEL = "notifications"


def announce_notifications(session: Session, install_ids: Iterable[UUID]) -> None:
    """Tell the connected ones among `install_ids`, on commit, that they have notifications."""
    session.execute(
        text("SELECT count(pg_notify(:channel, id::text)) FROM unnest(CAST(:ids AS uuid[])) AS id"),
        {"channel": _CHANNEL, "ids": list(install_ids)},
    )


async def listen_for_notifications(engine: Engine) -> AsyncIterator[UUID]:
    """Yield each announced install id, until the connection fails."""
    url = engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    async with await AsyncConnection.connect(
        url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        await connection.execute(f"LISTEN {_CHANNEL}")
        async for message in connection.notifies():
            yield UUID(message.payload)
