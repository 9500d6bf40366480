import datetime as dt

from tests.history.series import create_closes
from tickertile.history.closes import (
    IndexClose,
    find_implausible_step,
    merge_closes,
    truncate_at_gap,
)


def test_later_source_wins_on_the_same_date() -> None:
    merged = merge_closes(
        create_closes({"2020-01-03": 2, "2020-01-02": 1}), create_closes({"2020-01-03": 3})
    )

    assert merged == create_closes({"2020-01-02": 1, "2020-01-03": 3})


def test_monthly_averages_end_where_daily_closes_begin() -> None:
    november = IndexClose(dt.date(1927, 11, 15), 17.06, is_monthly_average=True)
    december = IndexClose(dt.date(1927, 12, 15), 17.46, is_monthly_average=True)
    daily = create_closes({"1927-12-30": 17.66})

    assert merge_closes([november, december], daily) == [november, *daily]


def test_closes_before_the_series_start_are_left_out() -> None:
    assert merge_closes(create_closes({"1925-11-30": 12})) == []


def test_series_ends_before_a_month_without_closes() -> None:
    closes = create_closes({"2020-11-30": 1, "2020-12-31": 2, "2021-01-29": 3, "2021-03-01": 4})

    assert truncate_at_gap(closes) == closes[:3]


def test_tenfold_step_is_implausible() -> None:
    closes = create_closes({"2020-01-02": 3257, "2020-01-03": 322})

    assert find_implausible_step(closes) == (closes[0], closes[1])


def test_step_across_a_gap_is_not_judged() -> None:
    assert find_implausible_step(create_closes({"2009-03-09": 676, "2020-01-02": 3257})) is None
