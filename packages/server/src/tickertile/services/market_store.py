"""A process's copy of the market data, which outlives a database outage."""

import threading
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tickertile.clock import Clock, get_current_time
from tickertile.database import Database
from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.errors import UnavailableError
from tickertile.repositories.markets import (
    load_confirmation_times,
    load_exchange_rates,
    load_members,
)
from tickertile.repositories.quotes import load_changed_quotes
from tickertile.repositories.securities import load_listings
from tickertile.repositories.trading_sessions import load_calendar
from tickertile.repositories.versions import DataVersion, get_data_version
from tickertile.services.market_data.catalog import build_catalog
from tickertile.services.market_data.market_data import MarketData
from tickertile.services.market_data.market_view import MarketView
from tickertile.services.market_data.securities import build_security

# A full reload moves the loaded window of the trading calendar along.
FULL_RELOAD_INTERVAL = timedelta(hours=24)


class MarketStore:
    def __init__(self, database: Database, clock: Clock = get_current_time) -> None:
        self._database = database
        self._clock = clock
        self._lock = threading.Lock()
        self._data: MarketData | None = None

    def get_data(self) -> MarketData:
        if self._data is None:
            raise UnavailableError("The market data has not been loaded yet")
        return self._data

    def refresh(self) -> MarketData:
        """Read the data version, and load what has changed since the last call."""
        with self._lock, self._database.begin_snapshot() as session:
            data, now, data_version = self._data, self._clock(), get_data_version(session)
            if data is None or _needs_full_reload(data, data_version, now):
                data = _load_data(session, data_version, now, previous=None)
            elif data_version != data.data_version:
                data = _load_data(session, data_version, now, previous=data)
            self._data = data
            return data


def _needs_full_reload(data: MarketData, data_version: DataVersion, now: datetime) -> bool:
    return (
        data_version.catalog_version != data.data_version.catalog_version
        or data_version.version < data.data_version.version  # A backup has been restored.
        or abs(now - data.loaded_at) >= FULL_RELOAD_INTERVAL
    )


def _load_data(
    session: Session, data_version: DataVersion, now: datetime, previous: MarketData | None
) -> MarketData:
    """Load everything, or only the quotes since `previous`, whose untouched markets are reused."""
    quotes = load_changed_quotes(session, previous.data_version.version if previous else 0)
    units_per_usd = load_exchange_rates(session)
    if previous:
        catalog = previous.catalog
        securities = previous.securities | {
            symbol: build_security(catalog.profiles[symbol], quote)
            for symbol, quote in quotes.items()
        }
    else:
        catalog = build_catalog(load_listings(session), load_members(session))
        securities = {
            symbol: build_security(profile, quotes.get(symbol))
            for symbol, profile in catalog.profiles.items()
        }

    def get_view(market_id: MarketId) -> MarketView:
        member_list, index_symbol = catalog.member_lists[market_id], get_index_symbol(market_id)
        rates = {
            code: units_per_usd[code] for code in member_list.currencies & units_per_usd.keys()
        }
        if (
            previous
            and previous.markets[market_id].units_per_usd == rates
            and quotes.keys().isdisjoint([index_symbol, *member_list.symbols])
        ):
            return previous.markets[market_id]
        members = [securities[symbol] for symbol in member_list.symbols]
        return MarketView(member_list, members, securities.get(index_symbol), rates)

    return MarketData(
        data_version=data_version,
        loaded_at=previous.loaded_at if previous else now,
        calendar=previous.calendar if previous else load_calendar(session, now),
        catalog=catalog,
        securities=securities,
        markets={market_id: get_view(market_id) for market_id in MarketId},
        confirmation_times=load_confirmation_times(session),
        units_per_usd=units_per_usd,
    )
