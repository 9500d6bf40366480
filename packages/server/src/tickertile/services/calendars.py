"""Trading sessions from the exchange-calendars library, which is too slow to use per request."""

import logging
from datetime import date, datetime, timedelta
from typing import Any

import exchange_calendars

from tickertile.domain.trading_calendar import TradingSession

logger = logging.getLogger(__name__)

HISTORY = timedelta(days=60)
HORIZON = timedelta(days=120)


def compute_trading_sessions(calendar_code: str, today: date) -> list[TradingSession]:
    """Return the sessions from `HISTORY` before `today` to `HORIZON` after, as far as known."""
    first_day, last_day = today - HISTORY, today + HORIZON
    try:
        calendar = exchange_calendars.get_calendar(calendar_code, first_day, last_day)
    except ValueError:
        calendar = exchange_calendars.get_calendar(calendar_code)
        logger.warning(
            "Calendar %s ends on %s, and regular weekday hours apply after it. "
            "Upgrade exchange-calendars to get the later holidays.",
            calendar_code,
            calendar.last_session.date(),
        )
    return [
        TradingSession(
            calendar_code=calendar_code,
            trading_date=row.Index.date(),
            opens_at=row.open.to_pydatetime(),
            closes_at=row.close.to_pydatetime(),
            break_starts_at=_to_optional_time(row.break_start),
            break_ends_at=_to_optional_time(row.break_end),
        )
        for row in calendar.schedule.loc[str(first_day) : str(last_day)].itertuples()
    ]


def _to_optional_time(timestamp: Any) -> datetime | None:
    """Convert a pandas timestamp. A missing one (NaT) has no time zone."""
    return timestamp.to_pydatetime() if timestamp.tzinfo else None
