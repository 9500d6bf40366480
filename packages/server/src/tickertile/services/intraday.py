"""Intraday prices, read through from the feed and cached for a minute."""

import logging
import threading
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from tickertile.errors import FeedError
from tickertile.feed.client import Feed
from tickertile.services.ingestion.validation import keep_positive

logger = logging.getLogger(__name__)

CACHE_LIFETIME = timedelta(minutes=1)
# After a failure, charts do without the feed for this long instead of each waiting for a timeout.
FAILURE_BACKOFF = timedelta(seconds=10)


class IntradaySeries(NamedTuple):
    is_simulated: bool
    points: dict[int, float]  # Prices by epoch second.
    fetched_at: datetime


class IntradayCache:
    def __init__(self, feed: Feed | None) -> None:
        self._feed = feed
        self._lock = threading.Lock()
        # In order of `fetched_at`, so the expired entries are the first ones.
        self._entries: dict[tuple[str, int], IntradaySeries] = {}
        self._failed_at: datetime | None = None

    def get_series(
        self, symbols: Sequence[str], day_count: int, now: datetime
    ) -> dict[str, IntradaySeries]:
        """Return what the feed has for `symbols`, requesting the uncached ones in one batch."""
        with self._lock:
            self._evict_expired(now)
            cached = {symbol: self._entries.get((symbol, day_count)) for symbol in symbols}
        missing_symbols = [symbol for symbol, series in cached.items() if series is None]
        fetched = self._fetch_series(missing_symbols, day_count, now)
        with self._lock:
            self._entries.update(
                {(symbol, day_count): series for symbol, series in fetched.items()}
            )
        return {symbol: series for symbol, series in (cached | fetched).items() if series}

    def _evict_expired(self, now: datetime) -> None:
        for key, series in list(self._entries.items()):
            if now - series.fetched_at < CACHE_LIFETIME:
                return
            del self._entries[key]

    def _fetch_series(
        self, symbols: Sequence[str], day_count: int, now: datetime
    ) -> dict[str, IntradaySeries]:
        is_backing_off = self._failed_at and now - self._failed_at < FAILURE_BACKOFF
        if not symbols or self._feed is None or is_backing_off:
            return {}
        try:
            document = self._feed.fetch_intraday(symbols, day_count)
        except FeedError as error:
            logger.warning("Intraday prices are unavailable: %s", error.message)
            self._failed_at = now
            return {}
        points = {
            series.symbol: {
                time: price
                for time, price in zip(series.times, series.prices, strict=True)
                if keep_positive(price)
            }
            for series in document.series
        }
        return {
            symbol: IntradaySeries(document.is_simulated, points.get(symbol, {}), now)
            for symbol in symbols
        }
