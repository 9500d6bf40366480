"""Reads the dated closes of a price history."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime

from tickertile.importers.as_of import is_plausible_date
from tickertile.importers.columns import Column
from tickertile.importers.dates import read_dates
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import read_numbers
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table


@dataclass(frozen=True)
class DatedCloses:
    """One security's usable rows, in date order."""

    row_indexes: list[int]
    dates: list[date]
    prices: list[float]


class CloseReader:
    """Parses the date and close columns once, then yields the series of any set of rows."""

    def __init__(
        self, table: Table, options: ImportOptions, now: datetime, report: ImportReport
    ) -> None:
        self._table = table
        self._report = report
        self.dates = read_dates(table, options)
        self._prices = read_numbers(table, Column.CLOSE, options, report)
        self._plausible_dates = {
            day for day in set(self.dates) if day and is_plausible_date(day, now)
        }

    def read_series(self, row_indexes: Iterable[int]) -> DatedCloses:
        rows: dict[date, tuple[int, float]] = {}
        for row_index in row_indexes:
            day, price = self.dates[row_index], self._prices[row_index]
            if day is None:
                self._skip_row(row_index, Column.DATE, "no valid date")
            elif day not in self._plausible_dates:
                self._skip_row(row_index, Column.DATE, "date in the future or too long ago")
            elif price is None or price <= 0:
                self._skip_row(row_index, Column.CLOSE, "no positive close")
            elif day not in rows:
                rows[day] = (row_index, price)
            elif rows[day][1] == price:
                self._skip_row(row_index, Column.DATE, "repeated row")
            else:
                raise ImportFileError(
                    f"{self._table.describe_cell(Column.DATE, row_index)} has another close on "
                    f"line {self._table.line_numbers[rows[day][0]]}. The file must hold daily "
                    "closes; if it holds several securities, map --column 'HEADER=symbol'."
                )
        dates = sorted(rows)
        return DatedCloses([rows[day][0] for day in dates], dates, [rows[day][1] for day in dates])

    def _skip_row(self, row_index: int, column: Column, reason: str) -> None:
        value = self._table.cells[column][row_index]
        self._report.skip_row(self._table.line_numbers[row_index], value, reason)
