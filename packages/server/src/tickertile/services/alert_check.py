"""The part of alerts that runs inside the ingestion transaction."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickertile.domain.price_changes import AppliedSplit, PriceChange
from tickertile.repositories.alert_triggers import trigger_alerts
from tickertile.repositories.alerts import divide_targets
from tickertile.repositories.events import announce_notifications

ALERT_NOTIFICATION_LIFETIME = timedelta(days=28)


def adjust_alert_targets(session: Session, splits: Iterable[AppliedSplit]) -> None:
    """Adjust the targets that were set against a price from before each split."""
    for split in splits:
        divide_targets(session, split.symbol, split.ratio, saved_until=split.effective_at)


def check_alerts(
    session: Session,
    price_changes: Iterable[PriceChange],
    now: datetime,
    alert_key: tuple[UUID, UUID] | None = None,
) -> None:
    """Trigger the alerts whose target `price_changes`, in time order, cross.

    `alert_key`, an install id and an alert id, limits the check to that alert.
    """
    steps = [
        change for change in price_changes if change.previous_price not in (None, change.price)
    ]
    if not steps:
        return
    expires_at = now + ALERT_NOTIFICATION_LIFETIME
    if install_ids := trigger_alerts(session, steps, now, expires_at, alert_key):
        announce_notifications(session, install_ids)
