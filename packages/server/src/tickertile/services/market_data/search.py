"""Search by symbol, English name and local name."""

import heapq
import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

from tickertile.domain.time_frames import TimeFrame
from tickertile.services.market_data.catalog import Catalog, Profile, is_index
from tickertile.services.market_data.market_data import MarketData
from tickertile.services.market_data.securities import SnapshotRow, convert_to_usd

RESULT_COUNT = 30

_ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'’]")
_SEPARATORS = re.compile(r"[\s!-/:-@\[-`{-~–]+")


class _Entry(NamedTuple):
    symbol: str
    symbol_key: str
    code_key: str  # The symbol without its suffix and leading zeros.
    text: str  # Symbol and names, each word after a space.


def search_securities(data: MarketData, query: str) -> list[SnapshotRow]:
    """Return the best matches: the exact symbol first, and larger companies among equals."""
    key = _to_key(query)
    if not key:
        return []

    def get_size(symbol: str) -> float:
        security = data.securities[symbol]
        market_cap, currency = security.market_cap or 0, security.profile.currency
        return convert_to_usd(market_cap, currency, data.units_per_usd) or 0

    symbols: list[str] = []
    for tier in _list_match_tiers(_build_index(data.catalog), key):
        symbols += heapq.nlargest(RESULT_COUNT - len(symbols), tier, key=get_size)
    return data.list_snapshots(symbols, TimeFrame.ONE_DAY)


def _list_match_tiers(entries: list[_Entry], key: str) -> tuple[list[str], ...]:
    """Return the symbols that match as a symbol, a code, the start of a word, and anywhere."""
    tiers: tuple[list[str], ...] = ([], [], [], [])
    code_key, word_start = key.lstrip("0"), f" {key}"
    for entry in entries:
        if entry.symbol_key == key:
            tiers[0].append(entry.symbol)
        elif entry.code_key == code_key:
            tiers[1].append(entry.symbol)
        elif key in entry.text:
            tiers[2 if word_start in entry.text else 3].append(entry.symbol)
    return tiers


def _to_key(text: str) -> str:
    """Return `text` without differences of case, accent, character width and punctuation."""
    letters = _ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFKD", text.casefold()))
    return _SEPARATORS.sub(" ", letters).strip()


@lru_cache(maxsize=1)
def _build_index(catalog: Catalog) -> list[_Entry]:
    return [
        _build_entry(catalog.profiles[symbol])
        for symbol in sorted(catalog.profiles)
        if not is_index(symbol)
    ]


def _build_entry(profile: Profile) -> _Entry:
    symbol_key = _to_key(profile.symbol)
    code_key = symbol_key.rpartition(" ")[0] if profile.exchange.suffix else symbol_key
    names = _to_key(f"{profile.name} {profile.short_name} {profile.listing.local_name or ''}")
    return _Entry(profile.symbol, symbol_key, code_key.lstrip("0"), f" {symbol_key} {names}")
