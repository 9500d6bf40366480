from datetime import date, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import NOW, Ingest, get_snapshot, make_market, make_quote
from tickertile.services.ingestion.batch import Listing, Split
from tickertile.services.ingestion.report import IngestionReport
from tickertile.services.ingestion.unreported_splits import UNREPORTED_SPLIT

LAST_WEEK = NOW - timedelta(weeks=1)


def ingest_listing(
    ingest: Ingest, price: float, market_cap: float, as_of: datetime = NOW
) -> IngestionReport:
    market = make_market(Listing(symbol="A", market_cap=market_cap))
    return ingest(**market, quotes=[make_quote("A", price, as_of=as_of)], as_of=as_of)


@pytest.mark.parametrize("price", [102, 30_000])
def test_listing_after_an_unreported_split_keeps_the_stored_price(
    price: float, ingest: Ingest, client: TestClient
) -> None:
    ingest_listing(ingest, 1000, 1e9, LAST_WEEK)

    report = ingest_listing(ingest, price, 1.02e9)

    assert get_snapshot(client, "A")["price"] == 1000
    assert report.skipped_rows[0].reason == UNREPORTED_SPLIT


def test_listing_is_stored_once_its_split_is_reported(ingest: Ingest, client: TestClient) -> None:
    ingest_listing(ingest, 1000, 1e9, LAST_WEEK)
    ingest(splits=[Split(symbol="A", ex_date=date(2026, 3, 2), ratio=10)])

    ingest_listing(ingest, 102, 1.02e9)

    assert get_snapshot(client, "A", "1W")["changePct"] == 2


@pytest.mark.parametrize(
    ("price", "market_cap"),
    [pytest.param(100, 1e8, id="crash"), pytest.param(1000, 2e9, id="new shares")],
)
def test_large_move_that_is_no_split_is_stored(
    price: float, market_cap: float, ingest: Ingest, client: TestClient
) -> None:
    ingest_listing(ingest, 1000, 1e9, LAST_WEEK)

    ingest_listing(ingest, price, market_cap)

    assert get_snapshot(client, "A")["marketCap"] == market_cap
