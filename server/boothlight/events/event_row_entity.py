from collections.abc import Mapping
from typing import ClassVar, TypeVar

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.sync_entity import SyncEntity
from boothlight.events.models import Event, EventRow
from boothlight.events.service import can_record_for_event, select_assigned_event_ids

EventRowT = TypeVar("EventRowT", bound=EventRow)


class EventRowEntity(SyncEntity[EventRowT]):
    """Booth data: an operator reads and writes it for their own events."""

    parents: ClassVar[Mapping[str, type[SyncedRow]]] = {"event_id": Event}

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return self.model.event_id.in_(select_assigned_event_ids(caller))

    def can_operator_write(self, session: Session, caller: Caller, row: EventRowT) -> bool:
        return can_record_for_event(session, caller, row.event_id)
