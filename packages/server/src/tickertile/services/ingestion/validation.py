"""Removal of the rows and values of a batch that cannot be right."""

import re
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

from tickertile.domain.exchanges import get_exchange
from tickertile.errors import InvalidInputError
from tickertile.services.ingestion.batch import Batch, Quote, Split
from tickertile.services.ingestion.context import IngestionContext

MAX_CLOCK_SKEW = timedelta(minutes=5)
EARLIEST_DATE = date(1800, 1, 1)
# These bounds exclude NaN and infinity, and keep every product and quotient of values finite.
MIN_AMOUNT = 1e-9
MAX_AMOUNT = 1e20
MAX_TEXT_LENGTH = 200

_EARLIEST_TIME = datetime.combine(EARLIEST_DATE, datetime.min.time(), UTC)
_CURRENCY = re.compile(r"[A-Z]{3}|GBp")
_UNPRINTABLE = re.compile(r"[\s\x00-\x1f\x7f\ud800-\udfff]+")


def keep_positive(value: float | None) -> float | None:
    return value if value is not None and MIN_AMOUNT <= value <= MAX_AMOUNT else None


def keep_non_negative(value: float | None) -> float | None:
    return value if value == 0 else keep_positive(value)


def keep_finite(value: float | None) -> float | None:
    return value if value is not None and keep_non_negative(abs(value)) is not None else None


def keep_currency(code: str | None) -> str | None:
    return code if code and _CURRENCY.fullmatch(code) else None


def clean_text(text: str | None) -> str | None:
    return _UNPRINTABLE.sub(" ", text or "").strip()[:MAX_TEXT_LENGTH] or None


def get_quote_time(context: IngestionContext, quote: Quote) -> datetime:
    if isinstance(quote.as_of, datetime):
        return quote.as_of
    session = context.calendar.get_session_until(get_exchange(quote.symbol), quote.as_of)
    return min(session.closes_at, context.now)


def drop_invalid_rows(context: IngestionContext, batch: Batch) -> Batch:
    if not _EARLIEST_TIME <= batch.as_of <= context.now + timedelta(days=1):
        raise InvalidInputError(f"The data's date, {batch.as_of:%Y-%m-%d}, is out of range")
    return replace(
        batch,
        # A future time would make every later update look older.
        as_of=min(batch.as_of, context.now),
        quotes=[quote for quote in batch.quotes if _check_quote(context, quote)],
        splits=[split for split in batch.splits if _check_split(context, split)],
        units_per_usd={
            currency: rate
            for currency, rate in batch.units_per_usd.items()
            if _check_exchange_rate(context, currency, rate)
        },
    )


def find_quote_problem(quote: Quote, now: datetime) -> str | None:
    """Return why `quote` cannot be right, or None."""
    if keep_positive(quote.price) is None:
        return f"price {quote.price} is not a positive finite number"
    if isinstance(quote.as_of, datetime):
        is_in_range = _EARLIEST_TIME <= quote.as_of <= now + MAX_CLOCK_SKEW
    else:
        is_in_range = EARLIEST_DATE <= quote.as_of <= get_exchange(quote.symbol).get_local_date(now)
    return None if is_in_range else f"time {quote.as_of.isoformat()} is out of range"


def _check_quote(context: IngestionContext, quote: Quote) -> bool:
    if problem := find_quote_problem(quote, context.now):
        context.report.skip_row("quote", quote.symbol, problem)
    return problem is None


def _check_split(context: IngestionContext, split: Split) -> bool:
    today = get_exchange(split.symbol).get_local_date(context.now)
    if not 1e-6 <= split.ratio <= 1e6:
        reason = f"ratio {split.ratio} is out of range"
    elif not EARLIEST_DATE <= split.ex_date <= today:
        reason = f"ex-date {split.ex_date} is not in the past"
    else:
        return True
    context.report.skip_row("split", split.symbol, reason)
    return False


def _check_exchange_rate(context: IngestionContext, currency: str, rate: float) -> bool:
    if keep_currency(currency) and keep_positive(rate):
        return True
    context.report.skip_row("exchange rate", currency, f"{rate} per US dollar is not a valid rate")
    return False
