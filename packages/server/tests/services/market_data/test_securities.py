"""The formulas behind a snapshot."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import (
    NOW,
    Ingest,
    get_field_by_symbol,
    get_snapshot,
    make_closes,
    make_market,
    make_quote,
)
from tickertile.domain.markets import MarketId
from tickertile.services.ingestion.batch import Listing


def test_ratios_divide_the_price_by_per_share_amounts(ingest: Ingest, client: TestClient) -> None:
    listing = Listing(
        symbol="A", eps_ttm=-8, eps_ntm=10, sales_per_share=50, book_value_per_share=80
    )
    ingest(listings=[listing], quotes=[make_quote("A", 200)])

    row = get_snapshot(client, "A")

    assert [row[name] for name in ("pe", "peNtm", "ps", "pb")] == [-25, 20, 4, 2.5]


@pytest.mark.parametrize(("dividend", "expected"), [(1, 0.5), (0, 0), (None, None)])
def test_dividend_yield_is_in_percent(
    dividend: float | None, expected: float | None, ingest: Ingest, client: TestClient
) -> None:
    ingest(
        listings=[Listing(symbol="A", dividend_per_share=dividend)], quotes=[make_quote("A", 200)]
    )

    assert get_snapshot(client, "A")["divYield"] == expected


def test_zero_earnings_give_no_ratio(ingest: Ingest, client: TestClient) -> None:
    ingest(listings=[Listing(symbol="A", eps_ttm=0)], quotes=[make_quote("A", 200)])

    assert get_snapshot(client, "A")["pe"] is None


def test_pence_price_meets_pound_amounts(ingest: Ingest, client: TestClient) -> None:
    ingest(
        listings=[Listing(symbol="BA.L", eps_ttm=0.5, dividend_per_share=0.1, market_cap=8e9)],
        quotes=[make_quote("BA.L", 500)],
        units_per_usd={"GBP": 0.8},
    )

    row = get_snapshot(client, "BA.L")

    assert (row["price"], row["currency"], row["pe"], row["divYield"]) == (500, "GBp", 10, 2)
    assert row["marketCapUsd"] == 10e9


def test_same_code_on_two_exchanges_is_two_companies(ingest: Ingest, client: TestClient) -> None:
    ingest(
        listings=[Listing(symbol="BA", name="Boeing"), Listing(symbol="BA.L", name="BAE Systems")]
    )

    rows = client.get("/snapshots?symbols=BA,BA.L").json()

    assert [row["name"] for row in rows] == ["Boeing", "BAE Systems"]


def test_mixed_currencies_are_sized_in_us_dollars(ingest: Ingest, client: TestClient) -> None:
    listings = (Listing(symbol="7203.T", market_cap=45e12), Listing(symbol="A", market_cap=3e12))
    ingest(**make_market(*listings, market_id=MarketId.GLOBAL))
    assert get_field_by_symbol(client, "marketCapUsd", "global") == {"7203.T": None, "A": 3e12}

    ingest(units_per_usd={"JPY": 150})

    assert get_field_by_symbol(client, "marketCapUsd", "global") == {"7203.T": 3e11, "A": 3e12}


@pytest.mark.parametrize("market_cap", [None, 0, -5, float("nan"), float("inf")])
def test_invalid_cap_is_null_and_the_security_stays(
    market_cap: float | None, ingest: Ingest, client: TestClient
) -> None:
    listing = Listing(symbol="A", market_cap=market_cap, beta=float("nan"))
    ingest(**make_market(listing), quotes=[make_quote("A", 101, previous_close=100)])

    (row,) = client.get("/markets/sp500/snapshots").json()

    assert (row["marketCap"], row["beta"], row["changePct"]) == (None, None, 1)
    assert client.get("/securities?query=A").json() == [row]


def test_cap_moves_with_the_price(ingest: Ingest, client: TestClient) -> None:
    ingest(listings=[Listing(symbol="A", market_cap=1000)], quotes=[make_quote("A", 10)])
    ingest(quotes=[make_quote("A", 11, as_of=NOW + timedelta(minutes=1))])

    assert get_snapshot(client, "A")["marketCap"] == 1100


def test_range_comes_from_a_year_of_closes_and_includes_the_price(
    ingest: Ingest, client: TestClient
) -> None:
    closes = {"2025-03-03": 1.0} | {f"2026-01-{day:02}": 100 + day for day in range(1, 31)}
    ingest(
        **make_market("A"), close_series=[make_closes("A", closes)], quotes=[make_quote("A", 150)]
    )

    row = get_snapshot(client, "A")

    assert (row["low52"], row["high52"]) == (101, 150)


def test_later_closes_widen_a_reported_range(ingest: Ingest, client: TestClient) -> None:
    closes = make_closes("A", {f"2026-01-{day:02}": 120 + day for day in range(1, 31)})
    ingest(
        listings=[Listing(symbol="A", high52=110, low52=90)],
        close_series=[closes],
        quotes=[make_quote("A", 120)],
    )

    row = get_snapshot(client, "A")

    assert (row["low52"], row["high52"]) == (90, 150)


def test_previous_close_alone_gives_no_range(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market("A"), quotes=[make_quote("A", 101, previous_close=100)])

    assert get_snapshot(client, "A")["high52"] is None


def test_local_name_stands_in_for_a_missing_name(ingest: Ingest, client: TestClient) -> None:
    ingest(listings=[Listing(symbol="005930.KS", local_name="삼성전자")])

    row = get_snapshot(client, "005930.KS")

    assert (row["name"], row["localLanguage"], row["sector"]) == ("삼성전자", "ko", "other")
