import datetime as dt
import json
from collections.abc import Mapping

import pytest
from fastapi.testclient import TestClient

from tests.helpers import FixedClock, Ingest
from tests.history.series import create_closes
from tickertile.database import Database
from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.history.bundle import BUNDLE_PATH
from tickertile.services.history import import_index_closes
from tickertile.services.ingestion.batch import CloseSeries

# The bundled history ends on 2026-12-31 at 7,265.61, in a drawdown from 2026-10-06.
BUNDLED_HISTORY = json.loads(BUNDLE_PATH.read_text(encoding="utf-8"))
JANUARY_TO_NOVEMBER = {f"2027-{month:02}-15": 7300.0 for month in range(1, 12)}


@pytest.fixture
def clock() -> FixedClock:
    return FixedClock(dt.datetime(2028, 3, 1, 15, tzinfo=dt.UTC))


def create_index_series(levels: Mapping[str, float]) -> list[CloseSeries]:
    return [
        CloseSeries(
            symbol=get_index_symbol(MarketId.SP500),
            dates=[dt.date.fromisoformat(date) for date in levels],
            prices=list(levels.values()),
            adjusted_through=None,
        )
    ]


def test_new_server_serves_the_bundled_file(client: TestClient) -> None:
    assert client.get("/history").json() == BUNDLED_HISTORY


def test_unchanged_history_is_not_sent_again(client: TestClient) -> None:
    etag = client.get("/history").headers["ETag"]

    assert client.get("/history", headers={"If-None-Match": etag}).status_code == 304


def test_ingested_close_recovers_the_current_drawdown(client: TestClient, ingest: Ingest) -> None:
    client.get("/history")

    ingest(close_series=create_index_series({"2027-01-04": 7400, "2027-01-05": 8500}))

    assert client.get("/history").json()["drawdowns"][-1]["recoveryDate"] == "2027-01-05"


def test_ingested_closes_complete_a_year(client: TestClient, ingest: Ingest) -> None:
    ingest(close_series=create_index_series({**JANUARY_TO_NOVEMBER, "2027-12-31": 7992.171}))

    last_year = client.get("/history").json()["years"][-1]

    assert last_year == {"year": 2027, "returnPct": 10, "isApproximate": False}


def test_simulated_closes_never_extend_the_history(client: TestClient, ingest: Ingest) -> None:
    ingest(close_series=create_index_series({"2027-01-04": 8500}), is_simulated=True)

    assert client.get("/history").json() == BUNDLED_HISTORY


def test_simulated_closes_stay_out_after_a_switch_to_real_ones(
    client: TestClient, ingest: Ingest
) -> None:
    ingest(close_series=create_index_series({"2027-01-04": 8500}), is_simulated=True)
    ingest(close_series=create_index_series({"2027-01-05": 7300}))

    assert client.get("/history").json()["closes"]["dates"][-2:] == ["2026-12-31", "2027-01-05"]


def test_closes_after_a_gap_add_nothing(client: TestClient, ingest: Ingest) -> None:
    ingest(close_series=create_index_series({"2027-12-30": 8400, "2027-12-31": 8500}))

    assert client.get("/history").json() == BUNDLED_HISTORY


def test_implausible_close_starts_no_bear_market(client: TestClient, ingest: Ingest) -> None:
    ingest(close_series=create_index_series({"2027-01-04": 73, "2027-01-05": 7300}))

    history = client.get("/history").json()

    assert history["bearMarkets"] == BUNDLED_HISTORY["bearMarkets"]
    assert history["closes"]["dates"][-1] == "2027-01-05"


def test_import_makes_the_served_closes_finer(
    client: TestClient, database: Database, clock: FixedClock
) -> None:
    assert "2009-03-10" not in client.get("/history").json()["closes"]["dates"]

    with database.begin() as session:
        import_index_closes(session, create_closes({"2009-03-10": 719.6}), clock.now)

    assert "2009-03-10" in client.get("/history").json()["closes"]["dates"]
