"""Maps the exchanges' real sessions onto the simulation's time axis.

Model time counts weekdays: the close of weekday `n` is time `n`, and its session covers the end
of the interval from `n - 1`. The start of that interval is the overnight gap.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache

import numpy as np

from feed.noise import Floats
from tickertile.domain.exchanges import Exchange
from tickertile.domain.trading_calendar import TradingCalendar, TradingSession, TradingStatus
from tickertile.services.calendars import compute_trading_sessions

_EPOCH = date(2000, 1, 3)
_OVERNIGHT_FRACTION = 0.25
_TICK = timedelta(seconds=30)
# Holds five sessions, even across the longest holiday.
_RECENT_DURATION = timedelta(days=25)


@dataclass(frozen=True)
class Tick:
    """A moment of a session at which all securities of an exchange trade."""

    session: TradingSession
    moment: datetime

    @property
    def progress(self) -> float:
        duration = self.session.closes_at - self.session.opens_at
        return (self.moment - self.session.opens_at) / duration

    @property
    def model_time(self) -> float:
        close_time = get_close_times([self.session.trading_date])[0]
        return float(close_time - (1 - self.progress) * (1 - _OVERNIGHT_FRACTION))


def get_close_times(dates: Sequence[date]) -> Floats:
    # A Sunday session takes the time of the Friday before it, when that exchange is closed.
    weekdays = np.busday_offset(np.array(dates, dtype="datetime64[D]"), 0, roll="backward")
    return np.busday_count(_EPOCH, weekdays).astype(np.float64)


def get_latest_tick(exchange: Exchange, now: datetime) -> Tick:
    session = _get_calendar(exchange, now).get_latest_session(exchange, now)
    if session.break_starts_at and session.get_status(now) is TradingStatus.BREAK:
        return Tick(session, session.break_starts_at)
    return Tick(session, min(now - (now - session.opens_at) % _TICK, session.closes_at))


def list_finished_dates(exchange: Exchange, since: date, now: datetime) -> list[date]:
    sessions = _list_opened_sessions(exchange, since, now)
    return [session.trading_date for session in sessions if session.closes_at <= now]


def list_recent_sessions(exchange: Exchange, count: int, now: datetime) -> list[TradingSession]:
    """Return the last `count` sessions, including one in progress."""
    return _list_opened_sessions(exchange, now.date() - _RECENT_DURATION, now)[-count:]


def list_ticks(session: TradingSession, step: timedelta, before: datetime) -> list[Tick]:
    """Return a tick every `step` of trading, and one at the close, that precede `before`."""
    step_count = (session.closes_at - session.opens_at) // step
    moments = (session.opens_at + index * step for index in range(step_count + 1))
    open_moments = [
        moment for moment in moments if session.get_status(moment) is TradingStatus.OPEN
    ]
    return [
        Tick(session, moment) for moment in (*open_moments, session.closes_at) if moment < before
    ]


def _list_opened_sessions(exchange: Exchange, since: date, now: datetime) -> list[TradingSession]:
    calendar = _get_calendar(exchange, now)
    day_count = (exchange.get_local_date(now) - since).days + 1
    sessions = (calendar.find_session(exchange, since + timedelta(day)) for day in range(day_count))
    return [session for session in sessions if session and session.opens_at <= now]


def _get_calendar(exchange: Exchange, now: datetime) -> TradingCalendar:
    # A calendar takes seconds to build and covers several months, so one per month is enough.
    return _build_calendar(exchange.calendar_code, now.date().replace(day=1))


@cache
def _build_calendar(calendar_code: str, day: date) -> TradingCalendar:
    return TradingCalendar(compute_trading_sessions(calendar_code, day))
