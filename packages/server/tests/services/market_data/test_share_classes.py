import pytest
from fastapi.testclient import TestClient

from tests.helpers import Ingest, get_field_by_symbol, get_snapshot, make_market, make_quote
from tickertile.domain.markets import MarketId
from tickertile.services.ingestion.batch import Listing

CLASS_A = Listing(symbol="A", name="Acme Inc. (Class A)", market_cap=1000)
CLASS_B = Listing(symbol="B", name="Acme Inc. Class B Common Stock", market_cap=990)


@pytest.mark.parametrize(
    ("caps", "prices", "expected"),
    [
        pytest.param((1000, 900), (10, 9), (500, 450), id="same share count"),
        pytest.param((1000, 990), (1500, 1), (500, 495), id="same cap"),
        pytest.param((580, 540), (10, 10), (580, 540), id="each its own cap"),
    ],
)
def test_classes_that_each_report_the_whole_company_share_its_cap(
    caps: tuple[float, float],
    prices: tuple[float, float],
    expected: tuple[float, float],
    ingest: Ingest,
    client: TestClient,
) -> None:
    listings = [
        Listing(symbol=symbol, issuer_id="42", market_cap=cap)
        for symbol, cap in zip("AB", caps, strict=True)
    ]
    ingest(**make_market(*listings), quotes=list(map(make_quote, "AB", prices)))

    assert tuple(get_field_by_symbol(client, "marketCap").values()) == expected


def test_name_identifies_the_issuer_and_a_repeat_divides_once(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(**make_market(CLASS_A, CLASS_B))
    ingest(**make_market(CLASS_A, CLASS_B))

    assert get_field_by_symbol(client, "marketCap") == {"A": 500, "B": 495}


def test_only_class_in_a_market_stands_for_the_whole_company(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(**make_market(CLASS_A, CLASS_B, market_id=MarketId.US_ALL))
    ingest(**make_market("B"))

    assert get_field_by_symbol(client, "marketCap") == {"B": 990}


def test_other_companies_of_the_same_size_are_unchanged(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market(CLASS_A, Listing(symbol="C", name="Other Inc.", market_cap=1000)))

    assert get_field_by_symbol(client, "marketCap") == {"A": 1000, "C": 1000}


def test_funds_of_one_trust_are_unchanged(ingest: Ingest, client: TestClient) -> None:
    funds = [Listing(symbol=symbol, issuer_id="42", market_cap=1000) for symbol in "AB"]
    ingest(**make_market(*funds, market_id=MarketId.ETF_ALL))

    assert get_field_by_symbol(client, "marketCap", "etf-all") == {"A": 1000, "B": 1000}


def test_former_symbol_of_a_company_is_no_share_class(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market(CLASS_A, "C"))
    ingest(**make_market(CLASS_B, "C"))

    assert get_snapshot(client, "B")["marketCap"] == 990
