"""Finds a file's header and collects the recognized columns."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field, replace
from functools import partial
from itertools import chain, islice
from pathlib import Path

from tickertile.importers.columns import (
    Column,
    Header,
    build_mapped_header,
    match_header,
    normalize_header,
)
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import ImportOptions
from tickertile.importers.reader import MAX_COLUMN_COUNT, PREVIEW_ROW_COUNT, Row, read_rows
from tickertile.importers.report import ImportReport
from tickertile.importers.text import clean_text, is_missing, quote_cell

_MAX_LISTED_HEADER_COUNT = 20
# No useful cell is longer, and the bound keeps every pattern match fast.
_MAX_CELL_LENGTH = 300


@dataclass(frozen=True)
class Layout:
    """The columns that one kind of import reads."""

    required: tuple[Column, ...]
    optional: tuple[Column, ...]

    @property
    def columns(self) -> tuple[Column, ...]:
        return self.required + self.optional


@dataclass
class Table:
    """A file's data rows, stored by column. All lists have one entry per row."""

    title_lines: list[Row]
    headers: dict[Column, Header]
    cells: dict[Column, list[str]]
    line_numbers: list[int] = field(default_factory=list)

    def read_texts(self, column: Column) -> list[str | None]:
        """Return the cleaned cells of `column`, with None for unknown values."""
        if column not in self.cells:
            return [None] * len(self.line_numbers)
        return [None if is_missing(text) else text for text in map(clean_text, self.cells[column])]

    def select_rows(self, row_indexes: Sequence[int]) -> "Table":
        return replace(
            self,
            cells={
                column: [cells[index] for index in row_indexes]
                for column, cells in self.cells.items()
            },
            line_numbers=[self.line_numbers[index] for index in row_indexes],
        )

    def describe_cell(self, column: Column, row_index: int) -> str:
        """Return the subject of a message about one cell: its line, value and header."""
        value = quote_cell(self.cells[column][row_index])
        header = quote_cell(self.headers[column].text)
        return f"Line {self.line_numbers[row_index]}: {value} in column {header}"


def read_table(path: Path, layout: Layout, options: ImportOptions, report: ImportReport) -> Table:
    score_header = partial(_score_header, layout=layout, options=options)
    rows = read_rows(path, score_header, options.encoding, report)
    preview = list(islice(rows, PREVIEW_ROW_COUNT))
    if not preview:
        raise ImportFileError("The file is empty.")
    header_index = max(range(len(preview)), key=lambda index: score_header(preview[index][1]))
    header_line_number, header_cells = preview[header_index]
    header_texts, body = _merge_header_rows(header_cells, chain(preview[header_index + 1 :], rows))
    matches = _match_columns(header_texts, layout, options)
    _validate_header(header_line_number, header_texts, matches, layout, options)

    table = Table(
        title_lines=preview[:header_index],
        headers={column: header for column, (_, header) in matches.items()},
        cells={column: [] for column in matches},
    )
    column_indexes = {column: index for column, (index, _) in matches.items()}
    _append_rows(table, body, column_indexes, len(header_texts), report)
    if not table.line_numbers:
        raise ImportFileError(f"No complete row follows the header on line {header_line_number}.")
    return table


def _score_header(cells: Sequence[str], layout: Layout, options: ImportOptions) -> int:
    """Rank rows by their recognized columns, then by having more than one cell."""
    has_several_cells = sum(1 for cell in cells if cell.strip()) > 1
    return 2 * len(_match_columns(cells, layout, options)) + 1 if has_several_cells else 0


def _match_columns(
    texts: Sequence[str], layout: Layout, options: ImportOptions
) -> dict[Column, tuple[int, Header]]:
    """Return the index and header of the best match for each column of `layout`."""
    mapping = {normalize_header(text): column for text, column in options.columns.items()}
    matches: dict[Column, tuple[int, Header]] = {}
    for index, full_text in enumerate(texts[:MAX_COLUMN_COUNT]):
        text = full_text[:_MAX_CELL_LENGTH]
        mapped_column = mapping.get(normalize_header(text))
        for column in layout.columns:
            if mapped_column is None:
                header = match_header(text, column)
            else:
                header = build_mapped_header(text) if column is mapped_column else None
            if header and (column not in matches or header.rank < matches[column][1].rank):
                matches[column] = (index, header)
    return matches


def _merge_header_rows(cells: list[str], rows: Iterator[Row]) -> tuple[list[str], Iterable[Row]]:
    """Return the header texts and the data rows.

    yfinance writes three header rows: the fields, the ticker, and `Date` alone. They become one
    header with a date column and a ticker column.
    """
    texts = [clean_text(cell) for cell in cells]
    while texts and not texts[-1]:
        texts.pop()
    following_rows = list(islice(rows, 2))
    match [[clean_text(cell).casefold() for cell in row] for _, row in following_rows]:
        case [["ticker", symbol, *_], ["date", *others]] if not any(others):
            symbol_rows = ((number, [symbol.upper(), *row]) for number, row in rows)
            return ["Ticker", "Date", *texts[1:]], symbol_rows
    return texts, chain(following_rows, rows)


def _validate_header(
    line_number: int,
    texts: list[str],
    matches: dict[Column, tuple[int, Header]],
    layout: Layout,
    options: ImportOptions,
) -> None:
    listed = ", ".join(map(quote_cell, texts[:_MAX_LISTED_HEADER_COUNT]))
    keys = [normalize_header(text) for text in texts]
    for text, column in options.columns.items():
        if column not in (*layout.columns, Column.IGNORE):
            fields = ", ".join(layout.columns)
            raise ImportFileError(f"--column: this import has no field {column}. It has {fields}.")
        if normalize_header(text) not in keys:
            raise ImportFileError(
                f"--column: line {line_number} has no header {quote_cell(text)}. It has {listed}."
            )
    for column in layout.required:
        if column not in matches:
            raise ImportFileError(
                f"Line {line_number}: none of the headers {listed} is a known {column} column. "
                f"Map one with --column 'HEADER={column}'."
            )
    for index, header in matches.values():
        if keys.count(keys[index]) > 1:
            raise ImportFileError(
                f"Line {line_number}: several columns are named {quote_cell(header.text)}. "
                "Keep one of them."
            )


def _append_rows(
    table: Table,
    rows: Iterable[Row],
    column_indexes: dict[Column, int],
    column_count: int,
    report: ImportReport,
) -> None:
    targets = [(table.cells[column], index) for column, index in column_indexes.items()]
    for line_number, cells in rows:
        # With a missing or an extra separator, values would land in the wrong columns.
        if len(cells) < column_count or "".join(cells[column_count:]).strip():
            report.skip_row(line_number, cells[0], f"not {column_count} fields like the header")
            continue
        table.line_numbers.append(line_number)
        for column_cells, index in targets:
            column_cells.append(cells[index].strip()[:_MAX_CELL_LENGTH])
