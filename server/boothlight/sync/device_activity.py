from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.auth.models import Device
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_and_refresh
from boothlight.core.clock import get_current_time

# Each write is a change that other devices pull, so it is not repeated on every pull.
LAST_SYNC_RESOLUTION = timedelta(minutes=1)


def record_device_sync(session: Session, caller: Caller) -> None:
    now = get_current_time()
    device = session.get_one(Device, caller.device_id)
    if device.last_sync_at is None or now - device.last_sync_at > LAST_SYNC_RESOLUTION:
        lock_and_refresh(session, device)
        device.last_sync_at = now
