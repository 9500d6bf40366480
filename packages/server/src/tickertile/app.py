"""Assembly of the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from tickertile.clock import Clock, get_current_time
from tickertile.config import Settings
from tickertile.database import Database
from tickertile.feed.client import Feed
from tickertile.routes import (
    alerts,
    devices,
    events,
    health,
    history,
    imports,
    markets,
    notifications,
    securities,
)
from tickertile.routes.body_limit import BodyLimitMiddleware
from tickertile.routes.dependencies import AppContext
from tickertile.routes.encoding import BodyCache
from tickertile.routes.error_handlers import add_error_handlers
from tickertile.schemas.base import ErrorBody
from tickertile.services.events import EventHub, MarketWatcher, relay_notifications
from tickertile.services.intraday import IntradayCache
from tickertile.services.market_store import MarketStore
from tickertile.services.price_series import PriceSeriesService


def create_app(
    settings: Settings, database: Database, feed: Feed | None, clock: Clock = get_current_time
) -> FastAPI:
    app = FastAPI(
        title="Tickertile",
        version=version("tickertile"),
        lifespan=_run_background_tasks,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorBody, "description": "An error"}},
        # The documentation pages would load scripts from a CDN.
        docs=None,
    )
    app.state.context = AppContext(
        settings=settings,
        database=database,
        clock=clock,
        has_feed=feed is not None,
        market_store=MarketStore(database, clock),
        price_series=PriceSeriesService(database, IntradayCache(feed)),
        event_hub=EventHub(),
        body_cache=BodyCache(),
    )
    for module in (markets, securities, history, devices, alerts, notifications, events, health):
        app.include_router(module.router)
    if settings.operator_token:
        app.include_router(imports.router)
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware, max_bytes_by_path={"/imports": imports.MAX_UPLOAD_BYTES}
    )
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    watcher = MarketWatcher(context.market_store, context.event_hub)
    await watcher.refresh()
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(watcher.run()),
            group.create_task(relay_notifications(context.database, context.event_hub)),
        ]
        yield
        for task in tasks:
            task.cancel()
