from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.events.schemas import EventUpdate
from boothlight.events.service import build_event

# Days from today, or None for a draft, and the event's fields.
EVENTS: list[tuple[int | None, dict[str, Any]]] = [
    (
        0,
        {
            "name": "Ava & Noah",
            "venue": "The Glasshouse",
            "design_id": "builtin:eucalyptus:strip-3",
            "accent_color": "#55704F",
            "notes": "Load in by the garden gate at 4 pm. Ask for Jordan, the planner.",
        },
    ),
    (
        7,
        {
            "name": "Mia’s 30th birthday",
            "printed_title": "Mia is 30",
            "venue": "Rooftop at Alder",
            "design_id": "builtin:confetti-pop:strip-4",
            "accent_color": "#D6286B",
        },
    ),
    (
        21,
        {
            "name": "Priya & Sam",
            "venue": "Cedar Barn",
            "print_size": "4x6",
            "design_id": "builtin:eucalyptus:landscape-1",
            "accent_color": "#55704F",
        },
    ),
    (
        None,
        {
            "name": "Harbor Lights Fundraiser",
            "print_size": "4x6",
            "design_id": "builtin:deco-gold:portrait-1",
            "accent_color": "#D9B861",
        },
    ),
    (
        -14,
        {
            "name": "Winter Gala",
            "venue": "Harbor Hall",
            "status": "ended",
            "design_id": "builtin:deco-gold:strip-3",
            "accent_color": "#D9B861",
        },
    ),
    (
        -48,
        {
            "name": "Leo turns 10",
            "venue": "Maple Park Pavilion",
            "status": "ended",
            "print_size": "4x6",
            "design_id": "builtin:confetti-pop:landscape-3",
            "accent_color": "#D6286B",
        },
    ),
]


def seed_records(session: Session, account: Account) -> None:
    today = datetime.now(ZoneInfo(account.time_zone)).date()
    for day_offset, fields in EVENTS:
        date = None if day_offset is None else today + timedelta(days=day_offset)
        session.add(build_event(account.id, EventUpdate(date=date, **fields)))
