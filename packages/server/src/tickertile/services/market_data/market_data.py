"""All market data at one data version."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from tickertile.domain.markets import MARKETS, MarketId
from tickertile.domain.time_frames import TimeFrame
from tickertile.domain.trading_calendar import TradingCalendar
from tickertile.repositories.versions import DataVersion
from tickertile.schemas.markets import Market, MarketState
from tickertile.services.market_data.catalog import Catalog, is_index
from tickertile.services.market_data.market_view import MarketView
from tickertile.services.market_data.securities import Security, SnapshotRow, build_snapshot_row

STALE_AFTER = timedelta(hours=24)
# A session's last trade can be this long before its close.
LAST_TRADE_TOLERANCE = timedelta(minutes=30)


@dataclass(frozen=True)
class MarketData:
    """Never modified once built, so a response made from one instance mixes no two versions."""

    data_version: DataVersion
    loaded_at: datetime
    calendar: TradingCalendar
    catalog: Catalog
    securities: dict[str, Security]
    markets: dict[MarketId, MarketView]
    confirmation_times: dict[MarketId, datetime | None]
    units_per_usd: dict[str, float]
    _states: dict[MarketId, tuple[int, MarketState]] = field(default_factory=dict, init=False)

    def get_state(self, market_id: MarketId, now: datetime) -> MarketState:
        """Return the market's state, which is computed at most once a second."""
        second = int(now.timestamp())
        cached = self._states.get(market_id)
        if cached is None or cached[0] != second:
            cached = self._states[market_id] = (second, self._compute_state(market_id, now))
        return cached[1]

    def build_market(self, market_id: MarketId, now: datetime) -> Market:
        view = self.markets[market_id]
        return Market(
            **dict(self.get_state(market_id, now)),
            id=market_id,
            name=MARKETS[market_id].name,
            region=MARKETS[market_id].region,
            index_level_change_pct=view.get_index_change(TimeFrame.ONE_DAY),
            constituents=view.member_list.symbols,
        )

    def list_snapshots(self, symbols: Iterable[str], time_frame: TimeFrame) -> list[SnapshotRow]:
        """Return the rows of the known `symbols`, in their order."""
        class_counts = self.catalog.class_counts
        return [
            build_snapshot_row(
                self.securities[symbol], time_frame, class_counts, self.units_per_usd
            )
            for symbol in symbols
            if symbol in self.securities and not is_index(symbol)
        ]

    def _compute_state(self, market_id: MarketId, now: datetime) -> MarketState:
        view = self.markets[market_id]
        # A quote that came with another market's data confirms the members that they share.
        times = (self.confirmation_times.get(market_id), view.newest_quote_time)
        updated_at = max(filter(None, times), default=None)
        is_unconfirmed = updated_at is not None and now - updated_at > STALE_AFTER
        return MarketState(
            status=self.calendar.get_status(view.exchanges, now),
            next_status_change_at=self.calendar.get_next_status_change(view.exchanges, now),
            updated_at=updated_at,
            is_stale=is_unconfirmed or self._has_missed_trading(view, now),
            is_simulated=view.is_simulated,
            index_level=view.index.price if view.index else None,
        )

    def _has_missed_trading(self, view: MarketView, now: datetime) -> bool:
        quote_time = view.newest_quote_time
        if quote_time is None or now - quote_time <= STALE_AFTER:
            return False
        last_trading_time = self.calendar.get_last_trading_time(view.exchanges, now)
        return last_trading_time - quote_time > LAST_TRADE_TOLERANCE
