from functools import cache
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from boothlight.core.caller import Role
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.clock import get_current_time, to_microseconds
from boothlight.core.column_values import to_column_values
from boothlight.core.error_handlers import format_validation_errors
from boothlight.core.errors import ForbiddenError, InvalidInputError
from boothlight.core.sync_entity import RowT, SyncEntity, WriteContext
from boothlight.sync.field_writes import FieldWrite, get_field_write
from boothlight.sync.references import check_references
from boothlight.sync.schemas import SyncOp


@cache
def get_writable_fields(entity: SyncEntity[Any], role: Role) -> dict[str, str]:
    """Map each payload key that `role` may write to its attribute name."""
    names = entity.write_schema.model_fields if role == "owner" else entity.operator_fields
    return {to_camel(name): name for name in names}


def parse_values(
    entity: SyncEntity[Any], role: Role, payload: dict[str, Any], row: SyncedRow | None
) -> dict[str, Any]:
    """Validate `payload` over the stored `row`; return the column values to write."""
    writable_fields = get_writable_fields(entity, role)
    if forbidden_keys := sorted(payload.keys() - writable_fields.keys()):
        raise ForbiddenError(f"role={role} may not write {forbidden_keys[:5]} of {entity.name}.")

    all_fields = get_writable_fields(entity, "owner")
    stored_values = {key: getattr(row, name) for key, name in all_fields.items()} if row else {}
    try:
        values = to_column_values(entity.write_schema.model_validate(stored_values | payload))
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from error
    if row is None:
        return values
    changed_names = {writable_fields[key] for key in payload} - entity.immutable_fields
    return {name: values[name] for name in changed_names}


def write_newer_values(context: WriteContext, row: SyncedRow, values: dict[str, Any]) -> None:
    """The last write wins for each field. One device's writes keep their order at any clock."""
    written_at, device_id = to_microseconds(context.written_at), str(context.device_id)
    received_at = to_microseconds(get_current_time())
    writes = {}
    for name, value in values.items():
        previous = get_field_write(row, name)
        if written_at >= previous.written_at or device_id == previous.device_id:
            setattr(row, name, value)
            writes[name] = FieldWrite(max(written_at, previous.written_at), device_id, received_at)
    row.field_updated_at = row.field_updated_at | writes
    row.updated_at = max(row.updated_at, context.written_at)


def check_write_access(context: WriteContext, entity: SyncEntity[RowT], row: RowT) -> None:
    caller = context.caller
    if caller.role != "owner" and not entity.can_operator_write(context.session, caller, row):
        raise ForbiddenError(f"role={caller.role} may not write {entity.name} id={row.id}.")


def build_row(
    context: WriteContext, entity: SyncEntity[RowT], row_id: UUID, payload: dict[str, Any]
) -> RowT:
    if not entity.is_creatable:
        raise ForbiddenError(f"A device may not create entity={entity.name}.")
    values = parse_values(entity, context.caller.role, payload, None)
    check_references(context, entity, values)
    row = entity.model(
        id=row_id,
        account_id=context.caller.account_id,
        created_at=context.written_at,
        updated_at=context.written_at,
        field_updated_at={},
        **values,
    )
    check_write_access(context, entity, row)
    return row


def create_row(context: WriteContext, entity: SyncEntity[RowT], operation: SyncOp) -> RowT:
    row = build_row(context, entity, operation.entity_id, operation.payload)
    context.session.add(row)
    return entity.finish_upsert(context, row, is_new=True)


def update_row(
    context: WriteContext, entity: SyncEntity[RowT], operation: SyncOp, row: RowT
) -> RowT:
    check_write_access(context, entity, row)
    if row.deleted_at and not entity.redirects_tombstone_writes:
        return row
    values = parse_values(entity, context.caller.role, operation.payload, row)
    check_references(context, entity, values)
    target = entity.select_target(context, row, values)
    write_newer_values(context, target, values)
    context.session.add(target)
    return entity.finish_upsert(context, target, is_new=False)
