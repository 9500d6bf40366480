"""The input of the ingestion service. Symbols are already normalized; numbers need not be valid."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from tickertile.domain.markets import MarketId
from tickertile.domain.sectors import SectorId
from tickertile.domain.time_frames import TimeFrame


@dataclass(frozen=True, slots=True, kw_only=True)
class Listing:
    """What a source knows about a security. A field left None keeps its stored value.

    With `currency` GBp, `high52` and `low52` are in pence like the price, and all other amounts
    are in pounds.
    """

    symbol: str
    name: str | None = None
    short_name: str | None = None
    local_name: str | None = None
    exchange: str | None = None
    sector: SectorId | None = None
    industry: str | None = None
    currency: str | None = None
    issuer_id: str | None = None
    market_cap: float | None = None
    eps_ttm: float | None = None
    eps_ntm: float | None = None
    sales_per_share: float | None = None
    book_value_per_share: float | None = None
    dividend_per_share: float | None = None
    beta: float | None = None
    high52: float | None = None
    low52: float | None = None
    avg_volume30: float | None = None
    # Ratios at the price of the batch's quote, used where the per-share amount is absent.
    pe: float | None = None
    pe_ntm: float | None = None
    ps: float | None = None
    pb: float | None = None
    dividend_yield_pct: float | None = None
    # The per-share fields whose stored value is obsolete if this listing is newer and lacks one.
    cleared_fields: frozenset[str] = frozenset()


@dataclass(frozen=True, slots=True, kw_only=True)
class Quote:
    symbol: str
    price: float
    as_of: datetime | date  # A date stands for that day's close on the security's exchange.
    previous_close: float | None = None
    volume: float | None = None
    # The source's own changes in percent. They win over stored closes, and 1D implies
    # `previous_close`.
    change_pcts: Mapping[TimeFrame, float] = field(default_factory=dict)


@dataclass(frozen=True, slots=True, kw_only=True)
class CloseSeries:
    """Daily closes in any order. The last one also becomes the quote, if it is newer."""

    symbol: str
    dates: Sequence[date]
    prices: Sequence[float]
    # The prices reflect all splits up to this date. None means that they are as traded.
    adjusted_through: date | None


@dataclass(frozen=True, slots=True, kw_only=True)
class Split:
    symbol: str
    ex_date: date  # The first day of trading at the new price.
    ratio: float  # New shares per old share: 10 for 10-for-1, and 1/30 for 1-for-30.


@dataclass(frozen=True, slots=True, kw_only=True)
class Membership:
    """All members of a market. Stored members that `symbols` lacks leave it."""

    market_id: MarketId
    symbols: Sequence[str]
    allows_mass_removal: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class Batch:
    """Data from one source. Listings and members create securities; other rows need one."""

    as_of: datetime
    # The source states no date, so its prices may be from another day than the stored ones.
    is_date_assumed: bool = False
    is_simulated: bool = False
    listings: Sequence[Listing] = ()
    # Listings then only supply values that are unknown, as suits a fund's holdings file.
    fills_gaps_only: bool = False
    # A listing in a new currency then deletes the security's numbers, instead of being skipped.
    # Only for a source that supplies the closes again.
    allows_currency_change: bool = False
    membership: Membership | None = None
    splits: Sequence[Split] = ()
    close_series: Sequence[CloseSeries] = ()
    # A stored close then stays if it is adjusted through a later date than its replacement.
    keeps_newer_closes: bool = False
    quotes: Sequence[Quote] = ()
    units_per_usd: Mapping[str, float] = field(default_factory=dict)
    # Markets whose prices the source vouches for at `as_of`, even if none changed.
    confirmed_market_ids: Sequence[MarketId] = ()
