import json
from collections.abc import Callable
from typing import Any
from uuid import UUID

import httpx
import pytest

from tests.helpers import NOW
from tickertile.domain.alerts import Platform
from tickertile.push.gorush import GorushSender
from tickertile.push.sender import PushMessage, PushResult
from tickertile.schemas.notifications import Notification

FIRST_ID, SECOND_ID = UUID(int=1), UUID(int=2)


def make_message(notification_id: UUID, platform: Platform = Platform.IOS) -> PushMessage:
    notification = Notification(
        id=notification_id, title="Title", body="Body", symbol="AAPL", market_id=None
    )
    return PushMessage("token", platform, notification, expires_at=NOW)


def create_sender(handler: Callable[[httpx.Request], httpx.Response]) -> GorushSender:
    client = httpx.Client(base_url="http://gateway.test", transport=httpx.MockTransport(handler))
    return GorushSender(client, ios_topic="app.tickertile")


def make_report(count: int, *logs: dict[str, str]) -> httpx.Response:
    return httpx.Response(200, json={"success": "ok", "counts": count, "logs": logs})


def capture_entry(platform: Platform) -> Any:
    entries = []

    def handle_request(request: httpx.Request) -> httpx.Response:
        assert request.url.path == "/api/push"
        entries.extend(json.loads(request.content)["notifications"])
        return make_report(1)

    create_sender(handle_request).send([make_message(FIRST_ID, platform)])
    return entries[0]


def test_an_ios_message_has_the_topic_and_collapses_on_its_id() -> None:
    id_text = str(FIRST_ID)
    data = {"id": id_text, "title": "Title", "body": "Body", "symbol": "AAPL", "marketId": None}
    assert capture_entry(Platform.IOS) == {
        "notif_id": id_text,
        "tokens": ["token"],
        "platform": 1,
        "title": "Title",
        "message": "Body",
        "priority": "high",
        "sound": "default",
        "data": {"body": data, "tag": id_text},
        "topic": "app.tickertile",
        "push_type": "alert",
        "collapse_id": id_text,
        "expiration": 1772636400,
    }


def test_an_android_message_is_tagged_with_its_id() -> None:
    entry = capture_entry(Platform.ANDROID)
    assert (entry["platform"], entry["android"]["notification"]["tag"]) == (2, str(FIRST_ID))


def test_an_android_message_has_no_topic_which_fcm_would_broadcast_to() -> None:
    assert "topic" not in capture_entry(Platform.ANDROID)


@pytest.mark.parametrize(
    ("error", "expected_result"),
    [
        ("Unregistered", PushResult.INVALID_TOKEN),
        ("BadDeviceToken", PushResult.INVALID_TOKEN),
        ("Requested entity was not found.", PushResult.INVALID_TOKEN),
        ("ExpiredProviderToken", PushResult.FAILED),
        ("max capacity reached", PushResult.FAILED),
    ],
)
def test_a_logged_failure_applies_to_its_own_message(
    error: str, expected_result: PushResult
) -> None:
    log = {"notif_id": str(FIRST_ID), "type": "failed-push", "token": "***", "error": error}
    sender = create_sender(lambda _: make_report(2, log))
    results = sender.send([make_message(FIRST_ID), make_message(SECOND_ID)])
    assert results == {FIRST_ID: expected_result, SECOND_ID: PushResult.DELIVERED}


def test_a_platform_that_the_gateway_has_disabled_fails_alone() -> None:
    def accept_ios(request: httpx.Request) -> httpx.Response:
        entries = json.loads(request.content)["notifications"]
        return make_report(sum(entry["platform"] == 1 for entry in entries))

    messages = [make_message(FIRST_ID, Platform.IOS), make_message(SECOND_ID, Platform.ANDROID)]
    results = create_sender(accept_ios).send(messages)
    assert results == {FIRST_ID: PushResult.DELIVERED, SECOND_ID: PushResult.FAILED}


@pytest.mark.parametrize(("status", "body"), [(503, "{}"), (200, "<html>")])
def test_an_unusable_response_fails(status: int, body: str) -> None:
    sender = create_sender(lambda _: httpx.Response(status, text=body))
    assert sender.send([make_message(FIRST_ID)]) == {FIRST_ID: PushResult.FAILED}


def test_the_log_has_no_push_token(caplog: pytest.LogCaptureFixture) -> None:
    log = {"notif_id": str(FIRST_ID), "error": 'Post "/3/device/token": EOF'}
    create_sender(lambda _: make_report(1, log)).send([make_message(FIRST_ID)])
    assert "/3/device/***" in caplog.text


def test_the_log_has_the_status_of_a_refusal_and_no_url(caplog: pytest.LogCaptureFixture) -> None:
    create_sender(lambda _: httpx.Response(401)).send([make_message(FIRST_ID)])
    assert "Push gateway request failed: 401" in caplog.messages


def test_a_timeout_fails() -> None:
    def time_out(_: httpx.Request) -> httpx.Response:
        raise httpx.ReadTimeout("timed out")

    assert create_sender(time_out).send([make_message(FIRST_ID)]) == {FIRST_ID: PushResult.FAILED}
