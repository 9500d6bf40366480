from datetime import UTC, date, datetime

import pytest

from tests.helpers import NOW
from tests.importers.parsing import parse_listing_file, parse_price_file
from tickertile.domain.markets import MarketId
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import DateOrder

LISTING = "symbol,price\nACME,10\n"


@pytest.mark.parametrize(
    "spelling",
    [
        "2026-01-30",
        "2026/01/30",
        "20260130",
        "30.01.2026",
        "1/30/2026",
        "30/01/26",
        "30-Jan-2026",
        "Jan 30, 2026",
        "30. Januar 2026",
        "30 ene 2026",
        "2026年1月30日",
        "46052",
        "2026-01-30 00:00:00+09:00",
    ],
)
def test_spelling_does_not_change_the_date(spelling: str) -> None:
    batch = parse_price_file(f"date;close\n{spelling};10\n")

    assert batch.close_series[0].dates == [date(2026, 1, 30)]


def test_a_time_in_utc_gives_the_date_at_the_exchange() -> None:
    batch = parse_price_file("date,close\n2026-01-29 15:00:00+00:00,10\n", symbol="7203.T")

    assert batch.close_series[0].dates == [date(2026, 1, 30)]


def test_a_later_cell_settles_the_order_of_its_column() -> None:
    batch = parse_price_file("date,close\n02/01/2026,10\n13/01/2026,11\n")

    assert batch.close_series[0].dates == [date(2026, 1, 2), date(2026, 1, 13)]


def test_ambiguous_order_is_refused_with_its_option() -> None:
    with pytest.raises(ImportFileError, match=r'Line 2: "02/01/2026".*--date-order day-first'):
        parse_price_file("date,close\n02/01/2026,10\n")


def test_date_order_option_settles_an_ambiguous_order() -> None:
    batch = parse_price_file("date,close\n02/01/2026,10\n", date_order=DateOrder.MONTH_FIRST)

    assert batch.close_series[0].dates == [date(2026, 2, 1)]


def test_refuses_a_column_that_mixes_orders() -> None:
    with pytest.raises(ImportFileError, match='Line 3: "01/14/2026"'):
        parse_price_file("date,close\n13/01/2026,10\n01/14/2026,11\n")


@pytest.mark.parametrize(
    "content",
    [
        f'Fund Holdings as of,"Jan 20, 2026"\nInception Date,"May 22, 2000"\n{LISTING}',
        f'Inception Date,"May 22, 2000"\nFondsposition per,"20.Jan.2026"\n{LISTING}',
        f"Holdings:,As of 20-Jan-2026\n{LISTING}",
        "symbol,price,date\nACME,10,01/20/2026\n",
    ],
)
def test_the_files_own_date_outranks_the_as_of_option(content: str) -> None:
    batch = parse_listing_file(content, as_of=date(2026, 2, 2))

    assert batch.as_of == datetime(2026, 1, 20, 23, 59, 59, tzinfo=UTC)


def test_as_of_option_dates_a_file_without_a_date() -> None:
    assert parse_listing_file(LISTING, as_of=date(2026, 2, 2)).quotes[0].as_of == date(2026, 2, 2)


def test_a_file_without_any_date_is_current() -> None:
    assert parse_listing_file(LISTING).quotes[0].as_of == NOW


def test_refuses_a_future_date() -> None:
    with pytest.raises(ImportFileError, match="future"):
        parse_listing_file(LISTING, as_of=date(2026, 3, 9))


def test_a_date_that_is_over_at_the_exchange_stands_for_its_close() -> None:
    # It is already 5 March in Tokyo, and still 4 March in New York.
    content = "symbol,price,date\n7203.T,3000,2026-03-04\nACME,10,2026-03-04\n"

    batch = parse_listing_file(content, MarketId.GLOBAL)

    assert [quote.as_of for quote in batch.quotes] == [date(2026, 3, 4), NOW]
