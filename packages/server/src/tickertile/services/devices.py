"""Registration of installs, their write rate limit and their retention."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickertile.errors import NotFoundError, RateLimitedError
from tickertile.models.devices import DeviceRow
from tickertile.repositories import devices
from tickertile.schemas.devices import DeviceRegistration

MAX_WRITES_PER_MINUTE = 240
INACTIVE_DEVICE_RETENTION = timedelta(days=90)


class DeviceNotRegisteredError(NotFoundError):
    code = "device_not_registered"


def register_device(session: Session, registration: DeviceRegistration, now: datetime) -> None:
    values = registration.model_dump(by_alias=False, exclude={"install_id"})
    if registration.platform is None:
        values["push_token"] = None  # The gateway cannot route a token without its platform.
    device = devices.save_device(session, registration.install_id, values, _get_minute(now))
    _check_write_rate(device, now)


def begin_write(session: Session, install_id: UUID, now: datetime) -> DeviceRow:
    """Lock a registered install for the transaction, and count the write against its limit."""
    device = devices.count_write(session, install_id, _get_minute(now))
    if device is None:
        raise DeviceNotRegisteredError("X-Install-Id is not registered; call POST /devices first")
    _check_write_rate(device, now)
    return device


def remove_inactive_devices(session: Session, now: datetime) -> None:
    """The app registers at each launch, so an install that returns loses nothing."""
    devices.delete_inactive_devices(session, before=now - INACTIVE_DEVICE_RETENTION)


def is_entitled(device: DeviceRow, now: datetime) -> bool:
    return device.entitlement_expires_at is not None and device.entitlement_expires_at > now


def _get_minute(now: datetime) -> datetime:
    return now.replace(second=0, microsecond=0)


def _check_write_rate(device: DeviceRow, now: datetime) -> None:
    if device.write_count > MAX_WRITES_PER_MINUTE:
        raise RateLimitedError(
            f"An install may make {MAX_WRITES_PER_MINUTE} writes per minute",
            headers={"Retry-After": str(60 - now.second)},
        )
