"""The options of an import, shared by the command line and the upload form."""

import codecs
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from tickertile.domain.markets import MarketId
from tickertile.errors import InvalidInputError
from tickertile.importers.columns import Column
from tickertile.importers.text import quote_cell


class ImportKind(StrEnum):
    LISTINGS = "listings"
    PRICES = "prices"
    HISTORY = "history"
    RATES = "rates"


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


class Unit(StrEnum):
    ONES = "ones"
    THOUSANDS = "thousands"
    MILLIONS = "millions"
    HUNDRED_MILLIONS = "hundred-millions"
    BILLIONS = "billions"


class RatioUnit(StrEnum):
    PERCENT = "percent"
    FRACTION = "fraction"


class CloseBasis(StrEnum):
    ADJUSTED = "adjusted"
    UNADJUSTED = "unadjusted"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    """None leaves a choice to the file, which is refused if it does not settle it."""

    market: MarketId | None = None
    symbol: str | None = None
    exchange: str | None = None
    as_of: date | None = None
    replace: bool = False
    dry_run: bool = False
    columns: Mapping[str, Column] = field(default_factory=dict)
    encoding: str | None = None
    decimal: DecimalSeparator | None = None
    date_order: DateOrder | None = None
    cap_unit: Unit | None = None
    average_volume_unit: Unit | None = None
    yield_unit: RatioUnit | None = None
    change_unit: RatioUnit | None = None
    closes: CloseBasis | None = None

    def __post_init__(self) -> None:
        try:
            codecs.lookup(self.encoding or "utf-8")
        except (LookupError, ValueError) as error:
            raise InvalidInputError(f"--encoding: {self.encoding!r} is unknown.") from error


def parse_column_mappings(mappings: Iterable[str] | None) -> dict[str, Column]:
    """Parse the `HEADER=FIELD` values of `--column`."""
    columns: dict[str, Column] = {}
    for mapping in mappings or ():
        header, _, field_name = mapping.rpartition("=")
        if not header or field_name.strip() not in list(Column):
            raise InvalidInputError(
                f"--column: {quote_cell(mapping)} is not HEADER=FIELD with one of the fields "
                f"{', '.join(Column)}."
            )
        columns[header] = Column(field_name.strip())
    return columns
