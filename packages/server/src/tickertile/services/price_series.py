"""Chart series. Each starts at its frame's baseline and ends at the current price."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time

from tickertile.database import Database
from tickertile.domain.exchanges import get_exchange
from tickertile.domain.time_frames import MAX_BASELINE_AGES, TimeFrame, get_frame_start
from tickertile.domain.trading_calendar import TradingCalendar
from tickertile.repositories.closes import load_closes
from tickertile.repositories.quotes import StoredQuote, load_stored_quotes
from tickertile.schemas.markets import PriceSeries
from tickertile.services.intraday import IntradayCache
from tickertile.services.market_data.market_data import MarketData
from tickertile.services.market_data.securities import TIME_FRAMES, list_baselines

MAX_POINT_COUNT = 300
_INTRADAY_DAY_COUNTS = {TimeFrame.ONE_DAY: 1, TimeFrame.ONE_WEEK: 5}

Point = tuple[int, float]


@dataclass(frozen=True)
class PriceSeriesService:
    database: Database
    intraday_cache: IntradayCache

    def list_series(
        self, data: MarketData, symbols: Sequence[str], time_frame: TimeFrame, now: datetime
    ) -> list[PriceSeries]:
        """Return the series of those `symbols` that have a price, in their order."""
        symbols = [symbol for symbol in symbols if symbol in data.securities]
        intraday = {}
        if day_count := _INTRADAY_DAY_COUNTS.get(time_frame):
            intraday = {
                symbol: series.points
                for symbol, series in self.intraday_cache.get_series(
                    symbols, day_count, now
                ).items()
                if series.is_simulated == data.securities[symbol].profile.listing.is_simulated
            }

        with self.database.begin_snapshot() as session:
            quotes = load_stored_quotes(session, symbols)
            charts = [
                _Chart(quotes[symbol], time_frame, data.calendar)
                for symbol in symbols
                if symbol in quotes
            ]
            first_start = min((chart.start_date for chart in charts), default=now.date())
            closes = load_closes(session, quotes, first_start - MAX_BASELINE_AGES[time_frame])
        return [
            chart.build_series(*closes.get(chart.symbol, ([], [])), intraday.get(chart.symbol, {}))
            for chart in charts
        ]


class _Chart:
    def __init__(
        self, quote: StoredQuote, time_frame: TimeFrame, calendar: TradingCalendar
    ) -> None:
        self.symbol = quote.symbol
        self._quote = quote
        self._time_frame = time_frame
        self._calendar = calendar
        self._exchange = get_exchange(quote.symbol)
        self._baseline = list_baselines(quote)[TIME_FRAMES.index(time_frame)]
        previous_date = calendar.get_previous_trading_date(self._exchange, quote.trading_date)
        self.start_date = get_frame_start(time_frame, quote.trading_date, previous_date)

    def build_series(
        self, dates: list[date], prices: list[float], intraday_prices: dict[int, float]
    ) -> PriceSeries:
        first_index = bisect_right(dates, self.start_date)
        closes = [
            (day, price)
            for day, price in zip(dates[first_index:], prices[first_index:], strict=True)
            if day < self._quote.trading_date
        ]
        points = self._list_intraday_points(closes, intraday_prices)
        is_intraday = bool(points)
        if not is_intraday:
            if self._baseline:
                has_close = first_index and self._time_frame is not TimeFrame.ONE_DAY
                baseline_date = dates[first_index - 1] if has_close else self.start_date
                closes.insert(0, (baseline_date, self._baseline))
            closes.append((self._quote.trading_date, self._quote.price))
            points = [(_to_utc_midnight(day), price) for day, price in closes]
        points = downsample_points(points, MAX_POINT_COUNT)
        return PriceSeries(
            symbol=self.symbol,
            frame=self._time_frame,
            baseline=self._baseline,
            time_zone=self._exchange.time_zone.key,
            is_intraday=is_intraday,
            times=[timestamp for timestamp, _ in points],
            prices=[price for _, price in points],
        )

    def _list_intraday_points(
        self, closes: list[tuple[date, float]], intraday_prices: dict[int, float]
    ) -> list[Point]:
        """Return the intraday prices within the frame, after the closes that they do not cover."""
        start_time = self._get_close_time(self.start_date)
        end_time = int(self._quote.as_of.timestamp())
        points = sorted(
            point for point in intraday_prices.items() if start_time < point[0] < end_time
        )
        if not points:
            return []
        close_points = [(self._get_close_time(day), price) for day, price in closes]
        earlier_points = [point for point in close_points if point[0] < points[0][0]]
        return [*earlier_points, *points, (end_time, self._quote.price)]

    def _get_close_time(self, day: date) -> int:
        return int(self._calendar.get_session_until(self._exchange, day).closes_at.timestamp())


def downsample_points(points: list[Point], max_count: int) -> list[Point]:
    """Keep both ends, and the lowest and highest point of each of equal runs between them."""
    if len(points) <= max_count:
        return points
    inner_points, run_count = points[1:-1], (max_count - 2) // 2
    kept_points = {points[0], points[-1]}
    for index in range(run_count):
        start, end = (len(inner_points) * edge // run_count for edge in (index, index + 1))
        run = sorted(inner_points[start:end], key=lambda point: point[1])
        kept_points.update((run[0], run[-1]))
    return sorted(kept_points)


def _to_utc_midnight(day: date) -> int:
    return int(datetime.combine(day, time.min, UTC).timestamp())
