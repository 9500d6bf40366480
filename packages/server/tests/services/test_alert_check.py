from collections.abc import Callable
from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.alert_helpers import Install, register_install
from tests.helpers import NOW, FixedClock, Ingest, make_market, make_quote
from tickertile.services.ingestion.batch import Split

IngestPrices = Callable[..., None]
NEXT_DAY = date(2026, 3, 5)


@pytest.fixture
def install(client: TestClient, ingest: Ingest) -> Install:
    ingest(**make_market("AAPL"))
    return register_install(client)


@pytest.fixture
def ingest_prices(ingest: Ingest, clock: FixedClock) -> IngestPrices:
    """Ingest each price in a batch of its own, a minute apart."""

    def ingest_each(*prices: float) -> None:
        for price in prices:
            clock.now += timedelta(minutes=1)
            ingest(quotes=[make_quote("AAPL", price, as_of=clock.now)])

    return ingest_each


def test_a_crossing_triggers_once(install: Install, ingest_prices: IngestPrices) -> None:
    install.put_alert(direction="above", target=100)
    ingest_prices(99, 101, 102, 99, 101)
    assert install.list_titles() == ["AAPL rose above $100.00"]


def test_a_triggered_alert_has_the_price_of_its_crossing(
    install: Install, ingest_prices: IngestPrices
) -> None:
    install.put_alert(direction="below", target=100)
    ingest_prices(101, 99, 98)
    [alert] = install.list_alerts()
    assert (alert["state"], alert["triggeredPrice"]) == ("triggered", 99)


def test_reaching_the_target_triggers(install: Install, ingest_prices: IngestPrices) -> None:
    install.put_alert(target=100)
    ingest_prices(99, 100)
    assert len(install.list_notifications()) == 1


def test_a_crossing_in_the_other_direction_does_not_trigger(
    install: Install, ingest_prices: IngestPrices
) -> None:
    install.put_alert(direction="above", target=100)
    ingest_prices(101, 99)
    assert install.list_notifications() == []


def test_an_opening_gap_states_the_opening_price(
    install: Install, ingest_prices: IngestPrices, clock: FixedClock
) -> None:
    ingest_prices(95)
    install.put_alert(target=100)
    clock.now += timedelta(days=1)
    ingest_prices(110)
    [notification] = install.list_notifications()
    assert "$110.00" in notification["body"]


def test_a_crossing_that_reverses_within_one_batch_triggers(
    install: Install, ingest: Ingest
) -> None:
    install.put_alert(target=100)
    prices = enumerate([99, 101, 99, 103, 99])
    ingest(quotes=[make_quote("AAPL", p, as_of=NOW + timedelta(seconds=i)) for i, p in prices])
    [notification] = install.list_notifications()
    assert "$101.00" in notification["body"]


def test_a_zero_quote_triggers_nothing(install: Install, ingest_prices: IngestPrices) -> None:
    install.put_alert(direction="below", target=90)
    ingest_prices(100, 0, 100)
    assert install.list_notifications() == []


def test_a_rearmed_alert_waits_while_the_price_is_past_its_target(
    install: Install, ingest_prices: IngestPrices
) -> None:
    install.put_alert(target=100)
    ingest_prices(99, 101)
    install.put_alert(target=100, revision=2)
    ingest_prices(102)
    assert install.list_alerts()[0]["state"] == "active"


def test_a_rearmed_alert_triggers_on_a_new_crossing(
    install: Install, ingest_prices: IngestPrices
) -> None:
    install.put_alert(target=100)
    ingest_prices(99, 101)
    install.put_alert(target=100, revision=2)
    ingest_prices(99, 101)
    assert len(install.list_notifications()) == 2


@pytest.mark.parametrize("revision", [2, 1])
def test_a_repeated_or_outdated_put_does_not_rearm(
    install: Install, ingest_prices: IngestPrices, revision: int
) -> None:
    install.put_alert(revision=2)
    ingest_prices(99, 101)
    assert install.put_alert(revision=revision).json()["state"] == "triggered"


def test_an_alert_that_arrives_after_its_crossing_triggers_at_once(
    install: Install, ingest_prices: IngestPrices
) -> None:
    ingest_prices(99, 102)
    response = install.put_alert(referenceQuote={"price": 99, "seenAt": NOW.isoformat()})
    assert response.json()["state"] == "triggered"


def test_a_reference_quote_triggers_no_other_alert(
    install: Install, ingest_prices: IngestPrices, client: TestClient
) -> None:
    ingest_prices(102)
    other_install = register_install(client)
    other_install.put_alert()
    install.put_alert(referenceQuote={"price": 99, "seenAt": NOW.isoformat()})
    assert other_install.list_notifications() == []


def test_an_alert_is_silent_once_the_entitlement_has_ended(
    install: Install, ingest_prices: IngestPrices
) -> None:
    install.post_device(entitlementExpiresAt=(NOW + timedelta(seconds=90)).isoformat())
    install.put_alert()
    ingest_prices(99, 101)
    assert (install.list_alerts()[0]["state"], install.list_notifications()) == ("disabled", [])


def test_a_renewal_restores_an_alert(install: Install, ingest_prices: IngestPrices) -> None:
    install.put_alert()
    install.post_device(entitlementExpiresAt=None)
    install.post_device()
    ingest_prices(99, 101)
    assert len(install.list_notifications()) == 1


class TestSplits:
    @pytest.fixture
    def split_next_day(self, ingest: Ingest, clock: FixedClock) -> Callable[[], None]:
        def ingest_split() -> None:
            clock.now = NOW + timedelta(days=1)
            ingest(
                splits=[Split(symbol="AAPL", ex_date=NEXT_DAY, ratio=10)],
                quotes=[make_quote("AAPL", 100, as_of=clock.now)],
            )

        return ingest_split

    @pytest.fixture(autouse=True)
    def _start_at_1000(self, install: Install, ingest_prices: IngestPrices) -> None:
        ingest_prices(1000)

    def test_a_split_adjusts_the_target_and_triggers_nothing(
        self, install: Install, split_next_day: Callable[[], None]
    ) -> None:
        install.put_alert(direction="below", target=900)
        split_next_day()
        assert (install.list_alerts()[0]["target"], install.list_notifications()) == (90, [])

    def test_a_split_that_is_sent_twice_adjusts_once(
        self, install: Install, split_next_day: Callable[[], None]
    ) -> None:
        install.put_alert(direction="below", target=900)
        split_next_day()
        split_next_day()
        assert install.list_alerts()[0]["target"] == 90

    def test_a_repeated_put_keeps_the_adjusted_target(
        self, install: Install, split_next_day: Callable[[], None]
    ) -> None:
        install.put_alert(direction="below", target=900)
        split_next_day()
        assert install.put_alert(direction="below", target=900).json()["target"] == 90

    def test_a_put_of_the_adjusted_target_does_not_rearm(
        self, install: Install, ingest_prices: IngestPrices, split_next_day: Callable[[], None]
    ) -> None:
        install.put_alert(direction="below", target=900)
        ingest_prices(890)
        split_next_day()
        assert install.put_alert(direction="below", target=90).json()["state"] == "triggered"

    def test_an_alert_that_arrives_after_a_split_is_adjusted(
        self, install: Install, split_next_day: Callable[[], None]
    ) -> None:
        split_next_day()
        reference_quote = {"price": 1000, "seenAt": NOW.isoformat()}
        alert = install.put_alert(direction="below", target=900, referenceQuote=reference_quote)
        assert (alert.json()["target"], alert.json()["state"]) == (90, "active")

    def test_a_split_from_before_the_alert_leaves_its_target(
        self, install: Install, ingest: Ingest
    ) -> None:
        install.put_alert(direction="below", target=900)
        ingest(splits=[Split(symbol="AAPL", ex_date=date(2020, 8, 31), ratio=4)])
        assert install.list_alerts()[0]["target"] == 900
