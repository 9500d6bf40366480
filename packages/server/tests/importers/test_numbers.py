import pytest

from tests.importers.parsing import parse_listing_file, parse_price_file
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import parse_number
from tickertile.importers.options import DecimalSeparator
from tickertile.importers.report import ImportReport


@pytest.mark.parametrize(
    "spelling",
    [
        "1234.5",
        "1,234.50",
        "1.234,5",
        "1234,5",
        "1\u00a0234,5",
        "1'234.5",
        "1.2345E+3",
        "１２３４.５",
        "$1,234.50",
        "1.234,50 €",
        "USD 1234.5",
    ],
)
def test_spelling_does_not_change_the_number(spelling: str) -> None:
    batch = parse_price_file(f"date;close\n2026-01-02;{spelling}\n")

    assert batch.close_series[0].prices == [1234.5]


@pytest.mark.parametrize("spelling", ["-1.5", "−1.5%", "(1.5%)", "1.5-", "-$1.50", "$-1.50"])
def test_reads_negative_numbers(spelling: str) -> None:
    assert parse_number(spelling, DecimalSeparator.POINT) == (-1.5, False)


@pytest.mark.parametrize(
    "text", ["inf", "1e999", "1,23,4", "1.2.3", "about 12", "2.5 BIL", "#DIV/0!"]
)
def test_other_text_is_not_a_number(text: str) -> None:
    assert parse_number(text, DecimalSeparator.POINT) is None


def test_a_later_cell_settles_the_separator_of_its_column() -> None:
    batch = parse_price_file("date;close\n2026-01-02;1.234\n2026-01-05;1.240,5\n")

    assert batch.close_series[0].prices == [1234, 1240.5]


def test_exponent_notation_is_not_ambiguous() -> None:
    assert parse_price_file("date;close\n2026-01-02;1.246E+01\n").close_series[0].prices == [12.46]


def test_another_column_settles_an_ambiguous_column() -> None:
    batch = parse_listing_file("symbol;price;market cap\nACME;176,100;900,000,000,000\n")

    assert batch.quotes[0].price == 176_100


def test_ambiguous_separator_is_refused_with_its_option() -> None:
    with pytest.raises(ImportFileError, match=r'Line 2: "1\.234".*--decimal point'):
        parse_price_file("date;close\n2026-01-02;1.234\n")


def test_decimal_option_settles_an_ambiguous_separator() -> None:
    batch = parse_price_file("date;close\n2026-01-02;1.234\n", decimal=DecimalSeparator.COMMA)

    assert batch.close_series[0].prices == [1234]


def test_refuses_a_column_that_mixes_separators() -> None:
    with pytest.raises(ImportFileError, match='Line 3: "12,5"'):
        parse_price_file("date;close\n2026-01-02;12.5\n2026-01-05;12,5\n")


def test_a_cell_that_is_no_number_is_unknown_and_reported() -> None:
    report = ImportReport()

    batch = parse_listing_file("symbol,beta\nACME,high\n", report=report)

    assert batch.listings[0].beta is None
    assert report.warnings == [
        'Line 2: "high" in column "beta" is not a number, so it counts as unknown.'
    ]
