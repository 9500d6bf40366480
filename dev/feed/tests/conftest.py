import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from feed.app import create_feed_app
from feed.security import Security
from feed.simulation import Simulation
from feed.universe import build_universe
from tests.helpers import FixedClock
from tickertile.domain.markets import MarketId
from tickertile.feed.client import Feed


@pytest.fixture(scope="session")
def universe() -> list[Security]:
    return build_universe()


@pytest.fixture
def feed_app(universe: list[Security], clock: FixedClock) -> FastAPI:
    market_ids = [MarketId.DOW30, MarketId.HANG_SENG, MarketId.FTSE100, MarketId.ETF_POPULAR]
    return create_feed_app(Simulation(universe, market_ids), clock)


@pytest.fixture
def feed(feed_app: FastAPI) -> Feed:
    """The server's own feed client, connected to the stand-in."""
    return Feed("http://feed", timeout_seconds=120, transport=httpx.ASGITransport(feed_app))


@pytest.fixture
def control(feed_app: FastAPI) -> TestClient:
    return TestClient(feed_app, base_url="http://feed/control")
