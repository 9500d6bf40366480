from datetime import date, datetime

from sqlalchemy import BigInteger, Double
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base, SymbolKey


class QuoteRow(Base):
    """The latest quote of a security, with what its daily closes imply on that trading day."""

    __tablename__ = "quotes"

    symbol: Mapped[SymbolKey]
    price: Mapped[float]
    previous_close: Mapped[float | None]
    volume: Mapped[float | None]
    as_of: Mapped[datetime]
    trading_date: Mapped[date]
    data_version: Mapped[int] = mapped_column(BigInteger)

    # Both arrays have one element per time frame, in the order of `TimeFrame`.
    reported_change_pcts: Mapped[list[float | None] | None] = mapped_column(ARRAY(Double))
    baselines: Mapped[list[float | None] | None] = mapped_column(ARRAY(Double))
    highest_close: Mapped[float | None]
    lowest_close: Mapped[float | None]


class DailyCloseRow(Base):
    __tablename__ = "daily_closes"

    symbol: Mapped[SymbolKey]
    trading_date: Mapped[date] = mapped_column(primary_key=True)
    # The source had adjusted the price for splits up to this date.
    adjusted_through: Mapped[date]
    price: Mapped[float]
