from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base, SymbolKey


class SecurityRow(Base):
    """A stock, fund or index. Each group of columns has the time of its newest value."""

    __tablename__ = "securities"

    symbol: Mapped[SymbolKey]
    # Where all of its numbers come from. Null until it has any.
    is_simulated: Mapped[bool | None]

    name: Mapped[str | None]
    short_name: Mapped[str | None]
    local_name: Mapped[str | None]
    exchange: Mapped[str | None]
    sector: Mapped[str | None]
    industry: Mapped[str | None]
    currency: Mapped[str | None]
    issuer_id: Mapped[str | None]
    profile_as_of: Mapped[datetime | None]

    # As reported, and the price at which it was reported.
    market_cap: Mapped[float | None]
    market_cap_price: Mapped[float | None]
    market_cap_as_of: Mapped[datetime | None]

    eps_ttm: Mapped[float | None]
    eps_ntm: Mapped[float | None]
    sales_per_share: Mapped[float | None]
    book_value_per_share: Mapped[float | None]
    dividend_per_share: Mapped[float | None]
    beta: Mapped[float | None]
    high52: Mapped[float | None]
    low52: Mapped[float | None]
    avg_volume30: Mapped[float | None]
    fundamentals_as_of: Mapped[datetime | None]


class SplitRow(Base):
    """A split that has been applied to the stored values."""

    __tablename__ = "splits"

    symbol: Mapped[SymbolKey]
    ex_date: Mapped[date] = mapped_column(primary_key=True)
    ratio: Mapped[float]
