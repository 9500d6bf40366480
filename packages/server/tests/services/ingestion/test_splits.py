from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import (
    NOW,
    FixedClock,
    Ingest,
    get_snapshot,
    make_closes,
    make_market,
    make_quote,
)
from tickertile.services.ingestion.batch import Listing, Split

YESTERDAY = NOW - timedelta(days=1)
TEN_FOR_ONE = Split(symbol="A", ex_date=NOW.date(), ratio=10)
LISTING = Listing(symbol="A", market_cap=5e9, eps_ttm=50, high52=1200, low52=800, avg_volume30=100)


@pytest.fixture
def _close_at_1000(ingest: Ingest) -> None:
    ingest(
        as_of=YESTERDAY,
        **make_market(LISTING),
        close_series=[make_closes("A", {"2026-02-25": 850, "2026-03-03": 1000})],
        quotes=[make_quote("A", 1000, as_of=YESTERDAY.date())],
    )


@pytest.mark.usefixtures("_close_at_1000")
class TestAfterCloseAt1000:
    def test_split_adjusts_the_closes(self, ingest: Ingest, client: TestClient) -> None:
        ingest(splits=[TEN_FOR_ONE], quotes=[make_quote("A", 102)])

        assert get_snapshot(client, "A")["changePct"] == 2
        assert get_snapshot(client, "A", "1W")["changePct"] == 20

    def test_split_adjusts_the_range_and_leaves_cap_and_ratios(
        self, ingest: Ingest, client: TestClient
    ) -> None:
        ingest(splits=[TEN_FOR_ONE], quotes=[make_quote("A", 100)])

        row = get_snapshot(client, "A")

        assert (row["high52"], row["low52"], row["avgVolume30"]) == (120, 80, 1000)
        assert (row["marketCap"], row["pe"]) == (5e9, 20)

    def test_repeated_split_is_applied_once(self, ingest: Ingest, client: TestClient) -> None:
        ingest(splits=[TEN_FOR_ONE, TEN_FOR_ONE], quotes=[make_quote("A", 102)])
        ingest(splits=[TEN_FOR_ONE])

        assert get_snapshot(client, "A")["changePct"] == 2

    def test_split_that_two_sources_date_differently_is_applied_once(
        self, ingest: Ingest, client: TestClient
    ) -> None:
        ingest(splits=[TEN_FOR_ONE, Split(symbol="A", ex_date=date(2026, 3, 3), ratio=10)])
        ingest(quotes=[make_quote("A", 102)])

        assert get_snapshot(client, "A", "1W")["changePct"] == 20

    def test_split_that_arrives_after_the_new_price_corrects_the_change(
        self, ingest: Ingest, client: TestClient
    ) -> None:
        ingest(quotes=[make_quote("A", 102)])
        ingest(splits=[TEN_FOR_ONE])

        row = get_snapshot(client, "A")

        assert (row["price"], row["changePct"]) == (102, 2)

    def test_split_before_the_first_trade_adjusts_the_price(
        self, ingest: Ingest, client: TestClient
    ) -> None:
        ingest(splits=[TEN_FOR_ONE])

        assert get_snapshot(client, "A")["price"] == 100

    def test_announced_split_waits_for_its_ex_date(
        self, ingest: Ingest, client: TestClient, clock: FixedClock
    ) -> None:
        split = Split(symbol="A", ex_date=date(2026, 3, 5), ratio=10)
        ingest(splits=[split])
        assert get_snapshot(client, "A")["price"] == 1000

        clock.now += timedelta(days=1)
        ingest(splits=[split])

        assert get_snapshot(client, "A")["price"] == 100

    def test_values_from_before_a_known_split_are_adjusted_on_arrival(
        self, ingest: Ingest, client: TestClient
    ) -> None:
        ingest(splits=[TEN_FOR_ONE])
        ingest(listings=[LISTING], quotes=[make_quote("A", 1000, as_of=YESTERDAY.date())])

        row = get_snapshot(client, "A")

        assert (row["price"], row["high52"], row["pe"], row["marketCap"]) == (100, 120, 20, 5e9)


def test_reverse_split_adjusts_the_closes(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market("A"), close_series=[make_closes("A", {"2026-03-03": 0.2})])

    ingest(
        splits=[Split(symbol="A", ex_date=NOW.date(), ratio=1 / 30)], quotes=[make_quote("A", 5.7)]
    )

    assert get_snapshot(client, "A")["changePct"] == -5


@pytest.mark.parametrize("is_split_first", [True, False])
@pytest.mark.parametrize(("close", "adjusted_through"), [(1000, None), (100, NOW.date())])
def test_closes_are_adjusted_once_in_any_order_of_arrival(
    close: float,
    adjusted_through: date | None,
    is_split_first: bool,
    ingest: Ingest,
    client: TestClient,
) -> None:
    ingest(**make_market("A"), quotes=[make_quote("A", 102)])
    closes = make_closes("A", {"2026-03-03": close}, adjusted_through)
    batches: list[dict[str, object]] = [{"splits": [TEN_FOR_ONE]}, {"close_series": [closes]}]

    for batch in batches if is_split_first else reversed(batches):
        ingest(**batch)

    assert get_snapshot(client, "A")["changePct"] == 2
