import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from tickertile.errors import FeedError
from tickertile.feed.client import Feed


def fetch_prices(feed: Feed) -> dict[str, float]:
    return {quote.symbol: quote.price for quote in feed.fetch_quotes(None).quotes}


def test_a_poll_sees_every_price_set_since_the_last_one(feed: Feed, control: TestClient) -> None:
    cursor = feed.fetch_quotes(None).cursor
    for price in (101, 99):
        control.put("/prices/AAPL", json={"price": price})

    quotes = feed.fetch_quotes(cursor).quotes

    assert [quote.price for quote in quotes if quote.symbol == "AAPL"] == [101, 99]


def test_moving_a_market_moves_its_index(feed: Feed, control: TestClient) -> None:
    level = fetch_prices(feed)["^DOW30"]

    control.post("/moves", json={"marketId": "dow30", "changePct": 10})

    assert 1.05 < fetch_prices(feed)["^DOW30"] / level < 1.15


def test_a_reset_restores_the_simulated_prices(feed: Feed, control: TestClient) -> None:
    prices = fetch_prices(feed)
    control.put("/prices/AAPL", json={"price": 1})

    control.delete("/prices")

    assert fetch_prices(feed) == prices


@pytest.mark.parametrize(("symbol", "price", "status_code"), [("AAPL", 0, 422), ("NOPE", 1, 404)])
def test_an_invalid_price_is_refused(
    control: TestClient, symbol: str, price: float, status_code: int
) -> None:
    assert control.put(f"/prices/{symbol}", json={"price": price}).status_code == status_code


@pytest.mark.parametrize(
    ("fault", "message"),
    [("error", "status 503"), ("garbage", "malformed: body"), ("empty", "malformed: marketIds")],
)
def test_a_fault_fails_a_request(feed: Feed, control: TestClient, fault: str, message: str) -> None:
    control.put("/fault", json={"fault": fault})

    with pytest.raises(FeedError, match=message):
        feed.fetch_markets()


def test_the_hang_fault_times_a_request_out(feed_app: FastAPI, control: TestClient) -> None:
    feed = Feed("http://feed", timeout_seconds=0.2, transport=httpx.ASGITransport(feed_app))
    control.put("/fault", json={"fault": "hang"})

    with pytest.raises(FeedError, match="took over"):
        feed.fetch_markets()


def test_clearing_a_fault_restores_the_feed(feed: Feed, control: TestClient) -> None:
    control.put("/fault", json={"fault": "error"})

    control.put("/fault", json={"fault": None})

    assert "dow30" in feed.fetch_markets().market_ids
