from collections.abc import Iterable, Mapping
from datetime import datetime

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickertile.domain.markets import MarketId
from tickertile.models.markets import ExchangeRateRow, MarketRow
from tickertile.repositories.bulk import is_any_of


def find_market(session: Session, market_id: MarketId) -> MarketRow | None:
    return session.get(MarketRow, market_id, populate_existing=True)


def save_members(
    session: Session,
    market_id: MarketId,
    symbols: Iterable[str],
    as_of: datetime,
    is_simulated: bool,
) -> None:
    values = {"symbols": sorted(symbols), "members_as_of": as_of, "is_simulated": is_simulated}
    statement = insert(MarketRow).values(id=market_id, **values)
    session.execute(statement.on_conflict_do_update(index_elements=[MarketRow.id], set_=values))


def load_members(session: Session) -> dict[MarketId, list[str]]:
    rows = session.execute(select(MarketRow.id, MarketRow.symbols))
    return {MarketId(row.id): row.symbols for row in rows}


def confirm_markets(
    session: Session, market_ids: Iterable[MarketId], as_of: datetime, is_simulated: bool
) -> None:
    """Advance `confirmed_at` of the markets whose members have the same kind of source."""
    session.execute(
        update(MarketRow)
        .where(is_any_of(MarketRow.id, market_ids), MarketRow.is_simulated == is_simulated)
        .values(confirmed_at=func.greatest(MarketRow.confirmed_at, as_of))
    )


def clear_confirmation(session: Session, market_id: MarketId) -> None:
    session.execute(update(MarketRow).where(MarketRow.id == market_id).values(confirmed_at=None))


def load_confirmation_times(session: Session) -> dict[MarketId, datetime | None]:
    rows = session.execute(select(MarketRow.id, MarketRow.confirmed_at))
    return {MarketId(row.id): row.confirmed_at for row in rows}


def save_exchange_rates(
    session: Session, units_per_usd: Mapping[str, float], as_of: datetime, is_simulated: bool
) -> int:
    """Store the rates and return how many were stored. Real beats simulated, then newer wins."""
    statement = insert(ExchangeRateRow).values(
        [
            {"currency": code, "units_per_usd": rate, "as_of": as_of, "is_simulated": is_simulated}
            for code, rate in units_per_usd.items()
        ]
    )
    incoming = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=[ExchangeRateRow.currency],
        set_={name: incoming[name] for name in ("units_per_usd", "as_of", "is_simulated")},
        where=tuple_(~incoming.is_simulated, incoming.as_of)
        >= tuple_(~ExchangeRateRow.is_simulated, ExchangeRateRow.as_of),
    )
    return len(session.scalars(upsert.returning(ExchangeRateRow.currency)).all())


def load_exchange_rates(session: Session, *, includes_simulated: bool = True) -> dict[str, float]:
    statement = select(ExchangeRateRow.currency, ExchangeRateRow.units_per_usd)
    if not includes_simulated:
        statement = statement.where(~ExchangeRateRow.is_simulated)
    return {row.currency: row.units_per_usd for row in session.execute(statement)}
