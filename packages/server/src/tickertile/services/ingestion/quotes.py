from collections.abc import Sequence
from datetime import date
from operator import attrgetter

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.price_changes import PriceChange
from tickertile.domain.time_frames import TimeFrame
from tickertile.repositories.closes import CloseRecord, add_missing_closes
from tickertile.repositories.quotes import LatestQuote, load_latest_quotes, save_quotes
from tickertile.services.ingestion.batch import Quote
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.validation import (
    get_quote_time,
    keep_finite,
    keep_non_negative,
    keep_positive,
)

ImpliedCloses = dict[tuple[str, date], CloseRecord]


def ingest_quotes(
    context: IngestionContext,
    quotes: Sequence[Quote],
    *,
    reports_outdated: bool = True,
    is_date_assumed: bool = False,
) -> list[PriceChange]:
    """Store the newest quote of each symbol, and return all accepted quotes in time order."""
    latest_quotes = load_latest_quotes(context.session, {quote.symbol for quote in quotes})
    implied_closes: ImpliedCloses = {}
    price_changes = []
    for quote in sorted((_read_quote(context, row) for row in quotes), key=attrgetter("as_of")):
        symbol = quote.symbol
        previous = latest_quotes.get(symbol)
        if previous and quote.as_of < previous.as_of:
            if reports_outdated:
                context.report.skip_row("quote", symbol, "the stored quote is newer")
            continue
        if previous and previous.trading_date == quote.trading_date and not is_date_assumed:
            quote = _complete_quote(quote, previous)
        if quote == previous:
            continue
        _imply_closes(context, implied_closes, quote, previous, is_date_assumed)
        latest_quotes[symbol] = quote
        previous_price = previous.price if previous else None
        price_changes.append(PriceChange(symbol, previous_price, quote.price, quote.as_of))

    if implied_closes:
        add_missing_closes(context.session, implied_closes.values())
    if changed_quotes := {row.symbol: latest_quotes[row.symbol] for row in price_changes}:
        save_quotes(context.session, changed_quotes.values(), context.data_version)
    context.report.quote_count += len(price_changes)
    return price_changes


def _read_quote(context: IngestionContext, quote: Quote) -> LatestQuote:
    """Return the quote with its trading date, adjusted for all known splits."""
    exchange = get_exchange(quote.symbol)
    as_of = get_quote_time(context, quote)
    split_factor = context.get_split_factor(quote.symbol, exchange.get_local_date(as_of))
    previous_close = keep_positive(quote.previous_close)
    volume = keep_non_negative(quote.volume)
    change_pcts = None
    if quote.change_pcts:
        change_pcts = [_keep_change(quote.change_pcts.get(frame)) for frame in TimeFrame]
        day_change_pct = _keep_change(quote.change_pcts.get(TimeFrame.ONE_DAY))
        if previous_close is None and day_change_pct is not None:
            previous_close = keep_positive(quote.price / (1 + day_change_pct / 100))
    return LatestQuote(
        symbol=quote.symbol,
        price=quote.price / split_factor,
        previous_close=previous_close and previous_close / split_factor,
        volume=volume and volume * split_factor,
        as_of=as_of,
        trading_date=context.calendar.get_latest_session(exchange, as_of).trading_date,
        reported_change_pcts=change_pcts,
    )


def _keep_change(change_pct: float | None) -> float | None:
    return keep_finite(float(change_pct)) if change_pct is not None and change_pct > -100 else None


def _complete_quote(quote: LatestQuote, previous: LatestQuote) -> LatestQuote:
    """Fill the gaps of `quote` from an earlier quote of the same trading day."""
    if quote.previous_close is None:
        quote = quote._replace(previous_close=previous.previous_close)
    if quote.volume is None:
        quote = quote._replace(volume=previous.volume)
    if quote.reported_change_pcts is None and quote.price == previous.price:
        quote = quote._replace(reported_change_pcts=previous.reported_change_pcts)
    return quote


def _imply_closes(
    context: IngestionContext,
    closes: ImpliedCloses,
    quote: LatestQuote,
    previous: LatestQuote | None,
    is_date_assumed: bool,
) -> None:
    """Add the closes that a day's first quote implies. They never replace a stored close.

    With `is_date_assumed`, the quote's previous close only corrects the last price of the day
    before. On its own it would become the baseline of prices from other sources.
    """
    if previous and previous.trading_date == quote.trading_date:
        return
    symbol, exchange = quote.symbol, get_exchange(quote.symbol)
    context.symbols_with_outdated_baselines.add(symbol)
    if previous:
        day = previous.trading_date
        closes[symbol, day] = (symbol, day, exchange.get_local_date(previous.as_of), previous.price)
    if quote.previous_close:
        day = context.calendar.get_previous_trading_date(exchange, quote.trading_date)
        adjusted_through = exchange.get_local_date(quote.as_of)
        if not is_date_assumed or (symbol, day) in closes:
            closes[symbol, day] = (symbol, day, adjusted_through, quote.previous_close)
