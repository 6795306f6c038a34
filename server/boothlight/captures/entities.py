from typing import Any

from boothlight.captures.models import Capture
from boothlight.captures.schemas import CapturePublic, CaptureUpdate
from boothlight.core.errors import ForbiddenError
from boothlight.core.sync_entity import WriteContext
from boothlight.events.event_row_entity import EventRowEntity
from boothlight.events.models import BoothSession, Event


class CaptureEntity(EventRowEntity[Capture]):
    name = "capture"
    model = Capture
    public_schema = CapturePublic
    write_schema = CaptureUpdate
    operator_fields = set(CaptureUpdate.model_fields)
    immutable_fields = {"event_id", "session_id", "mode", "guest_token", "render_settings"}
    references = {"session_id": BoothSession}

    def select_target(self, context: WriteContext, row: Capture, values: dict[str, Any]) -> Capture:
        if context.caller.role == "operator" and "approved" in values:
            raise ForbiddenError("role=operator may not change approved.")
        return row

    def finish_upsert(self, context: WriteContext, row: Capture, is_new: bool) -> Capture:
        row.approved = row.approved and not row.is_private
        if is_new:
            event = context.session.get_one(Event, row.event_id)
            row.approved = row.approved and event.auto_approve
            if event.deleted_at:
                event.deleted_at = None
                event.status = "ended"
        return row


ENTITIES = [CaptureEntity()]
