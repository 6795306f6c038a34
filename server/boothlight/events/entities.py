from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from boothlight.assets.models import Asset
from boothlight.auth.models import User
from boothlight.captures.models import Capture
from boothlight.core.caller import Caller
from boothlight.core.errors import ConflictError, ForbiddenError
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.designs.models import Design
from boothlight.events import service
from boothlight.events.event_row_entity import EventRowEntity
from boothlight.events.models import BoothSession, Event
from boothlight.events.schemas import (
    BoothSessionCreate,
    BoothSessionPublic,
    EventPublic,
    EventUpdate,
)
from boothlight.surveys.models import Survey


class EventEntity(SyncEntity[Event]):
    name = "event"
    model = Event
    public_schema = EventPublic
    write_schema = EventUpdate
    operator_fields = {"status"}
    owner_only_fields = {"client_email"}
    references = {
        "design_id": Design,
        "single_photo_design_id": Design,
        "logo_asset_id": Asset,
        "operator_ids": User,
        "survey_id": Survey,
    }

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return service.build_assignment_filter(caller)

    def can_operator_write(self, session: Session, caller: Caller, row: Event) -> bool:
        return str(caller.user_id) in (row.authorized_operator_ids or [])

    def select_target(self, context: WriteContext, row: Event, values: dict[str, Any]) -> Event:
        status = values.get("status")
        if context.caller.role == "operator" and status not in ("live", "ended"):
            raise ForbiddenError(f"role=operator may not write status={status}.")
        return row

    def finish_upsert(self, context: WriteContext, row: Event, is_new: bool) -> Event:
        service.normalize_event(row)
        return row

    def prepare_delete(self, context: WriteContext, row: Event) -> None:
        if row.status == "live":
            raise ConflictError(f"event id={row.id} has status=live.", "event_is_live")
        later_captures = Capture.select_active(row.account_id).where(
            Capture.event_id == row.id, Capture.created_at > context.written_at
        )
        if context.session.scalar(later_captures.limit(1)):
            message = f"event id={row.id} has captures that are newer than the delete."
            raise ConflictError(message, "event_has_new_captures")


class BoothSessionEntity(EventRowEntity[BoothSession]):
    name = "boothSession"
    model = BoothSession
    public_schema = BoothSessionPublic
    write_schema = BoothSessionCreate
    operator_fields = immutable_fields = set(BoothSessionCreate.model_fields)


ENTITIES = [EventEntity(), BoothSessionEntity()]
