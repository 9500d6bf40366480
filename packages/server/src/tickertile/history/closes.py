"""The series of index closes, and the rules that combine its sources."""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

# The series starts in the month whose level is the base of the 1926 return.
SERIES_START_DATE = dt.date(1925, 12, 1)

# The index has never halved or doubled within two months. A larger step between neighboring
# closes indicates another instrument or a misread decimal separator.
MAX_STEP_RATIO = 2.0


@dataclass(frozen=True, slots=True)
class IndexClose:
    """The index level on a date: that day's close, or the average of its month."""

    date: dt.date
    close: float
    is_monthly_average: bool = False


def merge_closes(*sources: Iterable[IndexClose]) -> list[IndexClose]:
    """Combine `sources` into one series in date order; a later source wins on the same date.

    Monthly averages are kept only for the months before the first daily close.
    """
    closes = [close for source in sources for close in source if close.date >= SERIES_START_DATE]
    daily_by_date = {close.date: close for close in closes if not close.is_monthly_average}
    first_daily_month = get_month_number(min(daily_by_date, default=dt.date.max))
    average_by_month = {
        get_month_number(close.date): close
        for close in closes
        if close.is_monthly_average and get_month_number(close.date) < first_daily_month
    }
    return sorted(
        [*average_by_month.values(), *daily_by_date.values()], key=lambda close: close.date
    )


def truncate_at_gap(closes: Sequence[IndexClose]) -> Sequence[IndexClose]:
    """Return the closes before the first calendar month that has none.

    Peaks, troughs and recoveries cannot be dated across missing data.
    """
    for index, (previous, current) in enumerate(pairwise(closes), start=1):
        if _is_gap(previous, current):
            return closes[:index]
    return closes


def find_implausible_step(closes: Sequence[IndexClose]) -> tuple[IndexClose, IndexClose] | None:
    """Return the first neighboring closes that differ by more than `MAX_STEP_RATIO`."""
    return next((step for step in pairwise(closes) if _is_implausible_step(*step)), None)


def drop_implausible_closes(closes: Iterable[IndexClose]) -> list[IndexClose]:
    """Return `closes` without those beyond `MAX_STEP_RATIO` from the previous accepted one."""
    accepted: list[IndexClose] = []
    for close in closes:
        if not accepted or not _is_implausible_step(accepted[-1], close):
            accepted.append(close)
    return accepted


def get_month_number(date: dt.date) -> int:
    """Return a number that increases by one with each calendar month."""
    return date.year * 12 + date.month


def _is_gap(previous: IndexClose, current: IndexClose) -> bool:
    return get_month_number(current.date) - get_month_number(previous.date) > 1


def _is_implausible_step(previous: IndexClose, current: IndexClose) -> bool:
    low, high = sorted((previous.close, current.close))
    return high > low * MAX_STEP_RATIO and not _is_gap(previous, current)
