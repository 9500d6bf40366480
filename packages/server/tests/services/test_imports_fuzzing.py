"""Whatever a file holds, an import either succeeds or is refused with a message."""

import csv
import io
from contextlib import suppress
from os import environ
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from openpyxl import Workbook
from sqlalchemy.orm import Session

from tests.helpers import NOW
from tests.importers.parsing import write_file
from tickertile.domain.markets import MarketId
from tickertile.errors import TickertileError
from tickertile.importers.listings import LISTINGS_LAYOUT
from tickertile.importers.options import (
    CloseBasis,
    DecimalSeparator,
    ImportKind,
    ImportOptions,
    Unit,
)
from tickertile.services.imports import import_file

fuzz_settings = settings(
    max_examples=int(environ.get("FUZZ_EXAMPLE_COUNT", 50)),
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

NUMBERS = st.sampled_from(
    ["", "0", "1", "5", "-100", "-100%", "1.234", "3:2", "1:0", "9e9", "1e308", "1e308T", "1e-320"]
) | st.floats().map(str)
DATES = st.sampled_from(["2026-01-02", "2026-01-05", "2026-03-04", "1800-01-01", "1/2/26", "99999"])
CELLS_BY_HEADER = {
    "symbol": st.sampled_from(["ACME", "acme", "BRK/B", "7203.T", "BA.L", "5", "^SP500", "-"]),
    "date": DATES | st.dates().map(str),
    "currency": st.sampled_from(["USD", "GBP", "GBp", "JPY", ""]),
    "exchange": st.sampled_from(["NYSE", "London", "Unknown", ""]),
    "basis": st.sampled_from(["daily_close", "monthly_average"]),
}
HEADERS = {
    ImportKind.LISTINGS: (
        ["symbol"],
        [*LISTINGS_LAYOUT.optional, "price (GBP)", "market cap (USD)"],
    ),
    ImportKind.PRICES: (["date", "close"], ["symbol", "split"]),
    ImportKind.HISTORY: (["date", "close"], ["basis"]),
    ImportKind.RATES: (["currency", "units_per_usd"], ["date"]),
}
OPTIONS = st.builds(
    ImportOptions,
    market=st.sampled_from([MarketId.GLOBAL, MarketId.SP500, MarketId.ETF_ALL, MarketId.FTSE100]),
    symbol=st.sampled_from(["ACME", None]),
    dry_run=st.just(True),
    decimal=st.sampled_from([DecimalSeparator.POINT, None]),
    cap_unit=st.sampled_from([Unit.ONES, None]),
    closes=st.sampled_from([None, *CloseBasis]),
)


@st.composite
def generate_csv(draw: st.DrawFn, kind: ImportKind) -> str:
    required, optional = HEADERS[kind]
    headers = [*required, *draw(st.lists(st.sampled_from(optional), unique=True, max_size=12))]
    row = st.tuples(*(CELLS_BY_HEADER.get(header, NUMBERS) | st.text() for header in headers))
    output = io.StringIO()
    csv.writer(output).writerows([headers, *draw(st.lists(row, min_size=1, max_size=8))])
    return output.getvalue()


def build_workbook_bytes() -> bytes:
    workbook, output = Workbook(), io.BytesIO()
    workbook.worksheets[0].append(["symbol", "price"])
    workbook.worksheets[0].append(["ACME", 12.5])
    workbook.save(output)
    return output.getvalue()


def assert_no_crash(session: Session, kind: ImportKind, path: Path, options: ImportOptions) -> None:
    with suppress(TickertileError):
        assert import_file(session, kind, path, options, NOW).counts


@pytest.mark.parametrize("kind", ImportKind)
@fuzz_settings
@given(data=st.data(), options=OPTIONS)
def test_arbitrary_cells_never_crash_an_import(
    session: Session, tmp_path: Path, kind: ImportKind, data: st.DataObject, options: ImportOptions
) -> None:
    assert_no_crash(session, kind, write_file(tmp_path, data.draw(generate_csv(kind))), options)


@fuzz_settings
@given(
    original=st.sampled_from([b"", b'symbol,price\n"ACME",12.5\n', build_workbook_bytes()]),
    offset=st.integers(0, 5000),
    damage=st.binary(),
    options=OPTIONS,
)
def test_arbitrary_bytes_never_crash_an_import(
    session: Session,
    tmp_path: Path,
    original: bytes,
    offset: int,
    damage: bytes,
    options: ImportOptions,
) -> None:
    offset %= len(original) + 1
    content = original[:offset] + damage + original[offset + len(damage) :]

    assert_no_crash(session, ImportKind.LISTINGS, write_file(tmp_path, content), options)
