"""Which close each time frame is measured from."""

from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import (
    NOW,
    FixedClock,
    Ingest,
    get_returns,
    get_snapshot,
    make_closes,
    make_market,
    make_quote,
)
from tickertile.domain.time_frames import TimeFrame


@pytest.fixture(autouse=True)
def _list_security(ingest: Ingest) -> None:
    ingest(**make_market("A"))


def get_changes(client: TestClient) -> dict[str, float | None]:
    return {frame: changes[0] for frame, changes in get_returns(client)["changePct"].items()}


def test_each_frame_starts_at_the_last_close_on_or_before_its_start(
    ingest: Ingest, client: TestClient
) -> None:
    closes = {
        "2016-03-04": 10.0,
        "2021-03-04": 20,
        "2025-03-03": 25,
        "2025-03-05": 999,
        "2025-09-04": 40,
        "2025-12-04": 50,
        "2025-12-31": 80,
        "2026-02-04": 125,
        "2026-02-24": 999,
        "2026-02-25": 200,
        "2026-03-03": 100,
    }
    ingest(close_series=[make_closes("A", closes)], quotes=[make_quote("A", 100)])

    assert get_changes(client) == {
        "1D": 0,
        "1W": -50,
        "1M": -20,
        "3M": 100,
        "6M": 150,
        "YTD": 25,
        "1Y": 300,
        "5Y": 400,
        "10Y": 900,
    }


def test_year_to_date_starts_at_the_final_close_of_last_year(
    ingest: Ingest, client: TestClient
) -> None:
    closes = make_closes("A", {"2025-12-31": 100, "2026-01-02": 110})
    ingest(close_series=[closes], quotes=[make_quote("A", 121)])

    assert get_changes(client)["YTD"] == 21


def test_young_listing_has_no_change_for_longer_frames(ingest: Ingest, client: TestClient) -> None:
    ingest(close_series=[make_closes("A", {"2025-11-04": 50})], quotes=[make_quote("A", 55)])

    changes = get_changes(client)

    assert (changes["3M"], changes["6M"]) == (10, None)


def test_close_from_before_a_hole_in_the_history_is_no_baseline(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(close_series=[make_closes("A", {"2019-06-03": 40})], quotes=[make_quote("A", 320)])

    assert set(get_changes(client).values()) == {None}


def test_day_change_implies_the_previous_close(ingest: Ingest, client: TestClient) -> None:
    ingest(quotes=[make_quote("A", 110, change_pcts={TimeFrame.ONE_DAY: 10})])
    ingest(quotes=[make_quote("A", 120, as_of=NOW + timedelta(minutes=1))])

    assert get_changes(client)["1D"] == 20


def test_reported_change_wins_over_stored_closes(ingest: Ingest, client: TestClient) -> None:
    reported = {TimeFrame.ONE_MONTH: 5, TimeFrame.ONE_YEAR: -12.5}
    ingest(
        close_series=[make_closes("A", {"2026-02-04": 50})],
        quotes=[make_quote("A", 100, change_pcts=reported)],
    )

    changes = get_changes(client)

    assert (changes["1M"], changes["6M"], changes["1Y"]) == (5, None, -12.5)


def test_last_price_of_a_day_becomes_its_close(
    ingest: Ingest, client: TestClient, clock: FixedClock
) -> None:
    ingest(quotes=[make_quote("A", 100, previous_close=50)])
    clock.now += timedelta(days=1)
    ingest(quotes=[make_quote("A", 103, as_of=clock.now)])

    assert get_changes(client)["1D"] == 3


def test_daily_quotes_build_up_the_longer_frames(
    ingest: Ingest, client: TestClient, clock: FixedClock
) -> None:
    ingest(quotes=[make_quote("A", 100)])
    clock.now += timedelta(weeks=1)
    ingest(quotes=[make_quote("A", 108, as_of=clock.now)])

    changes = get_changes(client)

    assert (changes["1D"], changes["1W"]) == (None, 8)


def test_closes_that_arrive_after_the_quote_fill_the_frames(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(quotes=[make_quote("A", 110)])
    assert get_changes(client)["1W"] is None

    ingest(close_series=[make_closes("A", {"2026-02-25": 100})])

    assert get_changes(client)["1W"] == 10


def test_last_close_is_the_price_of_a_security_without_a_quote(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(close_series=[make_closes("A", {"2026-03-03": 105, "2026-03-02": 100})])

    row = get_snapshot(client, "A")

    assert (row["price"], row["changePct"], row["asOf"]) == (105, 5, "2026-03-03T21:00:00Z")


def test_day_change_of_a_last_close_spans_a_holiday(ingest: Ingest, client: TestClient) -> None:
    ingest(close_series=[make_closes("A", {"2026-01-16": 100, "2026-01-20": 110})])

    assert get_changes(client)["1D"] == 10


def test_invalid_and_unfinished_closes_are_skipped(ingest: Ingest) -> None:
    closes = {"2026-02-27": 0, "2026-03-02": float("nan"), "2026-03-03": 100, "2026-03-04": 101}

    report = ingest(close_series=[make_closes("A", closes)])

    assert (report.close_count, len(report.skipped_rows)) == (1, 3)


def test_close_from_an_older_source_can_be_kept_out(ingest: Ingest, client: TestClient) -> None:
    ingest(
        close_series=[make_closes("A", {"2025-12-31": 100}, date(2026, 3, 3))],
        quotes=[make_quote("A", 110)],
    )

    older_series = make_closes("A", {"2025-12-31": 400}, date(2025, 12, 31))
    ingest(close_series=[older_series], keeps_newer_closes=True)

    assert get_changes(client)["YTD"] == 10


def test_undated_quote_corrects_the_last_price_of_the_day_before(
    ingest: Ingest, client: TestClient
) -> None:
    ingest(quotes=[make_quote("A", 90, as_of=NOW - timedelta(days=1))])
    ingest(quotes=[make_quote("A", 110, previous_close=100)], is_date_assumed=True)

    assert client.get("/prices?symbols=A&frame=1W").json()[0]["prices"] == [100, 110]
