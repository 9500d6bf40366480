"""The securities of the simulation."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from tickertile.domain.currencies import to_major_unit
from tickertile.domain.exchanges import Exchange
from tickertile.domain.markets import MarketId


@dataclass(frozen=True)
class Fundamentals:
    """Per-share amounts, in the currency of the market cap."""

    eps_ttm: float | None = None
    eps_ntm: float | None = None
    sales_per_share: float | None = None
    book_value_per_share: float | None = None
    dividend_per_share: float = 0


@dataclass(frozen=True, eq=False)
class Security:
    """A stock or a fund. `market_cap` and `price` are its values on the catalog's date."""

    symbol: str
    name: str
    exchange: Exchange
    exchange_name: str | None
    sector: str
    industry: str
    market_ids: frozenset[MarketId]
    market_cap: float
    price: float
    fundamentals: Fundamentals
    beta: float
    annual_volatility: float  # Of the security's own moves, apart from the shared factors.
    annual_growth: float
    daily_turnover: float  # The fraction of its shares that trades on an average day.
    local_name: str | None = None
    listed_on: date | None = None
    benchmark: str | None = None  # The market or sector id that a fund tracks; None for a stock.

    @property
    def short_name(self) -> str:
        """The name without its share class. Listings that share it share a price path."""
        return self.name.partition(" (")[0]

    @property
    def average_volume(self) -> int:
        share_count = self.market_cap / to_major_unit(self.price, self.exchange.currency)
        return max(round(share_count * self.daily_turnover), 100)


def group_by_exchange(securities: Iterable[Security]) -> dict[Exchange, list[Security]]:
    groups = defaultdict(list)
    for security in securities:
        groups[security.exchange].append(security)
    return groups
