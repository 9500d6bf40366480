from datetime import date

import pytest

from tests.importers.parsing import parse_price_file
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import CloseBasis
from tickertile.importers.report import ImportReport
from tickertile.services.ingestion.batch import Split

BULK_FILE = "<TICKER>,<DATE>,<CLOSE>\nACME.US,20260102,10\nBOLT.US,20260102,20\n"


def build_split_file(closes: list[float], ratio: str) -> str:
    """Return four trading days with a split on the third."""
    splits = ["0", "0", ratio, "0"]
    rows = (f"2026-01-0{5 + index},{closes[index]},{splits[index]}" for index in range(4))
    return "\n".join(["Date,Close,Stock Splits", *rows])


def test_takes_close_and_not_adjusted_close() -> None:
    batch = parse_price_file("Date,Adj Close,Close\n2026-01-02,8.1,12.2\n")

    assert batch.close_series[0].prices == [12.2]


def test_sorts_a_file_that_starts_with_the_newest_close() -> None:
    batch = parse_price_file("Date,Close\n2026-01-05,11\n2026-01-02,10\n")

    assert batch.close_series[0].prices == [10, 11]


@pytest.mark.parametrize("close", ["null", "0", "-1"])
def test_skips_a_row_without_a_positive_close(close: str) -> None:
    report = ImportReport()

    parse_price_file(f"Date,Close\n2026-01-02,10\n2026-01-05,{close}\n", report)

    assert report.describe_skipped_rows() == [f'no positive close (1): line 3 "{close}"']


def test_refuses_two_closes_for_one_day() -> None:
    with pytest.raises(ImportFileError, match=r"Line 3.*another close on line 2"):
        parse_price_file("Date,Close\n2026-01-02 10:00,10\n2026-01-02 11:00,11\n")


def test_a_symbol_column_gives_one_series_for_each_security() -> None:
    batch = parse_price_file(BULK_FILE, symbol=None)

    assert {row.symbol: row.prices for row in batch.close_series} == {"ACME": [10], "BOLT": [20]}


def test_symbol_option_selects_one_security_of_the_file() -> None:
    assert [row.symbol for row in parse_price_file(BULK_FILE, symbol="bolt").close_series] == [
        "BOLT"
    ]


def test_refuses_a_symbol_that_contradicts_the_file() -> None:
    with pytest.raises(ImportFileError, match="is not CORE"):
        parse_price_file(BULK_FILE, symbol="CORE")


def test_refuses_a_symbol_that_contradicts_the_ticker_row() -> None:
    with pytest.raises(ImportFileError, match="is not CORE"):
        parse_price_file("Price,Close\nTicker,ACME\nDate,\n2026-01-02,10\n", symbol="CORE")


def test_london_closes_in_pounds_become_pence() -> None:
    batch = parse_price_file("Date,Close (GBP)\n2026-01-02,25.5\n", symbol="SHEL.L")

    assert batch.close_series[0].prices == [2550]


def test_refuses_closes_in_a_foreign_currency() -> None:
    with pytest.raises(ImportFileError, match=r"is in USD, but 7203\.T trades in JPY"):
        parse_price_file("Date,Close (USD)\n2026-01-02,22.4\n", symbol="7203.T")


def test_refuses_a_numeric_symbol_without_an_exchange() -> None:
    with pytest.raises(ImportFileError, match="--exchange"):
        parse_price_file("Date,Close\n2026-01-02,10\n", symbol="7203")


@pytest.mark.parametrize(
    "closes",
    [
        pytest.param([500, 510, 103, 104], id="unadjusted"),
        pytest.param([100, 102, 103, 104], id="already adjusted"),
        pytest.param([500, 102, 103, 104], id="jump a day before the split row"),
    ],
)
def test_a_split_adjusts_closes_once(closes: list[float]) -> None:
    batch = parse_price_file(build_split_file(closes, "5"))

    assert batch.close_series[0].prices == [100, 102, 103, 104]
    assert batch.splits == [Split(symbol="ACME", ex_date=date(2026, 1, 7), ratio=5)]


def test_a_reverse_split_raises_earlier_closes() -> None:
    batch = parse_price_file(build_split_file([0.25, 0.2, 5.7, 5.8], "1:30"))

    assert batch.close_series[0].prices == pytest.approx([7.5, 6, 5.7, 5.8])


def test_a_split_too_small_to_detect_is_refused_with_its_option() -> None:
    with pytest.raises(ImportFileError, match=r"Line 4.*2026-01-07.*--closes adjusted"):
        parse_price_file(build_split_file([105, 105, 100, 100], "1.05"))


def test_closes_option_settles_a_split_too_small_to_detect() -> None:
    content = build_split_file([105, 105, 100, 100], "1.05")

    batch = parse_price_file(content, closes=CloseBasis.UNADJUSTED)

    assert batch.close_series[0].prices == pytest.approx([100, 100, 100, 100])


def test_warns_of_a_jump_that_no_split_explains() -> None:
    report = ImportReport()

    parse_price_file("Date,Close\n2026-01-02,500\n2026-01-05,101\n", report)

    assert "from 500 to 101 on 2026-01-05" in report.warnings[0]
