from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tests.alert_helpers import Install, RecordingSender, register_install
from tests.helpers import NOW, FixedClock, Ingest, make_market, make_quote
from tickertile.database import Database
from tickertile.jobs.notifications import expire_notifications, push_notifications
from tickertile.models.devices import DeviceRow
from tickertile.models.notifications import NotificationRow
from tickertile.push.sender import PushMessage, PushResult

Push = Callable[[PushResult], list[PushMessage]]


@pytest.fixture
def install(client: TestClient, ingest: Ingest) -> Install:
    """An install with one notification in the outbox."""
    ingest(**make_market("AAPL"), quotes=[make_quote("AAPL", 99)])
    install = register_install(client)
    install.put_alert(target=100)
    ingest(quotes=[make_quote("AAPL", 101)])
    return install


@pytest.fixture
def push(install: Install, database: Database, clock: FixedClock) -> Push:
    def run_job(result: PushResult) -> list[PushMessage]:
        sender = RecordingSender(result)
        push_notifications(database, sender, clock)
        return sender.messages

    return run_job


def test_a_notification_is_pushed_to_the_token_of_its_install(push: Push) -> None:
    [message] = push(PushResult.DELIVERED)
    assert (message.token, message.notification.symbol) == ("token", "AAPL")


def test_a_delivered_notification_leaves_the_outbox(install: Install, push: Push) -> None:
    push(PushResult.DELIVERED)
    assert install.list_notifications() == []


def test_a_failed_push_can_be_collected_under_the_same_id(install: Install, push: Push) -> None:
    [message] = push(PushResult.FAILED)
    assert install.list_notifications()[0]["id"] == str(message.notification.id)


def test_the_retry_delay_doubles(push: Push, clock: FixedClock) -> None:
    attempt_seconds = []
    for seconds in range(0, 120, 15):
        clock.now = NOW + timedelta(seconds=seconds)
        attempt_seconds += [seconds for _ in push(PushResult.FAILED)]
    assert attempt_seconds == [0, 30, 90]


def test_an_invalid_token_is_not_used_again(push: Push, clock: FixedClock) -> None:
    push(PushResult.INVALID_TOKEN)
    clock.now += timedelta(hours=1)
    assert push(PushResult.DELIVERED) == []


def test_a_notification_for_an_invalid_token_can_be_collected(install: Install, push: Push) -> None:
    push(PushResult.INVALID_TOKEN)
    assert len(install.list_notifications()) == 1


def test_a_token_registered_during_a_failing_push_is_kept(
    install: Install, database: Database, session: Session, clock: FixedClock
) -> None:
    class RegisteringSender(RecordingSender):
        def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
            install.post_device(pushToken="new-token")
            return super().send(messages)

    push_notifications(database, RegisteringSender(PushResult.INVALID_TOKEN), clock)
    assert session.scalar(select(DeviceRow.push_token)) == "new-token"


def test_an_acknowledged_notification_is_not_pushed(install: Install, push: Push) -> None:
    [notification] = install.list_notifications()
    install.delete(f"/notifications/{notification['id']}")
    assert push(PushResult.DELIVERED) == []


def test_an_install_cannot_read_the_notifications_of_another(
    install: Install, client: TestClient
) -> None:
    assert register_install(client).list_notifications() == []


def test_an_install_cannot_acknowledge_the_notification_of_another(
    install: Install, client: TestClient
) -> None:
    [notification] = install.list_notifications()
    register_install(client).delete(f"/notifications/{notification['id']}")
    assert install.list_notifications() == [notification]


def test_the_text_follows_a_change_of_language(install: Install) -> None:
    install.post_device(language="de")
    assert install.list_titles() == ["AAPL steigt über 100,00\xa0$"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(27, 1), (28, 0)])
@pytest.mark.usefixtures("install")
def test_an_alert_notification_is_kept_for_28_days(
    database: Database, session: Session, clock: FixedClock, day_count: int, expected_count: int
) -> None:
    clock.now += timedelta(days=day_count)
    expire_notifications(database, clock)
    assert session.scalar(select(func.count(NotificationRow.id))) == expected_count
