"""What an ingestion did to prices, as the alert check needs it."""

from datetime import datetime
from typing import NamedTuple


class PriceChange(NamedTuple):
    """An accepted quote. Both prices are adjusted for all known splits."""

    symbol: str
    previous_price: float | None
    price: float
    as_of: datetime


class AppliedSplit(NamedTuple):
    """A split seen for the first time. Prices served before `effective_at` were unadjusted."""

    symbol: str
    ratio: float
    effective_at: datetime
