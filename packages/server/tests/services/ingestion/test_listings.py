from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import NOW, Ingest, get_snapshot, make_market, make_quote
from tickertile.domain.sectors import SectorId
from tickertile.errors import InvalidInputError
from tickertile.services.ingestion.batch import Listing

EARLIER = NOW - timedelta(days=7)
APPLE = Listing(symbol="AAPL", name="Apple Inc.", market_cap=3e12, beta=1.2)


def test_absent_fields_keep_their_stored_values(ingest: Ingest, client: TestClient) -> None:
    ingest(as_of=EARLIER, listings=[APPLE])
    ingest(listings=[Listing(symbol="AAPL", market_cap=4e12)])

    row = get_snapshot(client, "AAPL")

    assert (row["name"], row["marketCap"], row["beta"]) == ("Apple Inc.", 4e12, 1.2)


@pytest.mark.parametrize("batch_fields", [{"as_of": EARLIER}, {"fills_gaps_only": True}])
def test_older_or_secondary_listing_only_fills_gaps(
    batch_fields: dict[str, object], ingest: Ingest, client: TestClient
) -> None:
    ingest(listings=[APPLE])
    listing = Listing(symbol="AAPL", name="APPLE", market_cap=1e12, sector=SectorId.TECHNOLOGY)
    ingest(listings=[listing], **batch_fields)

    row = get_snapshot(client, "AAPL")

    assert (row["name"], row["marketCap"], row["sector"]) == ("Apple Inc.", 3e12, "technology")


def test_newer_name_does_not_block_a_cap(ingest: Ingest, client: TestClient) -> None:
    ingest(as_of=EARLIER, listings=[APPLE])
    ingest(listings=[Listing(symbol="AAPL", name="Apple")])
    ingest(as_of=NOW - timedelta(days=1), listings=[Listing(symbol="AAPL", market_cap=4e12)])

    assert get_snapshot(client, "AAPL")["marketCap"] == 4e12


def test_reported_ratios_stand_in_for_per_share_amounts(ingest: Ingest, client: TestClient) -> None:
    listing = Listing(
        symbol="A", eps_ttm=5, pe=99, pe_ntm=18.5, ps=4, pb=-2, dividend_yield_pct=0.82
    )
    ingest(listings=[listing], quotes=[make_quote("A", 100)])

    row = get_snapshot(client, "A")

    assert [row[name] for name in ("pe", "peNtm", "ps", "pb", "divYield")] == [
        20,
        18.5,
        4,
        -2,
        0.82,
    ]


def test_control_characters_are_removed_from_text(ingest: Ingest, client: TestClient) -> None:
    ingest(listings=[Listing(symbol="A", name=" Acme\x00\tWidgets\n")])

    assert get_snapshot(client, "A")["name"] == "Acme Widgets"


def test_report_counts_created_and_updated_securities(ingest: Ingest) -> None:
    ingest(as_of=EARLIER, listings=[APPLE, Listing(symbol="B", name="Old")])

    report = ingest(**make_market(APPLE, Listing(symbol="B", name="New"), "C"))

    assert (report.created_security_count, report.updated_security_count) == (1, 1)
    assert report.members_without_market_cap == ["B", "C"]


def test_batch_from_the_future_is_refused(ingest: Ingest) -> None:
    with pytest.raises(InvalidInputError, match="2026-03-11"):
        ingest(as_of=NOW + timedelta(days=7), listings=[APPLE])
