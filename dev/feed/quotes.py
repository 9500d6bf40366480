"""The latest quotes: the model's prices, apart from those that the control endpoints have set."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from threading import Lock
from uuid import uuid4

import numpy as np

from feed.catalog import INDEX_LEVELS
from feed.price_model import compute_relative_volumes
from feed.rounding import round_prices
from feed.security import Security, group_by_exchange
from feed.sessions import get_close_times, get_latest_tick, list_recent_sessions
from feed.simulation import Simulation
from tickertile.domain.exchanges import Exchange
from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.feed.contract import FeedQuote


@dataclass(frozen=True)
class _Override:
    price: float | None  # None returns the security to the model's price.
    set_at: datetime


class QuoteBoard:
    def __init__(self, simulation: Simulation) -> None:
        self._simulation = simulation
        self._run_id = uuid4().hex
        self._overrides: dict[str, _Override] = {}
        # Every quote that was set, so that a poll also sees one that has since been replaced.
        self._override_log: list[FeedQuote] = []
        self._lock = Lock()

    def get_quotes(self, securities: Iterable[Security], now: datetime) -> dict[str, FeedQuote]:
        return {
            quote.symbol: quote
            for exchange, group in group_by_exchange(securities).items()
            for quote in self._compute_quotes(exchange, group, now)
        }

    def get_index_quote(self, market_id: MarketId, now: datetime) -> FeedQuote:
        """Return the cap-weighted level of the market's quotes."""
        members = self._simulation.members[market_id]
        quotes = self.get_quotes(members, now)
        prices = [(quotes[row.symbol].price, quotes[row.symbol].previous_close) for row in members]
        growth = np.array(prices) / np.array([[member.price] for member in members])
        caps = [member.market_cap for member in members]
        levels = INDEX_LEVELS[market_id] * np.average(growth, axis=0, weights=caps)
        level, previous_level = levels.round(2).tolist()
        return FeedQuote(
            symbol=get_index_symbol(market_id),
            price=level,
            previous_close=previous_level,
            as_of=max(quote.as_of for quote in quotes.values()),
        )

    def set_prices(self, prices: Mapping[str, float | None], now: datetime) -> list[FeedQuote]:
        """Trade each symbol at its price now, and hold that price until its next session."""
        with self._lock:
            self._overrides |= {symbol: _Override(price, now) for symbol, price in prices.items()}
            quotes = list(self.get_quotes(self._simulation.find_securities(prices), now).values())
            self._override_log += quotes
        return quotes

    def reset_prices(self, now: datetime) -> list[FeedQuote]:
        return self.set_prices(dict.fromkeys(self._overrides), now)

    def poll_quotes(self, cursor: str | None, now: datetime) -> tuple[list[FeedQuote], str]:
        """Return the quotes since `cursor` (all of them for an unknown one) and the next cursor."""
        with self._lock:
            override_log = self._override_log.copy()
        securities: Iterable[Security] = self._simulation.securities.values()
        quotes = []
        if position := self._parse_cursor(cursor):
            log_index, polled_at = position
            quotes = override_log[log_index:]
            securities = [
                security
                for exchange, group in group_by_exchange(securities).items()
                if get_latest_tick(exchange, now) != get_latest_tick(exchange, polled_at)
                for security in group
            ]
        quotes += self.get_quotes(securities, now).values()
        changed_market_ids = {
            market_id
            for quote in quotes
            for market_id in self._simulation.securities[quote.symbol].market_ids
        }
        quotes += [
            self.get_index_quote(market_id, now)
            for market_id in self._simulation.index_market_ids.values()
            if market_id in changed_market_ids
        ]
        return quotes, f"{self._run_id}/{len(override_log)}/{now.isoformat()}"

    def _parse_cursor(self, cursor: str | None) -> tuple[int, datetime] | None:
        try:
            run_id, log_index, polled_at = (cursor or "").split("/")
            position = int(log_index), datetime.fromisoformat(polled_at)
        except ValueError:
            return None
        return position if run_id == self._run_id else None

    def _compute_quotes(
        self, exchange: Exchange, securities: list[Security], now: datetime
    ) -> Iterable[FeedQuote]:
        tick = get_latest_tick(exchange, now)
        sessions = list_recent_sessions(exchange, 2, now)
        previous_time, close_time = get_close_times([row.trading_date for row in sessions])
        times = np.array([previous_time, tick.model_time])
        prices = round_prices(self._simulation.model.compute_prices(securities, times), exchange)
        relative_volumes = compute_relative_volumes(securities, close_time) * tick.progress
        # A large move comes with heavy trading.
        relative_volumes *= 0.8 + 12 * np.abs(np.log(prices[:, 1] / prices[:, 0]))
        for security, (previous_close, price), relative_volume in zip(
            securities, prices.tolist(), relative_volumes.tolist(), strict=True
        ):
            as_of = tick.moment
            override = self._overrides.get(security.symbol)
            if override and override.set_at >= tick.session.opens_at:
                price, as_of = override.price or price, max(override.set_at, as_of)
            yield FeedQuote(
                symbol=security.symbol,
                price=price,
                previous_close=previous_close,
                volume=round(security.average_volume * relative_volume),
                as_of=as_of,
            )
