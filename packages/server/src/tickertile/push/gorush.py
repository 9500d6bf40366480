"""A `PushSender` for the self-hosted Gorush gateway (https://github.com/appleboy/gorush)."""

import logging
from collections.abc import Sequence
from typing import Any
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError

from tickertile.domain.alerts import Platform
from tickertile.push.sender import PushMessage, PushResult

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10
PLATFORM_CODES = {Platform.IOS: 1, Platform.ANDROID: 2}
# The channel that the app creates in services/push.
ANDROID_CHANNEL_ID = "market-alerts"
# Gorush passes on the APNs reason or the FCM error message verbatim.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


class _FailureLog(BaseModel):
    notif_id: UUID
    error: str


class _PushResponse(BaseModel):
    counts: int
    logs: list[_FailureLog]


class GorushSender:
    """Posts to Gorush, which reports failures in its response only with `core.sync: true`."""

    def __init__(self, client: httpx.Client, ios_topic: str) -> None:
        self._client = client
        self._ios_topic = ios_topic

    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        # Gorush drops messages for a disabled platform and reports only the count that it kept.
        # One request per platform attributes that count.
        results: dict[UUID, PushResult] = {}
        for platform in Platform:
            batch = [message for message in messages if message.platform is platform]
            if batch:
                results |= self._send_batch(batch)
        return results

    def _send_batch(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        notification_ids = [message.notification.id for message in messages]
        body = {"notifications": [self._encode_message(message) for message in messages]}
        try:
            response = self._client.post("/api/push", json=body).raise_for_status()
            report = _PushResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            # The error's own text can contain the URL's credentials or the response body.
            reason = (
                error.response.status_code
                if isinstance(error, httpx.HTTPStatusError)
                else type(error).__name__
            )
            logger.warning("Push gateway request failed: %s", reason)
            return dict.fromkeys(notification_ids, PushResult.FAILED)

        if report.counts != len(messages):
            logger.warning(
                "Push gateway accepted %d of %d messages; enable platform %s in its configuration",
                report.counts,
                len(messages),
                messages[0].platform,
            )
            return dict.fromkeys(notification_ids, PushResult.FAILED)

        failures = {log.notif_id: _classify_error(log.error) for log in report.logs}
        if failures:
            errors = {_redact_tokens(log.error, messages) for log in report.logs}
            logger.warning("Push gateway errors: %s", sorted(errors))
        return {id_: failures.get(id_, PushResult.DELIVERED) for id_ in notification_ids}

    def _encode_message(self, message: PushMessage) -> dict[str, Any]:
        notification = message.notification
        notification_id = str(notification.id)
        common = {
            "notif_id": notification_id,
            "tokens": [message.token],
            "platform": PLATFORM_CODES[message.platform],
            "title": notification.title,
            "message": notification.body,
            "priority": "high",
            "sound": "default",
            # expo-notifications reads a remote notification's data from `body` and, on Android,
            # its identifier from `tag`.
            "data": {
                "body": notification.model_dump(mode="json", by_alias=True),
                "tag": notification_id,
            },
        }
        # The collapse id and the tag make the system replace a repeat while the app is closed.
        if message.platform is Platform.IOS:
            return common | {
                "topic": self._ios_topic,
                "push_type": "alert",
                "collapse_id": notification_id,
                "expiration": int(message.expires_at.timestamp()),
            }
        android_notification = {"tag": notification_id, "channel_id": ANDROID_CHANNEL_ID}
        return common | {"android": {"notification": android_notification}}


def create_gorush_sender(url: str, bearer_token: str | None, ios_topic: str) -> GorushSender:
    headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
    client = httpx.Client(base_url=url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
    return GorushSender(client, ios_topic)


def _redact_tokens(error: str, messages: Sequence[PushMessage]) -> str:
    """An APNs network error quotes its request URL, which ends in the push token."""
    for message in messages:
        error = error.replace(message.token, "***")
    return error


def _classify_error(error: str) -> PushResult:
    is_token_invalid = any(text in error for text in INVALID_TOKEN_ERRORS)
    return PushResult.INVALID_TOKEN if is_token_invalid else PushResult.FAILED
