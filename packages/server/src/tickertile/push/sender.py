"""The interface through which the worker hands notifications to a push gateway."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from tickertile.domain.alerts import Platform
from tickertile.schemas.notifications import Notification


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: Platform
    notification: Notification
    expires_at: datetime


class PushResult(Enum):
    DELIVERED = auto()
    FAILED = auto()
    INVALID_TOKEN = auto()


class PushSender(Protocol):
    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        """Return the result of each message by notification id. A gateway error is `FAILED`."""
