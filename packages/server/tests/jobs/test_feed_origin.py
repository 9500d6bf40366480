from fastapi.testclient import TestClient

from tests.fake_feed import FakeFeedServer
from tests.helpers import FixedClock, get_returns
from tickertile.database import Database
from tickertile.jobs.feed import FeedJobs


def test_real_feed_replaces_a_simulated_one_at_its_first_sync(
    database: Database, feed_server: FakeFeedServer, clock: FixedClock, client: TestClient
) -> None:
    jobs = FeedJobs(database, feed_server.create_client(), clock)
    feed_server.is_simulated = True
    jobs.sync_catalog()
    assert get_returns(client)["isSimulated"] is True

    feed_server.is_simulated = False
    real_series = {"symbol": "BRK.B", "dates": ["2026-02-25"], "prices": [400]}
    feed_server.replies["/closes"] = {"adjustedThrough": None, "series": [real_series]}
    jobs.sync_catalog()

    returns = get_returns(client)
    assert returns["isSimulated"] is False
    assert (returns["changePct"]["1W"], returns["changePct"]["YTD"]) == ([25], [None])
