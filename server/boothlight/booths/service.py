from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from boothlight.accounts.queries import select_public
from boothlight.auth.models import Device
from boothlight.booths.alerts import SILENCE_LIMIT, update_alerts
from boothlight.booths.models import BoothStatus
from boothlight.booths.schemas import BoothReport
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account, lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.errors import ForbiddenError, NotFoundError
from boothlight.events.service import can_record_for_event, get_event

RETENTION_PERIOD = timedelta(days=3)


def create_status(session: Session, caller: Caller, booth_id: UUID, event_id: UUID) -> BoothStatus:
    """A device runs one booth at a time, so this removes its earlier statuses."""
    earlier_statuses = BoothStatus.select_active(caller.account_id)
    for status in session.scalars(earlier_statuses.filter_by(device_id=caller.device_id)):
        status.mark_deleted()
    return BoothStatus(
        id=booth_id,
        account_id=caller.account_id,
        event_id=event_id,
        device_id=caller.device_id,
        device_label=session.get_one(Device, caller.device_id).label,
        active_alerts=[],
    )


def store_report(
    session: Session, caller: Caller, booth_id: UUID, report: BoothReport
) -> BoothStatus:
    lock_account(session, caller.account_id)
    event = get_event(session, caller.account_id, report.event_id)
    if not can_record_for_event(session, caller, event.id):
        raise ForbiddenError(f"eventId={report.event_id} is not assigned to the caller.")
    status = session.get(BoothStatus, booth_id) or create_status(
        session, caller, booth_id, report.event_id
    )
    if status.event_id != report.event_id:
        raise NotFoundError(f"eventId={report.event_id} has no booth_id={booth_id}.")

    # A status that was removed for its silence returns. One that the exit deleted does not.
    if status.deleted_at and status.deleted_at - status.last_seen_at > RETENTION_PERIOD:
        status.deleted_at = None
    for name, value in report:
        setattr(status, name, value)
    status.last_seen_at = status.updated_at = get_current_time()
    session.add(status)
    update_alerts(session, status)
    session.flush()
    return status


def select_silent_booths() -> Select[BoothStatus]:
    silent_since = get_current_time() - SILENCE_LIMIT
    return select_public(BoothStatus).where(BoothStatus.last_seen_at < silent_since)


def check_silent_booth(session: Session, booth_id: UUID) -> None:
    status = session.get_one(BoothStatus, booth_id)
    lock_and_refresh(session, status)
    update_alerts(session, status)
    if get_current_time() - status.last_seen_at > RETENTION_PERIOD:
        status.mark_deleted()
