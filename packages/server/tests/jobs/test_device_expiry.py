from collections.abc import Callable
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tests.alert_helpers import register_install
from tests.helpers import NOW, FixedClock, Ingest, make_market
from tickertile.database import Database
from tickertile.jobs.notifications import expire_devices
from tickertile.models.devices import DeviceRow

CountDevicesAfter = Callable[[int], int]


@pytest.fixture
def count_devices_after(
    database: Database, session: Session, clock: FixedClock
) -> CountDevicesAfter:
    def run_job_and_count(day_count: int) -> int:
        clock.now = NOW + timedelta(days=day_count)
        expire_devices(database, clock)
        return session.scalars(select(func.count(DeviceRow.install_id))).one()

    return run_job_and_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (91, 0)])
def test_an_inactive_install_is_kept_for_90_days(
    client: TestClient, count_devices_after: CountDevicesAfter, day_count: int, expected_count: int
) -> None:
    register_install(client, entitlementExpiresAt=None)

    assert count_devices_after(day_count) == expected_count


def test_an_entitled_install_is_kept(
    client: TestClient, count_devices_after: CountDevicesAfter
) -> None:
    register_install(client, entitlementExpiresAt=(NOW + timedelta(days=365)).isoformat())

    assert count_devices_after(300) == 1


def test_a_lapsed_install_with_an_alert_is_kept(
    client: TestClient, ingest: Ingest, count_devices_after: CountDevicesAfter
) -> None:
    ingest(**make_market("AAPL"))
    register_install(client, entitlementExpiresAt=None).put_alert()

    assert count_devices_after(1000) == 1
