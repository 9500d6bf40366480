from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from tickertile.domain.alerts import AlertDirection, AlertState
from tickertile.domain.symbols import MAX_SYMBOL_LENGTH
from tickertile.schemas.base import ApiModel

Price = Annotated[float, Field(ge=1e-6, le=1e12)]
REVISION_DESCRIPTION = "Increases with each edit or re-arm. A repeated or lower one has no effect."


class ReferenceQuote(ApiModel):
    """The price that the user saw. A crossing since then triggers an alert that arrives late."""

    price: Price
    seen_at: AwareDatetime = Field(
        gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)
    )


class PriceAlertInput(ApiModel):
    symbol: str = Field(pattern=r"^[!-~]+$", max_length=MAX_SYMBOL_LENGTH)
    direction: AlertDirection
    target: Price = Field(description="In the currency of the price, so in pence for GBp.")
    revision: int = Field(default=1, ge=1, lt=2**31, description=REVISION_DESCRIPTION)
    reference_quote: ReferenceQuote | None = None


class PriceAlert(ApiModel):
    id: UUID
    symbol: str
    direction: AlertDirection
    target: float = Field(description="Adjusted for splits since the alert was saved.")
    currency: str
    state: AlertState = Field(description="`disabled` while the install has no entitlement.")
    revision: int = Field(description=REVISION_DESCRIPTION)
    created_at: datetime
    triggered_at: datetime | None
    triggered_price: float | None
