import heapq
from collections.abc import Iterator
from datetime import date, timedelta

from tickertile.domain.exchanges import get_exchange
from tickertile.repositories.closes import CloseRecord, save_closes
from tickertile.services.ingestion.batch import Batch, CloseSeries, Quote
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.validation import EARLIEST_DATE, MAX_AMOUNT, MIN_AMOUNT

# From the Thursday before Easter to the Tuesday after it.
LONGEST_WEEKEND = timedelta(days=5)


def ingest_closes(context: IngestionContext, batch: Batch) -> list[Quote]:
    """Store the closes, and return the last one of each symbol as a quote."""
    closing_quotes = []

    def iterate_closes() -> Iterator[CloseRecord]:
        for symbol, series in {series.symbol: series for series in batch.close_series}.items():
            closes = _read_closes(context, series)
            if not closes:
                continue
            yield from closes.values()
            closing_quotes.append(_build_closing_quote(context, symbol, closes))
            context.symbols_with_outdated_baselines.add(symbol)

    context.report.close_count = save_closes(
        context.session, iterate_closes(), keeps_newer=batch.keeps_newer_closes
    )
    return closing_quotes


def _build_closing_quote(
    context: IngestionContext, symbol: str, closes: dict[date, CloseRecord]
) -> Quote:
    """Return the last close as it was traded."""
    last_date, *earlier_dates = heapq.nlargest(2, closes)
    split_factor = context.get_split_factor(symbol, last_date)
    previous_date = context.calendar.get_previous_trading_date(get_exchange(symbol), last_date)
    previous_close = None
    # A short gap before the last close is a holiday that the stored calendar does not reach.
    if earlier_dates and last_date - LONGEST_WEEKEND <= earlier_dates[0] < previous_date:
        previous_close = closes[earlier_dates[0]][-1] * split_factor
    price = closes[last_date][-1] * split_factor
    return Quote(symbol=symbol, price=price, previous_close=previous_close, as_of=last_date)


def _read_closes(context: IngestionContext, series: CloseSeries) -> dict[date, CloseRecord]:
    """Return the valid closes of `series`, adjusted for all known splits."""
    symbol = series.symbol
    last_session = context.calendar.get_latest_finished_session(get_exchange(symbol), context.now)
    # A source cannot have applied a split that has not happened yet.
    source_adjusted_through = min(
        series.adjusted_through or EARLIEST_DATE, get_exchange(symbol).get_local_date(context.now)
    )
    closes = {}
    for day, price in zip(series.dates, series.prices, strict=True):
        if not MIN_AMOUNT <= price <= MAX_AMOUNT:
            reason = f"price {price} on {day} is not a positive finite number"
            context.report.skip_row("close", symbol, reason)
        elif not EARLIEST_DATE <= day <= last_session.trading_date:
            context.report.skip_row("close", symbol, f"{day} is not a finished trading day")
        else:
            adjusted_through = max(day, source_adjusted_through)
            split_factor = context.get_split_factor(symbol, adjusted_through)
            closes[day] = (symbol, day, adjusted_through, price / split_factor)
    return closes
