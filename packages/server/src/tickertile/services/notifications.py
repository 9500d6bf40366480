"""The outbox, which the app collects from and the worker pushes from."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickertile.domain.alerts import Language, Platform
from tickertile.models.devices import DeviceRow
from tickertile.models.notifications import NotificationRow
from tickertile.push.content import CONTENT_ADAPTER
from tickertile.push.sender import PushMessage, PushResult
from tickertile.push.text import render_notification
from tickertile.repositories import notifications
from tickertile.repositories.devices import remove_push_tokens
from tickertile.schemas.notifications import Notification

PAGE_SIZE = 100
PUSH_BATCH_SIZE = 100  # Gorush's default `core.max_notification`.
# Longer than a push request can take, so that no other worker claims a message in flight.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLINGS = 7


def list_notifications(session: Session, install_id: UUID, now: datetime) -> list[Notification]:
    entries = notifications.list_notifications(session, install_id, now, PAGE_SIZE)
    return [_render_entry(notification, device) for notification, device in entries]


def acknowledge_notification(session: Session, install_id: UUID, notification_id: UUID) -> None:
    notifications.delete_notification(session, install_id, notification_id)


def remove_expired_notifications(session: Session, now: datetime) -> None:
    notifications.delete_expired_notifications(session, now)


def claim_push_messages(session: Session, now: datetime) -> list[PushMessage]:
    """Return a batch of due messages and schedule their retry, which only a delivery cancels."""
    messages = []
    for row, device in notifications.lock_due_notifications(session, now, PUSH_BATCH_SIZE):
        doubling_count = min(row.push_attempt_count, MAX_RETRY_DOUBLINGS)
        row.push_due_at = now + FIRST_RETRY_DELAY * 2**doubling_count
        row.push_attempt_count += 1
        if device.push_token and device.platform:
            notification, platform = _render_entry(row, device), Platform(device.platform)
            messages.append(PushMessage(device.push_token, platform, notification, row.expires_at))
    return messages


def record_push_results(
    session: Session, messages: Sequence[PushMessage], results: Mapping[UUID, PushResult]
) -> None:
    """Delete delivered notifications and invalid tokens. The app can still collect the rest."""
    delivered_ids = [id_ for id_, result in results.items() if result is PushResult.DELIVERED]
    notifications.delete_notifications(session, delivered_ids)
    invalid_tokens = {
        message.notification.id: message.token
        for message in messages
        if results[message.notification.id] is PushResult.INVALID_TOKEN
    }
    if invalid_tokens:
        remove_push_tokens(session, invalid_tokens)


def _render_entry(row: NotificationRow, device: DeviceRow) -> Notification:
    content = CONTENT_ADAPTER.validate_python(row.content)
    return render_notification(row.id, content, Language(device.language), device.time_zone)
