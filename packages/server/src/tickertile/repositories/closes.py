from collections.abc import Iterable
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from tickertile.models.quotes import DailyCloseRow
from tickertile.models.securities import SecurityRow
from tickertile.repositories.bulk import is_any_of, upsert_rows

# Symbol, trading date, adjusted-through date and price.
CloseRecord = tuple[str, date, date, float]
_COLUMNS = ("symbol", "trading_date", "adjusted_through", "price")
_IS_CHANGED = "excluded.price <> stored.price"
_IS_NOT_OLDER = "excluded.adjusted_through >= stored.adjusted_through"


def save_closes(session: Session, closes: Iterable[CloseRecord], *, keeps_newer: bool) -> int:
    """Return the number of closes added or changed.

    With `keeps_newer`, a stored close stays if its source knew of later splits.
    """
    condition = f"{_IS_CHANGED} AND {_IS_NOT_OLDER}" if keeps_newer else _IS_CHANGED
    return upsert_rows(session, DailyCloseRow, _COLUMNS, closes, overwrite_if=condition)


def add_missing_closes(session: Session, closes: Iterable[CloseRecord]) -> None:
    upsert_rows(session, DailyCloseRow, _COLUMNS, closes, overwrite_if=None)


def load_closes(
    session: Session, symbols: Iterable[str], since: date
) -> dict[str, tuple[list[date], list[float]]]:
    """Return each symbol's dates and prices from `since` on, in date order."""
    order = DailyCloseRow.trading_date
    statement = (
        select(
            DailyCloseRow.symbol,
            func.array_agg(aggregate_order_by(DailyCloseRow.trading_date, order)),
            func.array_agg(aggregate_order_by(DailyCloseRow.price, order)),
        )
        .where(is_any_of(DailyCloseRow.symbol, symbols), DailyCloseRow.trading_date >= since)
        .group_by(DailyCloseRow.symbol)
    )
    return {
        symbol: (list(dates), list(prices)) for symbol, dates, prices in session.execute(statement)
    }


def list_real_closes(session: Session, symbol: str, since: date) -> list[tuple[date, float]]:
    """Return the closes from `since` on in date order, or none if they are simulated."""
    statement = (
        select(DailyCloseRow.trading_date, DailyCloseRow.price)
        .join(SecurityRow, SecurityRow.symbol == DailyCloseRow.symbol)
        .where(
            DailyCloseRow.symbol == symbol,
            DailyCloseRow.trading_date >= since,
            SecurityRow.is_simulated.is_(False),
        )
        .order_by(DailyCloseRow.trading_date)
    )
    return [(row.trading_date, row.price) for row in session.execute(statement)]
