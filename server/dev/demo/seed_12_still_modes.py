from sqlalchemy import select
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.events.models import CaptureMode, Event

ADDED_MODES: dict[str, list[CaptureMode]] = {
    "Ava & Noah": ["gif", "mask", "ar", "glam"],
    "Mia’s 30th birthday": ["gif", "mask", "ar", "greenscreen"],
    "Priya & Sam": ["multi", "group", "glam"],
}


def seed_records(session: Session, account: Account) -> None:
    for event in session.scalars(select(Event).where(Event.account_id == account.id)):
        event.modes = [*event.modes, *ADDED_MODES.get(event.name, [])]
