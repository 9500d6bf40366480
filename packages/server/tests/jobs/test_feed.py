from datetime import timedelta
from typing import Any

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.fake_feed import FakeFeedServer, make_feed_quote
from tests.helpers import FixedClock, get_returns, get_snapshot
from tickertile.database import Database
from tickertile.feed.client import Feed
from tickertile.jobs.feed import FeedJobs
from tickertile.repositories.markets import load_exchange_rates
from tickertile.services.health import record_heartbeat

SPLIT = {"symbol": "BRK.B", "exDate": "2026-03-05", "ratio": 10}


@pytest.fixture
def feed(feed_server: FakeFeedServer) -> Feed:
    return feed_server.create_client()


@pytest.fixture(autouse=True)
def jobs(database: Database, feed: Feed, clock: FixedClock) -> FeedJobs:
    """The jobs, after their first run of the catalog."""
    jobs = FeedJobs(database, feed, clock)
    jobs.sync_catalog()
    return jobs


def test_first_sync_serves_the_market(client: TestClient) -> None:
    row = get_snapshot(client, "BRK.B", "YTD")

    assert (row["sector"], row["changePct"], row["marketIds"]) == ("financials", 100, ["sp500"])
    assert get_returns(client)["indexChangePct"]["1D"] == 1


def test_poll_stores_quotes_and_continues_from_its_cursor(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient
) -> None:
    jobs.poll_quotes()
    jobs.poll_quotes()

    assert get_snapshot(client, "BRK.B")["price"] == 510
    assert feed_server.list_queries("/quotes") == [{}, {"cursor": "first"}]


def test_poll_without_new_quotes_confirms_the_market(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient, clock: FixedClock
) -> None:
    jobs.poll_quotes()
    feed_server.replies["/quotes"] = {"cursor": "second", "quotes": []}
    clock.now += timedelta(hours=8)
    jobs.poll_quotes()

    assert get_returns(client)["updatedAt"] == "2026-03-04T23:00:00Z"


def test_split_arrives_in_the_same_poll_as_its_price(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient, clock: FixedClock
) -> None:
    clock.now += timedelta(days=1)
    quote = make_feed_quote("BRK.B", 51, asOf=clock.now.isoformat())
    feed_server.replies["/quotes"] = {"cursor": "second", "quotes": [quote]}
    feed_server.replies["/splits"] = {"splits": [SPLIT]}
    jobs.poll_quotes()

    assert get_snapshot(client, "BRK.B")["changePct"] == 2


def test_malformed_row_does_not_hold_back_the_others(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient
) -> None:
    quotes = [make_feed_quote("A", "n/a"), None, make_feed_quote("BRK.B", 520)]
    feed_server.replies["/quotes"] = {"cursor": "first", "quotes": quotes}
    jobs.poll_quotes()

    assert get_snapshot(client, "BRK.B")["price"] == 520


def test_member_with_a_malformed_field_stays_in_its_market(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient, clock: FixedClock
) -> None:
    listing = {"symbol": "BRK.B", "marketCap": "N/A", "beta": 0.8, "quote": {"price": None}}
    feed_server.replies["/listings"] = {"listings": [listing]}
    clock.now += timedelta(hours=2)
    jobs.sync_catalog()

    row = get_snapshot(client, "BRK.B")

    assert (row["marketIds"], row["marketCap"], row["beta"]) == (["sp500"], 1e12, 0.8)


def test_splits_are_requested_as_far_back_as_the_closes(feed_server: FakeFeedServer) -> None:
    assert feed_server.list_queries("/splits")[-1] == {"since": "2015-11-17"}


def test_unknown_exchange_rate_does_not_hold_back_the_others(
    jobs: FeedJobs, feed_server: FakeFeedServer, session: Session
) -> None:
    feed_server.replies["/exchange-rates"] = {"unitsPerUsd": {"JPY": None, "EUR": 0.9}}
    jobs.poll_exchange_rates()

    assert load_exchange_rates(session) == {"EUR": 0.9}


def test_failing_exchange_rates_do_not_hold_back_quotes(
    jobs: FeedJobs, feed_server: FakeFeedServer, client: TestClient
) -> None:
    feed_server.replies["/exchange-rates"] = httpx.Response(404)
    jobs.poll_exchange_rates()
    jobs.poll_quotes()

    assert get_snapshot(client, "BRK.B")["price"] == 510
    assert client.get("/health").json()["feed"]["errors"][0].startswith("feed:exchange-rates")


def test_catalog_is_requested_again_only_when_due(
    jobs: FeedJobs, feed_server: FakeFeedServer, clock: FixedClock
) -> None:
    for elapsed in (timedelta(minutes=59), timedelta(days=1)):
        clock.now += elapsed
        jobs.sync_catalog()

    assert len(feed_server.list_queries("/listings")) == 2
    assert feed_server.list_queries("/closes") == [
        {"symbols": "^SP500,BRK.B", "since": "2015-11-17"},
        {"symbols": "^SP500", "since": "2015-11-18"},  # The feed sent none of its closes.
        {"symbols": "BRK.B", "since": "2026-02-25"},
    ]


@pytest.mark.parametrize(
    ("path", "reply", "expected_error"),
    [
        ("/quotes", httpx.Response(500), "status 500"),
        ("/quotes", httpx.ConnectError("refused"), "ConnectError"),
        ("/quotes", httpx.Response(200, text="<html>"), "malformed"),
        ("/quotes", httpx.Response(200, text='{"isSimulated": false, "quo'), "malformed"),
        ("/quotes", {"cursor": "first", "quotes": []}, "no quotes"),
        ("/quotes", {"cursor": "first", "quotes": [{"last": 1}]}, "all 1 rows"),
        ("/quotes", {"cursor": "first", "quotes": [make_feed_quote("BRK.B", 0)]}, "no valid quote"),
        ("/splits", {"splits": [SPLIT | {"ratio": "10:1"}]}, "splits.0.ratio"),
        ("/splits", {"splits": [], "isSimulated": True}, "isSimulated"),
        ("/markets", {"marketIds": ["moon"]}, "no known market"),
    ],
)
def test_failed_poll_changes_nothing_and_shows_in_health(
    path: str,
    reply: Any,
    expected_error: str,
    jobs: FeedJobs,
    feed_server: FakeFeedServer,
    client: TestClient,
    clock: FixedClock,
) -> None:
    returns_before = get_returns(client)
    feed_server.replies[path] = reply
    clock.now += timedelta(minutes=1)
    jobs.poll_quotes()

    feed_health = client.get("/health").json()["feed"]

    assert get_returns(client) == returns_before
    assert feed_health["status"] == "failing"
    assert expected_error in feed_health["errors"][0]


@pytest.mark.parametrize("listings", [[], [{"symbol": "X", "name": "Another company"}]])
def test_empty_or_replaced_listings_keep_the_members(
    listings: list[object],
    jobs: FeedJobs,
    feed_server: FakeFeedServer,
    client: TestClient,
    clock: FixedClock,
) -> None:
    feed_server.replies["/listings"] = {"listings": listings}
    clock.now += timedelta(hours=2)
    jobs.sync_catalog()

    assert get_returns(client)["symbols"] == ["BRK.B"]
    assert client.get("/health").json()["feed"]["errors"][0].startswith("feed:listings:sp500")


def test_health_recovers_with_the_feed(
    jobs: FeedJobs,
    feed_server: FakeFeedServer,
    client: TestClient,
    database: Database,
    clock: FixedClock,
) -> None:
    good_reply, feed_server.replies["/quotes"] = feed_server.replies["/quotes"], httpx.Response(500)
    jobs.poll_quotes()
    feed_server.replies["/quotes"] = good_reply
    jobs.poll_quotes()
    record_heartbeat(database, clock.now)

    assert client.get("/health").json()["status"] == "ok"


def test_feed_that_has_not_been_polled_lately_is_stale(
    jobs: FeedJobs, client: TestClient, clock: FixedClock
) -> None:
    jobs.poll_quotes()
    clock.now += timedelta(minutes=11)

    health = client.get("/health").json()

    assert (health["status"], health["worker"]["status"]) == ("degraded", "down")
    assert (health["feed"]["status"], health["feed"]["ageSeconds"]) == ("stale", 660)
