"""Date parsing. The order of day and month is decided once per column."""

import re
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from babel.dates import get_month_names

from tickertile.importers.columns import Column
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import DateOrder, ImportOptions
from tickertile.importers.table import Table
from tickertile.importers.text import clean_text, quote_cell

_SPREADSHEET_EPOCH = date(1899, 12, 30)
_TWO_DIGIT_YEAR_PIVOT = 69  # The POSIX rule: 69 to 99 are 1969 to 1999.
_TIME_SUFFIX = re.compile(r",?[ T]\d{1,2}:\d{2}.*")
_YEAR_FIRST = re.compile(r"(\d{4})[-/.年년] ?(\d{1,2})[-/.月월] ?(\d{1,2})[.日일]?")
_COMPACT = re.compile(r"(\d{4})(\d{2})(\d{2})")
_SERIAL = re.compile(r"(\d{5}|[3-9]\d{3})(?:[.,]\d+)?")  # Lower numbers could be years.
_YEAR_LAST = re.compile(r"(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})")
_MONTH_WORD = r"(?P<month>[^\W\d_]{3,10})"
_NAMED_MONTH_PATTERNS = (
    re.compile(rf"(?P<day>\d{{1,2}})[-. /]+{_MONTH_WORD}[-., /]+(?P<year>\d{{4}}|\d{{2}})"),
    re.compile(rf"{_MONTH_WORD}[-. /]+(?P<day>\d{{1,2}})[-, /]+(?P<year>\d{{4}}|\d{{2}})"),
)
_MONTH_NUMBERS = {
    name[:length]: number
    for locale in ("fr", "es", "de", "en")
    for number, full_name in get_month_names("wide", locale=locale).items()
    for name in [full_name.casefold()]
    for length in range(3, len(name) + 1)
    if name[:length] != "jui"  # Both juin and juillet start with it.
}
_TITLE_DATE = re.compile(r"(?i)\b(?:as of|as at|per|stand|^date|^datum)\b[:, ]*(.+)")


def parse_date(text: str, order: DateOrder) -> date | None:
    """Return the calendar date as written, ignoring any time and offset, or None."""
    text = _TIME_SUFFIX.sub("", clean_text(text))
    if match := _YEAR_FIRST.fullmatch(text) or _COMPACT.fullmatch(text):
        return _build_date(match[1], int(match[2]), match[3])
    if match := _YEAR_LAST.fullmatch(text):
        day, month = match.group(1, 2) if order is DateOrder.DAY_FIRST else match.group(2, 1)
        return _build_date(match[3], int(month), day)
    if match := _SERIAL.fullmatch(text):
        return _SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    for pattern in _NAMED_MONTH_PATTERNS:
        if (match := pattern.fullmatch(text)) and match["month"].casefold() in _MONTH_NUMBERS:
            month_number = _MONTH_NUMBERS[match["month"].casefold()]
            return _build_date(match["year"], month_number, match["day"])
    return None


def localize_time(text: str, time_zone: ZoneInfo) -> str:
    """Rewrite an ISO time with an offset as its date in `time_zone`; return other text as it is.

    Tokyo's 14 April is exported as `04-14 00:00+09:00` or `04-13 15:00+00:00`. A midnight always
    stands for the date that is written.
    """
    with suppress(ValueError, OverflowError):
        moment = datetime.fromisoformat(text)
        if moment.tzinfo and moment.time() != time.min:
            return moment.astimezone(time_zone).date().isoformat()
    return text


def read_dates(table: Table, options: ImportOptions) -> list[date | None]:
    """Parse the date column. A cell that is no date in either order becomes None."""
    cells = table.cells[Column.DATE]
    readings = {text: _parse_each_way(text) for text in dict.fromkeys(cells)}
    order = options.date_order or next(
        (next(iter(dates)) for dates in readings.values() if len(dates) == 1), None
    )
    parsed: dict[str, date | None] = {}
    for text, dates in readings.items():
        try:
            parsed[text] = _choose_date(dates, order)
        except ValueError as error:
            cell = table.describe_cell(Column.DATE, cells.index(text))
            raise ImportFileError(f"{cell} {error}") from error
    return [parsed[text] for text in cells]


def find_file_date(table: Table, options: ImportOptions) -> date | None:
    """Return the date that the file states: in its date column, or in an "as of" title row."""
    if Column.DATE in table.cells and (dates := list(filter(None, read_dates(table, options)))):
        return max(dates)
    for line_number, cells in table.title_lines:
        match = _TITLE_DATE.search(clean_text(" ".join(cells)))
        if match and (readings := _parse_each_way(match[1])):
            try:
                return _choose_date(readings, options.date_order)
            except ValueError as error:
                cell = f"Line {line_number}: {quote_cell(match[1])}"
                raise ImportFileError(f"{cell} {error}") from error
    return None


def _build_date(year: str, month: int, day: str) -> date | None:
    century = 0 if len(year) == 4 else 1900 if int(year) >= _TWO_DIGIT_YEAR_PIVOT else 2000
    try:
        return date(century + int(year), month, int(day))
    except ValueError:
        return None


def _parse_each_way(text: str) -> dict[DateOrder, date]:
    dates = {order: parse_date(text, order) for order in DateOrder}
    return {order: value for order, value in dates.items() if value}


def _choose_date(dates: dict[DateOrder, date], order: DateOrder | None) -> date | None:
    if not dates:
        return None
    if order is None:
        if len(set(dates.values())) > 1:
            raise ValueError(
                f"is either {dates[DateOrder.DAY_FIRST]} or {dates[DateOrder.MONTH_FIRST]}. "
                "Settle it with --date-order day-first or --date-order month-first."
            )
        return next(iter(dates.values()))
    if order not in dates:
        raise ValueError(
            f"is not {order}, the order that the file is read with. "
            "Write all dates one way, or check --date-order."
        )
    return dates[order]
