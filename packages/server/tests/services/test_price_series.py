from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from tests.fake_feed import FakeFeedServer
from tests.helpers import NOW, FixedClock, Ingest, make_closes, make_market, make_quote
from tickertile.domain.time_frames import TimeFrame
from tickertile.feed.client import Feed
from tickertile.services.price_series import downsample_points

OPEN_TIME = int((NOW - timedelta(minutes=30)).timestamp())
INTRADAY = {"series": [{"symbol": "A", "times": [OPEN_TIME, OPEN_TIME + 300], "prices": [101, 0]}]}


@pytest.fixture
def feed(feed_server: FakeFeedServer) -> Feed:
    feed_server.replies["/intraday"] = INTRADAY
    return feed_server.create_client()


@pytest.fixture
def _store_prices(ingest: Ingest) -> None:
    closes = {"2026-02-02": 70.0, "2026-02-03": 80, "2026-02-25": 90, "2026-03-03": 100}
    ingest(
        **make_market("A", "B"),
        close_series=[make_closes("A", closes)],
        quotes=[make_quote("A", 102)],
    )


def get_series(client: TestClient, frame: str) -> dict[str, Any]:
    all_series: list[dict[str, Any]] = client.get(f"/prices?symbols=A,B,GONE&frame={frame}").json()
    (series,) = all_series
    return series


@pytest.mark.usefixtures("_store_prices")
class TestPriceSeries:
    def test_daily_series_runs_from_the_baseline_to_the_price(self, client: TestClient) -> None:
        series = get_series(client, "1M")

        assert (series["baseline"], series["prices"]) == (80, [80, 90, 100, 102])
        assert series["times"][0] == datetime(2026, 2, 3, tzinfo=UTC).timestamp()

    def test_young_listing_has_its_closes_and_no_baseline(self, client: TestClient) -> None:
        series = get_series(client, "1Y")

        assert (series["baseline"], series["prices"]) == (None, [70, 80, 90, 100, 102])

    def test_reported_change_implies_a_baseline(self, client: TestClient, ingest: Ingest) -> None:
        ingest(quotes=[make_quote("A", 120, change_pcts={TimeFrame.ONE_YEAR: 100})])

        series = get_series(client, "1Y")

        assert (series["baseline"], series["prices"]) == (60, [60, 70, 80, 90, 100, 120])

    def test_day_uses_the_valid_intraday_prices(self, client: TestClient) -> None:
        series = get_series(client, "1D")

        assert (series["isIntraday"], series["baseline"], series["prices"]) == (
            True,
            100,
            [101, 102],
        )
        assert series["timeZone"] == "America/New_York"

    def test_week_uses_closes_for_days_without_intraday_prices(self, client: TestClient) -> None:
        series = get_series(client, "1W")

        assert (series["baseline"], series["prices"]) == (90, [100, 101, 102])

    @pytest.mark.parametrize(
        "reply", [httpx.Response(500), {"series": []}, INTRADAY | {"isSimulated": True}]
    )
    def test_day_without_usable_intraday_prices_runs_from_the_previous_close(
        self, reply: Any, client: TestClient, feed_server: FakeFeedServer
    ) -> None:
        feed_server.replies["/intraday"] = reply

        series = get_series(client, "1D")

        assert (series["isIntraday"], series["prices"]) == (False, [100, 102])

    def test_intraday_prices_are_requested_in_one_batch_a_minute(
        self, client: TestClient, feed_server: FakeFeedServer, clock: FixedClock
    ) -> None:
        for seconds in (0, 59, 60):
            clock.now = NOW + timedelta(seconds=seconds)
            get_series(client, "1D")

        assert feed_server.list_queries("/intraday") == [{"symbols": "A,B", "days": "1"}] * 2


@given(st.lists(st.floats(1, 100), min_size=1, max_size=60))
def test_downsampling_keeps_the_ends_and_the_extremes(prices: list[float]) -> None:
    kept_prices = [price for _, price in downsample_points(list(enumerate(prices)), 8)]

    assert len(kept_prices) <= 8
    assert (kept_prices[0], kept_prices[-1]) == (prices[0], prices[-1])
    assert (min(kept_prices), max(kept_prices)) == (min(prices), max(prices))
