"""Fixtures on PostgreSQL: one scratch database per run, one rolled-back transaction per test."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import hypothesis
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session, sessionmaker

from tests.fake_feed import FakeFeedServer
from tests.helpers import FixedClock, Ingest, create_scratch_database
from tickertile.app import create_app
from tickertile.config import Settings
from tickertile.database import Database, create_database
from tickertile.feed.client import Feed
from tickertile.migrations import upgrade_database
from tickertile.services.ingestion import ingest_batch
from tickertile.services.ingestion.batch import Batch
from tickertile.services.ingestion.report import IngestionReport


@contextmanager
def create_migrated_database() -> Iterator[Database]:
    with create_scratch_database() as url:
        database = create_database(url)
        upgrade_database(database)
        yield database
        database.engine.dispose()


@pytest.fixture(autouse=True)
def _clear_settings_from_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def shared_database() -> Iterator[Database]:
    with create_migrated_database() as database:
        yield database


@pytest.fixture
def committed_database() -> Iterator[Database]:
    """A database of the test's own, for tests with several connections or processes."""
    with create_migrated_database() as database:
        yield database


@pytest.fixture
def committed_database_url(committed_database: Database) -> str:
    url = committed_database.engine.url.set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


@pytest.fixture
def database(shared_database: Database) -> Iterator[Database]:
    """A database whose transactions are savepoints of one transaction that is rolled back."""
    with shared_database.engine.connect() as connection, connection.begin() as transaction:
        sessions = sessionmaker(
            connection, join_transaction_mode="create_savepoint", expire_on_commit=False
        )
        yield Database(shared_database.engine, sessions, sessions)
        transaction.rollback()


@pytest.fixture
def session(database: Database) -> Iterator[Session]:
    with database.sessions() as session:
        yield session


@pytest.fixture
def clock() -> FixedClock:
    return FixedClock()


@pytest.fixture
def settings() -> Settings:
    return Settings(database_url="postgresql://")


@pytest.fixture
def feed_server() -> FakeFeedServer:
    return FakeFeedServer()


@pytest.fixture
def feed() -> Feed | None:
    return None


@pytest.fixture
def app(settings: Settings, database: Database, feed: Feed | None, clock: FixedClock) -> FastAPI:
    return create_app(settings, database, feed, clock)


@pytest.fixture
def client(app: FastAPI) -> TestClient:
    """A client that refreshes the market data before each request, in place of the watcher."""
    client = TestClient(app)
    client.event_hooks["request"].append(lambda _: app.state.context.market_store.refresh())
    return client


@pytest.fixture
def ingest(database: Database, clock: FixedClock) -> Ingest:
    def ingest_fields(**batch_fields: Any) -> IngestionReport:
        batch = Batch(**{"as_of": clock.now, **batch_fields})
        with database.begin() as session:
            return ingest_batch(session, batch, clock.now)

    return ingest_fields


hypothesis.settings.register_profile("repeatable", deadline=None, derandomize=True, database=None)
hypothesis.settings.load_profile("repeatable")
