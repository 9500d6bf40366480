from http import HTTPStatus

from fastapi import APIRouter

from tickertile.routes.dependencies import NowDependency, SessionDependency
from tickertile.schemas.devices import DeviceRegistration
from tickertile.services import devices

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=HTTPStatus.NO_CONTENT)
def register_device(
    body: DeviceRegistration, session: SessionDependency, now: NowDependency
) -> None:
    devices.register_device(session, body, now)
