"""Trading sessions, and the status of an exchange or a market at a given time."""

from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from itertools import count, islice

from tickertile.domain.exchanges import Exchange

_SATURDAY = 5
# Enough sessions to reach a weekend, when every exchange is closed.
_LOOKAHEAD_SESSION_COUNT = 7


class TradingStatus(StrEnum):
    OPEN = "open"
    BREAK = "break"
    CLOSED = "closed"


@dataclass(frozen=True)
class TradingSession:
    calendar_code: str
    trading_date: date
    opens_at: datetime
    closes_at: datetime
    break_starts_at: datetime | None = None
    break_ends_at: datetime | None = None

    def get_status(self, moment: datetime) -> TradingStatus:
        if not self.opens_at <= moment < self.closes_at:
            return TradingStatus.CLOSED
        starts_at, ends_at = self.break_starts_at, self.break_ends_at
        is_break = starts_at and ends_at and starts_at <= moment < ends_at
        return TradingStatus.BREAK if is_break else TradingStatus.OPEN

    def list_status_changes(self) -> list[datetime]:
        moments = (self.opens_at, self.break_starts_at, self.break_ends_at, self.closes_at)
        return [moment for moment in moments if moment]


class TradingCalendar:
    """The sessions of all exchanges. Outside the known range, regular weekday hours apply."""

    def __init__(self, sessions: Iterable[TradingSession] = ()) -> None:
        self._sessions: dict[str, dict[date, TradingSession]] = {}
        for session in sessions:
            self._sessions.setdefault(session.calendar_code, {})[session.trading_date] = session
        self._ranges = {code: (min(days), max(days)) for code, days in self._sessions.items()}

    def find_session(self, exchange: Exchange, day: date) -> TradingSession | None:
        """Return the session on the exchange's local date `day`, or None if it does not trade."""
        code = exchange.calendar_code
        first_day, last_day = self._ranges.get(code, (date.max, date.max))
        if first_day <= day <= last_day:
            return self._sessions[code].get(day)
        return _build_regular_session(exchange, day)

    def get_latest_session(self, exchange: Exchange, moment: datetime) -> TradingSession:
        """Return the last session that opened at or before `moment`."""
        sessions = self._iterate_sessions(exchange, exchange.get_local_date(moment), step=-1)
        return next(session for session in sessions if session.opens_at <= moment)

    def get_session_until(self, exchange: Exchange, day: date) -> TradingSession:
        """Return the last session on or before `day`."""
        return next(self._iterate_sessions(exchange, day, step=-1))

    def get_latest_finished_session(self, exchange: Exchange, moment: datetime) -> TradingSession:
        """Return the last session that closed at or before `moment`."""
        sessions = self._iterate_sessions(exchange, exchange.get_local_date(moment), step=-1)
        return next(session for session in sessions if session.closes_at <= moment)

    def get_previous_trading_date(self, exchange: Exchange, day: date) -> date:
        return self.get_session_until(exchange, day - timedelta(days=1)).trading_date

    def get_status(self, exchanges: Collection[Exchange], moment: datetime) -> TradingStatus:
        """Return open if any exchange is open, else break if any is on break, else closed."""
        statuses = {
            self.get_latest_session(exchange, moment).get_status(moment) for exchange in exchanges
        }
        return next(status for status in TradingStatus if status in statuses)

    def get_next_status_change(self, exchanges: Collection[Exchange], moment: datetime) -> datetime:
        status = self.get_status(exchanges, moment)
        changes = {
            change
            for exchange in exchanges
            for session in islice(
                self._iterate_sessions(exchange, exchange.get_local_date(moment), step=1),
                _LOOKAHEAD_SESSION_COUNT,
            )
            for change in session.list_status_changes()
            if change > moment
        }
        return next(
            change for change in sorted(changes) if self.get_status(exchanges, change) != status
        )

    def get_last_trading_time(self, exchanges: Collection[Exchange], moment: datetime) -> datetime:
        """Return `moment` during a session of any exchange, else the latest close before it."""
        closes = (self.get_latest_session(exchange, moment).closes_at for exchange in exchanges)
        return min(moment, max(closes))

    def _iterate_sessions(
        self, exchange: Exchange, first_day: date, step: int
    ) -> Iterator[TradingSession]:
        for offset in count(step=step):
            if session := self.find_session(exchange, first_day + timedelta(days=offset)):
                yield session


@lru_cache(maxsize=4096)
def _build_regular_session(exchange: Exchange, day: date) -> TradingSession | None:
    if day.weekday() >= _SATURDAY:
        return None
    opens_at, *break_times, closes_at = (
        datetime.combine(day, local_time, exchange.time_zone).astimezone(UTC)
        for local_time in exchange.regular_hours
    )
    return TradingSession(exchange.calendar_code, day, opens_at, closes_at, *break_times)
