from datetime import timedelta
from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from tests.alert_helpers import ALERT_ID, Install, register_install
from tests.helpers import FixedClock, Ingest, make_market
from tickertile.database import Database
from tickertile.services import alerts, devices


@pytest.fixture
def install(client: TestClient, ingest: Ingest) -> Install:
    ingest(**make_market("AAPL", "SHEL.L"))
    return register_install(client)


def test_a_saved_alert_is_listed(install: Install) -> None:
    install.put_alert(symbol="SHEL.L", direction="below", target=2500)
    assert install.list_alerts() == [
        {
            "id": ALERT_ID,
            "symbol": "SHEL.L",
            "direction": "below",
            "target": 2500,
            "currency": "GBp",
            "state": "active",
            "revision": 1,
            "createdAt": "2026-03-04T15:00:00Z",
            "triggeredAt": None,
            "triggeredPrice": None,
        }
    ]


def test_an_edit_replaces_the_alert(install: Install) -> None:
    install.put_alert(target=100)
    install.put_alert(target=120)
    assert [alert["target"] for alert in install.list_alerts()] == [120]


def test_a_delayed_request_does_not_undo_a_later_edit(install: Install) -> None:
    install.put_alert(target=120, revision=2)
    assert install.put_alert(target=100, revision=1).json()["target"] == 120


def test_a_deletion_can_be_repeated(install: Install) -> None:
    install.put_alert()
    statuses = [install.delete(f"/alerts/{ALERT_ID}").status_code for _ in range(2)]
    assert (statuses, install.list_alerts()) == ([204, 204], [])


def test_an_install_cannot_read_the_alerts_of_another(install: Install, client: TestClient) -> None:
    install.put_alert()
    assert register_install(client).list_alerts() == []


def test_an_install_cannot_change_the_alert_of_another(
    install: Install, client: TestClient
) -> None:
    install.put_alert(target=100)
    register_install(client).put_alert(target=120, revision=2)
    assert install.list_alerts()[0]["target"] == 100


def test_an_install_cannot_delete_the_alert_of_another(
    install: Install, client: TestClient
) -> None:
    install.put_alert()
    register_install(client).delete(f"/alerts/{ALERT_ID}")
    assert len(install.list_alerts()) == 1


@pytest.mark.parametrize("path", ["/alerts", "/notifications"])
def test_private_lists_are_not_cached(install: Install, client: TestClient, path: str) -> None:
    assert client.get(path, headers=install.headers).headers["Cache-Control"] == "no-store"


def test_a_request_needs_an_install_id(client: TestClient) -> None:
    assert client.get("/alerts").status_code == 422


def test_an_unregistered_install_cannot_save(client: TestClient) -> None:
    assert Install(client).put_alert().json()["code"] == "device_not_registered"


def test_an_unknown_symbol_is_refused(install: Install) -> None:
    assert install.put_alert(symbol="NOPE").json()["code"] == "unknown_symbol"


@pytest.mark.parametrize(
    "fields",
    [{"target": 0}, {"target": 1e300}, {"direction": "up"}, {"symbol": "A\0"}, {"revision": 2**31}],
)
def test_an_invalid_alert_is_refused(install: Install, fields: dict[str, Any]) -> None:
    assert install.put_alert(**fields).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [{"installId": "1"}, {"pushToken": ""}, {"language": "xx"}, {"closeNoteMarketIds": ["moon"]}],
)
def test_an_invalid_registration_is_refused(install: Install, fields: dict[str, Any]) -> None:
    assert install.post_device(**fields).status_code == 422


def test_a_registration_needs_only_id_token_and_time_zone(client: TestClient) -> None:
    body = {"installId": str(uuid4()), "pushToken": None, "timeZone": "Asia/Tokyo"}
    assert client.post("/devices", json=body).status_code == 204


def test_an_oversized_body_is_refused(install: Install) -> None:
    assert install.put_alert(padding="x" * 20_000).json()["code"] == "payload_too_large"


class TestAlertLimit:
    @pytest.fixture(autouse=True)
    def _fill_limit(self, install: Install, monkeypatch: pytest.MonkeyPatch) -> None:
        monkeypatch.setattr(alerts, "MAX_ALERTS_PER_INSTALL", 1)
        install.put_alert()

    def test_another_alert_is_refused(self, install: Install) -> None:
        assert install.put_alert(str(uuid4())).json()["code"] == "alert_limit_reached"

    def test_an_edit_is_accepted(self, install: Install) -> None:
        assert install.put_alert(revision=2).status_code == 200


class TestWriteRate:
    @pytest.fixture(autouse=True)
    def _fill_limit(self, install: Install, monkeypatch: pytest.MonkeyPatch) -> None:
        monkeypatch.setattr(devices, "MAX_WRITES_PER_MINUTE", 2)
        install.put_alert()

    def test_another_write_is_refused_until_the_next_minute(self, install: Install) -> None:
        response = install.post_device()
        assert (response.status_code, response.headers["Retry-After"]) == (429, "60")

    def test_a_refused_write_changes_nothing(self, install: Install) -> None:
        install.delete(f"/alerts/{ALERT_ID}")
        assert len(install.list_alerts()) == 1

    def test_writes_resume_in_the_next_minute(self, install: Install, clock: FixedClock) -> None:
        clock.now += timedelta(minutes=1)
        assert install.put_alert().status_code == 200


def test_a_database_error_does_not_reveal_the_install_id(
    install: Install, database: Database
) -> None:
    with database.begin() as session:
        session.execute(text("DROP TABLE alerts"))
    with pytest.raises(ProgrammingError) as error:
        install.put_alert()
    assert install.install_id[:8] not in str(error.value)
