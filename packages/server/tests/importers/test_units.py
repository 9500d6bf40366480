import pytest

from tests.importers.parsing import parse_listing_file
from tickertile.domain.markets import MarketId
from tickertile.domain.time_frames import TimeFrame
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import RatioUnit, Unit

SCALED_LISTING = "Ticker,Market Cap,Average Volume,Price\nACME,33834.95,1831.24,119.11\n"
FRACTION_LISTING = "symbol,price,pct_change\n" + "".join(
    f"S{index},10,0.02\n" for index in range(10)
)


@pytest.mark.parametrize(
    ("header", "cell"),
    [("Market Cap", "$2.5B"), ("Market Cap (USD millions)", "2500"), ("Market Cap ($B)", "2.5")],
)
def test_reads_the_unit_that_the_file_states(header: str, cell: str) -> None:
    batch = parse_listing_file(f"symbol,price,{header}\nACME,10,{cell}\n")

    assert batch.listings[0].market_cap == 2.5e9


def test_unstated_units_are_refused_with_both_options() -> None:
    with pytest.raises(
        ImportFileError, match=r'Line 2: "33834\.95".*--cap-unit.*--average-volume-unit'
    ):
        parse_listing_file(SCALED_LISTING)


def test_unit_options_scale_caps_and_average_volumes() -> None:
    listing = parse_listing_file(
        SCALED_LISTING, cap_unit=Unit.MILLIONS, average_volume_unit=Unit.THOUSANDS
    ).listings[0]

    assert (listing.market_cap, listing.avg_volume30) == (33_834_950_000, 1_831_240)


def test_reads_the_unit_in_the_volume_header() -> None:
    assert parse_listing_file("symbol,price,Volume (000s)\nACME,10,25\n").quotes[0].volume == 25_000


def test_a_52_week_high_in_percent_is_a_distance() -> None:
    batch = parse_listing_file("symbol,price,52-Week High\nACME,80,-20.00%\n")

    assert batch.listings[0].high52 == 100


def test_ambiguous_dividend_yield_is_refused_with_its_option() -> None:
    with pytest.raises(ImportFileError, match="--yield-unit fraction"):
        parse_listing_file("symbol,dividend yield\nACME,0.02\n")


def test_yield_unit_option_converts_fractions_to_percent() -> None:
    batch = parse_listing_file("symbol,dividend yield\nACME,0.02\n", yield_unit=RatioUnit.FRACTION)

    assert batch.listings[0].dividend_yield_pct == 2


@pytest.mark.parametrize(
    ("header", "cell"),
    [("% Change", "25"), ("Change", "25%"), ("Net Change", "2"), ("Previous Close", "8")],
)
def test_each_form_of_the_days_change_gives_a_percentage(header: str, cell: str) -> None:
    batch = parse_listing_file(f"symbol,price,{header}\nACME,10,{cell}\n")

    assert batch.quotes[0].change_pcts == {TimeFrame.ONE_DAY: 25}


def test_a_change_without_a_unit_is_refused_with_its_mappings() -> None:
    with pytest.raises(ImportFileError, match="--column 'Change=change_percent'"):
        parse_listing_file("symbol,price,Change\nACME,10,2\n")


def test_london_prices_in_pounds_become_pence() -> None:
    batch = parse_listing_file("symbol,price,currency\nSHEL,25.5,GBP\n", MarketId.FTSE100)

    assert (batch.quotes[0].price, batch.listings[0].currency) == (2550, "GBp")


def test_a_cap_in_dollars_is_converted_to_the_trading_currency() -> None:
    content = "symbol,Market Cap (USD)\n7203.T,300B\n"

    batch = parse_listing_file(content, MarketId.GLOBAL, units_per_usd={"JPY": 150})

    assert batch.listings[0].market_cap == 45e12


def test_a_cap_in_dollars_is_refused_without_an_exchange_rate() -> None:
    with pytest.raises(ImportFileError, match="import rates"):
        parse_listing_file("symbol,Market Cap (USD)\n7203.T,300B\n", MarketId.GLOBAL)


def test_a_price_in_another_currency_is_left_out() -> None:
    batch = parse_listing_file("symbol,Price (USD)\n7203.T,22.4\nACME,10\n", MarketId.GLOBAL)

    assert [quote.symbol for quote in batch.quotes] == ["ACME"]


def test_a_file_converted_to_dollars_gives_no_price_or_trading_currency() -> None:
    batch = parse_listing_file("symbol,price,eps,currency\n7203.T,20,2,USD\n", MarketId.GLOBAL)

    assert (batch.quotes, batch.listings[0].currency, batch.listings[0].eps_ttm) == ([], None, None)


def test_a_cap_in_the_currency_of_a_converted_file_is_converted_back() -> None:
    content = "symbol,market cap,currency\n7203.T,300B,USD\n"

    batch = parse_listing_file(content, MarketId.GLOBAL, units_per_usd={"JPY": 150})

    assert batch.listings[0].market_cap == 45e12


def test_a_london_share_in_dollars_beside_shares_in_pence_trades_in_dollars() -> None:
    batch = parse_listing_file(
        "symbol,price,currency\nIHG,140,USD\nSHEL,2550,GBX\n", MarketId.FTSE100
    )

    assert (batch.quotes[0].price, batch.listings[0].currency) == (140, "USD")


def test_changes_that_could_be_fractions_are_refused_with_their_option() -> None:
    with pytest.raises(ImportFileError, match="--change-unit fraction"):
        parse_listing_file(FRACTION_LISTING)


@pytest.mark.parametrize(("unit", "expected"), [(RatioUnit.FRACTION, 2), (RatioUnit.PERCENT, 0.02)])
def test_change_unit_option_settles_the_changes(unit: RatioUnit, expected: float) -> None:
    batch = parse_listing_file(FRACTION_LISTING, change_unit=unit)

    assert batch.quotes[0].change_pcts == {TimeFrame.ONE_DAY: expected}
