"""Ends each scheduled or live event at midnight in its account's time zone."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from celery import shared_task
from sqlalchemy import func

from boothlight.accounts.models import Account
from boothlight.accounts.queries import select_public
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.events.models import Event

PERIODIC_TASKS = {"events.end_past_events": 60}
ACTIVE_STATUSES = ("scheduled", "live")


def get_status_written_at(event: Event) -> datetime:
    if "status" not in event.field_updated_at:
        return event.created_at
    microseconds = event.field_updated_at["status"][0]
    return datetime.fromtimestamp(microseconds / 1_000_000, UTC)


def should_end_event(event: Event, time_zone: str, now: datetime) -> bool:
    """An event that was started or scheduled after its last date lasts until that day ends."""
    zone = ZoneInfo(time_zone)
    status_date = get_status_written_at(event).astimezone(zone).date()
    last_date = max(filter(None, [event.date, event.last_date, status_date]))
    return event.status in ACTIVE_STATUSES and now.astimezone(zone).date() > last_date


@shared_task(name="events.end_past_events")
def end_past_events() -> None:
    now = get_current_time()
    # No zone is a whole day ahead of UTC, so a date after UTC's has not ended anywhere.
    is_future = func.greatest(Event.date, Event.last_date) > now.date()
    query = select_public(Event).where(Event.status.in_(ACTIVE_STATUSES), is_future.is_not(True))
    with open_transaction() as session:
        candidates = session.execute(query.add_columns(Account.time_zone)).all()

    for candidate, time_zone in candidates:
        if not should_end_event(candidate, time_zone, now):
            continue
        with open_transaction() as session:
            lock_account(session, candidate.account_id)
            event = session.get_one(Event, candidate.id)
            # A device may have moved or restarted the event since the unlocked query.
            if should_end_event(event, time_zone, now):
                event.status = "ended"
