"""The markets that the app shows."""

from dataclasses import dataclass
from enum import StrEnum


class MarketId(StrEnum):
    SP500 = "sp500"
    NASDAQ100 = "nasdaq100"
    DOW30 = "dow30"
    RUSSELL2000 = "russell2000"
    US_ALL = "us-all"
    ETF_POPULAR = "etf-popular"
    ETF_ALL = "etf-all"
    HANG_SENG = "hang-seng"
    CSI300 = "csi300"
    NIKKEI225 = "nikkei225"
    KOSPI200 = "kospi200"
    TAIWAN50 = "taiwan50"
    EURO_STOXX50 = "euro-stoxx50"
    FTSE100 = "ftse100"
    GLOBAL = "global"


class Region(StrEnum):
    US = "US"
    INTERNATIONAL = "Intl"
    GLOBAL = "Global"


@dataclass(frozen=True)
class MarketDefinition:
    name: str
    region: Region
    # Symbol suffixes of the exchanges that list the members, the main one first.
    # Empty when members can be listed anywhere.
    suffixes: tuple[str, ...]
    holds_funds: bool = False


MARKETS = {
    MarketId.SP500: MarketDefinition("S&P 500", Region.US, ("",)),
    MarketId.NASDAQ100: MarketDefinition("Nasdaq-100", Region.US, ("",)),
    MarketId.DOW30: MarketDefinition("Dow 30", Region.US, ("",)),
    MarketId.RUSSELL2000: MarketDefinition("Russell 2000", Region.US, ("",)),
    MarketId.US_ALL: MarketDefinition("All US stocks", Region.US, ("",)),
    MarketId.ETF_POPULAR: MarketDefinition("Popular ETFs", Region.US, ("",), holds_funds=True),
    MarketId.ETF_ALL: MarketDefinition("All US ETFs", Region.US, ("",), holds_funds=True),
    MarketId.HANG_SENG: MarketDefinition("Hang Seng", Region.INTERNATIONAL, ("HK",)),
    MarketId.CSI300: MarketDefinition("CSI 300", Region.INTERNATIONAL, ("SS", "SZ")),
    MarketId.NIKKEI225: MarketDefinition("Nikkei 225", Region.INTERNATIONAL, ("T",)),
    MarketId.KOSPI200: MarketDefinition("KOSPI 200", Region.INTERNATIONAL, ("KS",)),
    MarketId.TAIWAN50: MarketDefinition("Taiwan 50", Region.INTERNATIONAL, ("TW",)),
    MarketId.EURO_STOXX50: MarketDefinition(
        "Euro Stoxx 50", Region.INTERNATIONAL, ("DE", "PA", "AS", "MC", "MI", "BR", "HE", "IR")
    ),
    MarketId.FTSE100: MarketDefinition("FTSE 100", Region.INTERNATIONAL, ("L",)),
    MarketId.GLOBAL: MarketDefinition("Global", Region.GLOBAL, ()),
}


def get_index_symbol(market_id: MarketId) -> str:
    """Return the symbol under which a market's index level is stored, such as `^SP500`."""
    return f"^{market_id.upper()}"


MARKET_IDS_BY_INDEX_SYMBOL = {get_index_symbol(market_id): market_id for market_id in MarketId}
