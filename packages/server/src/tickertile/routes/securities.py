"""Responses for chosen securities."""

from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tickertile.domain.symbols import InvalidSymbolError, normalize_symbol
from tickertile.domain.time_frames import TimeFrame
from tickertile.errors import InvalidInputError
from tickertile.routes.dependencies import ContextDependency
from tickertile.routes.encoding import encode_body
from tickertile.schemas.markets import PriceSeries, SearchResult, Snapshot
from tickertile.services.market_data.search import search_securities

MAX_SNAPSHOT_SYMBOL_COUNT = 300
MAX_SERIES_SYMBOL_COUNT = 50

router = APIRouter(tags=["securities"])

SymbolsQuery = Annotated[str, Query(description="Comma-separated. Unknown symbols are left out.")]


@router.get("/snapshots", response_model=list[Snapshot])
async def list_snapshots(
    request: Request,
    context: ContextDependency,
    symbols: SymbolsQuery,
    frame: TimeFrame = TimeFrame.ONE_DAY,
) -> Response:
    """Rows for at most 300 symbols, in their order."""
    data = context.market_store.get_data()
    rows = data.list_snapshots(_parse_symbols(symbols, MAX_SNAPSHOT_SYMBOL_COUNT), frame)
    return encode_body(rows).to_response(request)


@router.get("/prices", response_model=list[PriceSeries])
def list_price_series(
    request: Request,
    context: ContextDependency,
    symbols: SymbolsQuery,
    frame: TimeFrame = TimeFrame.ONE_DAY,
) -> Response:
    """Chart series of at most 300 points each for at most 50 symbols, in their order."""
    series = context.price_series.list_series(
        context.market_store.get_data(),
        _parse_symbols(symbols, MAX_SERIES_SYMBOL_COUNT),
        frame,
        context.clock(),
    )
    return encode_body(series).to_response(request)


@router.get("/securities", response_model=list[SearchResult])
async def find_securities(
    request: Request, context: ContextDependency, query: Annotated[str, Query(max_length=100)]
) -> Response:
    """At most 30 matches by symbol, English name or local name, the exact symbol first."""
    rows = search_securities(context.market_store.get_data(), query)
    return encode_body(rows).to_response(request)


def _parse_symbols(text: str, max_count: int) -> list[str]:
    items = text.split(",")
    if len(items) > max_count:
        raise InvalidInputError(f"symbols has {len(items)} items; the limit is {max_count}")
    symbols = []
    for item in items:
        with suppress(InvalidSymbolError):
            symbols.append(normalize_symbol(item))
    return list(dict.fromkeys(symbols))
