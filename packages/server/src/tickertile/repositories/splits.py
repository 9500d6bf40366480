from datetime import date, datetime

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from tickertile.models.quotes import DailyCloseRow, QuoteRow
from tickertile.models.securities import SecurityRow, SplitRow
from tickertile.repositories.securities import PER_SHARE_COLUMNS


def load_split_ratios(session: Session) -> dict[str, dict[date, float]]:
    """Return the ratios of the applied splits, by symbol and ex-date."""
    statement = select(SplitRow.symbol, SplitRow.ex_date, SplitRow.ratio)
    ratios: dict[str, dict[date, float]] = {}
    for symbol, ex_date, ratio in session.execute(statement):
        ratios.setdefault(symbol, {})[ex_date] = ratio
    return ratios


def apply_split(
    session: Session, symbol: str, ex_date: date, ratio: float, starts_at: datetime
) -> bool:
    """Record a split and adjust the values that predate it. Return whether the quote did.

    `starts_at` is the start of `ex_date` at the exchange.
    """
    session.execute(insert(SplitRow).values(symbol=symbol, ex_date=ex_date, ratio=ratio))
    session.execute(
        update(DailyCloseRow)
        .where(DailyCloseRow.symbol == symbol, DailyCloseRow.adjusted_through < ex_date)
        .values(price=DailyCloseRow.price / ratio)
    )
    update_security = update(SecurityRow).where(SecurityRow.symbol == symbol)
    session.execute(
        update_security.where(SecurityRow.market_cap_as_of < starts_at).values(
            market_cap_price=SecurityRow.market_cap_price / ratio
        )
    )
    per_share_values = {name: SecurityRow.__table__.c[name] / ratio for name in PER_SHARE_COLUMNS}
    session.execute(
        update_security.where(SecurityRow.fundamentals_as_of < starts_at).values(
            avg_volume30=SecurityRow.avg_volume30 * ratio, **per_share_values
        )
    )
    adjusted_symbol = session.scalar(
        update(QuoteRow)
        .where(QuoteRow.symbol == symbol, QuoteRow.as_of < starts_at)
        .values(
            price=QuoteRow.price / ratio,
            previous_close=QuoteRow.previous_close / ratio,
            volume=QuoteRow.volume * ratio,
        )
        .returning(QuoteRow.symbol)
    )
    return adjusted_symbol is not None
