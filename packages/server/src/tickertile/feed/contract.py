"""The JSON documents of the feed contract, which docs/feed.md describes."""

import logging
from datetime import date
from typing import Annotated, Any, Self, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    ConfigDict,
    Field,
    OnErrorOmit,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
    model_validator,
)

from tickertile.domain.symbols import InvalidSymbolError, normalize_symbol
from tickertile.schemas.base import ApiModel

logger = logging.getLogger(__name__)

Row = TypeVar("Row")


def _validate_symbol(text: str) -> str:
    try:
        return normalize_symbol(text)
    except InvalidSymbolError as error:
        raise ValueError(error.message) from error


def _require_valid_row(rows: list[Any], validate: ValidatorFunctionWrapHandler) -> list[Any]:
    valid_rows: list[Any] = validate(rows)
    if rows and not valid_rows:
        raise ValueError(f"all {len(rows)} rows are malformed")
    if len(valid_rows) < len(rows):
        logger.warning("Dropped %d malformed feed rows", len(rows) - len(valid_rows))
    return valid_rows


Symbol = Annotated[str, AfterValidator(_validate_symbol)]
# A malformed row is dropped, so that it cannot hold back the rows beside it.
Rows = Annotated[list[OnErrorOmit[Row]], WrapValidator(_require_valid_row)]


class FeedModel(ApiModel):
    # The ingestion service decides what a non-finite number means for each field.
    model_config = ConfigDict(allow_inf_nan=True)


class FeedDocument(FeedModel):
    is_simulated: bool


class FeedPrice(FeedModel):
    price: float
    as_of: AwareDatetime
    previous_close: float | None = None
    volume: float | None = None


class FeedQuote(FeedPrice):
    symbol: Symbol


class FeedListing(FeedModel):
    symbol: Symbol
    name: str | None = None
    short_name: str | None = None
    local_name: str | None = None
    exchange: str | None = None
    sector: str | None = None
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
    quote: FeedPrice | None = None

    @field_validator("*", mode="wrap")
    @classmethod
    def discard_malformed_field(
        cls, value: object, validate: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        """Keep the row, because a member whose row is dropped leaves its market."""
        try:
            return validate(value)
        except ValidationError:
            if info.field_name == "symbol":
                raise
            return None


class FeedSplit(FeedModel):
    symbol: Symbol
    ex_date: date
    ratio: float


class FeedCloseSeries(FeedModel):
    symbol: Symbol
    dates: list[date]
    prices: list[float]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        if len(self.dates) != len(self.prices):
            raise ValueError("dates and prices differ in length")
        return self


class FeedIntradaySeries(FeedModel):
    symbol: Symbol
    times: list[int]
    prices: list[float]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        if len(self.times) != len(self.prices):
            raise ValueError("times and prices differ in length")
        return self


class MarketsDocument(FeedDocument):
    market_ids: list[str] = Field(min_length=1)


class ListingsDocument(FeedDocument):
    listings: Rows[FeedListing]
    index: FeedPrice | None = None


class QuotesDocument(FeedDocument):
    cursor: str = Field(pattern=r"^[\x20-\x7e]{1,1000}$")
    quotes: Rows[FeedQuote]


class ClosesDocument(FeedDocument):
    adjusted_through: date | None
    series: Rows[FeedCloseSeries]


class SplitsDocument(FeedDocument):
    # A dropped split would show as a crash in price, so a malformed one fails the document.
    splits: list[FeedSplit]


class ExchangeRatesDocument(FeedDocument):
    units_per_usd: dict[str, float | None]


class IntradayDocument(FeedDocument):
    series: Rows[FeedIntradaySeries]
