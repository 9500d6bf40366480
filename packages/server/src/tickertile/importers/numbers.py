"""Number parsing. The decimal separator is decided once per column."""

import math
import re
from typing import NamedTuple

from tickertile.importers.columns import UNIT_MULTIPLIERS, Column
from tickertile.importers.currencies import parse_currency
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import DecimalSeparator, ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.importers.text import clean_text, is_missing

_CURRENCY = r"(?:[A-Z]{0,2}[$€£¥₩]|[A-Z]{3}|GBp|[元円원])"
_DECORATED_NUMBER = re.compile(
    rf"(?P<sign>[-+(]?) ?(?P<prefix>{_CURRENCY})? ?(?P<inner_sign>-?)"
    r"(?P<digits>[.,]?[0-9](?:[0-9.,' ]*[0-9])?)(?P<exponent>[eE][-+]?[0-9]{1,3})?"
    rf" ?(?P<trailing_sign>-?) ?(?:(?P<unit>(?i:{'|'.join(UNIT_MULTIPLIERS)}))\.?)?"
    rf" ?(?:%|(?P<suffix>{_CURRENCY}))?\)?%?"
)
_PLAIN_NUMBER = re.compile(r"-?[0-9]{1,30}(?:\.[0-9]+)?")
_DIGIT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(?:\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.\d+)?"),
    DecimalSeparator.COMMA: re.compile(r"(?:\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,\d+)?"),
}
_DIGIT_TRANSLATIONS = {
    DecimalSeparator.POINT: str.maketrans("", "", ",' "),
    DecimalSeparator.COMMA: str.maketrans(",", ".", ".' "),
}
_PUNCTUATION_TRANSLATION = str.maketrans("−–’", "--'")
_NUMBER_COLUMNS = (
    Column.CLOSE,
    Column.PRICE,
    Column.MARKET_CAP,
    Column.CHANGE_PERCENT,
    Column.CHANGE,
    Column.CHANGE_AMOUNT,
    Column.WEIGHT,
    Column.VOLUME,
)


class Number(NamedTuple):
    value: float
    has_unit: bool


def parse_number(text: str, separator: DecimalSeparator) -> Number | None:
    """Parse forms such as `$1,234.50`, `(1.5%)` and `3.2T`; return None for anything else."""
    match = _DECORATED_NUMBER.fullmatch(clean_text(text).translate(_PUNCTUATION_TRANSLATION))
    if match is None or not _DIGIT_PATTERNS[separator].fullmatch(match["digits"]):
        return None
    for code in filter(None, match.group("prefix", "suffix")):
        if len(code) == 3 and code.isalpha() and parse_currency(code) is None:
            return None
    digits = match["digits"].translate(_DIGIT_TRANSLATIONS[separator])
    if match["exponent"] and len(digits) < len(match["digits"]):
        return None  # Exponent notation has no thousands separators.
    value = float(digits + (match["exponent"] or ""))
    value *= UNIT_MULTIPLIERS.get((match["unit"] or "").casefold(), 1)
    if match["sign"] in ("-", "(") or match["inner_sign"] or match["trailing_sign"]:
        value = -value
    return Number(value, has_unit=bool(match["unit"])) if math.isfinite(value) else None


def read_numbers(
    table: Table,
    column: Column,
    options: ImportOptions,
    report: ImportReport,
    multiplier: float = 1,
) -> list[float | None]:
    """Parse `column`. Cells without a unit of their own are scaled by `multiplier`."""
    if column not in table.cells:
        return [None] * len(table.line_numbers)
    separator = options.decimal or _detect_separator(table, column)
    is_point = separator is DecimalSeparator.POINT
    values: list[float | None] = []
    for row_index, text in enumerate(table.cells[column]):
        if is_point and _PLAIN_NUMBER.fullmatch(text):
            values.append(float(text) * multiplier)
        elif number := parse_number(text, separator):
            values.append(number.value * (1 if number.has_unit else multiplier))
        else:
            _handle_invalid_cell(table, column, row_index, separator, report)
            values.append(None)
    return values


def has_unit_cells(table: Table, column: Column) -> bool:
    """Report whether any cell of `column` states its magnitude, as `3.2T` does."""
    return any(
        number.has_unit for text in table.cells[column] for number in _parse_each_way(text).values()
    )


def _parse_each_way(text: str) -> dict[DecimalSeparator, Number]:
    numbers = {separator: parse_number(text, separator) for separator in DecimalSeparator}
    return {separator: number for separator, number in numbers.items() if number}


def _detect_separator(table: Table, column: Column) -> DecimalSeparator:
    """Take the first cell that only one separator can read, from `column` or else another."""
    cells = table.cells[column]
    if separator := _find_evidence(cells):
        return separator
    for row_index, text in enumerate(cells):
        if ("." in text or "," in text) and len(set(_parse_each_way(text).values())) > 1:
            other_columns = (table.cells.get(other, []) for other in _NUMBER_COLUMNS)
            if separator := next(filter(None, map(_find_evidence, other_columns)), None):
                return separator
            raise ImportFileError(
                f"{table.describe_cell(column, row_index)} has either decimals or a thousands "
                "separator. Settle it with --decimal point or --decimal comma."
            )
    return DecimalSeparator.POINT


def _find_evidence(cells: list[str]) -> DecimalSeparator | None:
    for text in cells:
        if ("." in text or "," in text) and len(numbers := _parse_each_way(text)) == 1:
            return next(iter(numbers))
    return None


def _handle_invalid_cell(
    table: Table, column: Column, row_index: int, separator: DecimalSeparator, report: ImportReport
) -> None:
    text = table.cells[column][row_index]
    if is_missing(text):
        return
    cell = table.describe_cell(column, row_index)
    if _parse_each_way(text):
        raise ImportFileError(
            f"{cell} does not use the decimal {separator} that the column is read with. "
            "Write the whole column one way, or check --decimal."
        )
    report.add_warning(f"{cell} is not a number, so it counts as unknown.")
