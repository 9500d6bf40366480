from datetime import datetime

from fastapi.testclient import TestClient

from tests.helpers import FixedClock
from tickertile.database import Database
from tickertile.jobs.calendars import refresh_calendars


def test_markets_follow_their_holidays_once_the_calendars_are_stored(
    database: Database, clock: FixedClock, client: TestClient
) -> None:
    def get_statuses() -> dict[str, str]:
        return {market["id"]: market["status"] for market in client.get("/markets").json()}

    clock.now = datetime.fromisoformat("2026-01-19T15:00Z")  # A holiday in New York only.
    assert get_statuses()["sp500"] == "open"

    refresh_calendars(database, clock)

    assert (get_statuses()["sp500"], get_statuses()["ftse100"]) == ("closed", "open")
