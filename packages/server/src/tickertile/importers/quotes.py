"""Builds the quotes of a listing from its price and change columns."""

from collections.abc import Sequence
from datetime import date, datetime

from tickertile.domain.time_frames import TimeFrame
from tickertile.importers.columns import Column
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import read_numbers
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.importers.units import Values, is_percent_column, read_change_pcts
from tickertile.services.ingestion.batch import Quote

CHANGE_COLUMNS = {
    TimeFrame.ONE_DAY: Column.CHANGE_PERCENT,
    TimeFrame.ONE_WEEK: Column.CHANGE_1W,
    TimeFrame.ONE_MONTH: Column.CHANGE_1M,
    TimeFrame.THREE_MONTHS: Column.CHANGE_3M,
    TimeFrame.SIX_MONTHS: Column.CHANGE_6M,
    TimeFrame.YEAR_TO_DATE: Column.CHANGE_YTD,
    TimeFrame.ONE_YEAR: Column.CHANGE_1Y,
    TimeFrame.FIVE_YEARS: Column.CHANGE_5Y,
    TimeFrame.TEN_YEARS: Column.CHANGE_10Y,
}


def read_changes(
    table: Table, prices: Values, options: ImportOptions, report: ImportReport
) -> list[dict[TimeFrame, float]]:
    """Return each row's changes in percent, by time frame."""
    columns = {
        time_frame: read_change_pcts(table, column, options, report)
        for time_frame, column in CHANGE_COLUMNS.items()
    }
    if Column.CHANGE_PERCENT not in table.cells:
        columns[TimeFrame.ONE_DAY] = _derive_day_changes(table, prices, options, report)
    return [
        {frame: change for frame, change in zip(columns, row, strict=True) if change is not None}
        for row in zip(*columns.values(), strict=True)
    ]


def build_quotes(
    symbols: Sequence[str],
    prices: Values,
    volumes: Values,
    changes: Sequence[dict[TimeFrame, float]],
    times: Sequence[date | datetime],
) -> list[Quote]:
    return [
        Quote(symbol=symbol, price=price, as_of=time, volume=volume, change_pcts=change_pcts)
        for symbol, price, volume, change_pcts, time in zip(
            symbols, prices, volumes, changes, times, strict=True
        )
        if price is not None
    ]


def _derive_day_changes(
    table: Table, prices: Values, options: ImportOptions, report: ImportReport
) -> Values:
    if is_percent_column(table, Column.CHANGE):
        return read_numbers(table, Column.CHANGE, options, report)
    if Column.PREVIOUS_CLOSE in table.cells:
        previous_closes = read_numbers(table, Column.PREVIOUS_CLOSE, options, report)
    else:
        _refuse_unitless_change(table)
        amounts = read_numbers(table, Column.CHANGE_AMOUNT, options, report)
        previous_closes = [
            price - amount if price and amount is not None else None
            for price, amount in zip(prices, amounts, strict=True)
        ]
    return [
        (price / previous_close - 1) * 100 if price and previous_close else None
        for price, previous_close in zip(prices, previous_closes, strict=True)
    ]


def _refuse_unitless_change(table: Table) -> None:
    if Column.CHANGE_AMOUNT in table.cells:
        return
    for row_index, text in enumerate(table.read_texts(Column.CHANGE)):
        if text:
            header = table.headers[Column.CHANGE].text
            raise ImportFileError(
                f"{table.describe_cell(Column.CHANGE, row_index)} is either a percentage or an "
                f"amount. Settle it with --column '{header}={Column.CHANGE_PERCENT}' or "
                f"--column '{header}={Column.CHANGE_AMOUNT}'."
            )
