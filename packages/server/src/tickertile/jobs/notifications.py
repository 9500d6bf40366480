"""Jobs on the outbox and its recipients. Price alerts are checked during ingestion."""

from tickertile.clock import Clock
from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.jobs.schedule import Job
from tickertile.push.sender import PushResult, PushSender
from tickertile.services import devices, notifications
from tickertile.services.close_notes import write_close_note
from tickertile.services.market_store import MarketStore

PUSH_INTERVAL_SECONDS = 1
CLOSE_NOTE_INTERVAL_SECONDS = 60
EXPIRY_INTERVAL_SECONDS = 3600


def list_notification_jobs(
    database: Database, push_sender: PushSender | None, clock: Clock
) -> list[Job]:
    store = MarketStore(database, clock)
    jobs = [
        Job(
            "close notes",
            CLOSE_NOTE_INTERVAL_SECONDS,
            lambda: write_close_notes(database, store, clock),
        ),
        Job(
            "outbox expiry", EXPIRY_INTERVAL_SECONDS, lambda: expire_notifications(database, clock)
        ),
        Job("device expiry", EXPIRY_INTERVAL_SECONDS, lambda: expire_devices(database, clock)),
    ]
    if push_sender:
        jobs.append(
            Job(
                "push",
                PUSH_INTERVAL_SECONDS,
                lambda: push_notifications(database, push_sender, clock),
            )
        )
    return jobs


def write_close_notes(database: Database, store: MarketStore, clock: Clock) -> None:
    data = store.refresh()
    for market_id in MarketId:
        with database.begin() as session:
            write_close_note(session, data, market_id, clock())


def push_notifications(database: Database, push_sender: PushSender, clock: Clock) -> None:
    """Send batches until none is due, or until one fails entirely."""
    while True:
        # The claim commits before the request, so no lock is held while the gateway answers.
        with database.begin() as session:
            messages = notifications.claim_push_messages(session, clock())
        if not messages:
            return
        results = push_sender.send(messages)
        with database.begin() as session:
            notifications.record_push_results(session, messages, results)
        if all(result is PushResult.FAILED for result in results.values()):
            return


def expire_notifications(database: Database, clock: Clock) -> None:
    with database.begin() as session:
        notifications.remove_expired_notifications(session, clock())


def expire_devices(database: Database, clock: Clock) -> None:
    with database.begin() as session:
        devices.remove_inactive_devices(session, clock())
