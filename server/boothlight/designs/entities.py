from typing import Any
from uuid import uuid5

from sqlalchemy import ColumnElement, Text, cast, exists

from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.designs.models import Design
from boothlight.designs.schemas import DesignPublic, DesignUpdate
from boothlight.events.models import Event
from boothlight.events.service import build_assignment_filter

COPY_SUFFIX = " (copy)"
MAX_NAME_LENGTH = 80


def get_or_create_copy(context: WriteContext, original: Design) -> Design:
    """Saves from one device with one base share an id, so they make one copy."""
    copy_id = uuid5(original.id, f"{context.device_id}:{context.base_updated_at}")
    return context.session.get(Design, copy_id) or Design(
        id=copy_id,
        account_id=original.account_id,
        updated_at=context.written_at,
        **{name: getattr(original, name) for name in DesignUpdate.model_fields},
    )


class DesignEntity(SyncEntity[Design]):
    name = "design"
    model = Design
    public_schema = DesignPublic
    write_schema = DesignUpdate

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return exists().where(
            Event.account_id == caller.account_id,
            build_assignment_filter(caller),
            cast(Design.id, Text).in_([Event.design_id, Event.single_photo_design_id]),
        )

    def select_target(self, context: WriteContext, row: Design, values: dict[str, Any]) -> Design:
        is_stale = row.server_updated_at > (context.base_updated_at or 0)
        if is_stale and row.last_device_id != context.device_id:
            name = values.get("name", row.name)
            values["name"] = name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX
            row = get_or_create_copy(context, row)
        # The base decides design conflicts, so the times of earlier writes do not apply.
        row.field_updated_at = {}
        return row

    def finish_upsert(self, context: WriteContext, row: Design, is_new: bool) -> Design:
        row.last_device_id = context.device_id
        return row


ENTITIES = [DesignEntity()]
