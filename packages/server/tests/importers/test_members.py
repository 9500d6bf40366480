import pytest

from tests.importers.parsing import list_symbols, parse_listing_file
from tickertile.domain.markets import MarketId
from tickertile.importers.errors import ImportFileError
from tickertile.importers.report import ImportReport


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("ACMEW,Acme Corp. Warrants", "warrant"),
        ("ACMEW,Acme Corp. Common Stock Purchase Warrant", "warrant"),
        ("ACMER,Acme Corp. Rights", "right"),
        ("ACME^B,Acme Corp.", "preferred share"),
        ("ACMEP,Acme Corp. Series A Cumulative Preferred Stock", "preferred share"),
        ("ACMEL,Acme Corp. 5.25% Senior Notes due 2058", "debt security"),
        ("ACMEU,Acme Partners Acquisition Corp. Units", "unit of shares and warrants"),
        ("-,US DOLLAR", "no valid symbol"),
        ("acme,Acme Corp.", "repeated symbol"),
        ("7203.T,Toyota", "not listed on an exchange of us-all"),
    ],
)
def test_skips_a_row_that_is_not_another_company(row: str, expected_reason: str) -> None:
    report = ImportReport()

    batch = parse_listing_file(f"symbol,name\nACME,Acme Corp.\n{row}\n", report=report)

    assert list_symbols(batch) == ["ACME"]
    assert list(report.skipped) == [expected_reason]


@pytest.mark.parametrize(
    "name",
    [
        "Preferred Bank Common Stock",
        "Acme Pipeline LP Common Units",
        "Acme S.A. American Depositary Shares (each representing three preferred shares)",
        "Acme Preferred & Income Fund",
        "ACME GROUP STAPLED UNITS",
    ],
)
def test_keeps_a_company_whose_name_resembles_another_instrument(name: str) -> None:
    assert list_symbols(parse_listing_file(f"symbol,name\nACME,{name}\n")) == ["ACME"]


def test_skips_the_cash_rows_of_a_fund() -> None:
    batch = parse_listing_file("Ticker,Asset Class,Weight\nACME,Equity,99\nUSD,Cash,1\n")

    assert list_symbols(batch) == ["ACME"]


@pytest.mark.parametrize(
    ("market_id", "expected"), [(MarketId.US_ALL, ["ACME"]), (MarketId.ETF_ALL, ["FUND"])]
)
def test_a_mixed_screener_gives_each_market_its_kind(
    market_id: MarketId, expected: list[str]
) -> None:
    content = "Ticker,Industry\nACME,Aluminum\nFUND,Exchange Traded Fund\n"

    assert list_symbols(parse_listing_file(content, market_id)) == expected


@pytest.mark.parametrize(
    ("text", "market_id", "expected"),
    [
        ("NA", MarketId.US_ALL, "NA"),
        ("BRK/B", MarketId.SP500, "BRK.B"),
        ("BRKB", MarketId.SP500, "BRK.B"),
        ("005930", MarketId.KOSPI200, "005930.KS"),
        ("5", MarketId.HANG_SENG, "0005.HK"),
        ("MC.PA", MarketId.EURO_STOXX50, "MC.PA"),
    ],
)
def test_normalizes_symbols(text: str, market_id: MarketId, expected: str) -> None:
    assert list_symbols(parse_listing_file(f"symbol,name\n{text},Acme\n", market_id)) == [expected]


def test_the_exchange_column_supplies_the_suffix() -> None:
    content = """ticker,exchange
BA,New York Stock Exchange Inc.
BA.,London Stock Exchange
NOVO B,Omx Nordic Exchange Copenhagen A/S
MC,Nyse Euronext - Euronext Paris
"""

    batch = parse_listing_file(content, MarketId.GLOBAL)

    assert list_symbols(batch) == ["BA", "BA.L", "NOVO-B.CO", "MC.PA"]


@pytest.mark.parametrize(
    ("symbol", "market_id"), [("SAP", MarketId.EURO_STOXX50), ("7203", MarketId.GLOBAL)]
)
def test_ambiguous_exchange_is_refused_with_its_option(symbol: str, market_id: MarketId) -> None:
    with pytest.raises(ImportFileError, match=f'Line 2: "{symbol}".*--exchange'):
        parse_listing_file(f"symbol,name\n{symbol},Acme\n", market_id)


def test_exchange_option_settles_symbols_without_a_suffix() -> None:
    content = "symbol,name\nSAP,SAP\nMC.PA,LVMH\n"

    batch = parse_listing_file(content, MarketId.EURO_STOXX50, exchange="DE")

    assert list_symbols(batch) == ["SAP.DE", "MC.PA"]


def test_refuses_a_file_of_another_market() -> None:
    with pytest.raises(ImportFileError, match="not listed on an exchange of sp500"):
        parse_listing_file("symbol,name\n005930.KS,Samsung\n", MarketId.SP500)
