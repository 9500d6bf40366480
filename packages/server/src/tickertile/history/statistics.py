"""Annual returns, drawdowns and bear markets of a series of closes in date order."""

import calendar
import datetime as dt
from collections import deque
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby

from tickertile.history.closes import IndexClose, get_month_number

PEAK_LOOKBACK_YEARS = 5
DRAWDOWN_THRESHOLD_PCT = -10.0
BEAR_MARKET_THRESHOLD_PCT = -20.0


@dataclass(frozen=True, slots=True)
class AnnualReturn:
    year: int
    return_pct: float
    is_approximate: bool


@dataclass(frozen=True, slots=True)
class Drawdown:
    peak: IndexClose
    trough: IndexClose
    recovery: IndexClose | None

    @property
    def drawdown_pct(self) -> float:
        return _compute_change_pct(self.peak, self.trough)

    @property
    def is_bear_market(self) -> bool:
        return self.drawdown_pct <= BEAR_MARKET_THRESHOLD_PCT


def compute_annual_returns(closes: Sequence[IndexClose]) -> list[AnnualReturn]:
    """Return the price return of each year whose final close and base close are both known."""
    year_ends = {close.date.year: close for close in closes if _is_year_end(close)}
    return [
        AnnualReturn(
            year=year,
            return_pct=_compute_change_pct(base, final),
            is_approximate=base.is_monthly_average or final.is_monthly_average,
        )
        for year, final in year_ends.items()
        if (base := year_ends.get(year - 1)) is not None
    ]


def find_drawdowns(closes: Sequence[IndexClose]) -> list[Drawdown]:
    """Return the declines from a peak that reach `DRAWDOWN_THRESHOLD_PCT`, oldest first.

    A drawdown that outlasts the peak lookback can contain later ones, as 1929 contains 1937.
    """
    drawdowns = (_measure_drawdown(closes, index) for index in _find_peak_indexes(closes))
    return [drawdown for drawdown in drawdowns if drawdown.drawdown_pct <= DRAWDOWN_THRESHOLD_PCT]


def condense_closes(
    closes: Sequence[IndexClose], drawdowns: Iterable[Drawdown]
) -> list[IndexClose]:
    """Return each month's high, low and final close, and the turning points of `drawdowns`."""
    selected = {
        close
        for drawdown in drawdowns
        for close in (drawdown.peak, drawdown.trough, drawdown.recovery)
    }
    for _, group in groupby(closes, key=lambda close: get_month_number(close.date)):
        month = list(group)
        selected.add(max(reversed(month), key=lambda close: close.close))
        selected.add(min(month, key=lambda close: close.close))
        selected.add(month[-1])
    return [close for close in closes if close in selected]


def _compute_change_pct(start: IndexClose, end: IndexClose) -> float:
    # Rounding removes the binary error that would put 100 -> 90 just short of a threshold.
    return round((end.close / start.close - 1) * 100, 9)


def _is_year_end(close: IndexClose) -> bool:
    """Return whether `close` is December's average, or is on or after its last weekday."""
    if close.date.month != 12:
        return False
    weekend_day_count = max(0, dt.date(close.date.year, 12, 31).weekday() - calendar.FRIDAY)
    return close.is_monthly_average or close.date.day >= 31 - weekend_day_count


def _find_peak_indexes(closes: Sequence[IndexClose]) -> Iterator[int]:
    """Yield the index of each close that no close of the lookback window exceeds."""
    # A monotonic queue: levels decrease from the front, which is the window's maximum.
    window: deque[IndexClose] = deque()
    for index, current in enumerate(closes):
        date = current.date
        # A tuple, because 29 February has no `date` in the earlier year.
        window_start = (date.year - PEAK_LOOKBACK_YEARS, date.month, date.day)
        while window and window[0].date.timetuple()[:3] < window_start:
            window.popleft()
        while window and window[-1].close <= current.close:
            window.pop()
        if not window:
            yield index
        window.append(current)


def _measure_drawdown(closes: Sequence[IndexClose], peak_index: int) -> Drawdown:
    peak = trough = closes[peak_index]
    for index in range(peak_index + 1, len(closes)):
        current = closes[index]
        if current.close >= peak.close:
            return Drawdown(peak, trough, recovery=current)
        if current.close < trough.close:
            trough = current
    return Drawdown(peak, trough, recovery=None)
