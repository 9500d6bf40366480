from datetime import UTC, date, datetime, timedelta

import numpy as np
import pytest

from feed.price_model import PriceModel
from feed.security import Security
from feed.sessions import get_close_times
from tests.helpers import FixedClock
from tickertile.domain.markets import MarketId
from tickertile.feed.client import Feed
from tickertile.feed.contract import FeedQuote

SUNDAY = datetime(2026, 3, 8, 12, tzinfo=UTC)
TEN_YEARS_AGO = date(2016, 1, 1)


def fetch_quote(feed: Feed, symbol: str) -> FeedQuote:
    return next(quote for quote in feed.fetch_quotes(None).quotes if quote.symbol == symbol)


@pytest.mark.parametrize("symbol", ["AAPL", "SPY", "SHEL.L", "^DOW30"])
def test_previous_close_is_the_last_daily_close(feed: Feed, symbol: str) -> None:
    closes = feed.fetch_closes([symbol], TEN_YEARS_AGO).series[0]

    assert closes.dates[-1] == date(2026, 3, 3)
    assert fetch_quote(feed, symbol).previous_close == pytest.approx(closes.prices[-1], rel=1e-4)


def test_intraday_prices_pass_through_the_daily_closes(feed: Feed) -> None:
    intraday = feed.fetch_intraday(["AAPL"], day_count=5).series[0]
    closes_at = datetime(2026, 3, 3, 21, tzinfo=UTC)

    price = intraday.prices[intraday.times.index(int(closes_at.timestamp()))]

    assert price == fetch_quote(feed, "AAPL").previous_close


def test_a_close_stays_the_same_as_time_passes(feed: Feed, clock: FixedClock) -> None:
    since = date(2026, 3, 3)
    first_close = feed.fetch_closes(["AAPL"], since).series[0].prices[0]
    clock.now += timedelta(days=10)

    assert feed.fetch_closes(["AAPL"], since).series[0].prices[0] == first_close


def test_the_52_week_range_contains_a_year_of_closes(feed: Feed) -> None:
    listing = feed.fetch_listings(MarketId.DOW30).listings[0]
    prices = feed.fetch_closes([listing.symbol], date(2025, 3, 4)).series[0].prices

    assert listing.low52
    assert listing.high52
    assert listing.low52 <= min(prices) < max(prices) <= listing.high52


def test_thinned_closes_keep_the_last_close_of_each_year(feed: Feed) -> None:
    dates = feed.fetch_closes(["AAPL"], TEN_YEARS_AGO).series[0].dates

    assert len(dates) < 300
    assert {date(2019, 12, 31), date(2024, 12, 31), date(2025, 12, 31)} <= set(dates)


def test_a_young_listing_has_no_closes_before_it_was_listed(feed: Feed) -> None:
    assert feed.fetch_closes(["IBIT"], TEN_YEARS_AGO).series[0].dates[0] == date(2024, 1, 31)


def test_a_closed_exchange_quotes_its_last_close(feed: Feed, clock: FixedClock) -> None:
    clock.now = SUNDAY

    assert fetch_quote(feed, "AAPL").as_of == datetime(2026, 3, 6, 21, tzinfo=UTC)


def test_quotes_pause_during_a_lunch_break(feed: Feed, clock: FixedClock) -> None:
    clock.now = datetime(2026, 3, 4, 4, 30, tzinfo=UTC)

    assert fetch_quote(feed, "0700.HK").as_of == datetime(2026, 3, 4, 4, tzinfo=UTC)


def test_a_cursor_returns_only_the_exchanges_that_traded(feed: Feed, clock: FixedClock) -> None:
    cursor = feed.fetch_quotes(None).cursor
    clock.now += timedelta(minutes=1)

    symbols = {quote.symbol for quote in feed.fetch_quotes(cursor).quotes}

    assert symbols & {"AAPL", "^DOW30", "0700.HK", "^HANG-SENG"} == {"AAPL", "^DOW30"}


def test_an_unknown_cursor_returns_every_quote(feed: Feed) -> None:
    assert feed.fetch_quotes("another/run").quotes == feed.fetch_quotes(None).quotes


def test_stocks_correlate_more_within_a_sector_than_across(universe: list[Security]) -> None:
    stocks = {row.symbol: row for row in universe}
    times = get_close_times([date(2025, 1, 2)]) + np.arange(500)
    prices = PriceModel(universe).compute_prices([stocks[s] for s in ("XOM", "COP", "JNJ")], times)

    correlations = np.corrcoef(np.diff(np.log(prices)))

    assert correlations[0, 1] > correlations[0, 2] + 0.1
