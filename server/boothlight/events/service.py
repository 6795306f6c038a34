from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.core.column_values import to_column_values
from boothlight.core.errors import NotFoundError
from boothlight.events.models import Event
from boothlight.events.schemas import EventUpdate


def normalize_event(event: Event) -> None:
    """Restore the rules between fields, which edits from two devices can break."""
    if event.status in ("draft", "scheduled"):
        event.status = "scheduled" if event.date else "draft"
    if event.default_mode not in event.modes:
        event.modes = [event.default_mode, *dict.fromkeys(event.modes)]
    authorized_ids = {*(event.authorized_operator_ids or []), *event.operator_ids}
    event.authorized_operator_ids = sorted(authorized_ids)


def build_event(account_id: UUID, fields: EventUpdate) -> Event:
    event = Event(id=uuid4(), account_id=account_id, **to_column_values(fields))
    normalize_event(event)
    return event


def get_event(session: Session, account_id: UUID, event_id: UUID) -> Event:
    event = session.scalar(Event.select_active(account_id).where(Event.id == event_id))
    if event is None:
        raise NotFoundError(f"event_id={event_id} does not exist.")
    return event


def build_assignment_filter(caller: Caller) -> ColumnElement[bool]:
    return Event.operator_ids.contains([str(caller.user_id)])


def select_assigned_event_ids(caller: Caller) -> Select[UUID]:
    query = select(Event.id).where(Event.account_id == caller.account_id)
    return query.where(build_assignment_filter(caller))


def can_record_for_event(session: Session, caller: Caller, event_id: UUID) -> bool:
    event = session.get_one(Event, event_id)
    return caller.role == "owner" or str(caller.user_id) in event.authorized_operator_ids
