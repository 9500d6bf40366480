from collections.abc import Iterable
from dataclasses import fields
from datetime import datetime, timedelta
from operator import attrgetter

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickertile.domain.trading_calendar import TradingCalendar, TradingSession
from tickertile.models.markets import TradingSessionRow
from tickertile.repositories.bulk import upsert_rows

# Covers the longest holiday, and the days around it that a status or a previous close needs.
CALENDAR_WINDOW = timedelta(days=21)

_COLUMNS = [field.name for field in fields(TradingSession)]


def load_calendar(session: Session, now: datetime) -> TradingCalendar:
    """Return the calendar of all exchanges for `CALENDAR_WINDOW` before and after `now`."""
    today = now.date()
    statement = select(*(TradingSessionRow.__table__.c[name] for name in _COLUMNS)).where(
        TradingSessionRow.trading_date.between(today - CALENDAR_WINDOW, today + CALENDAR_WINDOW)
    )
    return TradingCalendar(TradingSession(*row) for row in session.execute(statement).all())


def replace_trading_sessions(session: Session, trading_sessions: Iterable[TradingSession]) -> None:
    session.execute(delete(TradingSessionRow))
    upsert_rows(session, TradingSessionRow, _COLUMNS, map(attrgetter(*_COLUMNS), trading_sessions))
