"""Shared values and builders for tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime
from os import environ
from typing import Any, Protocol
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import Connection, make_url, text

from tickertile.database import create_database
from tickertile.domain.markets import MarketId
from tickertile.services.ingestion.batch import CloseSeries, Listing, Membership, Quote
from tickertile.services.ingestion.report import IngestionReport

NOW = datetime(2026, 3, 4, 15, tzinfo=UTC)  # A Wednesday, 10:00 in New York.

SERVER_URL = make_url(environ.get("DATABASE_URL") or "postgresql://postgres@127.0.0.1:5432")


@dataclass
class FixedClock:
    now: datetime = NOW

    def __call__(self) -> datetime:
        return self.now


class Ingest(Protocol):
    """Ingests a `Batch` with the given fields. `as_of` defaults to the clock's time."""

    def __call__(self, **batch_fields: Any) -> IngestionReport: ...


def make_quote(symbol: str, price: float, **fields: Any) -> Quote:
    return Quote(symbol=symbol, price=price, **{"as_of": NOW, **fields})


def make_market(*listings: Listing | str, market_id: MarketId = MarketId.SP500) -> dict[str, Any]:
    """Return the batch fields that make `listings`, or bare symbols, a market's members."""
    rows = [Listing(symbol=row) if isinstance(row, str) else row for row in listings]
    membership = Membership(market_id=market_id, symbols=[row.symbol for row in rows])
    return {"listings": rows, "membership": membership}


def make_closes(
    symbol: str, prices_by_date: dict[str, float], adjusted_through: date | None = None
) -> CloseSeries:
    return CloseSeries(
        symbol=symbol,
        dates=[date.fromisoformat(day) for day in prices_by_date],
        prices=list(prices_by_date.values()),
        adjusted_through=adjusted_through,
    )


def get_snapshot(client: TestClient, symbol: str, frame: str = "1D") -> dict[str, Any]:
    rows: list[dict[str, Any]] = client.get(f"/snapshots?symbols={symbol}&frame={frame}").json()
    return rows[0]


def get_field_by_symbol(client: TestClient, field: str, market_id: str = "sp500") -> dict[str, Any]:
    rows = client.get(f"/markets/{market_id}/snapshots").json()
    return {row["symbol"]: row[field] for row in rows}


def get_returns(client: TestClient, market_id: str = "sp500") -> dict[str, Any]:
    returns: dict[str, Any] = client.get(f"/markets/{market_id}/returns").json()
    return returns


@contextmanager
def connect_to_server() -> Iterator[Connection]:
    """Provide an autocommit connection to the maintenance database of `DATABASE_URL`'s server."""
    engine = create_database(SERVER_URL.set(database="postgres").render_as_string(False)).engine
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Provide the URL of a new database, and drop it afterwards."""
    name = f"tickertile_test_{uuid4().hex}"
    with connect_to_server() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        try:
            yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
