from collections.abc import Collection, Iterable
from dataclasses import dataclass, fields
from datetime import datetime
from operator import attrgetter

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tickertile.models.quotes import DailyCloseRow, QuoteRow
from tickertile.models.securities import SecurityRow, SplitRow
from tickertile.models.tasks import CloseSyncRow
from tickertile.repositories.bulk import is_any_of, upsert_rows

PROFILE_COLUMNS = (
    "name",
    "short_name",
    "local_name",
    "exchange",
    "sector",
    "industry",
    "currency",
    "issuer_id",
)
PER_SHARE_COLUMNS = (
    "eps_ttm",
    "eps_ntm",
    "sales_per_share",
    "book_value_per_share",
    "dividend_per_share",
    "high52",
    "low52",
)
FUNDAMENTAL_COLUMNS = (*PER_SHARE_COLUMNS, "beta", "avg_volume30")
MARKET_CAP_COLUMNS = ("market_cap", "market_cap_price")


@dataclass(frozen=True, slots=True)
class StoredListing:
    """A row of `securities`, without the cost of an ORM instance."""

    symbol: str
    is_simulated: bool | None
    name: str | None
    short_name: str | None
    local_name: str | None
    exchange: str | None
    sector: str | None
    industry: str | None
    currency: str | None
    issuer_id: str | None
    profile_as_of: datetime | None
    market_cap: float | None
    market_cap_price: float | None
    market_cap_as_of: datetime | None
    eps_ttm: float | None
    eps_ntm: float | None
    sales_per_share: float | None
    book_value_per_share: float | None
    dividend_per_share: float | None
    beta: float | None
    high52: float | None
    low52: float | None
    avg_volume30: float | None
    fundamentals_as_of: datetime | None


_COLUMNS = [field.name for field in fields(StoredListing)]


def load_listings(
    session: Session, symbols: Iterable[str] | None = None
) -> dict[str, StoredListing]:
    """Return the listings of `symbols`, or of all securities."""
    statement = select(*(SecurityRow.__table__.c[name] for name in _COLUMNS))
    if symbols is not None:
        statement = statement.where(is_any_of(SecurityRow.symbol, symbols))
    return {row[0]: StoredListing(*row) for row in session.execute(statement).all()}


def save_listings(session: Session, listings: Iterable[StoredListing]) -> None:
    upsert_rows(session, SecurityRow, _COLUMNS, map(attrgetter(*_COLUMNS), listings))


def create_securities(session: Session, symbols: Iterable[str]) -> None:
    upsert_rows(session, SecurityRow, ["symbol"], zip(symbols), overwrite_if=None)


def load_origins(session: Session, symbols: Iterable[str]) -> dict[str, bool | None]:
    """Return `is_simulated` for each of `symbols` that is stored."""
    statement = select(SecurityRow.symbol, SecurityRow.is_simulated)
    rows = session.execute(statement.where(is_any_of(SecurityRow.symbol, symbols))).all()
    return {symbol: is_simulated for symbol, is_simulated in rows}  # noqa: C416


def reset_securities(session: Session, symbols: Collection[str], is_simulated: bool) -> None:
    """Delete all numbers of `symbols`, and record where their next numbers come from."""
    for model in (QuoteRow, DailyCloseRow, SplitRow, CloseSyncRow):
        session.execute(delete(model).where(is_any_of(model.symbol, symbols)))
    timestamps = ("profile_as_of", "market_cap_as_of", "fundamentals_as_of")
    nulls = dict.fromkeys((*MARKET_CAP_COLUMNS, *FUNDAMENTAL_COLUMNS, *timestamps))
    session.execute(
        update(SecurityRow)
        .where(is_any_of(SecurityRow.symbol, symbols))
        .values({**nulls, "is_simulated": is_simulated})
    )


def list_symbols_without_market_cap(session: Session, symbols: Iterable[str]) -> list[str]:
    statement = select(SecurityRow.symbol).where(
        is_any_of(SecurityRow.symbol, symbols), SecurityRow.market_cap.is_(None)
    )
    return sorted(session.scalars(statement))
