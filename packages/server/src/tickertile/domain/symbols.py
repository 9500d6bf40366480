"""Symbol normalization. US symbols are bare (`BRK.B`); others carry a suffix (`0700.HK`)."""

import re

from tickertile.domain.exchanges import EXCHANGES
from tickertile.domain.markets import MARKET_IDS_BY_INDEX_SYMBOL, MARKETS, MarketId
from tickertile.errors import InvalidInputError

MAX_SYMBOL_LENGTH = 20
_CODE_WIDTHS = {"HK": 4, "T": 4, "TW": 4, "SS": 6, "SZ": 6, "KS": 6, "KQ": 6}
_SUFFIX_ALIASES = {"SH": "SS", "US": "", "UK": "L", "JP": "T"}
_CLASS_SEPARATOR = re.compile(r"[-/.\s]+")
_CODE = re.compile(r"[A-Z0-9][A-Z0-9&^.-]*")


class InvalidSymbolError(InvalidInputError):
    code = "invalid_symbol"


class AmbiguousExchangeError(InvalidSymbolError):
    """A symbol has no suffix, and its market spans several exchanges."""

    code = "ambiguous_exchange"


def normalize_symbol(
    text: str, market_id: MarketId | None = None, suffix: str | None = None
) -> str:
    """Return the stored form of a symbol.

    A symbol without a suffix takes `suffix` (`""` is the US), else that of the exchange of
    `market_id`, else none.
    """
    symbol = text.strip().upper()
    if symbol in MARKET_IDS_BY_INDEX_SYMBOL:
        return symbol
    code, own_suffix = _split_suffix(symbol)
    if own_suffix is not None:
        suffix = own_suffix
    elif suffix is None:
        suffix = _infer_suffix(code, market_id)

    code = _CLASS_SEPARATOR.sub("-" if suffix else ".", code).strip("-.")
    if code.isdigit() and suffix in _CODE_WIDTHS:
        code = code.lstrip("0").zfill(_CODE_WIDTHS[suffix])
    symbol = f"{code}.{suffix}" if suffix else code
    if not _CODE.fullmatch(code) or len(symbol) > MAX_SYMBOL_LENGTH:
        raise InvalidSymbolError(f"{text[:40]!r} is not a valid symbol")
    return symbol


def _split_suffix(symbol: str) -> tuple[str, str | None]:
    code, separator, suffix = symbol.rpartition(".")
    if separator and suffix and (suffix in EXCHANGES or suffix in _SUFFIX_ALIASES):
        return code, _SUFFIX_ALIASES.get(suffix, suffix)
    return symbol, None


def _infer_suffix(code: str, market_id: MarketId | None) -> str:
    if market_id is MarketId.CSI300:
        return "SS" if code.zfill(6).startswith(("6", "9")) else "SZ"
    suffixes = MARKETS[market_id].suffixes if market_id else ()
    if len(suffixes) > 1:
        raise AmbiguousExchangeError(
            f"Symbol {code[:40]!r} has no exchange suffix, and {market_id} spans several exchanges"
        )
    return suffixes[0] if suffixes else ""
