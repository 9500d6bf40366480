"""Bodies of the market data endpoints. Percentages are in percent: 1.5 means 1.5%."""

from datetime import datetime

from pydantic import Field

from tickertile.domain.exchanges import LocalLanguage
from tickertile.domain.markets import MarketId, Region
from tickertile.domain.sectors import SectorId
from tickertile.domain.time_frames import TimeFrame
from tickertile.domain.trading_calendar import TradingStatus
from tickertile.schemas.base import ApiModel


class MarketState(ApiModel):
    status: TradingStatus
    next_status_change_at: datetime
    updated_at: datetime | None = Field(description="When a source last confirmed the data.")
    is_stale: bool
    is_simulated: bool
    index_level: float | None


class Market(MarketState):
    id: MarketId
    name: str
    region: Region
    index_level_change_pct: float | None
    constituents: list[str]


class Snapshot(ApiModel):
    """A security with its values for one time frame."""

    symbol: str
    name: str
    short_name: str = Field(description="The name without its legal suffix.")
    local_name: str | None
    local_language: LocalLanguage | None
    exchange: str
    market_ids: list[MarketId]
    sector: SectorId
    industry: str | None
    market_cap: float | None = Field(description="In `currency`, but in pounds for GBp.")
    market_cap_usd: float | None = Field(description="Null also without an exchange rate.")
    currency: str = Field(description="An ISO 4217 code, or GBp for pence.")
    frame: TimeFrame
    change_pct: float | None
    price: float | None
    pe: float | None
    pe_ntm: float | None
    ps: float | None
    pb: float | None
    div_yield: float | None
    beta: float | None
    high52: float | None
    low52: float | None
    volume: float | None
    avg_volume30: float | None
    as_of: datetime | None


class ChangesByFrame(ApiModel):
    one_day: list[float | None] = Field(alias="1D")
    one_week: list[float | None] = Field(alias="1W")
    one_month: list[float | None] = Field(alias="1M")
    three_months: list[float | None] = Field(alias="3M")
    six_months: list[float | None] = Field(alias="6M")
    year_to_date: list[float | None] = Field(alias="YTD")
    one_year: list[float | None] = Field(alias="1Y")
    five_years: list[float | None] = Field(alias="5Y")
    ten_years: list[float | None] = Field(alias="10Y")


class IndexChangeByFrame(ApiModel):
    one_day: float | None = Field(alias="1D")
    one_week: float | None = Field(alias="1W")
    one_month: float | None = Field(alias="1M")
    three_months: float | None = Field(alias="3M")
    six_months: float | None = Field(alias="6M")
    year_to_date: float | None = Field(alias="YTD")
    one_year: float | None = Field(alias="1Y")
    five_years: float | None = Field(alias="5Y")
    ten_years: float | None = Field(alias="10Y")


class MarketReturns(MarketState):
    """The values that change with each quote, in the order of the market's snapshots."""

    members_version: str = Field(description="Changes when members, names or groups change.")
    symbols: list[str]
    prices: list[float | None]
    volumes: list[float | None]
    change_pct: ChangesByFrame
    index_change_pct: IndexChangeByFrame


class Movers(ApiModel):
    gainers: list[Snapshot]
    losers: list[Snapshot]
    most_active: list[Snapshot]


class SearchResult(Snapshot):
    """A snapshot at 1D."""


class PriceSeries(ApiModel):
    symbol: str
    frame: TimeFrame
    baseline: float | None = Field(description="The close that the change is measured from.")
    time_zone: str
    is_intraday: bool
    times: list[int] = Field(description="Epoch seconds. A daily close is at 00:00 UTC.")
    prices: list[float]
