"""Time frames, and the close from which each one measures its change."""

import calendar
from datetime import date, timedelta
from enum import StrEnum


class TimeFrame(StrEnum):
    ONE_DAY = "1D"
    ONE_WEEK = "1W"
    ONE_MONTH = "1M"
    THREE_MONTHS = "3M"
    SIX_MONTHS = "6M"
    YEAR_TO_DATE = "YTD"
    ONE_YEAR = "1Y"
    FIVE_YEARS = "5Y"
    TEN_YEARS = "10Y"


_MONTH_COUNTS = {
    TimeFrame.ONE_MONTH: 1,
    TimeFrame.THREE_MONTHS: 3,
    TimeFrame.SIX_MONTHS: 6,
    TimeFrame.ONE_YEAR: 12,
    TimeFrame.FIVE_YEARS: 60,
    TimeFrame.TEN_YEARS: 120,
}

# How long before a frame's start its baseline close may be dated. An older close marks a hole in
# the stored history, and a change measured from it would belong to a longer period.
MAX_BASELINE_AGES = {
    TimeFrame.ONE_DAY: timedelta(days=0),
    TimeFrame.ONE_WEEK: timedelta(days=14),
    TimeFrame.ONE_MONTH: timedelta(days=14),
    TimeFrame.THREE_MONTHS: timedelta(days=45),
    TimeFrame.SIX_MONTHS: timedelta(days=45),
    TimeFrame.YEAR_TO_DATE: timedelta(days=45),
    TimeFrame.ONE_YEAR: timedelta(days=45),
    TimeFrame.FIVE_YEARS: timedelta(days=100),
    TimeFrame.TEN_YEARS: timedelta(days=100),
}


def get_frame_start(time_frame: TimeFrame, trading_date: date, previous_trading_date: date) -> date:
    """Return the start of the frame that ends on `trading_date`."""
    match time_frame:
        case TimeFrame.ONE_DAY:
            return previous_trading_date
        case TimeFrame.ONE_WEEK:
            return trading_date - timedelta(weeks=1)
        case TimeFrame.YEAR_TO_DATE:
            return date(trading_date.year - 1, 12, 31)
        case _:
            return _subtract_months(trading_date, _MONTH_COUNTS[time_frame])


def _subtract_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 - month_count, 12)
    _, day_count = calendar.monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day.day, day_count))
