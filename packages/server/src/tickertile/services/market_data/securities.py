"""A security's current values, and the formulas for its changes and ratios."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any

from tickertile.domain.currencies import get_major_currency, to_major_unit
from tickertile.domain.time_frames import TimeFrame
from tickertile.repositories.quotes import StoredQuote
from tickertile.services.market_data.catalog import Profile

TIME_FRAMES = tuple(TimeFrame)
_NO_VALUES = (None,) * len(TIME_FRAMES)

# A `Snapshot` as JSON data. Building and encoding a dict takes a fraction of a model's time.
SnapshotRow = dict[str, Any]


@dataclass(slots=True)
class Security:
    profile: Profile
    quote: StoredQuote | None
    changes: dict[TimeFrame, float | None]  # In percent.

    @property
    def symbol(self) -> str:
        return self.profile.symbol

    @property
    def short_name(self) -> str:
        return self.profile.short_name

    @property
    def local_name(self) -> str | None:
        return self.profile.listing.local_name

    @property
    def price(self) -> float | None:
        return self.quote.price if self.quote else None

    @property
    def volume(self) -> float | None:
        return self.quote.volume if self.quote else None

    @property
    def trading_date(self) -> date | None:
        return self.quote.trading_date if self.quote else None

    @property
    def market_cap(self) -> float | None:
        """The reported cap, scaled by the price's move since the report."""
        listing = self.profile.listing
        if listing.market_cap and listing.market_cap_price and self.quote:
            return listing.market_cap * (self.quote.price / listing.market_cap_price)
        return listing.market_cap


def build_security(profile: Profile, quote: StoredQuote | None) -> Security:
    if quote is None:
        return Security(profile, None, dict.fromkeys(TIME_FRAMES))
    changes = {
        frame: round_change(100 * (quote.price / baseline - 1)) if baseline else None
        for frame, baseline in zip(TIME_FRAMES, list_baselines(quote), strict=True)
    }
    return Security(profile, quote, changes)


def list_baselines(quote: StoredQuote) -> list[float | None]:
    """Return the price that each time frame is measured from, in the order of `TimeFrame`.

    What the source reported with the quote wins over a stored close, which can be days early.
    """
    previous_close, *other_baselines = quote.baselines or _NO_VALUES
    baselines = [quote.previous_close or previous_close, *other_baselines]
    for index, change in enumerate(quote.reported_change_pcts or ()):
        if change is not None:
            baselines[index] = quote.price / (1 + change / 100)
    return baselines


def round_change(change_pct: float) -> float:
    """Round to three decimals, several times faster than `round(change_pct, 3)` does."""
    return round(change_pct * 1000) / 1000


def convert_to_usd(
    amount: float, currency: str, units_per_usd: Mapping[str, float]
) -> float | None:
    rate = 1 if currency == "USD" else units_per_usd.get(get_major_currency(currency))
    return amount / rate if rate else None


def build_snapshot_row(
    security: Security,
    time_frame: TimeFrame,
    class_counts: Mapping[str, int],
    units_per_usd: Mapping[str, float],
) -> SnapshotRow:
    profile, quote, listing = security.profile, security.quote, security.profile.listing
    market_cap = market_cap_usd = None
    if whole_market_cap := security.market_cap:
        market_cap = whole_market_cap / class_counts.get(profile.symbol, 1)
        market_cap_usd = convert_to_usd(market_cap, profile.currency, units_per_usd)
    price = to_major_unit(quote.price, profile.currency) if quote else None
    dividend = listing.dividend_per_share
    high52, low52 = _get_price_range(security)
    return {
        "symbol": profile.symbol,
        "name": profile.name,
        "shortName": profile.short_name,
        "localName": listing.local_name,
        "localLanguage": listing.local_name and profile.exchange.local_language,
        "exchange": listing.exchange or profile.exchange.name,
        "marketIds": profile.market_ids,
        "sector": profile.sector,
        "industry": listing.industry,
        "marketCap": _round_amount(market_cap),
        "marketCapUsd": _round_amount(market_cap_usd),
        "currency": profile.currency,
        "frame": time_frame,
        "changePct": security.changes[time_frame],
        "price": quote and quote.price,
        "pe": _compute_ratio(price, listing.eps_ttm),
        "peNtm": _compute_ratio(price, listing.eps_ntm),
        "ps": _compute_ratio(price, listing.sales_per_share),
        "pb": _compute_ratio(price, listing.book_value_per_share),
        "divYield": None if dividend is None else _compute_ratio(100 * dividend, price),
        "beta": listing.beta,
        "high52": high52,
        "low52": low52,
        "volume": quote and quote.volume,
        "avgVolume30": listing.avg_volume30,
        "asOf": quote and quote.as_of,
    }


def _compute_ratio(numerator: float | None, denominator: float | None) -> float | None:
    if numerator is None or not denominator:
        return None
    return round(1000 * numerator / denominator) / 1000


def _round_amount(amount: float | None) -> float | None:
    # A float, because JSON encoding rejects integers beyond 64 bits.
    return None if amount is None else float(round(amount))


def _get_price_range(security: Security) -> tuple[float | None, float | None]:
    """Return the widest of the reported 52-week range and that of the closes, with the price."""
    listing, quote = security.profile.listing, security.quote
    if quote is None:
        return listing.high52, listing.low52
    highs = [high for high in (listing.high52, quote.highest_close) if high]
    lows = [low for low in (listing.low52, quote.lowest_close) if low]
    return max(quote.price, *highs) if highs else None, min(quote.price, *lows) if lows else None
