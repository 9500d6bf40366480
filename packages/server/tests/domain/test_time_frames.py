from datetime import date

import pytest

from tickertile.domain.time_frames import TimeFrame, get_frame_start


@pytest.mark.parametrize(
    ("time_frame", "trading_date", "expected"),
    [
        (TimeFrame.ONE_MONTH, date(2026, 3, 31), date(2026, 2, 28)),
        (TimeFrame.THREE_MONTHS, date(2026, 1, 15), date(2025, 10, 15)),
        (TimeFrame.ONE_YEAR, date(2024, 2, 29), date(2023, 2, 28)),
    ],
)
def test_frame_starts_on_a_date_that_exists(
    time_frame: TimeFrame, trading_date: date, expected: date
) -> None:
    assert get_frame_start(time_frame, trading_date, previous_trading_date=date.min) == expected
