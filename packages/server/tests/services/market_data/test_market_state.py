from datetime import UTC, date, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import NOW, FixedClock, Ingest, get_returns, make_market, make_quote
from tickertile.domain.markets import MarketId
from tickertile.services.ingestion.batch import Listing

FRIDAY_EVENING = datetime(2026, 3, 6, 22, tzinfo=UTC)
SUNDAY = FRIDAY_EVENING + timedelta(days=2)
MONDAY_NOON = datetime(2026, 3, 9, 16, tzinfo=UTC)


@pytest.mark.parametrize(
    ("confirmed_at", "now", "expected"),
    [
        pytest.param(SUNDAY, SUNDAY, ("closed", False), id="confirmed on Sunday"),
        pytest.param(FRIDAY_EVENING, SUNDAY, ("closed", True), id="unconfirmed for 24 hours"),
        pytest.param(MONDAY_NOON, MONDAY_NOON, ("open", True), id="traded since"),
    ],
)
def test_staleness_of_the_close_on_friday(
    confirmed_at: datetime,
    now: datetime,
    expected: tuple[str, bool],
    ingest: Ingest,
    client: TestClient,
    clock: FixedClock,
) -> None:
    clock.now = now
    last_trade = make_quote("A", 100, as_of=datetime(2026, 3, 6, 20, 59, 58, tzinfo=UTC))
    ingest(
        as_of=confirmed_at,
        **make_market("A"),
        quotes=[last_trade],
        confirmed_market_ids=[MarketId.SP500],
    )

    returns = get_returns(client)

    assert (returns["status"], returns["isStale"]) == expected
    assert datetime.fromisoformat(returns["updatedAt"]) == confirmed_at


def test_status_changes_without_new_data(
    ingest: Ingest, client: TestClient, clock: FixedClock
) -> None:
    ingest(**make_market("A"))
    clock.now = datetime.fromisoformat(get_returns(client)["nextStatusChangeAt"])

    assert (clock.now.hour, get_returns(client)["status"]) == (21, "closed")


def test_global_market_is_open_while_any_member_trades(
    ingest: Ingest, client: TestClient, clock: FixedClock
) -> None:
    ingest(**make_market("A", "7203.T", market_id=MarketId.GLOBAL))
    clock.now = datetime(2026, 3, 5, 1, tzinfo=UTC)

    assert (get_returns(client, "global")["status"], get_returns(client)["status"]) == (
        "open",
        "closed",
    )


@pytest.fixture
def _double_and_halve(ingest: Ingest) -> None:
    ingest(
        **make_market(Listing(symbol="A", market_cap=200), Listing(symbol="B", market_cap=50), "C"),
        quotes=[
            make_quote("A", 20, previous_close=10),
            make_quote("B", 5, previous_close=10),
            make_quote("C", 90, previous_close=10),
        ],
    )


@pytest.mark.usefixtures("_double_and_halve")
@pytest.mark.parametrize(
    ("index_time", "expected"),
    [
        pytest.param(NOW, (6060, 1), id="its own level"),
        pytest.param(
            date(2026, 3, 2), (None, 25), id="start-of-frame caps without a current level"
        ),
    ],
)
def test_index_change_comes_from(
    index_time: date, expected: tuple[float | None, float], ingest: Ingest, client: TestClient
) -> None:
    ingest(quotes=[make_quote("^SP500", 6060, previous_close=6000, as_of=index_time)])

    market = client.get("/markets").json()[0]

    assert (market["indexLevel"], market["indexLevelChangePct"]) == expected
    assert get_returns(client)["indexChangePct"]["1D"] == expected[1]
