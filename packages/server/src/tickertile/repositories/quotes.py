from collections.abc import Collection, Iterable, Sequence
from datetime import date, datetime
from typing import NamedTuple, TypeVar

from sqlalchemy import ColumnElement, select, text
from sqlalchemy.orm import Session

from tickertile.models.quotes import QuoteRow
from tickertile.repositories.bulk import is_any_of, upsert_rows

# Fewer closes than this, such as one implied previous close, say nothing about a 52-week range.
MIN_RANGE_CLOSE_COUNT = 20


class LatestQuote(NamedTuple):
    """The columns of `quotes` that a source supplies."""

    symbol: str
    price: float
    previous_close: float | None
    volume: float | None
    as_of: datetime
    trading_date: date
    reported_change_pcts: list[float | None] | None


class StoredQuote(NamedTuple):
    """The columns of `quotes` that responses are built from."""

    symbol: str
    price: float
    previous_close: float | None
    volume: float | None
    as_of: datetime
    trading_date: date
    reported_change_pcts: list[float | None] | None
    baselines: list[float | None] | None
    highest_close: float | None
    lowest_close: float | None


Record = TypeVar("Record", LatestQuote, StoredQuote)


def load_latest_quotes(session: Session, symbols: Iterable[str]) -> dict[str, LatestQuote]:
    return _load_quotes(session, LatestQuote, is_any_of(QuoteRow.symbol, symbols))


def load_stored_quotes(session: Session, symbols: Iterable[str]) -> dict[str, StoredQuote]:
    return _load_quotes(session, StoredQuote, is_any_of(QuoteRow.symbol, symbols))


def load_changed_quotes(session: Session, after_version: int) -> dict[str, StoredQuote]:
    return _load_quotes(session, StoredQuote, QuoteRow.data_version > after_version)


def save_quotes(session: Session, quotes: Iterable[LatestQuote], data_version: int) -> None:
    rows = ((*quote, data_version) for quote in quotes)
    upsert_rows(session, QuoteRow, (*LatestQuote._fields, "data_version"), rows)


_UPDATE_BASELINES = text("""
    UPDATE quotes SET
        data_version = :data_version,
        baselines = ARRAY(
            SELECT (
                SELECT price FROM daily_closes
                WHERE symbol = quotes.symbol
                    AND trading_date BETWEEN frame.first_date AND frame.last_date
                ORDER BY trading_date DESC LIMIT 1
            )
            FROM unnest(CAST(:first_dates AS date[]), CAST(:last_dates AS date[]))
                WITH ORDINALITY AS frame (first_date, last_date, position)
            ORDER BY frame.position
        ),
        (highest_close, lowest_close) = (
            SELECT max(price), min(price) FROM daily_closes
            WHERE symbol = quotes.symbol
                AND trading_date BETWEEN quotes.trading_date - 364 AND quotes.trading_date
            HAVING count(*) >= :min_close_count
        )
    WHERE symbol = ANY(:symbols)
""")


def update_baselines(
    session: Session,
    symbols: Collection[str],
    date_ranges: Sequence[tuple[date, date]],
    data_version: int,
) -> None:
    """Store the last close within each of `date_ranges`, and the range of 52 weeks of closes."""
    parameters = {
        "symbols": list(symbols),
        "first_dates": [first_date for first_date, _ in date_ranges],
        "last_dates": [last_date for _, last_date in date_ranges],
        "min_close_count": MIN_RANGE_CLOSE_COUNT,
        "data_version": data_version,
    }
    session.execute(_UPDATE_BASELINES, parameters)


def _load_quotes(
    session: Session, record_type: type[Record], condition: ColumnElement[bool]
) -> dict[str, Record]:
    columns = (QuoteRow.__table__.c[name] for name in record_type._fields)
    rows = session.execute(select(*columns).where(condition)).all()
    return {row[0]: record_type._make(row) for row in rows}
