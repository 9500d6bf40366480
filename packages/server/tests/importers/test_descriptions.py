import pytest

from tests.importers.parsing import parse_listing_file
from tickertile.domain.markets import MarketId
from tickertile.domain.sectors import SectorId
from tickertile.importers.report import ImportReport


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Acme Technologies Inc. Common Stock", "Acme Technologies Inc."),
        ("Acme Inc. Class C Capital Stock", "Acme Inc. Class C"),
        ("Acme Inc. Common Stock Class A", "Acme Inc. Class A"),
        ("Acme PLC American Depositary Shares (each representing two shares)", "Acme PLC"),
        ("Acme SA Sponsored ADR (Spain)", "Acme SA"),
        ("Acme Corporation (REIT) Common Stock", "Acme Corporation"),
        ("Acme Limited Acme Limited", "Acme Limited"),
        ("Acme\u00a0Inc.\x00", "Acme Inc."),
    ],
)
def test_keeps_only_the_issuer_and_class_of_a_name(name: str, expected: str) -> None:
    assert parse_listing_file(f"symbol,name\nACME,{name}\n").listings[0].name == expected


def test_a_chinese_name_is_the_local_name() -> None:
    listing = parse_listing_file("symbol,name\n600519,贵州茅台\n", MarketId.CSI300).listings[0]

    assert (listing.name, listing.local_name) == (None, "贵州茅台")


def test_removes_the_padding_of_a_chinese_name() -> None:
    batch = parse_listing_file("symbol,name\n000858,五 粮 液\n", MarketId.CSI300)

    assert batch.listings[0].local_name == "五粮液"


@pytest.mark.parametrize(("header", "value"), [("sector_zh", "银行"), ("industry_ko", "보험업")])
def test_the_local_classification_fills_an_empty_sector(header: str, value: str) -> None:
    batch = parse_listing_file(f"symbol,sector,{header}\nACME,,{value}\n")

    assert batch.listings[0].sector is SectorId.FINANCIALS


def test_an_unknown_sector_is_reported_once() -> None:
    report = ImportReport()

    parse_listing_file("symbol,sector\nACME,Widgets\nBOLT,Widgets\n", report=report)

    assert report.warnings == ['Line 2: the sector "Widgets" is unknown.']


def test_etfs_group_by_asset_class_and_category() -> None:
    content = "Symbol,Asset Class,Category,AUM\nBND,Bond,Total Bond Market,$120B\n"

    listing = parse_listing_file(content, MarketId.ETF_ALL).listings[0]

    assert (listing.sector, listing.industry) == (SectorId.FIXED_INCOME, "Total Bond Market")
