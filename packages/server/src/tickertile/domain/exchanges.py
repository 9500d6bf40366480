"""Exchanges, identified by the suffix of their symbols."""

from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from tickertile.domain.markets import MARKET_IDS_BY_INDEX_SYMBOL, MARKETS

LocalLanguage = Literal["zh-Hans", "zh-Hant", "ja", "ko"]


@dataclass(frozen=True, eq=False)
class Exchange:
    suffix: str
    name: str
    calendar_code: str  # The name of its calendar in exchange-calendars.
    time_zone: ZoneInfo
    currency: str
    regular_hours: tuple[time, ...]  # Open, optionally the start and end of a break, and close.
    local_language: LocalLanguage | None

    def get_local_date(self, moment: datetime) -> date:
        return moment.astimezone(self.time_zone).date()


_EXCHANGE_TABLE = (
    ("", "US", "XNYS", "America/New_York", "USD", "09:30 16:00"),
    ("HK", "Hong Kong", "XHKG", "Asia/Hong_Kong", "HKD", "09:30 12:00 13:00 16:00"),
    ("SS", "Shanghai", "XSHG", "Asia/Shanghai", "CNY", "09:30 11:30 13:00 15:00"),
    ("SZ", "Shenzhen", "XSHG", "Asia/Shanghai", "CNY", "09:30 11:30 13:00 15:00"),
    ("T", "Tokyo", "XTKS", "Asia/Tokyo", "JPY", "09:00 11:30 12:30 15:30"),
    ("KS", "Korea Exchange", "XKRX", "Asia/Seoul", "KRW", "09:00 15:30"),
    ("KQ", "KOSDAQ", "XKRX", "Asia/Seoul", "KRW", "09:00 15:30"),
    ("TW", "Taiwan", "XTAI", "Asia/Taipei", "TWD", "09:00 13:30"),
    ("L", "London", "XLON", "Europe/London", "GBp", "08:00 16:30"),
    ("DE", "Xetra", "XETR", "Europe/Berlin", "EUR", "09:00 17:30"),
    ("PA", "Euronext Paris", "XPAR", "Europe/Paris", "EUR", "09:00 17:30"),
    ("AS", "Euronext Amsterdam", "XAMS", "Europe/Amsterdam", "EUR", "09:00 17:30"),
    ("BR", "Euronext Brussels", "XBRU", "Europe/Brussels", "EUR", "09:00 17:30"),
    ("LS", "Euronext Lisbon", "XLIS", "Europe/Lisbon", "EUR", "08:00 16:30"),
    ("IR", "Euronext Dublin", "XDUB", "Europe/Dublin", "EUR", "08:00 16:28"),
    ("MC", "Madrid", "XMAD", "Europe/Madrid", "EUR", "09:00 17:30"),
    ("MI", "Milan", "XMIL", "Europe/Rome", "EUR", "09:00 17:30"),
    ("VI", "Vienna", "XWBO", "Europe/Vienna", "EUR", "09:00 17:30"),
    ("HE", "Helsinki", "XHEL", "Europe/Helsinki", "EUR", "10:00 18:30"),
    ("ST", "Stockholm", "XSTO", "Europe/Stockholm", "SEK", "09:00 17:30"),
    ("CO", "Copenhagen", "XCSE", "Europe/Copenhagen", "DKK", "09:00 17:00"),
    ("OL", "Oslo", "XOSL", "Europe/Oslo", "NOK", "09:00 16:20"),
    ("SW", "SIX Swiss", "XSWX", "Europe/Zurich", "CHF", "09:00 17:30"),
    ("TO", "Toronto", "XTSE", "America/Toronto", "CAD", "09:30 16:00"),
    ("MX", "Mexico", "XMEX", "America/Mexico_City", "MXN", "08:30 15:00"),
    ("SA", "B3", "BVMF", "America/Sao_Paulo", "BRL", "10:00 18:00"),
    ("AX", "ASX", "XASX", "Australia/Sydney", "AUD", "10:00 16:00"),
    ("NZ", "NZX", "XNZE", "Pacific/Auckland", "NZD", "10:00 16:45"),
    ("SI", "Singapore", "XSES", "Asia/Singapore", "SGD", "09:00 17:00"),
    ("NS", "NSE India", "XBOM", "Asia/Kolkata", "INR", "09:15 15:30"),
    ("TA", "Tel Aviv", "XTAE", "Asia/Jerusalem", "ILS", "09:59 17:15"),
    ("SR", "Saudi Exchange", "XSAU", "Asia/Riyadh", "SAR", "10:00 15:00"),
)

_LOCAL_LANGUAGES: dict[str, LocalLanguage] = {
    "HK": "zh-Hant",
    "TW": "zh-Hant",
    "SS": "zh-Hans",
    "SZ": "zh-Hans",
    "T": "ja",
    "KS": "ko",
    "KQ": "ko",
}

EXCHANGES = {
    suffix: Exchange(
        suffix=suffix,
        name=name,
        calendar_code=calendar_code,
        time_zone=ZoneInfo(time_zone),
        currency=currency,
        regular_hours=tuple(map(time.fromisoformat, hours.split())),
        local_language=_LOCAL_LANGUAGES.get(suffix),
    )
    for suffix, name, calendar_code, time_zone, currency, hours in _EXCHANGE_TABLE
}
US_EXCHANGE = EXCHANGES[""]


def get_exchange(symbol: str) -> Exchange:
    """Return the exchange of a normalized symbol. An index belongs to its main exchange."""
    if symbol in MARKET_IDS_BY_INDEX_SYMBOL:
        suffixes = MARKETS[MARKET_IDS_BY_INDEX_SYMBOL[symbol]].suffixes
        return EXCHANGES[suffixes[0]] if suffixes else US_EXCHANGE
    _, separator, suffix = symbol.rpartition(".")
    return EXCHANGES.get(suffix, US_EXCHANGE) if separator else US_EXCHANGE
