from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Case, case, delete, exists, func, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickertile.models.alerts import AlertRow
from tickertile.models.devices import DeviceRow
from tickertile.models.notifications import NotificationRow


def save_device(
    session: Session, install_id: UUID, values: Mapping[str, object], minute: datetime
) -> DeviceRow:
    """Insert or replace a registration, and count it as a write in `minute`."""
    statement = (
        insert(DeviceRow)
        .values(install_id=install_id, write_minute=minute, write_count=1, **values)
        .on_conflict_do_update(
            index_elements=[DeviceRow.install_id],
            set_={"write_minute": minute, "write_count": _get_next_write_count(minute), **values},
        )
        .returning(DeviceRow)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()


def count_write(session: Session, install_id: UUID, minute: datetime) -> DeviceRow | None:
    """Count a write in `minute`. The row lock serializes the writes of one install."""
    statement = (
        update(DeviceRow)
        .where(DeviceRow.install_id == install_id)
        .values(write_minute=minute, write_count=_get_next_write_count(minute))
        .returning(DeviceRow)
    )
    return session.scalar(statement, execution_options={"populate_existing": True})


def remove_push_tokens(session: Session, tokens_by_notification_id: Mapping[UUID, str]) -> None:
    """Remove each token from its notification's install, unless that has a new token by now."""
    notification_token = tuple_(NotificationRow.id, DeviceRow.push_token)
    session.execute(
        update(DeviceRow)
        .where(DeviceRow.install_id == NotificationRow.install_id)
        .where(NotificationRow.id.in_(tokens_by_notification_id))
        .where(notification_token.in_(list(tokens_by_notification_id.items())))
        .values(push_token=None)
    )


def delete_inactive_devices(session: Session, before: datetime) -> None:
    """Delete the installs without alerts whose last write and entitlement precede `before`."""
    session.execute(
        delete(DeviceRow).where(
            func.greatest(DeviceRow.write_minute, DeviceRow.entitlement_expires_at) < before,
            ~exists().where(AlertRow.install_id == DeviceRow.install_id),
        )
    )


def _get_next_write_count(minute: datetime) -> Case[int]:
    return case((DeviceRow.write_minute == minute, DeviceRow.write_count + 1), else_=1)
