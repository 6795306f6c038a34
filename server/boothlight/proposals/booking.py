from sqlalchemy.orm import Session

from boothlight.core.clock import get_current_time
from boothlight.events.schemas import EventUpdate
from boothlight.events.service import build_event
from boothlight.proposals.models import Proposal
from boothlight.proposals.notifications import queue_booking_notice


def build_event_notes(proposal: Proposal) -> str:
    """Operators read an event's notes, so these contain no price and no address."""
    item_lines = [
        f"{item.qty} × {item.name}" for item in proposal.line_items if item.kind == "item"
    ]
    return "\n".join([f"Client: {proposal.client_name}", "", "Booked:", *item_lines])


def book_event(session: Session, proposal: Proposal) -> None:
    """Create the proposal's event unless it was already created. Needs the account lock."""
    if proposal.booked_event_id:
        return
    fields = EventUpdate(
        name=proposal.event_name or proposal.client_name,
        date=proposal.event_date,
        venue=proposal.venue,
        client_email=proposal.client_email,
        notes=build_event_notes(proposal),
    )
    event = build_event(proposal.account_id, fields)
    session.add(event)
    proposal.booked_event_id = event.id
    proposal.booked_at = get_current_time()
    queue_booking_notice(session, proposal)
