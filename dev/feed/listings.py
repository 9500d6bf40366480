"""A market's members, with their fundamentals and 52-week ranges."""

from dataclasses import asdict
from datetime import date, datetime, timedelta

import numpy as np

from feed.rounding import round_prices
from feed.security import Security, group_by_exchange
from feed.sessions import get_close_times, list_finished_dates
from feed.simulation import Simulation
from tickertile.feed.contract import FeedListing, FeedQuote

_RANGE_DURATION = timedelta(days=366)


def build_listings(
    simulation: Simulation, members: list[Security], quotes: dict[str, FeedQuote], now: datetime
) -> list[FeedListing]:
    listings = []
    for exchange, securities in group_by_exchange(members).items():
        dates = list_finished_dates(exchange, now.date() - _RANGE_DURATION, now)
        closes = simulation.model.compute_prices(securities, get_close_times(dates))
        ordinals = np.array([day.toordinal() for day in dates])
        for security, prices in zip(securities, round_prices(closes, exchange), strict=True):
            quote = quotes[security.symbol]
            is_listed = ordinals >= (security.listed_on or date.min).toordinal()
            year_prices = np.append(prices[is_listed], quote.price)
            listings.append(_build_listing(security, quote, year_prices.min(), year_prices.max()))
    return listings


def _build_listing(
    security: Security, quote: FeedQuote, low52: float, high52: float
) -> FeedListing:
    return FeedListing(
        symbol=security.symbol,
        name=security.name,
        short_name=security.short_name,
        local_name=security.local_name,
        exchange=security.exchange_name,
        sector=security.sector,
        industry=security.industry,
        currency=security.exchange.currency,
        market_cap=round(security.market_cap * quote.price / security.price),
        beta=security.beta,
        low52=low52,
        high52=high52,
        avg_volume30=security.average_volume,
        quote=quote,
        **asdict(security.fundamentals),
    )
