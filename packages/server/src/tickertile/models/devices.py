from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base


class DeviceRow(Base):
    """The latest registration of an install."""

    __tablename__ = "devices"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    push_token: Mapped[str | None]
    platform: Mapped[str | None]
    time_zone: Mapped[str]
    language: Mapped[str]
    close_note_market_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    entitlement_expires_at: Mapped[datetime | None]

    # The write rate limit: a count of the writes in one minute.
    write_minute: Mapped[datetime]
    write_count: Mapped[int]
