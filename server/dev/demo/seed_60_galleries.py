from datetime import UTC, datetime, time, timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.core.tokens import generate_token
from boothlight.events.models import Event
from boothlight.galleries.queries import list_published
from boothlight.recaps.models import Recap

HIDDEN_CAPTURE_INDEX = 4


def seed_records(session: Session, account: Account) -> None:
    for event in session.scalars(Event.select_active(account.id)).all():
        event.virtual_enabled = event.status == "scheduled"
        if event.status != "ended" or event.date is None:
            continue
        for capture in list_published(session, event.id, HIDDEN_CAPTURE_INDEX + 1)[-1:]:
            capture.approved = False
        event.client_email = event.client_email or "planner@client.example"
        recap = Recap(
            account_id=account.id,
            event_id=event.id,
            token=generate_token(),
            recipient=event.client_email,
            sent_at=datetime.combine(event.date + timedelta(days=1), time(18), UTC),
        )
        session.add(recap)
