"""Merging of partial listings into the stored ones."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime
from typing import Any

from tickertile.domain.currencies import to_major_unit
from tickertile.domain.exchanges import get_exchange
from tickertile.repositories import securities
from tickertile.repositories.securities import PER_SHARE_COLUMNS, PROFILE_COLUMNS, StoredListing
from tickertile.services.ingestion.batch import Batch, Listing, Quote
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.validation import (
    clean_text,
    get_quote_time,
    keep_currency,
    keep_finite,
    keep_non_negative,
    keep_positive,
)

Values = dict[str, Any]


def ingest_listings(context: IngestionContext, batch: Batch) -> None:
    listings = {listing.symbol: listing for listing in batch.listings}
    quotes = {quote.symbol: quote for quote in batch.quotes}
    changed_listings = []
    for symbol, stored in securities.load_listings(context.session, listings).items():
        changes = _list_changes(context, batch, stored, listings[symbol], quotes.get(symbol))
        if changes:
            changed_listings.append(replace(stored, **changes))
        if any(not name.endswith("_as_of") for name in changes):
            context.has_changed_catalog = True
            context.report.updated_security_count += symbol not in context.created_symbols
    securities.save_listings(context.session, changed_listings)


def _list_changes(
    context: IngestionContext,
    batch: Batch,
    stored: StoredListing,
    listing: Listing,
    quote: Quote | None,
) -> Values:
    """Return the columns of `stored` that the listing changes."""
    exchange = get_exchange(listing.symbol)
    profile = {name: clean_text(getattr(listing, name)) for name in PROFILE_COLUMNS}
    profile["currency"] = keep_currency(listing.currency)
    currency = profile["currency"] or stored.currency or exchange.currency

    # Numbers belong to the time of their price, which decides the splits that they reflect.
    priced_at = get_quote_time(context, quote) if quote else batch.as_of
    split_factor = context.get_split_factor(listing.symbol, exchange.get_local_date(priced_at))
    price = to_major_unit(quote.price, currency) if quote else None
    fundamentals = _read_fundamentals(listing, price)
    if split_factor != 1:
        _adjust_fundamentals(fundamentals, split_factor)

    fills_gaps_only = batch.fills_gaps_only
    changes = _merge_group(stored, profile, "profile_as_of", batch.as_of, fills_gaps_only)
    changes |= _merge_group(
        stored,
        fundamentals,
        "fundamentals_as_of",
        priced_at,
        fills_gaps_only,
        listing.cleared_fields,
    )
    market_cap = {"market_cap": keep_positive(listing.market_cap)}
    if merged := _merge_group(stored, market_cap, "market_cap_as_of", priced_at, fills_gaps_only):
        changes |= merged | {"market_cap_price": quote and quote.price / split_factor}
    return {name: value for name, value in changes.items() if value != getattr(stored, name)}


def _merge_group(
    stored: StoredListing,
    values: Values,
    as_of_column: str,
    as_of: datetime,
    fills_gaps_only: bool,
    cleared_fields: Iterable[str] = (),
) -> Values:
    """Return the values to write: all known ones if they are newer, else those that fill gaps."""
    known_values = {name: value for name, value in values.items() if value is not None}
    stored_as_of = getattr(stored, as_of_column)
    if fills_gaps_only or (stored_as_of and as_of < stored_as_of):
        return {
            name: value for name, value in known_values.items() if getattr(stored, name) is None
        }
    new_values = dict.fromkeys(cleared_fields) | known_values
    return new_values | {as_of_column: as_of} if new_values else {}


def _read_fundamentals(listing: Listing, price: float | None) -> Values:
    """Return per-share amounts, derived from the reported ratios where the listing lacks them."""

    def get_amount(amount: float | None, ratio: float | None) -> float | None:
        if keep_finite(amount) is None and price and ratio:
            return keep_finite(price / ratio) or None
        return keep_finite(amount)

    dividend = keep_non_negative(listing.dividend_per_share)
    if dividend is None and price and listing.dividend_yield_pct is not None:
        dividend = keep_non_negative(price * listing.dividend_yield_pct / 100)
    return {
        "eps_ttm": get_amount(listing.eps_ttm, listing.pe),
        "eps_ntm": get_amount(listing.eps_ntm, listing.pe_ntm),
        "sales_per_share": get_amount(listing.sales_per_share, listing.ps),
        "book_value_per_share": get_amount(listing.book_value_per_share, listing.pb),
        "dividend_per_share": dividend,
        "beta": keep_finite(listing.beta),
        "high52": keep_positive(listing.high52),
        "low52": keep_positive(listing.low52),
        "avg_volume30": keep_positive(listing.avg_volume30),
    }


def _adjust_fundamentals(fundamentals: Values, split_factor: float) -> None:
    for name in PER_SHARE_COLUMNS:
        if fundamentals[name] is not None:
            fundamentals[name] /= split_factor
    if fundamentals["avg_volume30"] is not None:
        fundamentals["avg_volume30"] *= split_factor
