from datetime import date
from pathlib import Path
from typing import Any, Protocol

import pytest
from fastapi.testclient import TestClient

from tests.helpers import NOW, Ingest, get_field_by_symbol
from tests.importers.parsing import write_file
from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.errors import MassRemovalError
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import ImportKind, ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.services.imports import import_file

LISTING = """symbol,name,sector,market_cap,price,change_percent
ACME,Acme Inc. Common Stock,Technology,5000000000,102,2
BOLT,Bolt Corp.,Energy,3000000000,50,-1
CORE,Core plc,Finance,,20,
"""
HOLDINGS = (
    "Ticker,Name,Weight (%),Price\nACME,ACME INC,60,99\nBOLT,BOLT,30,49\nDASH,DASH INC,10,5\n"
)
SPLIT_HISTORY = "Date,Close,Stock Splits\n2026-02-26,500,0\n2026-02-27,102,5\n2026-03-02,103,0\n"


class RunImport(Protocol):
    def __call__(
        self, content: str, kind: ImportKind = ..., **option_values: Any
    ) -> ImportReport: ...


@pytest.fixture
def run_import(database: Database, tmp_path: Path) -> RunImport:
    def import_content(
        content: str, kind: ImportKind = ImportKind.LISTINGS, **option_values: Any
    ) -> ImportReport:
        options = ImportOptions(**{"market": MarketId.SP500, "symbol": "ACME", **option_values})
        with database.begin() as session:
            return import_file(session, kind, write_file(tmp_path, content), options, NOW)

    return import_content


def get_closes(client: TestClient) -> list[float]:
    prices: list[float] = client.get("/prices?symbols=ACME&frame=1Y").json()[0]["prices"]
    return prices


def test_the_api_serves_an_imported_listing(run_import: RunImport, client: TestClient) -> None:
    run_import(LISTING)

    assert get_field_by_symbol(client, "shortName") == {
        "ACME": "Acme",
        "BOLT": "Bolt",
        "CORE": "Core",
    }
    assert get_field_by_symbol(client, "marketCap") == {"ACME": 5e9, "BOLT": 3e9, "CORE": None}
    assert get_field_by_symbol(client, "changePct") == {"ACME": 2, "BOLT": -1, "CORE": None}


def test_repeating_an_import_changes_nothing(run_import: RunImport) -> None:
    run_import(LISTING)

    report = run_import(LISTING)

    assert {label for label, count in report.counts.items() if count} == {
        "Securities in the file",
        "Members without a market cap",
    }


def test_an_older_file_never_replaces_newer_values(
    run_import: RunImport, client: TestClient
) -> None:
    run_import(LISTING)

    report = run_import("symbol,market_cap,price\nACME,1000000000,20\n", as_of=date(2026, 2, 2))

    assert get_field_by_symbol(client, "price") == {"ACME": 102, "BOLT": 50, "CORE": 20}
    assert get_field_by_symbol(client, "marketCap")["ACME"] == 5e9
    assert "the stored members are newer" in report.warnings[0]


def test_an_undated_price_is_not_measured_against_another_undated_file(
    run_import: RunImport, client: TestClient
) -> None:
    run_import("symbol,price,change_percent\nACME,130,2\n")

    run_import("symbol,price,change_percent\nACME,350,\n")

    assert get_field_by_symbol(client, "changePct") == {"ACME": None}


def test_an_undated_price_is_measured_against_a_dated_close(
    run_import: RunImport, client: TestClient
) -> None:
    run_import("symbol,price\nACME,100\n", as_of=date(2026, 3, 3))

    run_import("symbol,price\nACME,102\n")

    assert get_field_by_symbol(client, "changePct") == {"ACME": 2}


@pytest.mark.parametrize(("header", "field"), [("P/E", "pe"), ("Dividend Yield", "divYield")])
def test_an_emptied_ratio_becomes_unknown(
    run_import: RunImport, client: TestClient, header: str, field: str
) -> None:
    run_import(f"symbol,price,{header}\nACME,30,5\nBOLT,10,4\n", as_of=date(2026, 2, 2))

    run_import(f"symbol,price,{header}\nACME,20,-\nBOLT,10,4\n")

    assert get_field_by_symbol(client, field) == {"ACME": None, "BOLT": 4}


def test_an_older_file_clears_no_ratio(run_import: RunImport, client: TestClient) -> None:
    run_import("symbol,price,P/E\nACME,30,5\nBOLT,10,4\n")

    run_import("symbol,price,P/E\nACME,20,-\nBOLT,10,4\n", as_of=date(2026, 2, 2))

    assert get_field_by_symbol(client, "pe") == {"ACME": 5, "BOLT": 4}


def test_a_simulated_rate_never_converts_an_imported_cap(
    run_import: RunImport, ingest: Ingest
) -> None:
    ingest(is_simulated=True, units_per_usd={"JPY": 150})

    with pytest.raises(ImportFileError, match="import rates"):
        run_import("symbol,Market Cap (USD)\n7203.T,300B\n", market=MarketId.GLOBAL)


def test_holdings_set_members_and_keep_caps_and_names(
    run_import: RunImport, client: TestClient
) -> None:
    run_import(LISTING)

    report = run_import(HOLDINGS)

    assert get_field_by_symbol(client, "marketCap") == {"ACME": 5e9, "BOLT": 3e9, "DASH": None}
    assert get_field_by_symbol(client, "name")["ACME"] == "Acme Inc."
    assert report.counts["Members without a market cap"] == 1


def test_removing_over_half_of_the_members_is_refused_and_stores_nothing(
    run_import: RunImport, client: TestClient
) -> None:
    run_import(LISTING)

    with pytest.raises(MassRemovalError, match=r"2 of the 3 members.*--replace"):
        run_import("symbol,name\nACME,Renamed\n")

    assert get_field_by_symbol(client, "shortName") == {
        "ACME": "Acme",
        "BOLT": "Bolt",
        "CORE": "Core",
    }


def test_replace_allows_removing_over_half(run_import: RunImport, client: TestClient) -> None:
    run_import(LISTING)

    run_import("symbol,name\nACME,Acme\n", replace=True)

    assert list(get_field_by_symbol(client, "name")) == ["ACME"]


def test_a_dry_run_reports_changes_and_stores_none(
    run_import: RunImport, client: TestClient
) -> None:
    report = run_import(LISTING, dry_run=True)

    assert report.counts["Members added"] == 3
    assert get_field_by_symbol(client, "name") == {}


def test_a_row_that_ingestion_skips_is_reported_with_its_line(run_import: RunImport) -> None:
    report = run_import("symbol,price\nACME,10\nBOLT,0\n")

    assert report.describe_skipped_rows()[0].endswith('line 3 "BOLT"')


def test_imported_rates_size_a_market_of_mixed_currencies(
    run_import: RunImport, client: TestClient
) -> None:
    report = run_import("symbol,market_cap\n7203.T,45T\nACME,3T\n", market=MarketId.GLOBAL)

    run_import("currency,units_per_usd\nJPY,150\n", ImportKind.RATES)

    assert "no rate is stored for JPY" in report.warnings[0]
    assert get_field_by_symbol(client, "marketCapUsd", "global") == {"7203.T": 3e11, "ACME": 3e12}


def test_refuses_two_rates_for_one_currency(run_import: RunImport) -> None:
    with pytest.raises(ImportFileError, match='Line 3: "JPY"'):
        run_import("currency,units_per_usd\nJPY,150\nJPY,151\n", ImportKind.RATES)


def test_repeating_a_price_import_applies_its_split_once(
    run_import: RunImport, client: TestClient
) -> None:
    run_import(SPLIT_HISTORY, ImportKind.PRICES)
    run_import(SPLIT_HISTORY, ImportKind.PRICES)

    assert get_closes(client) == [100, 102, 103]


def test_a_split_adjusts_the_closes_of_an_earlier_import(
    run_import: RunImport, client: TestClient
) -> None:
    run_import("Date,Close\n2026-02-25,495\n", ImportKind.PRICES)

    run_import(SPLIT_HISTORY, ImportKind.PRICES)

    assert get_closes(client) == [99, 100, 102, 103]


def test_an_older_price_file_keeps_the_closes_of_a_newer_one(
    run_import: RunImport, client: TestClient
) -> None:
    run_import("Date,Close\n2026-02-26,100\n2026-02-27,102\n", ImportKind.PRICES)

    run_import("Date,Close\n2026-02-26,500\n", ImportKind.PRICES)

    assert get_closes(client) == [100, 102]


def test_replace_overwrites_the_closes_of_a_newer_file(
    run_import: RunImport, client: TestClient
) -> None:
    run_import("Date,Close\n2026-02-26,100\n2026-02-27,102\n", ImportKind.PRICES)

    run_import("Date,Close\n2026-02-26,101\n", ImportKind.PRICES, replace=True)

    assert get_closes(client) == [101, 102]


def test_imported_history_corrects_a_years_return(
    run_import: RunImport, client: TestClient
) -> None:
    run_import(
        '"Fecha","Último"\n"31.12.2008","1.000,00"\n"31.12.2007","1.250,00"\n', ImportKind.HISTORY
    )

    years = client.get("/history").json()["years"]

    assert next(year["returnPct"] for year in years if year["year"] == 2008) == -20
