"""Simulated and real numbers never meet in one change."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.helpers import (
    NOW,
    Ingest,
    get_returns,
    get_snapshot,
    make_closes,
    make_market,
    make_quote,
)
from tickertile.repositories.closes import list_real_closes
from tickertile.services.ingestion.batch import Listing
from tickertile.services.ingestion.report import IngestionReport

LAST_WEEK = NOW - timedelta(weeks=1)


def ingest_simulated_market(ingest: Ingest) -> None:
    ingest(
        is_simulated=True,
        **make_market(Listing(symbol="A", market_cap=1e9, eps_ttm=1)),
        close_series=[make_closes(symbol, {"2026-02-18": 10}) for symbol in ("A", "^SP500")],
        quotes=[make_quote(symbol, 11, previous_close=10) for symbol in ("A", "^SP500")],
    )


def test_market_is_simulated_while_its_source_says_so(ingest: Ingest, client: TestClient) -> None:
    ingest_simulated_market(ingest)
    assert get_returns(client)["isSimulated"] is True

    ingest(quotes=[make_quote("A", 300)])

    assert get_returns(client)["isSimulated"] is False


def test_real_quote_deletes_the_simulated_numbers_even_if_older(
    ingest: Ingest, client: TestClient
) -> None:
    ingest_simulated_market(ingest)
    ingest(quotes=[make_quote("A", 300, as_of=LAST_WEEK)])

    row = get_snapshot(client, "A", "1W")

    assert [row[name] for name in ("price", "changePct", "pe", "marketCap")] == [
        300,
        None,
        None,
        None,
    ]


def test_simulated_index_is_not_shown_over_real_members(ingest: Ingest, client: TestClient) -> None:
    ingest_simulated_market(ingest)
    ingest(quotes=[make_quote("A", 300)])

    assert get_returns(client)["indexLevel"] is None


def test_simulated_data_never_replaces_real_data(ingest: Ingest, client: TestClient) -> None:
    ingest(as_of=LAST_WEEK, **make_market("A", "B"), quotes=[make_quote("A", 300, as_of=LAST_WEEK)])
    ingest_simulated_market(ingest)

    returns = get_returns(client)

    assert (returns["symbols"], returns["prices"]) == (["A", "B"], [300, None])


def test_real_names_alone_leave_simulated_prices(ingest: Ingest, client: TestClient) -> None:
    ingest_simulated_market(ingest)
    ingest(listings=[Listing(symbol="A", name="Agilent")])

    assert get_snapshot(client, "A")["changePct"] == 10


def test_simulated_closes_are_never_listed_as_real(ingest: Ingest, session: Session) -> None:
    ingest_simulated_market(ingest)
    assert list_real_closes(session, "^SP500", LAST_WEEK.date().replace(day=1)) == []

    ingest(close_series=[make_closes("^SP500", {"2026-03-02": 6000})])

    closes = list_real_closes(session, "^SP500", LAST_WEEK.date().replace(day=1))
    assert [price for _, price in closes] == [6000]


def ingest_dollars_over_pence(ingest: Ingest, **batch_fields: bool) -> IngestionReport:
    ingest(
        **make_market("A.L"),
        close_series=[make_closes("A.L", {"2026-02-24": 3000, "2026-03-03": 3300})],
    )
    listing = Listing(symbol="A.L", currency="USD")
    return ingest(listings=[listing], quotes=[make_quote("A.L", 40)], **batch_fields)


@pytest.mark.parametrize("fills_gaps_only", [False, True])
def test_row_in_another_currency_is_skipped_and_loses_no_close(
    fills_gaps_only: bool, ingest: Ingest, client: TestClient
) -> None:
    report = ingest_dollars_over_pence(ingest, fills_gaps_only=fills_gaps_only)

    row = get_snapshot(client, "A.L", "1W")

    assert (row["currency"], row["price"], row["changePct"]) == ("GBp", 3300, 10)
    assert report.skipped_rows[0].reason == "its stored prices are in GBp, not USD"


def test_allowed_currency_change_deletes_the_closes_in_the_old_one(
    ingest: Ingest, client: TestClient
) -> None:
    ingest_dollars_over_pence(ingest, allows_currency_change=True)

    row = get_snapshot(client, "A.L", "1W")

    assert (row["currency"], row["price"], row["changePct"]) == ("USD", 40, None)
