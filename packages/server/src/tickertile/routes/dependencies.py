"""What routes receive from the application. The getters are async to stay off the thread pool."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tickertile.clock import Clock
from tickertile.config import Settings
from tickertile.database import Database
from tickertile.routes.encoding import BodyCache
from tickertile.services.events import EventHub
from tickertile.services.market_store import MarketStore
from tickertile.services.price_series import PriceSeriesService


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    clock: Clock
    has_feed: bool
    market_store: MarketStore
    price_series: PriceSeriesService
    event_hub: EventHub
    body_cache: BodyCache


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDependency) -> Settings:
    return context.settings


async def get_database(context: ContextDependency) -> Database:
    return context.database


async def get_now(context: ContextDependency) -> datetime:
    return context.clock()


def begin_session(context: ContextDependency) -> Iterator[Session]:
    with context.database.begin() as session:
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
NowDependency = Annotated[datetime, Depends(get_now)]
# The function scope commits before the response is sent, so a failed commit is reported.
SessionDependency = Annotated[Session, Depends(begin_session, scope="function")]
