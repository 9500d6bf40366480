from datetime import datetime, timedelta

from sqlalchemy.exc import SQLAlchemyError

from tickertile.database import Database
from tickertile.models.tasks import TaskRow
from tickertile.repositories import tasks
from tickertile.schemas.health import FeedHealth, Health, WorkerHealth
from tickertile.services.feed_sync import FEED_TASK_PREFIX, QUOTES_TASK

HEARTBEAT_TASK = "heartbeat"
HEARTBEAT_INTERVAL = timedelta(seconds=10)
MAX_HEARTBEAT_AGE = timedelta(minutes=1)
MAX_FEED_AGE = timedelta(minutes=10)


def record_heartbeat(database: Database, now: datetime) -> None:
    with database.begin() as session:
        tasks.record_success(session, HEARTBEAT_TASK, now)


def check_health(database: Database, has_feed: bool, now: datetime) -> Health:
    try:
        with database.begin() as session:
            stored_tasks = tasks.load_tasks(session)
    except SQLAlchemyError:
        return Health(status="degraded", database="down", worker=None, feed=None)

    heartbeat_at = _get_success_time(stored_tasks, HEARTBEAT_TASK)
    is_worker_up = heartbeat_at is not None and now - heartbeat_at <= MAX_HEARTBEAT_AGE
    feed = _check_feed(stored_tasks, has_feed, now)
    return Health(
        status="ok" if is_worker_up and feed.status in ("ok", "disabled") else "degraded",
        database="ok",
        worker=WorkerHealth(status="ok" if is_worker_up else "down", heartbeat_at=heartbeat_at),
        feed=feed,
    )


def _check_feed(stored_tasks: dict[str, TaskRow], has_feed: bool, now: datetime) -> FeedHealth:
    if not has_feed:
        return FeedHealth(status="disabled", confirmed_at=None, age_seconds=None, errors=[])
    errors = [
        f"{name}: {task.error}"
        for name, task in stored_tasks.items()
        if name.startswith(FEED_TASK_PREFIX) and task.error
    ]
    confirmed_at = _get_success_time(stored_tasks, QUOTES_TASK)
    age = now - confirmed_at if confirmed_at else None
    is_current = age is not None and age <= MAX_FEED_AGE
    return FeedHealth(
        status="failing" if errors else "ok" if is_current else "stale",
        confirmed_at=confirmed_at,
        age_seconds=None if age is None else round(age.total_seconds()),
        errors=errors,
    )


def _get_success_time(stored_tasks: dict[str, TaskRow], name: str) -> datetime | None:
    return stored_tasks[name].succeeded_at if name in stored_tasks else None
