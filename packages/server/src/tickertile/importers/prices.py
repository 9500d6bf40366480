"""Parses daily price histories, of one security or of many, into an ingestion batch."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.symbols import InvalidSymbolError, normalize_symbol
from tickertile.importers.as_of import convert_to_time
from tickertile.importers.closes import CloseReader, DatedCloses
from tickertile.importers.columns import Column
from tickertile.importers.conversion import get_price_factor
from tickertile.importers.dates import localize_time
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import CloseBasis, ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.splits import compute_split_divisors, read_splits
from tickertile.importers.table import Layout, Table
from tickertile.importers.text import clean_text, quote_cell
from tickertile.importers.venues import parse_exchange_option
from tickertile.services.ingestion.batch import Batch, CloseSeries, Listing, Split

PRICES_LAYOUT = Layout(required=(Column.DATE, Column.CLOSE), optional=(Column.SYMBOL, Column.SPLIT))
_SUSPECT_JUMP_RATIO = 1.9
_NUMERIC_CODE = re.compile(r"\d[^.]*")


def parse_prices(
    table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> Batch:
    rows_by_symbol = _group_rows(table, options, report)
    _localize_dates(table, rows_by_symbol)
    reader = CloseReader(table, options, now, report)
    splits_by_row = read_splits(table, reader.dates)
    all_series: list[CloseSeries] = []
    all_splits: list[Split] = []
    for symbol, row_indexes in rows_by_symbol.items():
        closes = reader.read_series(row_indexes)
        if not closes.dates:
            continue
        report.line_numbers[symbol] = table.line_numbers[row_indexes[0]]
        file_splits = [splits_by_row[index] for index in row_indexes if index in splits_by_row]
        splits = [
            split
            for split in {split.date: split for split in file_splits}.values()
            if split.date <= closes.dates[-1]
        ]
        divisors = compute_split_divisors(closes.dates, closes.prices, splits, options.closes)
        factor = _get_currency_factor(table, symbol)
        prices = [
            price * factor / divisor for price, divisor in zip(closes.prices, divisors, strict=True)
        ]
        _warn_of_jumps(table, closes, prices, report)
        # A vendor adjusts up to the day of the download, which `--as-of` can name.
        adjusted_through = max(closes.dates[-1], options.as_of or closes.dates[-1])
        is_as_traded = options.closes is CloseBasis.UNADJUSTED and not splits
        all_series.append(
            CloseSeries(
                symbol=symbol,
                dates=closes.dates,
                prices=prices,
                adjusted_through=None if is_as_traded else adjusted_through,
            )
        )
        all_splits += [Split(symbol=symbol, ex_date=row.date, ratio=row.ratio) for row in splits]
    if not all_series:
        raise report.build_empty_error("a date and a close")
    first_date = min(series.dates[0] for series in all_series)
    last_date = max(series.dates[-1] for series in all_series)
    report.notes.append(f"The closes run from {first_date} to {last_date}.")
    return Batch(
        as_of=convert_to_time(last_date, now),
        listings=[Listing(symbol=series.symbol) for series in all_series],
        fills_gaps_only=True,
        splits=all_splits,
        close_series=all_series,
        keeps_newer_closes=not options.replace,
    )


def _group_rows(
    table: Table, options: ImportOptions, report: ImportReport
) -> dict[str, Sequence[int]]:
    suffix = parse_exchange_option(options.exchange)
    chosen_symbol = options.symbol and _resolve_symbol(options.symbol, suffix)
    if Column.SYMBOL not in table.cells:
        if not chosen_symbol:
            raise ImportFileError("The file has no symbol column. Name the security with --symbol.")
        return {chosen_symbol: range(len(table.line_numbers))}

    if chosen_symbol and suffix is None:
        suffix = get_exchange(chosen_symbol).suffix
    rows_by_text: dict[str, list[int]] = defaultdict(list)
    for row_index, text in enumerate(table.cells[Column.SYMBOL]):
        rows_by_text[text].append(row_index)
    rows_by_symbol: dict[str, Sequence[int]] = {}
    for text, row_indexes in rows_by_text.items():
        try:
            symbol = _resolve_symbol(text, suffix)
            rows_by_symbol[symbol] = [*rows_by_symbol.get(symbol, ()), *row_indexes]
        except InvalidSymbolError:
            for row_index in row_indexes:
                report.skip_row(table.line_numbers[row_index], text, "no valid symbol")
    if not chosen_symbol:
        return rows_by_symbol
    if chosen_symbol not in rows_by_symbol:
        raise ImportFileError(
            f"{table.describe_cell(Column.SYMBOL, 0)} is not {chosen_symbol}, nor is any other "
            f"row. Correct --symbol, or add --column '{table.headers[Column.SYMBOL].text}=ignore'."
        )
    return {chosen_symbol: rows_by_symbol[chosen_symbol]}


def _resolve_symbol(text: str, suffix: str | None) -> str:
    text = clean_text(text)
    if suffix is None and _NUMERIC_CODE.fullmatch(text):
        raise ImportFileError(
            f"The symbol {quote_cell(text)} names no exchange. Add its suffix, as in 7203.T, "
            "or use --exchange."
        )
    return normalize_symbol(text, suffix=suffix)


def _get_currency_factor(table: Table, symbol: str) -> float:
    header, currency = table.headers[Column.CLOSE], get_exchange(symbol).currency
    factor = get_price_factor(header.currency or currency, currency)
    if factor is None:
        raise ImportFileError(
            f"Column {quote_cell(header.text)} is in {header.currency}, but {symbol} trades in "
            f"{currency}."
        )
    return factor


def _localize_dates(table: Table, rows_by_symbol: dict[str, Sequence[int]]) -> None:
    cells = table.cells[Column.DATE]
    for symbol, row_indexes in rows_by_symbol.items():
        time_zone = get_exchange(symbol).time_zone
        for row_index in row_indexes:
            if ":" in cells[row_index]:
                cells[row_index] = localize_time(cells[row_index], time_zone)


def _warn_of_jumps(
    table: Table, closes: DatedCloses, prices: list[float], report: ImportReport
) -> None:
    for index, (previous, current) in enumerate(pairwise(prices), start=1):
        if current > previous * _SUSPECT_JUMP_RATIO or previous > current * _SUSPECT_JUMP_RATIO:
            report.add_warning(
                f"Line {table.line_numbers[closes.row_indexes[index]]}: the close moves from "
                f"{previous:g} to {current:g} on {closes.dates[index]}. If that is a split, "
                "the file needs a split column."
            )
