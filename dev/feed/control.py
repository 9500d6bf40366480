"""Endpoints with which a developer or a test sets prices and faults."""

from random import Random
from typing import Annotated

from fastapi import APIRouter, HTTPException
from pydantic import Field

from feed.faults import CONTROL_PREFIX, Fault, FaultInjector
from feed.quotes import QuoteBoard
from feed.simulation import Simulation
from tickertile.clock import Clock
from tickertile.domain.markets import MarketId
from tickertile.feed.contract import FeedQuote
from tickertile.schemas.base import ApiModel


class PriceRequest(ApiModel):
    price: Annotated[float, Field(gt=0)]


class MoveRequest(ApiModel):
    market_id: MarketId
    change_pct: Annotated[float, Field(ge=-50, le=50)]


class FaultRequest(ApiModel):
    fault: Fault | None


def create_control_router(
    simulation: Simulation, board: QuoteBoard, faults: FaultInjector, clock: Clock
) -> APIRouter:
    router = APIRouter(prefix=CONTROL_PREFIX)

    @router.put("/prices/{symbol}")
    def set_price(symbol: str, request: PriceRequest) -> FeedQuote:
        if symbol not in simulation.securities:
            raise HTTPException(404, f"This feed does not serve the symbol {symbol}")
        return board.set_prices({symbol: request.price}, clock())[0]

    @router.post("/moves", status_code=204)
    def move_market(request: MoveRequest) -> None:
        """Move each member by between half and one and a half times `changePct`."""
        if request.market_id not in simulation.members:
            raise HTTPException(404, f"This feed does not serve the market {request.market_id}")
        now, change = clock(), request.change_pct / 100
        prices = {
            symbol: round(quote.price * (1 + change * Random(symbol).uniform(0.5, 1.5)), 4)
            for symbol, quote in board.get_quotes(
                simulation.members[request.market_id], now
            ).items()
        }
        board.set_prices(prices, now)

    @router.delete("/prices", status_code=204)
    def reset_prices() -> None:
        board.reset_prices(clock())

    @router.put("/fault", status_code=204)
    async def set_fault(request: FaultRequest) -> None:
        faults.set_fault(request.fault)

    return router
