"""Conversion between a series of closes and the figures that the API and the app's bundle hold."""

from collections.abc import Sequence

from tickertile.history import statistics
from tickertile.history.closes import IndexClose
from tickertile.schemas.history import Drawdown, History, HistoryCloses, HistoryYear

# More than any screen prints, so that a second rounding there does not move the last digit.
PERCENT_DIGITS = 4


def compute_history(closes: Sequence[IndexClose]) -> History:
    """Return the years and drawdowns of `closes`, together with all of `closes`."""
    drawdowns = statistics.find_drawdowns(closes)
    return History(
        years=[
            HistoryYear(
                year=annual_return.year,
                return_pct=round(annual_return.return_pct, PERCENT_DIGITS),
                is_approximate=annual_return.is_approximate,
            )
            for annual_return in statistics.compute_annual_returns(closes)
        ],
        bear_markets=[_convert_drawdown(item) for item in drawdowns if item.is_bear_market],
        drawdowns=[_convert_drawdown(item) for item in drawdowns],
        closes=_convert_closes(closes),
    )


def compute_condensed_history(closes: Sequence[IndexClose]) -> History:
    """Return the years and drawdowns of `closes`, with only the closes that charts need."""
    condensed = statistics.condense_closes(closes, statistics.find_drawdowns(closes))
    return compute_history(closes).model_copy(update={"closes": _convert_closes(condensed)})


def extract_closes(history: History) -> list[IndexClose]:
    closes = history.closes
    return [
        IndexClose(date, value, is_monthly_average=index < closes.monthly_average_count)
        for index, (date, value) in enumerate(zip(closes.dates, closes.values, strict=True))
    ]


def _convert_closes(closes: Sequence[IndexClose]) -> HistoryCloses:
    return HistoryCloses(
        dates=[close.date for close in closes],
        values=[close.close for close in closes],
        monthly_average_count=sum(close.is_monthly_average for close in closes),
    )


def _convert_drawdown(drawdown: statistics.Drawdown) -> Drawdown:
    recovery = drawdown.recovery
    return Drawdown(
        peak_date=drawdown.peak.date,
        peak_close=drawdown.peak.close,
        trough_date=drawdown.trough.date,
        trough_close=drawdown.trough.close,
        drawdown_pct=round(drawdown.drawdown_pct, PERCENT_DIGITS),
        recovery_date=recovery.date if recovery else None,
        recovery_close=recovery.close if recovery else None,
    )
