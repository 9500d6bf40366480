"""The steps that copy the feed into the database. Each is one transaction, safe to repeat."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.domain.sectors import find_sector
from tickertile.errors import FeedError
from tickertile.feed.client import Feed
from tickertile.feed.contract import FeedDocument, FeedListing, FeedPrice, MarketsDocument
from tickertile.repositories import tasks
from tickertile.repositories.markets import find_market
from tickertile.services.ingestion import ingest_batch
from tickertile.services.ingestion.batch import (
    Batch,
    CloseSeries,
    Listing,
    Membership,
    Quote,
    Split,
)
from tickertile.services.ingestion.report import SIMULATED_OVER_REAL, IngestionReport
from tickertile.services.ingestion.validation import find_quote_problem

FEED_TASK_PREFIX = "feed:"
QUOTES_TASK = "feed:quotes"
CLOSES_TASK = "feed:closes"
EXCHANGE_RATES_TASK = "feed:exchange-rates"
MARKETS_TASK = "feed:markets"

LISTINGS_INTERVAL = timedelta(hours=1)
# Repeated requests reach back this far, to pick up late corrections.
OVERLAP = timedelta(days=7)


def get_listings_task(market_id: MarketId) -> str:
    return f"feed:listings:{market_id}"


def list_known_markets(document: MarketsDocument) -> list[MarketId]:
    if known_ids := [market_id for market_id in MarketId if market_id in document.market_ids]:
        return known_ids
    raise FeedError("GET /markets returned no known market id")


def are_listings_due(
    session: Session, market_id: MarketId, is_simulated: bool, now: datetime
) -> bool:
    """Return whether the stored listings are over an hour old, or from a simulated predecessor."""
    task = tasks.find_task(session, get_listings_task(market_id))
    market = find_market(session, market_id)
    if not (task and task.succeeded_at and market) or (market.is_simulated and not is_simulated):
        return True
    return now - task.succeeded_at >= LISTINGS_INTERVAL


def sync_listings(
    session: Session, feed: Feed, market_id: MarketId, now: datetime
) -> IngestionReport:
    document = feed.fetch_listings(market_id)
    if not document.listings:
        raise FeedError(f"GET /listings returned no members of {market_id}")
    quotes = [_to_quote(row.symbol, row.quote) for row in document.listings if row.quote]
    if document.index:
        quotes.append(_to_quote(get_index_symbol(market_id), document.index))
    batch = Batch(
        as_of=now,
        is_simulated=document.is_simulated,
        splits=_fetch_splits(feed, document, _get_split_start(session, now)),
        allows_currency_change=True,
        listings=[_to_listing(row) for row in document.listings],
        membership=Membership(
            market_id=market_id, symbols=[row.symbol for row in document.listings]
        ),
        quotes=quotes,
        confirmed_market_ids=[market_id],
    )
    report = ingest_batch(session, batch, now)
    tasks.record_success(session, get_listings_task(market_id), now)
    return report


def sync_closes(
    session: Session, feed: Feed, symbols: Sequence[str], since: date, now: datetime
) -> IngestionReport:
    document = feed.fetch_closes(symbols, since)
    all_series = [
        CloseSeries(
            symbol=row.symbol,
            dates=row.dates,
            prices=row.prices,
            adjusted_through=document.adjusted_through,
        )
        for row in document.series
    ]
    # Stored closes from a file can predate a split that the feed's closes already reflect.
    split_start = min(document.adjusted_through or since, since)
    splits = [
        split for split in _fetch_splits(feed, document, split_start) if split.symbol in symbols
    ]
    batch = Batch(
        as_of=now, is_simulated=document.is_simulated, close_series=all_series, splits=splits
    )
    report = ingest_batch(session, batch, now)
    received_symbols = {series.symbol for series in all_series if series.dates}.difference(
        row.key for row in report.skipped_rows if row.reason == SIMULATED_OVER_REAL
    )
    tasks.save_close_syncs(session, symbols, received_symbols, now.date())
    return report


def sync_quotes(session: Session, feed: Feed, now: datetime) -> IngestionReport:
    task = tasks.find_task(session, QUOTES_TASK)
    cursor = task.cursor if task else None
    market_ids = list_known_markets(feed.fetch_markets())
    document = feed.fetch_quotes(cursor)
    if cursor is None and not document.quotes:
        raise FeedError("GET /quotes returned no quotes")
    quotes = [_to_quote(row.symbol, row) for row in document.quotes]
    if quotes and all(find_quote_problem(quote, now) for quote in quotes):
        raise FeedError(f"GET /quotes has no valid quote: {find_quote_problem(quotes[0], now)}")
    batch = Batch(
        as_of=now,
        is_simulated=document.is_simulated,
        splits=_fetch_splits(feed, document, _get_split_start(session, now)),
        quotes=quotes,
        confirmed_market_ids=market_ids,
    )
    report = ingest_batch(session, batch, now)
    tasks.record_success(session, QUOTES_TASK, now, document.cursor)
    return report


def sync_exchange_rates(session: Session, feed: Feed, now: datetime) -> IngestionReport:
    document = feed.fetch_exchange_rates()
    rates = {code: rate for code, rate in document.units_per_usd.items() if rate}
    batch = Batch(as_of=now, is_simulated=document.is_simulated, units_per_usd=rates)
    report = ingest_batch(session, batch, now)
    tasks.record_success(session, EXCHANGE_RATES_TASK, now)
    return report


def _get_split_start(session: Session, now: datetime) -> date:
    """Return a date before which all of the feed's splits have been seen."""
    task = tasks.find_task(session, QUOTES_TASK)
    return ((task and task.succeeded_at) or now).date() - OVERLAP


def _fetch_splits(feed: Feed, prices: FeedDocument, since: date) -> list[Split]:
    """Fetch the splits. Doing so after `prices` means that none that they reflect is missed."""
    document = feed.fetch_splits(since)
    if document.is_simulated != prices.is_simulated:
        raise FeedError("The feed's documents disagree on isSimulated")
    return [Split(**dict(row)) for row in document.splits]


def _to_listing(row: FeedListing) -> Listing:
    values = row.model_dump(by_alias=False, exclude={"quote", "sector"})
    return Listing(**values, sector=find_sector(row.sector or ""))


def _to_quote(symbol: str, row: FeedPrice) -> Quote:
    return Quote(
        symbol=symbol,
        price=row.price,
        as_of=row.as_of,
        previous_close=row.previous_close,
        volume=row.volume,
    )
