"""Live announcements to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import orjson
import psycopg

from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.repositories.events import listen_for_notifications
from tickertile.services.market_store import MarketStore

logger = logging.getLogger(__name__)

REFRESH_INTERVAL_SECONDS = 1
NOTIFICATION_EVENT = orjson.dumps({"type": "notification"}).decode()


class Subscriber:
    """One socket's unsent events. Repeats merge, so a slow reader takes bounded memory."""

    def __init__(self) -> None:
        self.install_id: UUID | None = None
        self._events: dict[str, None] = {}
        self._has_events = asyncio.Event()

    def add_event(self, event: str) -> None:
        self._events[event] = None
        self._has_events.set()

    async def take_events(self) -> list[str]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._events = list(self._events), {}
        return events


class EventHub:
    def __init__(self) -> None:
        self._subscribers: dict[UUID | None, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self._subscribers[None].add(subscriber)
        try:
            yield subscriber
        finally:
            self._remove(subscriber)

    def identify(self, subscriber: Subscriber, install_id: UUID) -> None:
        self._remove(subscriber)
        subscriber.install_id = install_id
        self._subscribers[install_id].add(subscriber)

    def announce_market(self, market_id: MarketId) -> None:
        event = orjson.dumps({"type": "market", "marketId": market_id}).decode()
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.add_event(event)

    def announce_notification(self, install_id: UUID) -> None:
        for subscriber in self._subscribers.get(install_id, ()):
            subscriber.add_event(NOTIFICATION_EVENT)

    def _remove(self, subscriber: Subscriber) -> None:
        self._subscribers[subscriber.install_id].remove(subscriber)
        if not self._subscribers[subscriber.install_id]:
            del self._subscribers[subscriber.install_id]


class MarketWatcher:
    """Keeps the store current, and announces each market that changed."""

    def __init__(self, store: MarketStore, hub: EventHub) -> None:
        self._store = store
        self._hub = hub
        self._versions: dict[MarketId, object] = {}
        self._is_failing = False

    async def refresh(self) -> None:
        try:
            data = await asyncio.to_thread(self._store.refresh)
        except Exception:
            if not self._is_failing:
                logger.exception("Cannot load the market data; serving the last version")
            self._is_failing = True
            return
        self._is_failing = False
        for market_id, view in data.markets.items():
            if self._versions.get(market_id) is not view.version:
                self._versions[market_id] = view.version
                self._hub.announce_market(market_id)

    async def run(self) -> None:
        while True:
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
            await self.refresh()


async def relay_notifications(database: Database, hub: EventHub) -> None:
    """Pass the worker's announcements on to the sockets, reconnecting after a database outage."""
    while True:
        try:
            async for install_id in listen_for_notifications(database.engine):
                hub.announce_notification(install_id)
        except psycopg.Error as error:
            logger.debug("Cannot listen for notifications: %s", error)
        await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
