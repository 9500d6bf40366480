from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import NOW, Ingest, get_snapshot, make_market, make_quote
from tickertile.services.ingestion.batch import Quote

LATER = NOW + timedelta(minutes=1)


@pytest.fixture(autouse=True)
def _store_quote(ingest: Ingest) -> None:
    ingest(**make_market("A"), quotes=[make_quote("A", 100, previous_close=80, volume=500)])


@pytest.mark.parametrize(
    "quote",
    [
        pytest.param(make_quote("A", 0, as_of=LATER), id="zero"),
        pytest.param(make_quote("A", -1, as_of=LATER), id="negative"),
        pytest.param(make_quote("A", float("nan"), as_of=LATER), id="NaN"),
        pytest.param(make_quote("A", float("inf"), as_of=LATER), id="infinite"),
        pytest.param(make_quote("A", 90, as_of=NOW - timedelta(seconds=1)), id="older"),
        pytest.param(make_quote("A", 90, as_of=date(2026, 3, 3)), id="an earlier day"),
        pytest.param(make_quote("A", 90, as_of=NOW + timedelta(hours=1)), id="future"),
        pytest.param(make_quote("B", 90), id="unknown symbol"),
    ],
)
def test_bad_quote_is_dropped_and_reported(
    quote: Quote, ingest: Ingest, client: TestClient
) -> None:
    report = ingest(quotes=[quote])

    assert [row.key for row in report.skipped_rows] == [quote.symbol]
    assert get_snapshot(client, "A")["price"] == 100


def test_newest_quote_of_a_batch_wins_in_any_order(ingest: Ingest, client: TestClient) -> None:
    ingest(quotes=[make_quote("A", 102, as_of=LATER), make_quote("A", 101)])

    assert get_snapshot(client, "A")["price"] == 102


def test_quote_keeps_the_values_of_its_day_that_it_lacks(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(quotes=[make_quote("A", 120, as_of=LATER)])

    row = get_snapshot(client, "A")

    assert (row["changePct"], row["volume"]) == (50, 500)


def test_repeated_quote_changes_nothing(ingest: Ingest) -> None:
    report = ingest(quotes=[make_quote("A", 100, previous_close=80, volume=500)])

    assert (report.quote_count, report.skipped_rows) == (0, [])
