import datetime as dt
from collections.abc import Mapping

from tickertile.history.closes import IndexClose


def create_closes(levels: Mapping[str, float]) -> list[IndexClose]:
    """Return a daily close for each ISO date in `levels`."""
    return [IndexClose(dt.date.fromisoformat(date), level) for date, level in levels.items()]
