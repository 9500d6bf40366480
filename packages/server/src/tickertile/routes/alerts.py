from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from tickertile.routes.dependencies import NowDependency, SessionDependency
from tickertile.routes.install_id import InstallIdHeader
from tickertile.schemas.alerts import PriceAlert, PriceAlertInput
from tickertile.services import alerts

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(
    install_id: InstallIdHeader, session: SessionDependency, now: NowDependency, response: Response
) -> list[PriceAlert]:
    response.headers["Cache-Control"] = "no-store"
    return alerts.list_alerts(session, install_id, now)


@router.put("/alerts/{id}")
def save_alert(
    id: UUID,
    body: PriceAlertInput,
    install_id: InstallIdHeader,
    session: SessionDependency,
    now: NowDependency,
) -> PriceAlert:
    """Create, edit or re-arm an alert. A repeated request returns the stored alert unchanged."""
    return alerts.save_alert(session, install_id, id, body, now)


@router.delete("/alerts/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_alert(
    id: UUID, install_id: InstallIdHeader, session: SessionDependency, now: NowDependency
) -> None:
    """Delete an alert. It succeeds also when the caller has no such alert."""
    alerts.delete_alert(session, install_id, id, now)
