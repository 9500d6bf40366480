"""The endpoints of the feed contract (docs/feed.md)."""

from datetime import date
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query

from feed.catalog import SPLITS, UNITS_PER_USD
from feed.listings import build_listings
from feed.quotes import QuoteBoard
from feed.series import build_closes, build_intraday
from feed.simulation import Simulation
from tickertile.clock import Clock
from tickertile.domain.markets import MarketId
from tickertile.feed import contract

_EARLIEST_CLOSE_DATE = date(2005, 1, 1)


def create_feed_router(simulation: Simulation, board: QuoteBoard, clock: Clock) -> APIRouter:
    router = APIRouter()

    @router.get("/markets")
    def get_markets() -> contract.MarketsDocument:
        return contract.MarketsDocument(is_simulated=True, market_ids=list(simulation.members))

    @router.get("/listings")
    def get_listings(market: MarketId) -> contract.ListingsDocument:
        if market not in simulation.members:
            raise HTTPException(404, f"This feed does not serve the market {market}")
        now, members = clock(), simulation.members[market]
        has_index = market in simulation.index_market_ids.values()
        return contract.ListingsDocument(
            is_simulated=True,
            listings=build_listings(simulation, members, board.get_quotes(members, now), now),
            index=board.get_index_quote(market, now) if has_index else None,
        )

    @router.get("/quotes")
    def get_quotes(cursor: str | None = None) -> contract.QuotesDocument:
        quotes, next_cursor = board.poll_quotes(cursor, clock())
        return contract.QuotesDocument(is_simulated=True, cursor=next_cursor, quotes=quotes)

    @router.get("/splits")
    def get_splits(since: date) -> contract.SplitsDocument:
        splits = [
            contract.FeedSplit.model_validate(split)
            for split in SPLITS
            if split.ex_date >= since and split.symbol in simulation.securities
        ]
        return contract.SplitsDocument(is_simulated=True, splits=splits)

    @router.get("/exchange-rates")
    def get_exchange_rates() -> contract.ExchangeRatesDocument:
        return contract.ExchangeRatesDocument(is_simulated=True, units_per_usd=dict(UNITS_PER_USD))

    @router.get("/closes")
    def get_closes(symbols: str, since: date) -> contract.ClosesDocument:
        now = clock()
        series = build_closes(simulation, symbols.split(","), max(since, _EARLIEST_CLOSE_DATE), now)
        return contract.ClosesDocument(
            is_simulated=True, adjusted_through=now.date(), series=list(series)
        )

    @router.get("/intraday")
    def get_intraday(
        symbols: str, days: Annotated[int, Query(ge=1, le=5)]
    ) -> contract.IntradayDocument:
        series = build_intraday(simulation, board, symbols.split(","), days, clock())
        return contract.IntradayDocument(is_simulated=True, series=list(series))

    return router
