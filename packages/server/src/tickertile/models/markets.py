from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base


class MarketRow(Base):
    """A market that some source has supplied."""

    __tablename__ = "markets"

    id: Mapped[str] = mapped_column(primary_key=True)
    symbols: Mapped[list[str]] = mapped_column(ARRAY(Text))
    members_as_of: Mapped[datetime]
    is_simulated: Mapped[bool]
    confirmed_at: Mapped[datetime | None]


class ExchangeRateRow(Base):
    __tablename__ = "exchange_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    units_per_usd: Mapped[float]
    as_of: Mapped[datetime]
    is_simulated: Mapped[bool]


class TradingSessionRow(Base):
    __tablename__ = "trading_sessions"

    trading_date: Mapped[date] = mapped_column(primary_key=True)
    calendar_code: Mapped[str] = mapped_column(primary_key=True)
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    break_starts_at: Mapped[datetime | None]
    break_ends_at: Mapped[datetime | None]


class DataVersionRow(Base):
    """The single row that tells API processes what to reload."""

    __tablename__ = "data_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Incremented by each write of market data.
    version: Mapped[int] = mapped_column(BigInteger)
    # Replaced when securities, members or trading sessions change.
    catalog_version: Mapped[UUID]
