from datetime import datetime
from typing import Literal

from tickertile.schemas.base import ApiModel


class WorkerHealth(ApiModel):
    status: Literal["ok", "down"]
    heartbeat_at: datetime | None


class FeedHealth(ApiModel):
    status: Literal["ok", "failing", "stale", "disabled"]
    confirmed_at: datetime | None
    age_seconds: float | None
    errors: list[str]


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    database: Literal["ok", "down"]
    worker: WorkerHealth | None
    feed: FeedHealth | None
