from datetime import date, datetime

import pytest

from tickertile.domain.exchanges import EXCHANGES
from tickertile.domain.trading_calendar import TradingCalendar, TradingStatus
from tickertile.services.calendars import compute_trading_sessions

NEW_YORK, SHANGHAI, LONDON = EXCHANGES[""], EXCHANGES["SS"], EXCHANGES["L"]


def build_calendar(calendar_code: str, today: date) -> TradingCalendar:
    return TradingCalendar(compute_trading_sessions(calendar_code, today))


@pytest.mark.parametrize(
    ("suffix", "time", "expected"),
    [
        pytest.param("", "2024-11-29T12:59-05:00", TradingStatus.OPEN, id="half day"),
        pytest.param("", "2024-11-29T13:30-05:00", TradingStatus.CLOSED, id="after a half day"),
        pytest.param("", "2024-11-28T11:00-05:00", TradingStatus.CLOSED, id="holiday"),
        pytest.param("SS", "2026-03-04T12:15+08:00", TradingStatus.BREAK, id="lunch break"),
        pytest.param("SS", "2026-03-04T13:00+08:00", TradingStatus.OPEN, id="after the break"),
    ],
)
def test_status_follows_the_calendar(suffix: str, time: str, expected: TradingStatus) -> None:
    exchange, moment = EXCHANGES[suffix], datetime.fromisoformat(time)
    calendar = build_calendar(exchange.calendar_code, moment.date())

    assert calendar.get_status([exchange], moment) == expected


@pytest.mark.parametrize(
    ("time", "expected"),
    [("2026-03-06T12:00Z", "2026-03-06T14:30Z"), ("2026-03-07T12:00Z", "2026-03-09T13:30Z")],
)
def test_opening_time_follows_daylight_saving(time: str, expected: str) -> None:
    moment = datetime.fromisoformat(time)
    calendar = build_calendar("XNYS", moment.date())

    assert calendar.get_next_status_change([NEW_YORK], moment) == datetime.fromisoformat(expected)


def test_previous_trading_date_skips_a_holiday() -> None:
    calendar = build_calendar("XNYS", date(2024, 11, 29))

    assert calendar.get_previous_trading_date(NEW_YORK, date(2024, 11, 29)) == date(2024, 11, 27)


def test_regular_weekday_hours_apply_past_the_end_of_a_calendar(
    caplog: pytest.LogCaptureFixture,
) -> None:
    calendar = build_calendar("XSHG", date(2090, 10, 2))

    statuses = [
        calendar.get_status([SHANGHAI], datetime.fromisoformat(f"2090-10-{time}+08:00"))
        for time in ("01T10:00", "02T10:00", "02T12:15")  # A Sunday, then a Monday.
    ]

    assert statuses == [TradingStatus.CLOSED, TradingStatus.OPEN, TradingStatus.BREAK]
    assert "Calendar XSHG ends on" in caplog.text


def test_several_exchanges_are_open_until_the_last_one_closes() -> None:
    calendar, moment = TradingCalendar(), datetime.fromisoformat("2026-03-04T09:00Z")

    assert calendar.get_status([NEW_YORK, LONDON], moment) == TradingStatus.OPEN
    assert calendar.get_next_status_change([NEW_YORK, LONDON], moment).hour == 21
