from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.booths.models import BoothStatus
from boothlight.events.schemas import EventUpdate, OpeningHours
from boothlight.events.service import build_event


def seed_records(session: Session, account: Account) -> None:
    """Add a drop-off that was set up the day before its event."""
    now = datetime.now(ZoneInfo(account.time_zone))
    fields = EventUpdate(
        name="Alder Street Market",
        venue="Alder Street Arcade",
        date=now.date() + timedelta(days=1),
        last_date=now.date() + timedelta(days=3),
        opening_hours=OpeningHours(opens_at="10:00", closes_at="21:00"),
        drop_off_lock=True,
        design_id="builtin:confetti-pop:strip-3",
        accent_color="#D6286B",
    )
    event = build_event(account.id, fields)
    session.add(event)
    session.flush()
    session.add(
        BoothStatus(
            account_id=account.id,
            event_id=event.id,
            device_id=uuid4(),
            device_label="iPad Air",
            # No device reports for it, and a future time keeps it from going silent.
            last_seen_at=now + timedelta(days=3),
            activity="outside_hours",
            battery_percent=100,
            is_charging=True,
            free_bytes=38_400_000_000,
            printer_state="ready",
            sheets_left=400,
            unsent_count=0,
        )
    )
