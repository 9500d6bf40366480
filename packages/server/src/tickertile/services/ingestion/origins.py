"""Creation of securities, and the separation of simulated from real numbers.

A change between a simulated and a real price would be false, so each security's numbers have one
origin. Real numbers delete simulated ones; simulated numbers never replace real ones.
Numbers in a new currency delete those in the old one, for the same reason.
"""

from collections.abc import Sequence
from dataclasses import replace
from operator import attrgetter
from typing import TypeVar

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.markets import MARKET_IDS_BY_INDEX_SYMBOL
from tickertile.repositories import securities
from tickertile.services.ingestion.batch import Batch, CloseSeries, Listing, Quote, Split
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.report import SIMULATED_OVER_REAL, UNKNOWN_SYMBOL, RowKind
from tickertile.services.ingestion.validation import keep_currency

Row = TypeVar("Row", Listing, Quote, CloseSeries, Split)

_get_numbers = attrgetter("market_cap", *securities.FUNDAMENTAL_COLUMNS)


def claim_securities(context: IngestionContext, batch: Batch) -> Batch:
    """Prepare the batch's securities for its numbers, and drop the rows that it may not write."""
    listed_symbols = {listing.symbol for listing in batch.listings}
    listed_symbols.update(batch.membership.symbols if batch.membership else ())
    priced_symbols = {quote.symbol for quote in batch.quotes}
    priced_symbols.update(series.symbol for series in batch.close_series if series.dates)
    priced_symbols.update(
        listing.symbol
        for listing in batch.listings
        if any(number is not None for number in _get_numbers(listing))
    )
    priced_symbols.update(split.symbol for split in batch.splits)
    origins = securities.load_origins(context.session, listed_symbols | priced_symbols)

    index_symbols = priced_symbols & MARKET_IDS_BY_INDEX_SYMBOL.keys()
    if new_symbols := (listed_symbols | index_symbols) - origins.keys():
        securities.create_securities(context.session, new_symbols)
        origins.update(dict.fromkeys(new_symbols))
        context.report.created_security_count = len(new_symbols - index_symbols)
        context.created_symbols = new_symbols
        context.has_changed_catalog = True

    writable_symbols = {
        symbol
        for symbol, is_simulated in origins.items()
        if not (batch.is_simulated and is_simulated is False)
    }
    redenominated_symbols = _find_currency_changes(context, batch)
    if claimed_symbols := [
        symbol
        for symbol in priced_symbols & writable_symbols
        if origins[symbol] != batch.is_simulated or symbol in redenominated_symbols
    ]:
        securities.reset_securities(context.session, claimed_symbols, batch.is_simulated)
        context.has_changed_catalog = True

    def keep_writable(kind: RowKind, rows: Sequence[Row]) -> list[Row]:
        for row in rows:
            if row.symbol not in writable_symbols:
                reason = SIMULATED_OVER_REAL if row.symbol in origins else UNKNOWN_SYMBOL
                context.report.skip_row(kind, row.symbol, reason)
        return [row for row in rows if row.symbol in writable_symbols]

    return replace(
        batch,
        listings=keep_writable("listing", batch.listings),
        quotes=keep_writable("quote", batch.quotes),
        close_series=keep_writable("close", [row for row in batch.close_series if row.dates]),
        splits=keep_writable("split", batch.splits),
    )


def _find_currency_changes(context: IngestionContext, batch: Batch) -> set[str]:
    currencies = {row.symbol: row.currency for row in batch.listings if keep_currency(row.currency)}
    if batch.fills_gaps_only or not currencies:
        return set()
    return {
        symbol
        for symbol, stored in securities.load_listings(context.session, currencies).items()
        if currencies[symbol] != (stored.currency or get_exchange(symbol).currency)
        and batch.as_of >= (stored.profile_as_of or batch.as_of)
    }
