from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from tickertile.routes.dependencies import NowDependency, SessionDependency
from tickertile.routes.install_id import InstallIdHeader
from tickertile.schemas.notifications import Notification
from tickertile.services import notifications

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    install_id: InstallIdHeader, session: SessionDependency, now: NowDependency, response: Response
) -> list[Notification]:
    """List the caller's 100 oldest notifications that no gateway has delivered."""
    response.headers["Cache-Control"] = "no-store"
    return notifications.list_notifications(session, install_id, now)


@router.delete("/notifications/{id}", status_code=HTTPStatus.NO_CONTENT)
def acknowledge_notification(
    id: UUID, install_id: InstallIdHeader, session: SessionDependency
) -> None:
    """Remove a shown notification. It succeeds also when the caller has no such notification."""
    notifications.acknowledge_notification(session, install_id, id)
