"""The jobs that poll the feed. With several workers, one runs each job and the others skip it."""

import logging
from collections import defaultdict, deque
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.orm import Session

from tickertile.clock import Clock
from tickertile.database import Database
from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.errors import TickertileError
from tickertile.feed.client import Feed
from tickertile.repositories import tasks
from tickertile.repositories.locks import try_lock
from tickertile.repositories.markets import load_members
from tickertile.services import feed_sync
from tickertile.services.ingestion.report import UNKNOWN_SYMBOL, IngestionReport

logger = logging.getLogger(__name__)

CLOSES_BATCH_SIZE = 100
# This many failed batches in a row mean that the feed is down, not that some symbols are bad.
MAX_CONSECUTIVE_FAILURE_COUNT = 20
# Ten years, and room for a baseline that precedes the start of the longest time frame.
CLOSES_HISTORY = timedelta(days=3760)


@dataclass(frozen=True)
class FeedJobs:
    database: Database
    feed: Feed
    clock: Clock

    def poll_quotes(self) -> None:
        with self._begin_task(feed_sync.QUOTES_TASK) as session:
            if try_lock(session, feed_sync.QUOTES_TASK):
                _log_skipped_rows(feed_sync.sync_quotes(session, self.feed, self.clock()))

    def poll_exchange_rates(self) -> None:
        with self._begin_task(feed_sync.EXCHANGE_RATES_TASK) as session:
            if try_lock(session, feed_sync.EXCHANGE_RATES_TASK):
                _log_skipped_rows(feed_sync.sync_exchange_rates(session, self.feed, self.clock()))

    def sync_catalog(self) -> None:
        """Load the listings and closes that are due, the S&P 500's first."""
        with self._begin_task(feed_sync.MARKETS_TASK) as session:
            if not try_lock(session, feed_sync.MARKETS_TASK):
                return
            document = self.feed.fetch_markets()
            market_ids = feed_sync.list_known_markets(document)
            self._record_markets(market_ids)
            has_all_closes = True
            for group in (market_ids[:1], market_ids[1:]):
                self._sync_listings(group, document.is_simulated)
                has_all_closes &= self._sync_closes(group)
            if has_all_closes:
                tasks.record_success(session, feed_sync.CLOSES_TASK, self.clock())

    def _record_markets(self, market_ids: list[MarketId]) -> None:
        unlisted_ids = set(MarketId).difference(market_ids)
        with self.database.begin() as session:
            tasks.delete_tasks(session, map(feed_sync.get_listings_task, unlisted_ids))
            tasks.record_success(session, feed_sync.MARKETS_TASK, self.clock())

    def _sync_listings(self, market_ids: list[MarketId], is_simulated: bool) -> None:
        for market_id in market_ids:
            name, now = feed_sync.get_listings_task(market_id), self.clock()
            with self._begin_task(name) as session:
                if feed_sync.are_listings_due(session, market_id, is_simulated, now):
                    _log_skipped_rows(feed_sync.sync_listings(session, self.feed, market_id, now))
                    logger.info("Loaded the listings of %s", market_id)

    def _sync_closes(self, market_ids: list[MarketId]) -> bool:
        """Return whether all batches were stored.

        A failed batch is retried in halves after the others, so one symbol holds back no other.
        """
        batches = deque(self._plan_close_batches(market_ids))
        has_failed, consecutive_failure_count = False, 0
        while batches and consecutive_failure_count < MAX_CONSECUTIVE_FAILURE_COUNT:
            symbols, since = batches.popleft()
            if self._try_close_batch(symbols, since):
                consecutive_failure_count = 0
                continue
            has_failed, consecutive_failure_count = True, consecutive_failure_count + 1
            if middle := len(symbols) // 2:
                batches.extend([(symbols[:middle], since), (symbols[middle:], since)])
        return not has_failed

    def _try_close_batch(self, symbols: list[str], since: date) -> bool:
        with self._begin_task(feed_sync.CLOSES_TASK) as session:
            _log_skipped_rows(
                feed_sync.sync_closes(session, self.feed, symbols, since, self.clock())
            )
            return True
        return False

    def _plan_close_batches(self, market_ids: list[MarketId]) -> Iterator[tuple[list[str], date]]:
        """Yield the symbols not requested today, with their start dates, small markets first."""
        with self.database.begin() as session:
            members, syncs = load_members(session), tasks.load_close_syncs(session)
        today = self.clock().date()
        symbols_by_start: dict[date, list[str]] = defaultdict(list)
        for market_id in sorted(members.keys() & market_ids, key=lambda key: len(members[key])):
            for symbol in (get_index_symbol(market_id), *members[market_id]):
                requested_on, received_on = syncs.get(symbol, (None, None))
                if requested_on != today:
                    start = (
                        received_on - feed_sync.OVERLAP if received_on else today - CLOSES_HISTORY
                    )
                    symbols_by_start[start].append(symbol)
                    syncs[symbol] = (today, received_on)
        for start, symbols in symbols_by_start.items():
            for offset in range(0, len(symbols), CLOSES_BATCH_SIZE):
                yield symbols[offset : offset + CLOSES_BATCH_SIZE], start

    @contextmanager
    def _begin_task(self, name: str) -> Iterator[Session]:
        """Open a transaction. An expected failure rolls it back and is recorded for `/health`."""
        try:
            with self.database.begin() as session:
                yield session
        except TickertileError as error:
            logger.warning("%s failed: %s", name, error.message)
            with self.database.begin() as session:
                tasks.record_failure(session, name, error.message)


def _log_skipped_rows(report: IngestionReport) -> None:
    # A feed may well cover symbols that belong to no market.
    if rows := [row for row in report.skipped_rows if row.reason != UNKNOWN_SYMBOL]:
        logger.info("Skipped %d feed rows. The first is %s of %s: %s", len(rows), *rows[0])
