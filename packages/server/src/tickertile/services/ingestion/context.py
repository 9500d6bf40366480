from dataclasses import dataclass, field
from datetime import date, datetime
from math import prod

from sqlalchemy.orm import Session

from tickertile.domain.trading_calendar import TradingCalendar
from tickertile.services.ingestion.report import IngestionReport


@dataclass
class IngestionContext:
    """What the steps of one ingestion share."""

    session: Session
    now: datetime
    calendar: TradingCalendar
    data_version: int
    report: IngestionReport = field(default_factory=IngestionReport)
    split_ratios: dict[str, dict[date, float]] = field(default_factory=dict)
    created_symbols: set[str] = field(default_factory=set)
    symbols_with_outdated_baselines: set[str] = field(default_factory=set)
    has_changed_catalog: bool = False

    def get_split_factor(self, symbol: str, adjusted_through: date) -> float:
        """Return the divisor for a price that reflects the splits up to `adjusted_through`."""
        if symbol not in self.split_ratios:
            return 1
        ratios = self.split_ratios[symbol].items()
        return prod(ratio for ex_date, ratio in ratios if ex_date > adjusted_through)
