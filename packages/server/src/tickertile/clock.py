"""The current time, passed as a `Clock` so that tests can fix it."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return datetime.now(UTC)
