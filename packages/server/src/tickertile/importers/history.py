"""Parses the long history of the S&P 500."""

from datetime import datetime

from tickertile.history.closes import IndexClose
from tickertile.importers.closes import CloseReader
from tickertile.importers.columns import Column, normalize_header
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Layout, Table

HISTORY_LAYOUT = Layout(required=(Column.DATE, Column.CLOSE), optional=(Column.BASIS,))
_IS_MONTHLY_AVERAGE = {"": False, "dailyclose": False, "monthlyaverage": True}


def parse_history(
    table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> list[IndexClose]:
    closes = CloseReader(table, options, now, report).read_series(range(len(table.line_numbers)))
    if not closes.dates:
        raise report.build_empty_error("a date and a close")
    bases = table.read_texts(Column.BASIS)
    index_closes = []
    for row_index, day, price in zip(closes.row_indexes, closes.dates, closes.prices, strict=True):
        is_monthly_average = _IS_MONTHLY_AVERAGE.get(normalize_header(bases[row_index] or ""))
        if is_monthly_average is None:
            cell = table.describe_cell(Column.BASIS, row_index)
            raise ImportFileError(f"{cell} is neither daily_close nor monthly_average.")
        index_closes.append(IndexClose(day, price, is_monthly_average))
    return index_closes
