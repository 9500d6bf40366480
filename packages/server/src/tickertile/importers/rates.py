"""Parses exchange rates, which size the tiles of a market with several currencies."""

from datetime import datetime

from tickertile.domain.currencies import PENCE
from tickertile.importers.as_of import convert_to_time, resolve_date
from tickertile.importers.columns import Column
from tickertile.importers.currencies import parse_currency
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import read_numbers
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Layout, Table
from tickertile.services.ingestion.batch import Batch

RATES_LAYOUT = Layout(required=(Column.CURRENCY, Column.UNITS_PER_USD), optional=(Column.DATE,))


def parse_rates(table: Table, options: ImportOptions, now: datetime, report: ImportReport) -> Batch:
    rates = read_numbers(table, Column.UNITS_PER_USD, options, report)
    units_per_usd: dict[str, float] = {}
    for row_index, text in enumerate(table.read_texts(Column.CURRENCY)):
        currency, rate = parse_currency(text or ""), rates[row_index]
        line_number = table.line_numbers[row_index]
        if currency is None or currency == PENCE:
            report.skip_row(line_number, text or "", "no ISO currency code")
        elif rate is None or rate <= 0:
            report.skip_row(line_number, currency, "no positive rate")
        elif currency in units_per_usd:
            cell = table.describe_cell(Column.CURRENCY, row_index)
            raise ImportFileError(f"{cell} is repeated. Keep one rate for each currency.")
        else:
            units_per_usd[currency] = rate
            report.line_numbers[currency] = line_number
    if not units_per_usd:
        raise report.build_empty_error("a currency and a rate")
    day = resolve_date(table, options, now, report)
    return Batch(as_of=convert_to_time(day, now), units_per_usd=units_per_usd)
