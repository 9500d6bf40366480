import datetime as dt

from pydantic import Field

from tickertile.schemas.base import ApiModel


class HistoryYear(ApiModel):
    year: int
    return_pct: float = Field(description="The S&P 500's price return, without dividends.")
    is_approximate: bool = Field(description="Whether the return rests on a monthly average.")


class Drawdown(ApiModel):
    """A decline of 10% or more from a five-year high. From 20% it is a bear market."""

    peak_date: dt.date
    peak_close: float
    trough_date: dt.date
    trough_close: float
    drawdown_pct: float
    recovery_date: dt.date | None
    recovery_close: float | None


class HistoryCloses(ApiModel):
    """Index levels in date order: daily where known, else each month's high, low and close."""

    dates: list[dt.date]
    values: list[float]
    monthly_average_count: int = Field(description="How many leading values are monthly averages.")


class History(ApiModel):
    years: list[HistoryYear]
    bear_markets: list[Drawdown]
    drawdowns: list[Drawdown]
    closes: HistoryCloses
