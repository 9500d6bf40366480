from datetime import timedelta

from tickertile.clock import Clock
from tickertile.database import Database
from tickertile.domain.exchanges import EXCHANGES
from tickertile.repositories import tasks
from tickertile.repositories.trading_sessions import replace_trading_sessions
from tickertile.repositories.versions import replace_catalog_version
from tickertile.services.calendars import compute_trading_sessions

CALENDARS_TASK = "calendars"
REFRESH_INTERVAL = timedelta(days=1)


def refresh_calendars(database: Database, clock: Clock) -> None:
    """Write the trading sessions of all exchanges, unless that was done within the last day."""
    now = clock()
    with database.begin() as session:
        task = tasks.find_task(session, CALENDARS_TASK)
    if task and task.succeeded_at and now - task.succeeded_at < REFRESH_INTERVAL:
        return

    calendar_codes = dict.fromkeys(exchange.calendar_code for exchange in EXCHANGES.values())
    trading_sessions = [
        trading_session
        for calendar_code in calendar_codes
        for trading_session in compute_trading_sessions(calendar_code, now.date())
    ]
    with database.begin() as session:
        replace_catalog_version(session)
        replace_trading_sessions(session, trading_sessions)
        tasks.record_success(session, CALENDARS_TASK, now)
