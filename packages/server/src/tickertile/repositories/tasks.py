from collections.abc import Iterable
from datetime import date, datetime

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickertile.models.tasks import CloseSyncRow, TaskRow
from tickertile.repositories.bulk import is_any_of, upsert_rows


def find_task(session: Session, name: str) -> TaskRow | None:
    return session.get(TaskRow, name, populate_existing=True)


def load_tasks(session: Session) -> dict[str, TaskRow]:
    return {task.name: task for task in session.scalars(select(TaskRow).order_by(TaskRow.name))}


def record_success(session: Session, name: str, now: datetime, cursor: str | None = None) -> None:
    _save_task(session, name, {"succeeded_at": now, "error": None, "cursor": cursor})


def record_failure(session: Session, name: str, error: str) -> None:
    _save_task(session, name, {"error": error})


def delete_tasks(session: Session, names: Iterable[str]) -> None:
    session.execute(delete(TaskRow).where(is_any_of(TaskRow.name, names)))


def load_close_syncs(session: Session) -> dict[str, tuple[date, date | None]]:
    """Return when each symbol's closes were last requested, and last received."""
    statement = select(CloseSyncRow.symbol, CloseSyncRow.requested_on, CloseSyncRow.received_on)
    return {row.symbol: (row.requested_on, row.received_on) for row in session.execute(statement)}


def save_close_syncs(
    session: Session, requested_symbols: Iterable[str], received_symbols: Iterable[str], day: date
) -> None:
    rows = ((symbol, day) for symbol in requested_symbols)
    upsert_rows(session, CloseSyncRow, ("symbol", "requested_on"), rows)
    is_received = is_any_of(CloseSyncRow.symbol, received_symbols)
    session.execute(update(CloseSyncRow).where(is_received).values(received_on=day))


def _save_task(session: Session, name: str, values: dict[str, object]) -> None:
    statement = insert(TaskRow).values(name=name, **values)
    session.execute(statement.on_conflict_do_update(index_elements=[TaskRow.name], set_=values))
