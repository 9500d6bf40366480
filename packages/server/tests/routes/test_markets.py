from datetime import date
from typing import Any

import pytest
from fastapi.testclient import TestClient
from pydantic import TypeAdapter

from tests.helpers import Ingest, get_returns, make_market, make_quote
from tickertile.domain.markets import MarketId
from tickertile.schemas.markets import Market, MarketReturns, Movers, SearchResult, Snapshot
from tickertile.services.ingestion.batch import Listing


@pytest.fixture(autouse=True)
def _store_market(ingest: Ingest) -> None:
    ingest(
        **make_market(Listing(symbol="UP", name="Up Inc.", market_cap=1e9), "DOWN", "FLAT", "NONE"),
        quotes=[
            make_quote("UP", 102, previous_close=100, volume=10),
            make_quote("DOWN", 9, previous_close=10, volume=30),
            make_quote("FLAT", 1000, previous_close=1000, volume=20),
        ],
    )


@pytest.mark.parametrize(
    ("path", "schema"),
    [
        ("/markets", list[Market]),
        ("/markets/sp500/snapshots", list[Snapshot]),
        ("/markets/sp500/returns", MarketReturns),
        ("/markets/dow30/returns", MarketReturns),
        ("/markets/sp500/movers", Movers),
        ("/securities?query=up", list[SearchResult]),
    ],
)
def test_body_has_exactly_the_fields_of_its_schema(
    path: str, schema: Any, client: TestClient
) -> None:
    response, adapter = client.get(path), TypeAdapter(schema)

    assert (
        adapter.dump_python(adapter.validate_json(response.content), mode="json") == response.json()
    )


def test_all_markets_are_listed_even_without_data(client: TestClient) -> None:
    markets = client.get("/markets").json()

    assert [market["id"] for market in markets] == list(MarketId)
    assert (markets[1]["constituents"], markets[1]["updatedAt"]) == ([], None)


def test_returns_follow_the_order_of_the_snapshots(client: TestClient) -> None:
    rows, returns = client.get("/markets/sp500/snapshots").json(), get_returns(client)

    assert returns["symbols"] == [row["symbol"] for row in rows] == ["DOWN", "FLAT", "NONE", "UP"]
    assert returns["changePct"]["1D"] == [row["changePct"] for row in rows] == [-10, 0, None, 2]


def test_members_version_changes_with_names_but_not_with_prices(
    ingest: Ingest, client: TestClient
) -> None:
    first_version = get_returns(client)["membersVersion"]

    ingest(listings=[Listing(symbol="UP", market_cap=2e9)], quotes=[make_quote("UP", 204)])
    assert get_returns(client)["membersVersion"] == first_version

    ingest(listings=[Listing(symbol="UP", name="Upward")])
    assert get_returns(client)["membersVersion"] != first_version


def test_gainers_hold_only_risers_and_losers_only_fallers(client: TestClient) -> None:
    movers = client.get("/markets/sp500/movers").json()

    assert {name: [row["symbol"] for row in rows] for name, rows in movers.items()} == {
        "gainers": ["UP"],
        "losers": ["DOWN"],
        "mostActive": ["DOWN", "FLAT", "UP"],
    }


def test_halted_member_keeps_its_price_but_has_no_day_change(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(quotes=[make_quote("NONE", 30, previous_close=10, as_of=date(2026, 2, 27))])

    returns = get_returns(client)

    assert returns["prices"] == [9, 1000, 30, 102]
    assert returns["changePct"]["1D"] == [-10, 0, None, 2]


def test_halted_member_is_not_a_mover(ingest: Ingest, client: TestClient) -> None:
    ingest(quotes=[make_quote("NONE", 30, previous_close=10, as_of=date(2026, 2, 27))])

    gainers = client.get("/markets/sp500/movers").json()["gainers"]

    assert [row["symbol"] for row in gainers] == ["UP"]


def test_gainers_are_the_twenty_largest_in_order(ingest: Ingest, client: TestClient) -> None:
    quotes = [make_quote(f"S{gain}", 100 + gain, previous_close=100) for gain in range(1, 26)]
    ingest(
        **make_market(*(quote.symbol for quote in quotes), market_id=MarketId.DOW30), quotes=quotes
    )

    gainers = client.get("/markets/dow30/movers").json()["gainers"]

    assert [row["changePct"] for row in gainers] == list(range(25, 5, -1))


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_body_is_compressed_if_the_client_accepts_it(
    accepted: str, expected: str | None, client: TestClient
) -> None:
    response = client.get("/markets/sp500/snapshots", headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), len(response.json())) == (expected, 4)


def test_etag_matches_until_the_market_changes(ingest: Ingest, client: TestClient) -> None:
    path = "/markets/sp500/snapshots"
    headers = {"If-None-Match": client.get(path).headers["ETag"]}

    ingest(**make_market("OTHER", market_id=MarketId.DOW30), quotes=[make_quote("OTHER", 1)])
    assert client.get(path, headers=headers).status_code == 304

    ingest(quotes=[make_quote("UP", 103)])
    assert client.get(path, headers=headers).status_code == 200


def test_snapshots_by_symbol_keep_their_order_and_omit_unknown_ones(client: TestClient) -> None:
    rows = client.get("/snapshots?symbols=up,GONE,;,DOWN,UP&frame=1W").json()

    assert [(row["symbol"], row["frame"]) for row in rows] == [("UP", "1W"), ("DOWN", "1W")]
