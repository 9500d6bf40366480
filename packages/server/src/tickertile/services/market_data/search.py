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

    def get_order(entry: _Entry) -> tuple[int, float, str]:
        security = data.securities[entry.symbol]
        size = convert_to_usd(
            security.market_cap or 0, security.profile.currency, data.units_per_usd
        )
        return _rank_match(entry, key), -(size or 0), entry.symbol

    code_key = key.lstrip("0")
    entries = _build_index(data.catalog)
    matches = (entry for entry in entries if key in entry.text or code_key == entry.code_key)
    best_matches = heapq.nsmallest(RESULT_COUNT, matches, key=get_order)
    return data.list_snapshots((entry.symbol for entry in best_matches), TimeFrame.ONE_DAY)


def _rank_match(entry: _Entry, key: str) -> int:
    if key == entry.symbol_key:
        return 0
    if key.lstrip("0") == entry.code_key:
        return 1
    return 2 if f" {key}" in entry.text else 3


def _to_key(text: str) -> str:
    """Return `text` without differences of case, accent, character width and punctuation."""
    letters = _ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFKD", text.casefold()))
    return _SEPARATORS.sub(" ", letters).strip()


@lru_cache(maxsize=1)
def _build_index(catalog: Catalog) -> list[_Entry]:
    return [
        _build_entry(profile)
        for profile in catalog.profiles.values()
        if not is_index(profile.symbol)
    ]


def _build_entry(profile: Profile) -> _Entry:
    symbol_key = _to_key(profile.symbol)
    code_key = symbol_key.rpartition(" ")[0] if profile.exchange.suffix else symbol_key
    names = _to_key(f"{profile.name} {profile.short_name} {profile.listing.local_name or ''}")
    return _Entry(profile.symbol, symbol_key, code_key.lstrip("0"), f" {symbol_key} {names}")
