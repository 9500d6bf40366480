"""Creation of securities, and the separation of simulated from real numbers.

A change between a simulated and a real price would be false, so each security's numbers have one
origin. Real numbers delete simulated ones; simulated numbers never replace real ones.
For the same reason, they have one currency.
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
from tickertile.services.ingestion.unreported_splits import (
    UNREPORTED_SPLIT,
    find_unreported_splits,
)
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

    # The reason for each symbol whose rows are skipped.
    refusals = dict.fromkeys(priced_symbols - origins.keys(), UNKNOWN_SYMBOL)
    if batch.is_simulated:
        real_symbols = (symbol for symbol, origin in origins.items() if origin is False)
        refusals |= dict.fromkeys(real_symbols, SIMULATED_OVER_REAL)
    claimed_symbols = {
        symbol
        for symbol in priced_symbols - refusals.keys()
        if origins[symbol] != batch.is_simulated
    }
    currency_conflicts = _find_currency_conflicts(context, batch, claimed_symbols | refusals.keys())
    split_symbols = find_unreported_splits(context, batch) - currency_conflicts.keys()
    refusals |= dict.fromkeys(split_symbols, UNREPORTED_SPLIT)
    if batch.allows_currency_change:
        claimed_symbols.update(currency_conflicts)
    else:
        refusals |= currency_conflicts
    if claimed_symbols:
        securities.reset_securities(context.session, claimed_symbols, batch.is_simulated)
        context.has_changed_catalog = True

    def keep_writable(kind: RowKind, rows: Sequence[Row]) -> list[Row]:
        for row in rows:
            if row.symbol in refusals:
                context.report.skip_row(kind, row.symbol, refusals[row.symbol])
        return [row for row in rows if row.symbol not in refusals]

    return replace(
        batch,
        listings=keep_writable("listing", batch.listings),
        quotes=keep_writable("quote", batch.quotes),
        close_series=keep_writable("close", [row for row in batch.close_series if row.dates]),
        splits=keep_writable("split", batch.splits),
    )


def _find_currency_conflicts(
    context: IngestionContext, batch: Batch, ignored_symbols: set[str]
) -> dict[str, str]:
    """Describe each listing whose currency differs from that of the security's stored numbers."""
    currencies = {
        row.symbol: row.currency
        for row in batch.listings
        if keep_currency(row.currency) and row.symbol not in ignored_symbols
    }
    conflicts = {}
    for symbol, stored in securities.load_listings(context.session, currencies).items():
        stored_currency = stored.currency or get_exchange(symbol).currency
        if stored.is_simulated is not None and currencies[symbol] != stored_currency:
            conflicts[symbol] = (
                f"its stored prices are in {stored_currency}, not {currencies[symbol]}"
            )
    return conflicts
