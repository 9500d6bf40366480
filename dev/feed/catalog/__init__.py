"""The tables in this directory, which README.md describes."""

import csv
from datetime import date
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import BaseModel, BeforeValidator

from tickertile.domain.markets import MarketId

CATALOG_DATE = date(2026, 12, 31)
_DIRECTORY = Path(__file__).parent

Row = TypeVar("Row", bound=BaseModel)
NameEndings = Annotated[list[str], BeforeValidator(lambda text: text.split(";"))]


class IndustryRow(BaseModel):
    name: str
    sector: str
    pe: float
    net_margin_pct: float
    dividend_yield_pct: float
    beta: float
    long_tail_weight: int
    name_endings: NameEndings


class StockRow(BaseModel):
    symbol: str
    name: str
    local_name: str | None = None
    industry: str
    exchange: str | None = None
    cap_billions: float
    price: float
    markets: Annotated[list[MarketId], BeforeValidator(str.split)] = []


class ProfileRow(BaseModel):
    symbol: str
    pe: float
    ps: float | None = None
    pb: float | None = None
    dividend_yield_pct: float
    annual_growth_pct: float
    listed_on: date | None = None


class FundCategoryRow(BaseModel):
    name: str
    sector: str
    benchmark: str
    beta: float
    volatility_pct: float
    annual_growth_pct: float
    dividend_yield_pct: float
    long_tail_weight: int
    name_endings: NameEndings


class FundRow(BaseModel):
    symbol: str
    name: str
    category: str
    assets_billions: float
    price: float
    benchmark: str | None = None
    beta: float | None = None
    listed_on: date | None = None


class SplitRow(BaseModel):
    symbol: str
    ex_date: date
    ratio: float


class IndexRow(BaseModel):
    market_id: MarketId
    level: float


class ExchangeRateRow(BaseModel):
    currency: str
    units_per_usd: float


def read_rows(pattern: str, row_type: type[Row]) -> list[Row]:
    """Read the CSV files that match `pattern`. An empty cell takes its field's default."""
    return [
        row_type.model_validate({column: cell for column, cell in cells.items() if cell})
        for path in sorted(_DIRECTORY.glob(pattern))
        for cells in csv.DictReader(path.read_text(encoding="utf-8").splitlines())
    ]


INDUSTRIES = {row.name: row for row in read_rows("industries.csv", IndustryRow)}
FUND_CATEGORIES = {row.name: row for row in read_rows("fund_categories.csv", FundCategoryRow)}
STOCKS = read_rows("stocks/*.csv", StockRow)
FUNDS = read_rows("funds.csv", FundRow)
PROFILES = {row.symbol: row for row in read_rows("profiles.csv", ProfileRow)}
SPLITS = read_rows("splits.csv", SplitRow)
INDEX_LEVELS = {row.market_id: row.level for row in read_rows("indexes.csv", IndexRow)}
UNITS_PER_USD = {
    row.currency: row.units_per_usd for row in read_rows("exchange_rates.csv", ExchangeRateRow)
}
