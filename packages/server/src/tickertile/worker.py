"""Assembly of the worker. Its jobs are idempotent, so any number of workers can run."""

from datetime import UTC

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.blocking import BlockingScheduler

from tickertile.clock import Clock, get_current_time
from tickertile.config import Settings
from tickertile.database import Database
from tickertile.feed.client import Feed
from tickertile.jobs.calendars import refresh_calendars
from tickertile.jobs.feed import FeedJobs
from tickertile.jobs.notifications import list_notification_jobs
from tickertile.jobs.schedule import Job
from tickertile.push.sender import PushSender
from tickertile.services.health import HEARTBEAT_INTERVAL, record_heartbeat

CALENDAR_CHECK_SECONDS = 600


def create_worker(
    settings: Settings,
    database: Database,
    feed: Feed | None,
    push_sender: PushSender | None,
    clock: Clock = get_current_time,
) -> BlockingScheduler:
    """Return a scheduler that, once started, runs each job at once and then at its interval."""
    jobs = [
        Job(
            "heartbeat",
            HEARTBEAT_INTERVAL.total_seconds(),
            lambda: record_heartbeat(database, clock()),
        ),
        Job("calendars", CALENDAR_CHECK_SECONDS, lambda: refresh_calendars(database, clock)),
        *list_notification_jobs(database, push_sender, clock),
    ]
    if feed:
        feed_jobs = FeedJobs(database, feed, clock)
        jobs.append(Job("catalog", settings.feed_poll_seconds, feed_jobs.sync_catalog))
        jobs.append(Job("quotes", settings.feed_poll_seconds, feed_jobs.poll_quotes))
        jobs.append(Job("rates", settings.feed_poll_seconds, feed_jobs.poll_exchange_rates))

    scheduler = BlockingScheduler(
        timezone=UTC,
        executors={"default": ThreadPoolExecutor(len(jobs))},
        # A late job runs once, however late. By default it would be skipped.
        job_defaults={"misfire_grace_time": None, "coalesce": True},
    )
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            name=job.name,
            seconds=job.interval_seconds,
            next_run_time=get_current_time(),
        )
    return scheduler
