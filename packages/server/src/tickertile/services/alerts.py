"""An install's own price alerts."""

from datetime import datetime
from math import prod
from uuid import UUID

from sqlalchemy.orm import Session

from tickertile.domain.alerts import AlertDirection, AlertState
from tickertile.domain.exchanges import get_exchange
from tickertile.domain.price_changes import PriceChange
from tickertile.errors import ConflictError, InvalidInputError
from tickertile.models.alerts import AlertRow
from tickertile.models.devices import DeviceRow
from tickertile.models.securities import SecurityRow
from tickertile.repositories import alerts
from tickertile.schemas.alerts import PriceAlert, PriceAlertInput
from tickertile.services.alert_check import check_alerts
from tickertile.services.devices import begin_write, is_entitled

MAX_ALERTS_PER_INSTALL = 100


class AlertLimitError(ConflictError):
    code = "alert_limit_reached"


class UnknownSymbolError(InvalidInputError):
    code = "unknown_symbol"


def list_alerts(session: Session, install_id: UUID, now: datetime) -> list[PriceAlert]:
    device = session.get(DeviceRow, install_id)
    if device is None:
        return []
    rows = alerts.list_alerts(session, install_id)
    return [_to_schema(alert, currency, is_entitled(device, now)) for alert, currency in rows]


def save_alert(
    session: Session, install_id: UUID, alert_id: UUID, body: PriceAlertInput, now: datetime
) -> PriceAlert:
    """Create, edit or re-arm an alert. A repeated or outdated request returns the stored one."""
    device = begin_write(session, install_id, now)
    security = session.get(SecurityRow, body.symbol)
    if security is None:
        raise UnknownSymbolError(f"No security has the symbol {body.symbol!r}")
    # With the quote locked, a concurrent ingestion either precedes this read or sees the alert.
    quote = alerts.lock_quote(session, body.symbol)
    alert = alerts.lock_alert(session, install_id, alert_id)

    if alert is None:
        if alerts.count_alerts(session, install_id) >= MAX_ALERTS_PER_INSTALL:
            raise AlertLimitError(f"An install may hold {MAX_ALERTS_PER_INSTALL} alerts")
        alert = AlertRow(install_id=install_id, id=alert_id, created_at=now)
    elif not _is_new_edit(body, alert):
        return _to_schema(alert, security.currency, is_entitled(device, now))

    split_factor = _get_split_factor(session, body)
    alert.symbol, alert.direction, alert.revision = body.symbol, body.direction, body.revision
    alert.submitted_target, alert.target = body.target, body.target / split_factor
    alert.saved_at, alert.triggered_at, alert.triggered_price = now, None, None
    session.add(alert)
    session.flush()

    if quote and body.reference_quote:
        seen_price = body.reference_quote.price / split_factor
        missed_change = PriceChange(body.symbol, seen_price, quote.price, quote.as_of)
        check_alerts(session, [missed_change], now, alert_key=(install_id, alert_id))
        session.refresh(alert)
    return _to_schema(alert, security.currency, is_entitled(device, now))


def delete_alert(session: Session, install_id: UUID, alert_id: UUID, now: datetime) -> None:
    begin_write(session, install_id, now)
    alerts.delete_alert(session, install_id, alert_id)


def _is_new_edit(body: PriceAlertInput, alert: AlertRow) -> bool:
    if body.revision != alert.revision:
        return body.revision > alert.revision
    has_same_target = body.target in (alert.submitted_target, alert.target)
    return not has_same_target or (body.symbol, body.direction) != (alert.symbol, alert.direction)


def _get_split_factor(session: Session, body: PriceAlertInput) -> float:
    """Return the combined ratio of the splits since the user saw the reference price."""
    if body.reference_quote is None:
        return 1
    seen_on = get_exchange(body.symbol).get_local_date(body.reference_quote.seen_at)
    return prod(alerts.list_split_ratios(session, body.symbol, after=seen_on))


def _to_schema(alert: AlertRow, currency: str | None, is_install_entitled: bool) -> PriceAlert:
    armed_state = AlertState.ACTIVE if is_install_entitled else AlertState.DISABLED
    return PriceAlert(
        id=alert.id,
        symbol=alert.symbol,
        direction=AlertDirection(alert.direction),
        target=alert.target,
        currency=currency or get_exchange(alert.symbol).currency,
        state=AlertState.TRIGGERED if alert.triggered_at else armed_state,
        revision=alert.revision,
        created_at=alert.created_at,
        triggered_at=alert.triggered_at,
        triggered_price=alert.triggered_price,
    )
