from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickertile.history.closes import IndexClose
from tickertile.models.history import HistoryCloseRow
from tickertile.repositories.bulk import upsert_rows


def save_history_closes(session: Session, closes: Iterable[IndexClose], data_version: int) -> None:
    columns = ("date", "close", "is_monthly_average", "data_version")
    rows = ((item.date, item.close, item.is_monthly_average, data_version) for item in closes)
    upsert_rows(session, HistoryCloseRow, columns, rows)


def list_history_closes(session: Session) -> list[IndexClose]:
    statement = select(
        HistoryCloseRow.date, HistoryCloseRow.close, HistoryCloseRow.is_monthly_average
    )
    return [IndexClose(*row) for row in session.execute(statement)]


def get_latest_import_version(session: Session) -> int | None:
    return session.scalar(select(func.max(HistoryCloseRow.data_version)))
