from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.helpers import (
    NOW,
    Ingest,
    get_field_by_symbol,
    get_returns,
    get_snapshot,
    make_market,
    make_quote,
)
from tickertile.domain.markets import MarketId
from tickertile.errors import MassRemovalError
from tickertile.services.ingestion import ingest_batch
from tickertile.services.ingestion.batch import Batch, Membership


@pytest.fixture(autouse=True)
def _store_members(ingest: Ingest) -> None:
    ingest(**make_market("A", "B", "C"), quotes=[make_quote("A", 100)])


def test_constituents_join_and_leave(ingest: Ingest, client: TestClient) -> None:
    report = ingest(**make_market("D", "A", "B"))

    assert (report.joined_symbols, report.left_symbols) == (["D"], ["C"])
    assert get_returns(client)["symbols"] == ["A", "B", "D"]


def test_former_member_is_still_known(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market("B", "C"))

    row = get_snapshot(client, "A")

    assert (row["price"], row["marketIds"]) == (100, [])


def test_security_can_belong_to_several_markets(ingest: Ingest, client: TestClient) -> None:
    ingest(**make_market("A", market_id=MarketId.DOW30))

    assert get_field_by_symbol(client, "marketIds", "dow30") == {"A": ["sp500", "dow30"]}


def test_older_membership_is_skipped(ingest: Ingest, client: TestClient) -> None:
    ingest(as_of=NOW - timedelta(days=1), **make_market("A", "B"))

    assert get_returns(client)["symbols"] == ["A", "B", "C"]


def test_removing_over_half_of_the_members_fails_the_whole_batch(
    session: Session, client: TestClient
) -> None:
    batch = Batch(as_of=NOW, **make_market("A", "X"), quotes=[make_quote("A", 50)])

    with pytest.raises(MassRemovalError, match="2 of the 3 members"):
        ingest_batch(session, batch, NOW)

    assert client.get("/snapshots?symbols=X").json() == []
    assert get_field_by_symbol(client, "price") == {"A": 100, "B": None, "C": None}


def test_mass_removal_can_be_allowed(ingest: Ingest, client: TestClient) -> None:
    ingest(membership=Membership(market_id=MarketId.SP500, symbols=["X"], allows_mass_removal=True))

    assert get_returns(client)["symbols"] == ["X"]


def test_dry_run_reports_and_stores_nothing(session: Session, client: TestClient) -> None:
    batch = Batch(as_of=NOW, **make_market("A", "B", "X"), quotes=[make_quote("A", 50)])

    report = ingest_batch(session, batch, NOW, dry_run=True)

    assert (report.joined_symbols, report.quote_count) == (["X"], 1)
    assert get_field_by_symbol(client, "price") == {"A": 100, "B": None, "C": None}
