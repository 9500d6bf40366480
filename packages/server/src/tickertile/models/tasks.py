from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base, SymbolKey


class TaskRow(Base):
    """The outcome of a recurring piece of the worker's work."""

    __tablename__ = "tasks"

    name: Mapped[str] = mapped_column(primary_key=True)
    succeeded_at: Mapped[datetime | None]
    error: Mapped[str | None]  # Of the last attempt.
    cursor: Mapped[str | None]


class CloseSyncRow(Base):
    """When the feed was last asked for a symbol's closes, and when it last supplied any."""

    __tablename__ = "close_syncs"

    symbol: Mapped[SymbolKey]
    requested_on: Mapped[date]
    received_on: Mapped[date | None]
