"""The worker's jobs, from the stand-in through PostgreSQL to the API."""

from datetime import UTC, datetime, timedelta

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from feed.app import create_feed_app
from feed.security import Security
from feed.simulation import Simulation
from tests.helpers import FixedClock
from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.feed.client import Feed
from tickertile.jobs.feed import FeedJobs

SUNDAY = datetime(2026, 3, 8, 12, tzinfo=UTC)


@pytest.fixture
def feed_app(universe: list[Security], clock: FixedClock) -> FastAPI:
    return create_feed_app(Simulation(universe, [MarketId.DOW30]), clock)


@pytest.fixture
def jobs(database: Database, feed: Feed, clock: FixedClock) -> FeedJobs:
    return FeedJobs(database, feed, clock)


def test_every_member_has_a_change_in_all_time_frames(jobs: FeedJobs, client: TestClient) -> None:
    jobs.sync_catalog()

    changes = client.get("/markets/dow30/returns").json()["changePct"]

    assert [len(values) - values.count(None) for values in changes.values()] == [30] * 9


def test_the_api_reports_the_data_as_simulated(jobs: FeedJobs, client: TestClient) -> None:
    jobs.sync_catalog()

    assert client.get("/markets/dow30/returns").json()["isSimulated"] is True


def test_a_price_set_on_a_sunday_is_ingested(
    jobs: FeedJobs, client: TestClient, control: TestClient, clock: FixedClock
) -> None:
    clock.now = SUNDAY
    jobs.sync_catalog()
    jobs.poll_quotes()
    clock.now += timedelta(seconds=1)

    control.put("/prices/AAPL", json={"price": 123.45})
    jobs.poll_quotes()

    assert client.get("/snapshots", params={"symbols": "AAPL"}).json()[0]["price"] == 123.45
