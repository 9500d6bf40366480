from collections.abc import Callable
from typing import NamedTuple


class Job(NamedTuple):
    name: str
    interval_seconds: float
    run: Callable[[], object]
