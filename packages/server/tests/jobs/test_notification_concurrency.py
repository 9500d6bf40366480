"""Several workers, and killed ones, on a database that commits."""

import multiprocessing
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from multiprocessing.connection import Connection
from threading import Barrier
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.alert_helpers import Install, RecordingSender, register_install
from tests.helpers import NOW, FixedClock, Ingest, make_market, make_quote
from tickertile.database import Database, create_database
from tickertile.jobs.notifications import push_notifications, write_close_notes
from tickertile.push.sender import PushMessage, PushResult
from tickertile.services import notifications
from tickertile.services.ingestion import ingest_batch
from tickertile.services.ingestion.batch import Batch
from tickertile.services.market_store import MarketStore

TIMEOUT_SECONDS = 60
CROSSING = Batch(as_of=NOW, quotes=[make_quote("AAPL", 101)])


@pytest.fixture
def database(committed_database: Database) -> Database:
    return committed_database


@pytest.fixture
def install(client: TestClient, ingest: Ingest) -> Install:
    ingest(**make_market("AAPL"), quotes=[make_quote("AAPL", 99, previous_close=98)])
    return register_install(client, closeNoteMarketIds=["sp500"])


def run_in_two_workers(job: Callable[[], object]) -> None:
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    def run_job(_: int) -> None:
        barrier.wait()
        job()

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_job, range(2)))


def test_two_workers_that_ingest_one_crossing_write_one_notification(
    install: Install, ingest: Ingest
) -> None:
    install.put_alert(target=100)
    run_in_two_workers(lambda: ingest(quotes=CROSSING.quotes))
    assert len(install.list_notifications()) == 1


def test_two_workers_write_one_close_note(
    install: Install, ingest: Ingest, database: Database, clock: FixedClock
) -> None:
    clock.now = NOW + timedelta(hours=7)
    ingest(quotes=[make_quote("AAPL", 99, as_of=clock.now)])
    run_in_two_workers(lambda: write_close_notes(database, MarketStore(database, clock), clock))
    assert len(install.list_notifications()) == 1


def test_two_workers_push_each_notification_once(
    install: Install,
    ingest: Ingest,
    database: Database,
    clock: FixedClock,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(notifications, "PUSH_BATCH_SIZE", 2)
    for index in range(12):
        install.put_alert(str(UUID(int=index)), target=100)
    ingest(quotes=CROSSING.quotes)
    expected_ids = sorted(notification["id"] for notification in install.list_notifications())
    sender = RecordingSender()

    run_in_two_workers(lambda: push_notifications(database, sender, clock))

    assert len(expected_ids) == 12
    assert sorted(str(message.notification.id) for message in sender.messages) == expected_ids


def test_an_ingestion_that_never_commits_leaves_the_crossing_for_the_next(
    install: Install, ingest: Ingest, database: Database
) -> None:
    install.put_alert(target=100)
    with database.sessions() as session:
        ingest_batch(session, CROSSING, NOW)
    ingest(quotes=CROSSING.quotes)
    assert len(install.list_notifications()) == 1


def test_an_alert_saved_during_an_ingestion_sees_its_crossing(
    install: Install, database: Database
) -> None:
    reference_quote = {"price": 99, "seenAt": NOW.isoformat()}
    count_waiting = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    with ThreadPoolExecutor(1) as executor, database.begin() as session:
        ingest_batch(session, CROSSING, NOW)
        request = executor.submit(install.put_alert, referenceQuote=reference_quote)
        while not (request.done() or session.scalar(count_waiting)):
            session.execute(text("SELECT pg_sleep(0.02)"))
    assert request.result().json()["state"] == "triggered"


class HangingSender:
    """Reports the id of the first message to the parent process, and never returns."""

    def __init__(self, parent: Connection) -> None:
        self._parent = parent

    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        self._parent.send(messages[0].notification.id)
        self._parent.recv()
        raise AssertionError("The parent process sends nothing")


def trigger_and_hang(database_url: str, parent: Connection) -> None:
    database = create_database(database_url)
    with database.begin() as session:
        ingest_batch(session, CROSSING, NOW)
    push_notifications(database, HangingSender(parent), FixedClock())


def test_a_notification_outlives_a_worker_killed_between_trigger_and_delivery(
    install: Install, database: Database, committed_database_url: str, clock: FixedClock
) -> None:
    install.put_alert(target=100)
    context = multiprocessing.get_context("spawn")
    connection, child_connection = context.Pipe()
    worker = context.Process(
        target=trigger_and_hang, args=(committed_database_url, child_connection), daemon=True
    )
    worker.start()
    assert connection.poll(TIMEOUT_SECONDS)
    notification_id = connection.recv()
    worker.kill()
    worker.join()

    clock.now += notifications.FIRST_RETRY_DELAY
    sender = RecordingSender()
    push_notifications(database, sender, clock)

    assert [message.notification.id for message in sender.messages] == [notification_id]
