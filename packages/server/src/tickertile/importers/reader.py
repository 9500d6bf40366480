"""Reads a CSV file or an xlsx workbook as numbered rows of text."""

import csv
import io
import re
import warnings
import zipfile
from collections.abc import Callable, Iterator, Sequence
from datetime import date
from itertools import islice
from pathlib import Path
from typing import Any, TextIO

import charset_normalizer
import openpyxl

from tickertile.importers.errors import MAX_FILE_BYTES, FileTooLargeError, ImportFileError
from tickertile.importers.report import ImportReport

PREVIEW_ROW_COUNT = 50
_MAX_SHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 256
_MAX_PREVIEW_LINE_LENGTH = 10_000
_DELIMITERS = ",;\t|"
_ZIP_SIGNATURE = b"PK\x03\x04"
_ENCODINGS = ["utf_8", "utf_16", "cp1252", "gb18030", "cp950", "cp932", "cp949"]

Row = tuple[int, list[str]]
"""A 1-based line number and that line's cells."""

HeaderScorer = Callable[[Sequence[str]], int]
"""Rates how much a row looks like the header; the highest score wins."""


def read_rows(
    path: Path, score_header: HeaderScorer, encoding: str | None, report: ImportReport
) -> Iterator[Row]:
    """Yield the non-blank rows of the file, or of the workbook's sheet with the best header."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise FileTooLargeError("The file")
    content = path.read_bytes()
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook_rows(content, score_header)
    text = _decode_text(content, encoding, report)
    if not text or text.isspace():
        raise ImportFileError("The file is empty.")
    # StringIO would hold four bytes for each character.
    stream = io.TextIOWrapper(io.BytesIO(text.encode(errors="replace")), "utf-8", newline="")
    return _read_csv_rows(stream, score_header)


def _decode_text(content: bytes, encoding: str | None, report: ImportReport) -> str:
    candidates = [encoding] if encoding else _ENCODINGS
    matches = charset_normalizer.from_bytes(content, cp_isolation=candidates, threshold=1)
    if not matches:
        raise ImportFileError(
            f"The file is neither an xlsx workbook nor text in {', '.join(candidates)}. "
            "Save it as CSV or xlsx, or name its encoding with --encoding."
        )
    # Bytes are almost never valid UTF-8 by accident, but a few accents can outscore it as Korean.
    match = max(matches, key=lambda match: match.encoding == "utf_8")
    if not encoding and not match.encoding.startswith("utf"):
        report.notes.append(f"Read as {match.encoding}. If names look wrong, set --encoding.")
    return str(match)


def _read_csv_rows(stream: TextIO, score_header: HeaderScorer) -> Iterator[Row]:
    preview = [line[:_MAX_PREVIEW_LINE_LENGTH] for line in islice(stream, PREVIEW_ROW_COUNT)]
    # Title rows and footers mislead the sniffer, so it sees only the header line.
    header_line = max(preview, key=lambda line: score_header(re.split(f"[{_DELIMITERS}]", line)))
    try:
        delimiter = csv.Sniffer().sniff(header_line.replace('"', ""), _DELIMITERS).delimiter
    except csv.Error as error:
        raise ImportFileError(
            f"The first {PREVIEW_ROW_COUNT} lines have no header of two or more columns separated "
            "by commas, semicolons, tabs or vertical bars."
        ) from error
    stream.seek(0)
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise ImportFileError(f"Line {line_number} has unbalanced quotes: {error}.") from error


def _read_workbook_rows(content: bytes, score_header: HeaderScorer) -> Iterator[Row]:
    try:
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            rows = _read_best_sheet(content, score_header)
    except FileTooLargeError:
        raise
    # openpyxl has no exception hierarchy: a damaged archive raises anything from KeyError up.
    except Exception as error:
        raise ImportFileError(f"The file is not a readable xlsx workbook: {error}") from error
    return iter(rows)


def _read_best_sheet(content: bytes, score_header: HeaderScorer) -> list[Row]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile stops at an entry's declared size, so the declared sizes bound the expansion.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_FILE_BYTES:
            raise FileTooLargeError("The uncompressed workbook")
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    previews = {
        sheet: _read_sheet(sheet, PREVIEW_ROW_COUNT, MAX_COLUMN_COUNT)
        for sheet in workbook.worksheets
    }
    sheet = max(
        previews, key=lambda key: max((score_header(row) for _, row in previews[key]), default=-1)
    )
    column_count = max(
        (index + 1 for _, row in previews[sheet] for index, cell in enumerate(row) if cell),
        default=1,
    )
    return _read_sheet(sheet, _MAX_SHEET_ROW_COUNT, column_count)


def _read_sheet(sheet: Any, row_count: int, column_count: int) -> list[Row]:
    return [
        (line_number, [_format_cell(cell.value, cell.number_format) for cell in cells])
        for line_number, cells in enumerate(
            sheet.iter_rows(max_row=row_count, max_col=column_count), start=1
        )
        if any(cell.value is not None and str(cell.value).strip() for cell in cells)
    ]


def _format_cell(value: object, number_format: str | None) -> str:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.isoformat()
    if not isinstance(value, int | float):
        return str(value)
    is_percent = re.search(r"[0#]\s?%", number_format or "") is not None
    number = value * 100 if is_percent else value
    # Twelve decimals cannot be mistaken for a thousands group, as those of 1.234 could.
    text = f"{number:.0f}" if number % 1 == 0 else f"{number:.12f}"
    return f"{text}%" if is_percent else text
