"""One market at one data version."""

import heapq
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from functools import cached_property
from typing import Any

from tickertile.domain.exchanges import Exchange
from tickertile.domain.time_frames import TimeFrame
from tickertile.repositories.quotes import StoredQuote
from tickertile.services.market_data.catalog import MemberList
from tickertile.services.market_data.securities import (
    TIME_FRAMES,
    Security,
    SnapshotRow,
    build_snapshot_row,
    convert_to_usd,
    round_change,
)

MOVER_COUNT = 20


@dataclass(frozen=True)
class MarketView:
    member_list: MemberList
    stored_members: list[Security]
    stored_index: Security | None
    units_per_usd: Mapping[str, float]
    # Identifies this view in caches, without keeping its data alive.
    version: object = field(default_factory=object)

    @property
    def exchanges(self) -> list[Exchange]:
        return self.member_list.exchanges

    @cached_property
    def members(self) -> list[Security]:
        """The members. A halted one has no 1D change, because its last session is not today's."""
        return [
            replace(member, changes=member.changes | {TimeFrame.ONE_DAY: None})
            if member.symbol in self._halted_symbols
            else member
            for member in self.stored_members
        ]

    @cached_property
    def _halted_symbols(self) -> set[str]:
        """The members whose last quote is from an earlier day than most of their exchange's."""
        quotes_by_exchange: dict[Exchange, list[StoredQuote]] = defaultdict(list)
        for member in self.stored_members:
            if member.quote:
                quotes_by_exchange[member.profile.exchange].append(member.quote)
        symbols: set[str] = set()
        for quotes in quotes_by_exchange.values():
            median_date = sorted(quote.trading_date for quote in quotes)[(len(quotes) - 1) // 2]
            symbols.update(quote.symbol for quote in quotes if quote.trading_date < median_date)
        return symbols

    @cached_property
    def newest_quote_time(self) -> datetime | None:
        return max((member.quote.as_of for member in self.members if member.quote), default=None)

    @cached_property
    def trading_date(self) -> date | None:
        return max(filter(None, (member.trading_date for member in self.members)), default=None)

    @cached_property
    def is_simulated(self) -> bool:
        return any(member.profile.listing.is_simulated for member in self.members)

    @cached_property
    def index(self) -> Security | None:
        """The index, unless its day is earlier than the members' or its origin differs."""
        index = self.stored_index
        if index is None or index.trading_date is None or self.trading_date is None:
            return None
        has_same_origin = index.profile.listing.is_simulated == self.is_simulated
        return index if has_same_origin and index.trading_date >= self.trading_date else None

    @cached_property
    def index_changes(self) -> dict[TimeFrame, float | None]:
        return {frame: self.get_index_change(frame) for frame in TIME_FRAMES}

    def get_index_change(self, time_frame: TimeFrame) -> float | None:
        """Return the change of the index level, else that of the members by start-of-frame cap."""
        if self.index and self.index.changes[time_frame] is not None:
            return self.index.changes[time_frame]
        start_total = end_total = 0.0
        for member, weight in self._weights:
            change = member.changes[time_frame]
            if change is not None and change > -100:
                start_total += weight / (1 + change / 100)
                end_total += weight
        return round_change(100 * (end_total / start_total - 1)) if start_total else None

    @cached_property
    def _weights(self) -> list[tuple[Security, float]]:
        """The members that have a cap, with it. Mixed currencies are compared in US dollars."""
        has_mixed_currencies = len(self.member_list.currencies) > 1
        weights = []
        for member in self.members:
            weight = member.market_cap
            if weight and has_mixed_currencies:
                weight = convert_to_usd(weight, member.profile.currency, self.units_per_usd)
            if weight:
                weights.append(
                    (member, weight / self.member_list.class_counts.get(member.symbol, 1))
                )
        return weights

    def list_snapshots(self, time_frame: TimeFrame) -> list[SnapshotRow]:
        return self._build_rows(self.members, time_frame)

    def build_returns(self) -> dict[str, Any]:
        """Return the fields of `MarketReturns` other than the market's state."""
        return {
            "membersVersion": self.member_list.version,
            "symbols": self.member_list.symbols,
            "prices": [member.price for member in self.members],
            "volumes": [member.volume for member in self.members],
            "changePct": {
                frame.value: [member.changes[frame] for member in self.members]
                for frame in TIME_FRAMES
            },
            "indexChangePct": {frame.value: change for frame, change in self.index_changes.items()},
        }

    def build_movers(self, time_frame: TimeFrame) -> dict[str, list[SnapshotRow]]:
        members = [member for member in self.members if member.symbol not in self._halted_symbols]

        def rank_members(get_score: Callable[[Security], float]) -> list[SnapshotRow]:
            scored_members = (member for member in members if get_score(member) > 0)
            top_members = heapq.nlargest(MOVER_COUNT, scored_members, key=get_score)
            return self._build_rows(top_members, time_frame)

        return {
            "gainers": rank_members(lambda member: member.changes[time_frame] or 0),
            "losers": rank_members(lambda member: -(member.changes[time_frame] or 0)),
            "mostActive": rank_members(lambda member: member.volume or 0),
        }

    def _build_rows(self, members: Iterable[Security], time_frame: TimeFrame) -> list[SnapshotRow]:
        class_counts = self.member_list.class_counts
        return [
            build_snapshot_row(member, time_frame, class_counts, self.units_per_usd)
            for member in members
        ]
