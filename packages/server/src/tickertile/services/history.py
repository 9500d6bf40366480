"""The long S&P 500 series: the bundled closes, ingested closes and an operator's imports."""

import datetime as dt
import logging
import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy.orm import Session

from tickertile.domain.exchanges import US_EXCHANGE
from tickertile.domain.markets import MarketId, get_index_symbol
from tickertile.errors import InvalidInputError
from tickertile.history.bundle import read_bundle
from tickertile.history.closes import (
    IndexClose,
    drop_implausible_closes,
    find_implausible_step,
    merge_closes,
    truncate_at_gap,
)
from tickertile.history.figures import extract_closes
from tickertile.repositories.closes import list_real_closes
from tickertile.repositories.history import (
    get_latest_import_version,
    list_history_closes,
    save_history_closes,
)
from tickertile.repositories.trading_sessions import load_calendar
from tickertile.repositories.versions import increment_data_version

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class HistoryImportResult:
    changed_count: int
    """Closes that are new or that replace a different value."""
    skipped_count: int
    """Closes before December 1925 or of an open session, repeats, and superseded averages."""
    last_date: dt.date
    """The date on which the served history now ends."""
    gap_month: str | None
    """The month (`YYYY-MM`) without closes that keeps later ones from being served."""


def import_index_closes(
    session: Session, closes: Sequence[IndexClose], now: dt.datetime
) -> HistoryImportResult:
    """Store `closes` in the long series, or none of them if they cannot be the S&P 500's."""
    _validate_closes(closes, now.date())
    data_version = increment_data_version(session)
    stored = list_history_closes(session)
    series = merge_closes(_load_bundled_closes(), stored, _drop_open_session(session, closes, now))
    if step := find_implausible_step(series):
        raise InvalidInputError(
            "These are not S&P 500 closes: the series would move from "
            + " to ".join(f"{close.close:g} on {close.date}" for close in step)
            + "."
        )

    accepted = set(closes).intersection(series)
    changed = accepted.difference(stored)
    save_history_closes(session, changed, data_version)

    last_date = load_series(session)[-1].date
    next_month = last_date.replace(day=1) + dt.timedelta(days=31)
    return HistoryImportResult(
        changed_count=len(changed),
        skipped_count=len(closes) - len(accepted),
        last_date=last_date,
        gap_month=f"{next_month:%Y-%m}" if last_date < series[-1].date else None,
    )


def load_series(session: Session) -> Sequence[IndexClose]:
    """Return the closes from which the history is computed, up to the first gap."""
    closes = merge_closes(
        _load_bundled_closes(), _list_ingested_closes(session), list_history_closes(session)
    )
    series = truncate_at_gap(drop_implausible_closes(closes))
    if series[-1] != closes[-1]:
        logger.warning(
            "The history ends on %s, although S&P 500 closes reach %s: the next ones are missing "
            "or implausible. Load them with `tickertile import history`.",
            series[-1].date,
            closes[-1].date,
        )
    return series


def get_series_version(session: Session) -> int:
    """Return a value that changes with the result of `load_series`, at a fraction of its cost."""
    return hash((get_latest_import_version(session), *_list_ingested_closes(session)))


def _validate_closes(closes: Sequence[IndexClose], today: dt.date) -> None:
    for close in closes:
        if not math.isfinite(close.close) or close.close <= 0:
            raise InvalidInputError(f"The close on {close.date} is {close.close}, not above 0.")
        if close.date > today:
            raise InvalidInputError(f"The close on {close.date} is in the future.")


def _drop_open_session(
    session: Session, closes: Sequence[IndexClose], now: dt.datetime
) -> list[IndexClose]:
    """A download during trading hours ends with the current level, which is not a close."""
    latest = load_calendar(session, now).get_latest_session(US_EXCHANGE, now)
    return [
        close for close in closes if close.date != latest.trading_date or latest.closes_at <= now
    ]


@cache
def _load_bundled_closes() -> Sequence[IndexClose]:
    return extract_closes(read_bundle())


def _list_ingested_closes(session: Session) -> list[IndexClose]:
    """Return the real closes that follow the bundled ones."""
    since = _load_bundled_closes()[-1].date + dt.timedelta(days=1)
    closes = list_real_closes(session, get_index_symbol(MarketId.SP500), since)
    return [IndexClose(date, price) for date, price in closes]
