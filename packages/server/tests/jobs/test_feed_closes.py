"""Loading of closes from a feed that fails for some symbols."""

from typing import Any

import httpx
import pytest
from sqlalchemy.orm import Session

from tests.fake_feed import FakeFeedServer
from tests.helpers import FixedClock
from tickertile.database import Database
from tickertile.jobs.feed import MAX_CONSECUTIVE_FAILURE_COUNT, FeedJobs
from tickertile.repositories.tasks import load_close_syncs, load_tasks

SYMBOLS = {f"S{index:03}" for index in range(150)}


class PartlyFailingFeedServer(FakeFeedServer):
    def __init__(self) -> None:
        super().__init__()
        self.failing_symbols: set[str] = set()
        listings: list[dict[str, Any]] = [{"symbol": symbol} for symbol in SYMBOLS]
        self.replies["/listings"] = {"listings": listings}

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        response = super().handle_request(request)
        symbols = request.url.params.get("symbols", "").split(",")
        return response if self.failing_symbols.isdisjoint(symbols) else httpx.Response(500)


@pytest.fixture
def feed_server() -> PartlyFailingFeedServer:
    return PartlyFailingFeedServer()


@pytest.fixture
def jobs(database: Database, feed_server: FakeFeedServer, clock: FixedClock) -> FeedJobs:
    return FeedJobs(database, feed_server.create_client(), clock)


def test_failing_symbol_holds_back_no_other(
    jobs: FeedJobs, feed_server: PartlyFailingFeedServer, session: Session
) -> None:
    feed_server.failing_symbols = {"S007"}
    jobs.sync_catalog()

    assert SYMBOLS - load_close_syncs(session).keys() == {"S007"}
    assert load_tasks(session)["feed:closes"].error == "GET /closes returned status 500"


def test_failing_symbol_is_loaded_once_the_feed_has_it(
    jobs: FeedJobs, feed_server: PartlyFailingFeedServer, session: Session
) -> None:
    feed_server.failing_symbols = {"S007"}
    jobs.sync_catalog()
    feed_server.failing_symbols = set()
    jobs.sync_catalog()

    assert "S007" in load_close_syncs(session)
    assert load_tasks(session)["feed:closes"].error is None


def test_run_ends_when_every_batch_fails(
    jobs: FeedJobs, feed_server: PartlyFailingFeedServer
) -> None:
    feed_server.failing_symbols = SYMBOLS
    jobs.sync_catalog()

    assert len(feed_server.list_queries("/closes")) == MAX_CONSECUTIVE_FAILURE_COUNT
