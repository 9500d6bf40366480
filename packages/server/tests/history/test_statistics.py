import datetime as dt

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.history.series import create_closes
from tickertile.history.closes import IndexClose
from tickertile.history.statistics import compute_annual_returns, condense_closes, find_drawdowns

WEEKLY_SERIES = st.lists(st.integers(50, 150), min_size=1, max_size=200).map(
    lambda levels: [
        IndexClose(dt.date(2000, 1, 3) + dt.timedelta(weeks=index), level)
        for index, level in enumerate(levels)
    ]
)


def list_turning_dates(levels: dict[str, float]) -> list[tuple[str, str, str | None]]:
    return [
        (
            str(drawdown.peak.date),
            str(drawdown.trough.date),
            str(drawdown.recovery.date) if drawdown.recovery else None,
        )
        for drawdown in find_drawdowns(create_closes(levels))
    ]


def test_annual_return_runs_from_final_close_to_final_close() -> None:
    closes = create_closes({"2007-12-31": 100, "2008-01-02": 110, "2008-12-31": 121})

    [annual_return] = compute_annual_returns(closes)

    assert (annual_return.year, annual_return.return_pct) == (2008, 21)


def test_year_ends_on_friday_when_december_31_is_on_a_weekend() -> None:
    closes = create_closes({"2022-12-30": 100, "2023-12-29": 124})

    assert [item.year for item in compute_annual_returns(closes)] == [2023]


def test_year_has_no_return_before_its_last_weekday() -> None:
    closes = create_closes({"2007-12-31": 100, "2008-12-30": 121})

    assert compute_annual_returns(closes) == []


def test_year_has_no_return_without_the_previous_final_close() -> None:
    closes = create_closes({"2006-12-29": 100, "2007-06-29": 110, "2008-12-31": 121})

    assert compute_annual_returns(closes) == []


def test_return_from_a_monthly_average_is_approximate() -> None:
    closes = [
        IndexClose(dt.date(1926, 12, 15), 10, is_monthly_average=True),
        *create_closes({"1927-12-30": 12, "1928-12-31": 15}),
    ]

    assert [item.is_approximate for item in compute_annual_returns(closes)] == [True, False]


@pytest.mark.parametrize(
    ("trough_level", "expected_bear_flags"),
    [(90.01, []), (90, [False]), (80.01, [False]), (80, [True])],
)
def test_thresholds_are_inclusive(trough_level: float, expected_bear_flags: list[bool]) -> None:
    closes = create_closes({"2020-01-02": 100, "2020-01-03": trough_level})

    assert [item.is_bear_market for item in find_drawdowns(closes)] == expected_bear_flags


def test_recovery_is_the_first_close_at_or_above_the_peak() -> None:
    levels = {"2020-01-02": 100, "2020-02-03": 70, "2020-03-02": 99.99, "2020-04-01": 100}

    assert list_turning_dates(levels) == [("2020-01-02", "2020-02-03", "2020-04-01")]


def test_later_of_two_equal_highs_is_the_peak() -> None:
    levels = {"2020-01-02": 100.0, "2020-01-03": 95, "2020-01-06": 100, "2020-02-03": 70}

    assert list_turning_dates(levels) == [("2020-01-06", "2020-02-03", None)]


def test_rally_below_a_recent_peak_starts_no_drawdown() -> None:
    levels = {"2020-01-02": 100.0, "2020-06-01": 70, "2021-01-04": 95, "2021-06-01": 60}

    assert list_turning_dates(levels) == [("2020-01-02", "2021-06-01", None)]


def test_five_year_high_inside_an_unrecovered_drawdown_starts_its_own() -> None:
    levels = {"1929-09-07": 100.0, "1932-06-01": 15, "1937-03-06": 60, "1942-04-28": 25}

    assert list_turning_dates(levels) == [
        ("1929-09-07", "1932-06-01", None),
        ("1937-03-06", "1942-04-28", None),
    ]


def test_peak_can_be_on_a_leap_day() -> None:
    levels = {"2024-02-28": 99.0, "2024-02-29": 100, "2024-03-01": 85}

    assert list_turning_dates(levels) == [("2024-02-29", "2024-03-01", None)]


def test_condensing_keeps_the_high_low_and_final_close_of_a_month() -> None:
    closes = create_closes(
        {"2020-01-02": 5, "2020-01-03": 9, "2020-01-06": 1, "2020-01-07": 4, "2020-01-31": 6}
    )

    assert [item.close for item in condense_closes(closes, drawdowns=[])] == [9, 1, 6]


@given(WEEKLY_SERIES)
def test_condensed_series_has_the_same_drawdowns(closes: list[IndexClose]) -> None:
    drawdowns = find_drawdowns(closes)

    assert find_drawdowns(condense_closes(closes, drawdowns)) == drawdowns
