from datetime import date

import pytest

from tests.importers.parsing import list_symbols, parse_listing_file, parse_price_file
from tickertile.errors import InvalidInputError
from tickertile.importers.columns import Column
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import parse_column_mappings
from tickertile.importers.report import ImportReport

LISTING = "symbol,name,market_cap\nACME,Acme,5000000000\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("SYMBOL,NAME,MARKET_CAP\nacme,Acme,5000000000\n", id="letter case"),
        pytest.param("Ticker ,Company ,Market Cap \nACME,Acme,5000000000\n", id="aliases"),
        pytest.param("market_cap,name,symbol\n5000000000,Acme,ACME\n", id="column order"),
        pytest.param("symbol,name,market_cap,\nACME,Acme,5000000000,\n", id="trailing separator"),
        pytest.param(f"My screen; all stocks\nTicker Symbol:,SPY\n\n{LISTING}", id="title rows"),
        pytest.param(LISTING.replace("\n", "\n\n , ,\n"), id="empty rows"),
        pytest.param(f"{LISTING}Total,,5000000000\n", id="total row"),
        pytest.param(f"{LISTING}\nHoldings are subject to change.\n", id="footer"),
    ],
)
def test_form_of_the_table_does_not_change_the_result(content: str) -> None:
    assert parse_listing_file(content) == parse_listing_file(LISTING)


def test_reads_a_header_of_three_rows() -> None:
    content = "Price,Close,High\nTicker,ACME,ACME\nDate,,\n2026-01-02,10.5,11\n"

    series = parse_price_file(content).close_series[0]

    assert (series.dates, series.prices) == ([date(2026, 1, 2)], [10.5])


def test_takes_the_holding_ticker_and_not_the_fund_ticker() -> None:
    batch = parse_listing_file("Fund Ticker,Holding Ticker,Weight\nQQQ,ACME ,9.5\n")

    assert list_symbols(batch) == ["ACME"]


def test_skips_a_row_whose_values_would_shift_columns() -> None:
    report = ImportReport()

    batch = parse_listing_file(f"{LISTING}BOLT,Bolt, Inc.,7000000000\n", report=report)

    assert list_symbols(batch) == ["ACME"]
    assert report.describe_skipped_rows() == ['not 3 fields like the header (1): line 3 "BOLT"']


def test_unknown_header_is_refused_with_the_option_that_maps_it() -> None:
    with pytest.raises(ImportFileError, match=r"""Line 1.*"Kürzel".*--column 'HEADER=symbol'"""):
        parse_listing_file("Kürzel,name\nACME,Acme\n")


def test_column_option_maps_an_unknown_header() -> None:
    batch = parse_listing_file("Kürzel,name\nACME,Acme\n", columns={"kürzel": Column.SYMBOL})

    assert list_symbols(batch) == ["ACME"]


def test_column_option_ignores_a_known_header() -> None:
    batch = parse_listing_file(LISTING, columns={"market_cap": Column.IGNORE})

    assert batch.listings[0].market_cap is None


def test_refuses_a_mapping_of_a_header_that_the_file_lacks() -> None:
    with pytest.raises(ImportFileError, match='no header "Size"'):
        parse_listing_file(LISTING, columns={"Size": Column.MARKET_CAP})


def test_refuses_a_mapping_to_an_unknown_field() -> None:
    with pytest.raises(InvalidInputError, match="market_cap"):
        parse_column_mappings(["Size=capital"])


def test_refuses_two_columns_of_one_name() -> None:
    with pytest.raises(ImportFileError, match='several columns are named "Close"'):
        parse_price_file("Date,Close,Close\n2026-01-02,10,20\n")
