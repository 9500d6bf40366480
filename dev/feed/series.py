"""Daily closes and intraday prices."""

from collections.abc import Hashable, Iterator, Sequence
from datetime import date, datetime, timedelta

import numpy as np

from feed.quotes import QuoteBoard
from feed.rounding import round_prices
from feed.security import group_by_exchange
from feed.sessions import (
    get_close_times,
    get_latest_tick,
    list_finished_dates,
    list_recent_sessions,
    list_ticks,
)
from feed.simulation import Simulation
from tickertile.domain.exchanges import get_exchange
from tickertile.feed.contract import FeedCloseSeries, FeedIntradaySeries

_DAILY_DURATION = timedelta(days=100)
_WEEKLY_DURATION = timedelta(days=2 * 366)


def build_closes(
    simulation: Simulation, symbols: Sequence[str], since: date, now: datetime
) -> Iterator[FeedCloseSeries]:
    for exchange, securities in group_by_exchange(simulation.find_securities(symbols)).items():
        dates = _thin_dates(list_finished_dates(exchange, since, now), now.date())
        closes = simulation.model.compute_prices(securities, get_close_times(dates))
        for security, prices in zip(securities, round_prices(closes, exchange), strict=True):
            start = sum(day < security.listed_on for day in dates) if security.listed_on else 0
            yield FeedCloseSeries(
                symbol=security.symbol, dates=dates[start:], prices=prices[start:].tolist()
            )
    for symbol in symbols:
        if market_id := simulation.index_market_ids.get(symbol):
            dates = _thin_dates(list_finished_dates(get_exchange(symbol), since, now), now.date())
            levels = simulation.model.compute_index_levels(market_id, get_close_times(dates))
            yield FeedCloseSeries(symbol=symbol, dates=dates, prices=levels.round(2).tolist())


def build_intraday(
    simulation: Simulation, board: QuoteBoard, symbols: Sequence[str], day_count: int, now: datetime
) -> Iterator[FeedIntradaySeries]:
    step = timedelta(minutes=5 if day_count == 1 else 30)
    for exchange, securities in group_by_exchange(simulation.find_securities(symbols)).items():
        latest_tick = get_latest_tick(exchange, now)
        ticks = [
            tick
            for session in list_recent_sessions(exchange, day_count, now)
            for tick in list_ticks(session, step, before=latest_tick.moment)
        ]
        times = [int(tick.moment.timestamp()) for tick in (*ticks, latest_tick)]
        paths = simulation.model.compute_prices(
            securities, np.array([tick.model_time for tick in ticks])
        )
        quotes = board.get_quotes(securities, now)
        for security, prices in zip(securities, round_prices(paths, exchange), strict=True):
            yield FeedIntradaySeries(
                symbol=security.symbol,
                times=times,
                prices=[*prices.tolist(), quotes[security.symbol].price],
            )


def _thin_dates(dates: Sequence[date], today: date) -> list[date]:
    """Keep every recent date, then the last of each week, then the last of each month."""

    def get_period(day: date) -> Hashable:
        if today - day <= _DAILY_DURATION:
            return day
        if today - day <= _WEEKLY_DURATION:
            # The year is part of the period, so that each year's last close is kept.
            return day.year, day - timedelta(day.weekday())
        return day.year, day.month

    return list({get_period(day): day for day in dates}.values())
