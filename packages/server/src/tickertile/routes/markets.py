"""Whole-market responses. They come from memory, so the routes are async and never wait."""

from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from tickertile.domain.markets import MarketId
from tickertile.domain.time_frames import TimeFrame
from tickertile.routes.dependencies import ContextDependency
from tickertile.schemas.markets import Market, MarketReturns, Movers, Snapshot

router = APIRouter(prefix="/markets", tags=["markets"])


@router.get("", response_model=list[Market])
async def list_markets(request: Request, context: ContextDependency) -> Response:
    """All markets, including those that have no data yet."""
    data, now = context.market_store.get_data(), context.clock()
    version = [
        (view.version, data.get_state(market_id, now)) for market_id, view in data.markets.items()
    ]
    body = context.body_cache.get_body(
        "markets", version, lambda: [data.build_market(market_id, now) for market_id in MarketId]
    )
    return body.to_response(request)


@router.get("/{id}/snapshots", response_model=list[Snapshot])
async def list_market_snapshots(
    request: Request,
    context: ContextDependency,
    market_id: Annotated[MarketId, Path(alias="id")],
    frame: TimeFrame = TimeFrame.ONE_DAY,
) -> Response:
    """The market's members, ordered by symbol."""
    view = context.market_store.get_data().markets[market_id]
    body = context.body_cache.get_body(
        ("snapshots", market_id, frame), view.version, lambda: view.list_snapshots(frame)
    )
    return body.to_response(request)


@router.get("/{id}/returns", response_model=MarketReturns)
async def get_market_returns(
    request: Request, context: ContextDependency, market_id: Annotated[MarketId, Path(alias="id")]
) -> Response:
    """The market's state, and its members' prices, volumes and changes in all time frames."""
    data = context.market_store.get_data()
    view, state = data.markets[market_id], data.get_state(market_id, context.clock())
    body = context.body_cache.get_body(
        ("returns", market_id),
        (view.version, state),
        lambda: state.model_dump(mode="json") | view.build_returns(),
    )
    return body.to_response(request)


@router.get("/{id}/movers", response_model=Movers)
async def get_market_movers(
    request: Request,
    context: ContextDependency,
    market_id: Annotated[MarketId, Path(alias="id")],
    frame: TimeFrame = TimeFrame.ONE_DAY,
) -> Response:
    """The 20 largest gains, the 20 largest losses and the 20 highest share volumes."""
    view = context.market_store.get_data().markets[market_id]
    body = context.body_cache.get_body(
        ("movers", market_id, frame), view.version, lambda: view.build_movers(frame)
    )
    return body.to_response(request)
