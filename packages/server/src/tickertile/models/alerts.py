from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base


class AlertRow(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "symbol", "target", postgresql_where=text("triggered_at IS NULL")),
    )

    # The install is part of the key, so no id addresses another install's alert.
    install_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.install_id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(Text(collation="C"))
    direction: Mapped[str]
    target: Mapped[float]
    # The target before split adjustments, which identifies a repeated request.
    submitted_target: Mapped[float]
    revision: Mapped[int]
    created_at: Mapped[datetime]
    saved_at: Mapped[datetime]
    triggered_at: Mapped[datetime | None]
    triggered_price: Mapped[float | None]
