"""The output of the ingestion service."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple

RowKind = Literal["listing", "membership", "split", "close", "quote", "exchange rate"]

UNKNOWN_SYMBOL = "unknown symbol"
SIMULATED_OVER_REAL = "simulated data never replaces real data"


class SkippedRow(NamedTuple):
    kind: RowKind
    key: str  # The symbol, market id or currency.
    reason: str


@dataclass
class IngestionReport:
    created_security_count: int = 0
    updated_security_count: int = 0
    quote_count: int = 0
    close_count: int = 0
    split_count: int = 0
    exchange_rate_count: int = 0
    joined_symbols: list[str] = field(default_factory=list)
    left_symbols: list[str] = field(default_factory=list)
    members_without_market_cap: list[str] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)

    def skip_row(self, kind: RowKind, key: str, reason: str) -> None:
        self.skipped_rows.append(SkippedRow(kind, key, reason))
