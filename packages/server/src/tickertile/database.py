"""Connections and transactions. Entry points open transactions; services never commit."""

from contextlib import AbstractContextManager
from dataclasses import dataclass

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 3


@dataclass(frozen=True)
class Database:
    engine: Engine
    sessions: sessionmaker[Session]
    snapshot_sessions: sessionmaker[Session]

    def begin(self) -> AbstractContextManager[Session]:
        """Open a transaction that commits on success and rolls back on an exception."""
        return self.sessions.begin()

    def begin_snapshot(self) -> AbstractContextManager[Session]:
        """Open a transaction whose queries all see the same committed state."""
        return self.snapshot_sessions.begin()


def create_database(database_url: str) -> Database:
    """Create a connection pool for a `postgresql://` URL. It connects on first use."""
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        hide_parameters=True,  # Parameters include install ids, which must not reach logs.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    return Database(
        engine=engine,
        sessions=sessionmaker(engine, expire_on_commit=False),
        snapshot_sessions=sessionmaker(snapshot_engine, expire_on_commit=False),
    )
