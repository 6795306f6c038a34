"""Detects a restored backup: the device's checkpoint is then ahead of the stored one.

The account's clock cannot show a restore, because any later write moves it past every cursor.
A checkpoint advances only with the requests of its own device.
"""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from boothlight.auth.models import Device
from boothlight.core.caller import Caller
from boothlight.sync.models import SyncCheckpoint


def load_checkpoint(session: Session, caller: Caller) -> int:
    query = (
        select(SyncCheckpoint.stamp)
        .join(Device, Device.installation_id == SyncCheckpoint.installation_id)
        .where(Device.id == caller.device_id, SyncCheckpoint.user_id == caller.user_id)
    )
    return session.scalar(query) or 0


def advance_checkpoint(session: Session, caller: Caller, stamp: int) -> None:
    """Commit it before the reply that delivers changes up to `stamp`."""
    installation_id = select(Device.installation_id).where(Device.id == caller.device_id)
    statement = insert(SyncCheckpoint).values(
        user_id=caller.user_id, installation_id=installation_id.scalar_subquery(), stamp=stamp
    )
    session.execute(
        statement.on_conflict_do_update(
            constraint="pk_sync_checkpoints",
            set_={"stamp": func.greatest(SyncCheckpoint.stamp, stamp)},
        )
    )
