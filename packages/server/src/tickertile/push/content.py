"""The facts that an outbox row stores. Text is rendered from them at delivery."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, TypeAdapter

from tickertile.domain.alerts import AlertDirection
from tickertile.domain.markets import MarketId


class NamedSecurity(BaseModel):
    symbol: str
    short_name: str | None
    local_name: str | None


class AlertContent(NamedSecurity):
    kind: Literal["alert"] = "alert"
    direction: AlertDirection
    target: float
    price: float
    currency: str | None
    quoted_at: datetime


class TopMover(NamedSecurity):
    change_pct: float


class CloseNoteContent(BaseModel):
    kind: Literal["close_note"] = "close_note"
    market_id: MarketId
    change_pct: float | None
    advancer_count: int
    decliner_count: int
    unchanged_count: int
    top_mover: TopMover


CONTENT_ADAPTER: TypeAdapter[AlertContent | CloseNoteContent] = TypeAdapter(
    Annotated[AlertContent | CloseNoteContent, Field(discriminator="kind")]
)
