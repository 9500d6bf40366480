from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base


class NotificationRow(Base):
    """The outbox. A row stays until the gateway delivers it, the app collects it, or it expires."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    install_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.install_id", ondelete="CASCADE"), index=True
    )
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Null when the install had no push token.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(server_default="0")


class CloseNoteRow(Base):
    """Records that a market's close note for a trading day is in the outbox."""

    __tablename__ = "close_notes"

    market_id: Mapped[str] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
