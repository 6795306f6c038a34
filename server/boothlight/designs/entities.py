from typing import Any
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, Text, cast, exists

from boothlight.core.caller import Caller
from boothlight.core.schemas import MAX_NAME_LENGTH
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.designs.models import Design
from boothlight.designs.schemas import DesignPublic, DesignUpdate
from boothlight.events.models import Event
from boothlight.events.service import build_assignment_filter
from boothlight.videos.models import VideoTemplate

COPY_SUFFIX = " (copy)"


def get_copy_name(name: str) -> str:
    return name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX


def build_copy(original: Design, copy_id: UUID) -> Design:
    fields = {name: getattr(original, name) for name in DesignUpdate.model_fields}
    fields["name"] = get_copy_name(original.name)
    return Design(
        id=copy_id, account_id=original.account_id, updated_at=original.updated_at, **fields
    )


def get_or_create_copy(context: WriteContext, original: Design) -> Design:
    """Saves from one device with one base share a copy, until another device changes that too."""
    id_seed = f"{context.device_id}:{context.base_updated_at}"
    copy_id = uuid5(original.id, id_seed)
    while copy := context.session.get(Design, copy_id):
        if not copy.deleted_at and copy.last_device_id == context.device_id:
            return copy
        copy_id = uuid5(copy_id, id_seed)
    return build_copy(original, copy_id)


def has_conflict(context: WriteContext, row: Design, values: dict[str, Any]) -> bool:
    is_stale = row.server_updated_at > (context.base_updated_at or 0)
    is_different = any(getattr(row, name) != value for name, value in values.items())
    return is_stale and is_different and row.last_device_id != context.device_id


class DesignEntity(SyncEntity[Design]):
    name = "design"
    model = Design
    public_schema = DesignPublic
    write_schema = DesignUpdate
    redirects_tombstone_writes = True

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return exists().where(
            Event.account_id == caller.account_id,
            build_assignment_filter(caller),
            cast(Design.id, Text).in_([Event.design_id, Event.single_photo_design_id]),
        ) | exists().where(
            VideoTemplate.account_id == caller.account_id,
            VideoTemplate.overlay_design_id == cast(Design.id, Text),
        )

    def select_target(self, context: WriteContext, row: Design, values: dict[str, Any]) -> Design:
        if row.deleted_at or has_conflict(context, row, values):
            values["name"] = get_copy_name(values.get("name", row.name))
            row = get_or_create_copy(context, row)
        # The base decides design conflicts, so the times of earlier writes do not apply.
        row.field_updated_at = {}
        return row

    def finish_upsert(self, context: WriteContext, row: Design, is_new: bool) -> Design:
        row.last_device_id = context.device_id
        return row

    def prepare_delete(self, context: WriteContext, row: Design) -> None:
        """An edit that another device saved after the delete was queued is kept as a copy."""
        if row.updated_at > context.written_at and row.last_device_id != context.device_id:
            context.session.add(build_copy(row, uuid4()))


ENTITIES = [DesignEntity()]
