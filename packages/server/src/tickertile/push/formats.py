"""Locale-aware numbers and times, written as the app writes them."""

from datetime import UTC, datetime, tzinfo
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale, dates, numbers

from tickertile.domain.currencies import PENCE

MINUS_SIGN = "−"
ZERO_DECIMAL_CURRENCIES = ("JPY", "KRW")


def format_count(count: int, locale: Locale) -> str:
    return numbers.format_decimal(count, locale=locale)


def format_change(change_pct: float, locale: Locale) -> str:
    rounded = round(change_pct, 2)
    sign = "+" if rounded > 0 else MINUS_SIGN if rounded < 0 else ""
    pattern = locale.percent_formats[None].pattern.replace("0", "0.00")
    return sign + numbers.format_percent(abs(rounded) / 100, pattern, locale=locale)


def format_price(price: float, currency: str, locale: Locale) -> str:
    if currency == PENCE:
        return numbers.format_decimal(price, "#,##0.##", locale=locale) + "p"
    fraction = ".#" if currency in ZERO_DECIMAL_CURRENCIES else ".00##" if price < 1 else ".00"
    pattern = locale.currency_formats["standard"].pattern.replace(".00", fraction)
    return numbers.format_currency(price, currency, pattern, locale=locale, currency_digits=False)


def format_moment(moment: datetime, time_zone_name: str, locale: Locale) -> str:
    local_moment = moment.astimezone(_find_time_zone(time_zone_name))
    day = dates.format_skeleton("MMMd", local_moment, locale=locale)
    time = dates.format_time(local_moment, "short", locale=locale)
    template = str(dates.get_datetime_format("medium", locale))
    return template.replace("'", "").format(time, day)


def _find_time_zone(name: str) -> tzinfo:
    return ZoneInfo(name) if name in _list_time_zone_names() else UTC


@cache
def _list_time_zone_names() -> set[str]:
    return available_timezones()
