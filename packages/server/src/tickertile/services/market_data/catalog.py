"""The part of the market data that quotes do not change: securities, their names and members."""

import hashlib
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import orjson

from tickertile.domain.company_names import shorten_name
from tickertile.domain.currencies import get_major_currency
from tickertile.domain.exchanges import EXCHANGES, US_EXCHANGE, Exchange, get_exchange
from tickertile.domain.markets import MARKET_IDS_BY_INDEX_SYMBOL, MARKETS, MarketId
from tickertile.domain.sectors import SectorId
from tickertile.domain.share_classes import ShareClass, group_share_classes
from tickertile.repositories.securities import StoredListing


@dataclass(frozen=True, slots=True)
class Profile:
    """A stored listing, with defaults for what no source has supplied."""

    listing: StoredListing
    symbol: str
    name: str
    short_name: str
    exchange: Exchange
    sector: SectorId
    currency: str
    market_ids: list[MarketId]


@dataclass(frozen=True)
class MemberList:
    """The members of a market."""

    symbols: list[str]
    exchanges: list[Exchange]
    currencies: set[str]
    # For the symbols that share a company's cap: how many of its classes are members.
    class_counts: dict[str, int]
    version: str


@dataclass(frozen=True, eq=False)
class Catalog:
    profiles: dict[str, Profile]
    member_lists: dict[MarketId, MemberList]
    class_counts: dict[str, int]


def build_catalog(
    listings: Mapping[str, StoredListing], members: Mapping[MarketId, Sequence[str]]
) -> Catalog:
    market_ids: dict[str, list[MarketId]] = defaultdict(list)
    for market_id in MarketId:
        for symbol in members.get(market_id, ()):
            market_ids[symbol].append(market_id)
    profiles = {
        symbol: _build_profile(listing, market_ids[symbol]) for symbol, listing in listings.items()
    }
    class_groups = group_share_classes(
        ShareClass(
            profile.symbol,
            profile.listing.issuer_id,
            profile.short_name,
            profile.currency,
            profile.listing.market_cap,
            profile.listing.market_cap_price,
        )
        for profile in profiles.values()
        # A former member can be the old symbol of a renamed company.
        if profile.listing.market_cap and profile.market_ids and not _is_fund(profile)
    )
    member_lists = {
        market_id: _build_member_list(
            market_id, [profiles[symbol] for symbol in members.get(market_id, ())], class_groups
        )
        for market_id in MarketId
    }
    class_counts = {symbol: len(group) for symbol, group in class_groups.items()}
    return Catalog(profiles, member_lists, class_counts)


def is_index(symbol: str) -> bool:
    return symbol in MARKET_IDS_BY_INDEX_SYMBOL


def _is_fund(profile: Profile) -> bool:
    return any(MARKETS[market_id].holds_funds for market_id in profile.market_ids)


def _build_profile(listing: StoredListing, market_ids: list[MarketId]) -> Profile:
    exchange = get_exchange(listing.symbol)
    name = listing.name or listing.local_name or listing.symbol
    return Profile(
        listing=listing,
        symbol=listing.symbol,
        name=name,
        short_name=listing.short_name or shorten_name(name),
        exchange=exchange,
        sector=SectorId(listing.sector or SectorId.OTHER),
        currency=listing.currency or exchange.currency,
        market_ids=market_ids,
    )


def _build_member_list(
    market_id: MarketId, profiles: list[Profile], class_groups: dict[str, frozenset[str]]
) -> MemberList:
    symbols = [profile.symbol for profile in profiles]
    symbol_set = set(symbols)
    exchanges = {profile.exchange for profile in profiles}
    default_exchanges = [EXCHANGES[suffix] for suffix in MARKETS[market_id].suffixes]
    descriptions = [
        (
            profile.symbol,
            profile.name,
            profile.short_name,
            profile.listing.local_name,
            profile.sector,
            profile.listing.industry,
            profile.currency,
            profile.listing.market_cap is None,
        )
        for profile in profiles
    ]
    return MemberList(
        symbols=symbols,
        exchanges=list(exchanges) or default_exchanges or [US_EXCHANGE],
        currencies={get_major_currency(profile.currency) for profile in profiles},
        class_counts={
            symbol: len(group & symbol_set)
            for symbol, group in class_groups.items()
            if symbol in symbol_set
        },
        version=hashlib.sha256(orjson.dumps(descriptions)).hexdigest()[:16],
    )
