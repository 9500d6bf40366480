from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Row, delete, func, select, update
from sqlalchemy.orm import Session

from tickertile.models.alerts import AlertRow
from tickertile.models.quotes import QuoteRow
from tickertile.models.securities import SecurityRow, SplitRow


def list_alerts(session: Session, install_id: UUID) -> Sequence[Row[AlertRow, str | None]]:
    """Return an install's alerts, newest first, each with the stored currency of its security."""
    statement = (
        select(AlertRow, SecurityRow.currency)
        .outerjoin(SecurityRow, SecurityRow.symbol == AlertRow.symbol)
        .where(AlertRow.install_id == install_id)
        .order_by(AlertRow.created_at.desc(), AlertRow.id)
    )
    return session.execute(statement).all()


def count_alerts(session: Session, install_id: UUID) -> int:
    return session.scalars(select(func.count()).where(AlertRow.install_id == install_id)).one()


def lock_alert(session: Session, install_id: UUID, alert_id: UUID) -> AlertRow | None:
    return session.get(AlertRow, (install_id, alert_id), with_for_update=True)


def lock_quote(session: Session, symbol: str) -> QuoteRow | None:
    """Return the latest quote, and keep ingestion from replacing it until the transaction ends."""
    return session.get(QuoteRow, symbol, with_for_update={"read": True})


def delete_alert(session: Session, install_id: UUID, alert_id: UUID) -> None:
    session.execute(
        delete(AlertRow).where(AlertRow.install_id == install_id, AlertRow.id == alert_id)
    )


def divide_targets(session: Session, symbol: str, ratio: float, saved_until: datetime) -> None:
    session.execute(
        update(AlertRow)
        .where(AlertRow.symbol == symbol, AlertRow.saved_at <= saved_until)
        .values(target=AlertRow.target / ratio, triggered_price=AlertRow.triggered_price / ratio)
    )


def list_split_ratios(session: Session, symbol: str, after: date) -> Sequence[float]:
    statement = select(SplitRow.ratio).where(SplitRow.symbol == symbol, SplitRow.ex_date > after)
    return session.scalars(statement).all()
