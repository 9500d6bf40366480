"""The columns that importers understand, and the headers that name them."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum

from tickertile.importers.currencies import parse_currency


class Column(StrEnum):
    """The values are the field names that `--column HEADER=FIELD` accepts."""

    SYMBOL = "symbol"
    NAME = "name"
    LOCAL_NAME = "local_name"
    SECTOR = "sector"
    LOCAL_SECTOR = "local_sector"
    INDUSTRY = "industry"
    EXCHANGE = "exchange"
    ISSUER_ID = "issuer_id"
    ASSET_CLASS = "asset_class"
    CURRENCY = "currency"
    MARKET_CAP = "market_cap"
    WEIGHT = "weight"
    PRICE = "price"
    PREVIOUS_CLOSE = "previous_close"
    CHANGE = "change"
    CHANGE_PERCENT = "change_percent"
    CHANGE_AMOUNT = "change_amount"
    CHANGE_1W = "change_1w"
    CHANGE_1M = "change_1m"
    CHANGE_3M = "change_3m"
    CHANGE_6M = "change_6m"
    CHANGE_YTD = "change_ytd"
    CHANGE_1Y = "change_1y"
    CHANGE_5Y = "change_5y"
    CHANGE_10Y = "change_10y"
    VOLUME = "volume"
    AVERAGE_VOLUME = "average_volume"
    PE = "pe"
    FORWARD_PE = "forward_pe"
    PS = "ps"
    PB = "pb"
    EPS = "eps"
    DIVIDEND_YIELD = "dividend_yield"
    BETA = "beta"
    HIGH_52 = "high_52"
    LOW_52 = "low_52"
    DATE = "date"
    CLOSE = "close"
    SPLIT = "split"
    BASIS = "basis"
    UNITS_PER_USD = "units_per_usd"
    IGNORE = "ignore"


# Aliases are separated by "|". When a file has several aliases of a column, the first one wins.
COLUMN_ALIASES: dict[Column, str] = {
    Column.SYMBOL: "symbol|ticker|holding ticker|ticker symbol|issuer ticker|emittententicker"
    "|stock code|code|símbolo|symbole|代码|证券代码|股票代码|證券代號|コード|종목코드",
    Column.NAME: "name|company|company name|security|security name|holding name|fund name"
    "|nombre|nom|名称|证券简称|股票名称|證券名稱|銘柄名|종목명",
    Column.LOCAL_NAME: "local name|name zh|name ja|name ko",
    Column.SECTOR: "sector|gics sector|sektor|secteur",
    Column.LOCAL_SECTOR: "local sector|sector zh|industry ko|申万一级行业|所属行业|업종",
    Column.INDUSTRY: "industry|gics sub-industry|sub-industry|gics industry|category",
    Column.EXCHANGE: "exchange|listing exchange|börse|bolsa|bourse",
    Column.ISSUER_ID: "issuer id|cik",
    Column.ASSET_CLASS: "asset class|anlageklasse|clase de activo|classe d'actif",
    Column.CURRENCY: "currency|währung|divisa|devise",
    Column.MARKET_CAP: "market cap|market capitalization|market capitalisation|mkt cap"
    "|assets under management|aum|marktkapitalisierung|总市值|時価総額|시가총액",
    Column.WEIGHT: "weight|% weight|weighting|% of net assets|gewichtung|peso|pondération",
    Column.PRICE: "price|last sale|last price|last|close|kurs|precio|cours|最新价|現在値|종가",
    Column.PREVIOUS_CLOSE: "previous close|prev close",
    Column.CHANGE: "change|chg",
    Column.CHANGE_PERCENT: "change percent|percent change|change pct|pct change|% change|% chg"
    "|涨跌幅|등락률",
    Column.CHANGE_AMOUNT: "change amount|net change",
    Column.CHANGE_1W: "change 1w|performance (week)|perf week",
    Column.CHANGE_1M: "change 1m|performance (month)|perf month",
    Column.CHANGE_3M: "change 3m|performance (quarter)|perf quart",
    Column.CHANGE_6M: "change 6m|performance (half year)|perf half",
    Column.CHANGE_YTD: "change ytd|performance (ytd)|perf ytd",
    Column.CHANGE_1Y: "change 1y|performance (year)|perf year",
    Column.CHANGE_5Y: "change 5y|performance (5 years)|perf 5y",
    Column.CHANGE_10Y: "change 10y|performance (10 years)|perf 10y",
    Column.VOLUME: "volume|vol|volumen|成交量|出来高|거래량",
    Column.AVERAGE_VOLUME: "average volume|avg volume|avg vol",
    Column.PE: "p/e|p/e ratio|p/e (ttm)|trailing p/e|price/earnings|kgv",
    Column.FORWARD_PE: "forward p/e|fwd p/e|p/e (ntm)",
    Column.PS: "p/s|p/s ratio|price/sales",
    Column.PB: "p/b|p/b ratio|price/book",
    Column.EPS: "eps|eps (ttm)|earnings/share",
    Column.DIVIDEND_YIELD: "dividend yield|div yield|dividendenrendite",
    Column.BETA: "beta",
    Column.HIGH_52: "high 52|52-week high|52w high",
    Column.LOW_52: "low 52|52-week low|52w low",
    Column.DATE: "date|as of|trade date|datetime|timestamp|datum|fecha|日期|日付|일자|날짜",
    Column.CLOSE: "close|close/last|closing price|last|price|schlusskurs|zuletzt|último"
    "|cierre|dernier|clôture|收盘|收盘价|收盤價|終値|종가",
    Column.SPLIT: "split|splits|stock splits|split ratio|split factor|split coefficient",
    Column.BASIS: "basis",
    Column.UNITS_PER_USD: "units per usd|per usd",
}

UNIT_MULTIPLIERS: dict[str, float] = {
    **dict.fromkeys(("k", "000s", "thousand", "thousands", "tsd"), 1e3),
    **dict.fromkeys(("m", "mm", "mn", "mil", "mio", "million", "millions"), 1e6),
    **dict.fromkeys(("b", "bn", "mrd", "billion", "billions"), 1e9),
    **dict.fromkeys(("t", "tn", "trillion", "trillions"), 1e12),
    **dict.fromkeys(("万", "万元"), 1e4),
    **dict.fromkeys(("亿", "亿元", "億", "億円", "억", "억원"), 1e8),
}


@dataclass(frozen=True)
class Header:
    """A recognized header. `Market Cap (USD millions)` has a currency and a multiplier."""

    text: str
    rank: int
    currency: str | None = None
    multiplier: float | None = None
    is_percent: bool = False


def split_words(text: str) -> list[str]:
    return re.findall(r"%|[^\W_]+", unicodedata.normalize("NFKC", text).casefold())


def normalize_header(text: str) -> str:
    """Return `text` without case, spaces or punctuation: `Market_Cap` equals `market cap`."""
    return "".join(split_words(text))


_ALIAS_RANKS = {
    column: {normalize_header(alias): rank for rank, alias in enumerate(aliases.split("|"))}
    for column, aliases in COLUMN_ALIASES.items()
}


def match_header(text: str, column: Column) -> Header | None:
    """Match `text` against the aliases of `column`, allowing trailing unit and currency words."""
    words = split_words(text)
    qualifiers: list[str] = []
    while words:
        rank = _ALIAS_RANKS[column].get("".join(words))
        if rank is not None:
            return _build_header(text, rank, qualifiers)
        if not _is_qualifier(words[-1]):
            return None
        qualifiers.append(words.pop())
    return None


def build_mapped_header(text: str) -> Header:
    """Describe a header that the operator mapped. It outranks every alias."""
    return _build_header(text, -1, split_words(text)[1:])


def _is_qualifier(word: str) -> bool:
    return word in ("%", "in") or word in UNIT_MULTIPLIERS or parse_currency(word) is not None


def _build_header(text: str, rank: int, qualifiers: list[str]) -> Header:
    return Header(
        text=text,
        rank=rank,
        currency=next(filter(None, map(parse_currency, qualifiers)), None),
        multiplier=next(filter(None, map(UNIT_MULTIPLIERS.get, qualifiers)), None),
        is_percent="%" in text,
    )
