from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from tickertile.domain.alerts import Language, Platform
from tickertile.domain.markets import MarketId
from tickertile.schemas.base import ApiModel


class DeviceRegistration(ApiModel):
    """The current state of an install. It replaces the previous registration."""

    install_id: UUID
    push_token: str | None = Field(
        pattern=r"^[!-~]+$",
        max_length=1024,
        description="The APNs or FCM token; null without permission.",
    )
    time_zone: str = Field(
        pattern=r"^[A-Za-z0-9/_+:-]+$",
        max_length=64,
        description="An IANA name. Notifications use UTC for a name that the server lacks.",
    )
    platform: Platform | None = Field(default=None, description="Required for push delivery.")
    language: Language = Language.ENGLISH
    close_note_market_ids: list[MarketId] = Field(default=[], max_length=len(MarketId))
    entitlement_expires_at: AwareDatetime | None = Field(
        default=None,
        gt=datetime(2000, 1, 1, tzinfo=UTC),
        lt=datetime(3000, 1, 1, tzinfo=UTC),
        description="When alerts and close notes stop, including any grace period for renewal.",
    )
