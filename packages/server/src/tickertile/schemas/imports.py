from datetime import date

from pydantic import ConfigDict, Field

from tickertile.domain.markets import MarketId
from tickertile.importers.options import (
    CloseBasis,
    DateOrder,
    DecimalSeparator,
    ImportKind,
    RatioUnit,
    Unit,
)
from tickertile.schemas.base import ApiModel


class ImportParameters(ApiModel):
    """The options of `tickertile import`."""

    # A misspelled `dryRun` must not turn into a real import.
    model_config = ConfigDict(extra="forbid")

    kind: ImportKind
    market: MarketId | None = None
    symbol: str | None = None
    exchange: str | None = None
    as_of: date | None = None
    replace: bool = False
    dry_run: bool = False
    column: list[str] = Field(default=[], description="HEADER=FIELD; repeatable.")
    encoding: str | None = None
    decimal: DecimalSeparator | None = None
    date_order: DateOrder | None = None
    cap_unit: Unit | None = None
    average_volume_unit: Unit | None = None
    yield_unit: RatioUnit | None = None
    change_unit: RatioUnit | None = None
    closes: CloseBasis | None = None


class ImportResult(ApiModel):
    """The report that `tickertile import` prints."""

    is_dry_run: bool
    counts: dict[str, int]
    skipped_rows: list[str]
    warnings: list[str]
    notes: list[str]
