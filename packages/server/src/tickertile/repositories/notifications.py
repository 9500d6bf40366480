from collections.abc import Collection, Mapping, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Row, case, delete, literal, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.orm import Session

from tickertile.models.devices import DeviceRow
from tickertile.models.notifications import CloseNoteRow, NotificationRow

OutboxEntry = Row[NotificationRow, DeviceRow]


def list_notifications(
    session: Session, install_id: UUID, now: datetime, limit: int
) -> Sequence[OutboxEntry]:
    """Return an install's unexpired notifications, oldest first."""
    statement = (
        select(NotificationRow, DeviceRow)
        .join(DeviceRow)
        .where(NotificationRow.install_id == install_id, NotificationRow.expires_at > now)
        .order_by(NotificationRow.created_at, NotificationRow.id)
        .limit(limit)
    )
    return session.execute(statement).all()


def lock_due_notifications(session: Session, now: datetime, limit: int) -> Sequence[OutboxEntry]:
    """Return notifications that are due for a push, skipping those that another worker holds."""
    statement = (
        select(NotificationRow, DeviceRow)
        .join(DeviceRow)
        .where(NotificationRow.push_due_at <= now, NotificationRow.expires_at > now)
        .where(DeviceRow.push_token.is_not(None))
        .order_by(NotificationRow.push_due_at)
        .limit(limit)
        .with_for_update(of=NotificationRow, skip_locked=True)
    )
    return session.execute(statement).all()


def delete_notification(session: Session, install_id: UUID, notification_id: UUID) -> None:
    session.execute(
        delete(NotificationRow).where(
            NotificationRow.install_id == install_id, NotificationRow.id == notification_id
        )
    )


def delete_notifications(session: Session, notification_ids: Collection[UUID]) -> None:
    session.execute(delete(NotificationRow).where(NotificationRow.id.in_(notification_ids)))


def delete_expired_notifications(session: Session, now: datetime) -> None:
    session.execute(delete(NotificationRow).where(NotificationRow.expires_at <= now))


def record_close_note(session: Session, market_id: str, trading_date: date) -> bool:
    """Return whether this transaction is the first to record the market's trading day."""
    statement = insert(CloseNoteRow).values(market_id=market_id, trading_date=trading_date)
    returning = statement.on_conflict_do_nothing().returning(CloseNoteRow.market_id)
    return session.scalar(returning) is not None


def insert_close_notes(
    session: Session,
    market_id: str,
    content: Mapping[str, object],
    now: datetime,
    lifetime: timedelta,
) -> Sequence[UUID]:
    """Add a notification for each entitled install that chose the market, and return their ids."""
    recipients = select(
        DeviceRow.install_id,
        literal(content, JSONB),
        literal(now),
        literal(now + lifetime),
        case((DeviceRow.push_token.is_not(None), now)),
    ).where(
        DeviceRow.close_note_market_ids.contains([market_id]),
        DeviceRow.entitlement_expires_at > now,
    )
    columns = ["install_id", "content", "created_at", "expires_at", "push_due_at"]
    statement = insert(NotificationRow).from_select(columns, recipients)
    return session.scalars(statement.returning(NotificationRow.install_id)).all()
