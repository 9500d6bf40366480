from uuid import UUID

from pydantic import Field

from tickertile.domain.markets import MarketId
from tickertile.schemas.base import ApiModel


class Notification(ApiModel):
    id: UUID = Field(description="The same in every delivery, so that the app can drop a repeat.")
    title: str
    body: str
    symbol: str | None = Field(description="The company that a price alert opens.")
    market_id: MarketId | None = Field(description="The market that a close note opens.")
