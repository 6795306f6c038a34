"""Applies a lost change: a version of a record that the server issued and a restore removed.

The change's stamp orders it against other devices' lost changes and against later edits.
"""

from dataclasses import replace
from datetime import UTC, datetime
from typing import Any

from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.clock import get_current_time, to_microseconds
from boothlight.core.errors import ForbiddenError, MissingParentError
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.events.models import Event
from boothlight.shares.models import Share
from boothlight.sync.field_writes import FieldWrite, get_field_write
from boothlight.sync.models import LostDeletion
from boothlight.sync.references import check_references
from boothlight.sync.schemas import SyncOp
from boothlight.sync.upsert import build_row, get_writable_fields, parse_values

# Creating one of these sends an email, which was sent the first time.
UNRECOVERED_ENTITY_NAMES = {"recordedPayment", "supportRequest"}


def to_instant(stamp: int) -> datetime:
    return datetime.fromtimestamp(stamp / 1_000_000, UTC)


def can_recover(
    context: WriteContext, entity: SyncEntity[Any], operation: SyncOp, row: SyncedRow | None
) -> bool:
    """An operator only adds missing booth data; an owner's device recovers the rest."""
    is_owner = context.caller.role == "owner"
    if operation.op == "delete":
        return is_owner and "owner" in entity.deleting_roles
    if row:
        return is_owner
    if is_owner:
        return entity.is_creatable and entity.name not in UNRECOVERED_ENTITY_NAMES
    if entity.name == "asset":
        return bool(operation.payload.get("captureId"))
    return "event_id" in entity.operator_fields


def has_missing_reference(
    context: WriteContext, entity: SyncEntity[Any], name: str, value: Any
) -> bool:
    try:
        check_references(context, entity, {name: value})
    except MissingParentError:
        return True
    return False


def select_payload(
    context: WriteContext, entity: SyncEntity[Any], record: dict[str, Any]
) -> dict[str, Any]:
    """Keep the writable fields of `record`, except references to rows that were lost too."""
    payload = {}
    for key, name in get_writable_fields(entity, context.caller.role).items():
        if key not in record:
            continue
        value = record[key]
        if name in entity.references and isinstance(value, list):
            value = [
                item for item in value if not has_missing_reference(context, entity, name, item)
            ]
        if name in entity.parents or not has_missing_reference(context, entity, name, value):
            payload[key] = value
    return payload


def mark_fields_received(row: SyncedRow, names: set[str], stamp: int) -> None:
    row.field_updated_at = row.field_updated_at | {
        name: get_field_write(row, name)._replace(received_at=stamp) for name in names
    }


def was_deleted_after(
    session: Session, entity: SyncEntity[Any], row: SyncedRow, stamp: int
) -> bool:
    deletion = session.get(LostDeletion, (row.account_id, row.id))
    parents = [
        session.get_one(model, parent_id)
        for name, model in entity.parents.items()
        if (parent_id := getattr(row, name))
    ]
    deletion_stamps = [to_microseconds(item.deleted_at) for item in parents if item.deleted_at]
    return max([*deletion_stamps, deletion.stamp if deletion else 0]) > stamp


def finish_lost_share(context: WriteContext, entity: SyncEntity[Any], share: Share) -> None:
    """Send no email. One that the device last saw queued may have gone out; the owner decides."""
    if share.channel == "email" and share.status != "sent":
        share.status, share.error = "failed", "server_restored"
    entity.finish_upsert(context, share, is_new=False)


def update_lost_share(share: Share, payload: dict[str, Any]) -> None:
    if payload.get("status") != "sent":
        return
    share.status, share.error, share.next_attempt_at = "sent", None, None
    # Delivery without consent erased it, or the deletion of its contact did.
    if payload.get("recipient") is None:
        share.recipient = None


def create_lost_row(
    context: WriteContext, entity: SyncEntity[Any], operation: SyncOp, stamp: int
) -> SyncedRow:
    payload = select_payload(context, entity, operation.payload)
    try:
        row: SyncedRow = build_row(context, entity, operation.entity_id, payload)
    except ForbiddenError as error:
        # The operator's assignment may be a lost change that an owner's device has yet to send.
        raise MissingParentError(error.detail.message) from error
    fields = get_writable_fields(entity, context.caller.role)
    mark_fields_received(row, {fields[key] for key in payload}, stamp)
    context.session.add(row)
    if was_deleted_after(context.session, entity, row, stamp):
        row.mark_deleted()
    elif isinstance(row, Share):
        finish_lost_share(context, entity, row)
    else:
        row = entity.finish_upsert(context, row, is_new=True)
    # The owner's approval stands, also in an event that does not approve new captures.
    if isinstance(row, Capture) and context.caller.role == "owner":
        row.approved = payload.get("approved") is True
    return row


def update_lost_fields(
    context: WriteContext, entity: SyncEntity[Any], operation: SyncOp, row: SyncedRow, stamp: int
) -> None:
    payload = select_payload(context, entity, operation.payload)
    values = {
        name: value
        for name, value in parse_values(entity, "owner", payload, row).items()
        if get_field_write(row, name).received_at <= stamp
    }
    changed_values = {name: value for name, value in values.items() if getattr(row, name) != value}
    if changed_values:
        # With the row's own stamp as the base, a design is never copied.
        entity.select_target(replace(context, base_updated_at=row.server_updated_at), row, values)
        for name, value in changed_values.items():
            setattr(row, name, value)
        row.field_updated_at = row.field_updated_at | dict.fromkeys(
            changed_values, FieldWrite(written_at=stamp)
        )
        row.updated_at = max(row.updated_at, to_instant(stamp))
        entity.finish_upsert(context, row, is_new=False)
    mark_fields_received(row, set(values), stamp)


def delete_lost_row(session: Session, row: SyncedRow, stamp: int) -> None:
    """It does not cascade: each child's deletion is its own lost change, which is sent first."""
    if any(get_field_write(row, name).received_at > stamp for name in row.field_updated_at):
        return
    captures = Capture.select_active(row.account_id).where(Capture.event_id == row.id)
    if isinstance(row, Event) and session.scalar(captures.limit(1)):
        return
    row.mark_deleted()
    row.deleted_at = to_instant(stamp)


def apply_lost_change(
    context: WriteContext, entity: SyncEntity[Any], operation: SyncOp, row: SyncedRow | None
) -> SyncedRow | None:
    """Return the record's row, or None if the server still has none."""
    session = context.session
    stamp = min(int(operation.lost_stamp or 0), to_microseconds(get_current_time()))
    is_current = row and (row.deleted_at or row.server_updated_at == stamp)
    if is_current or not can_recover(context, entity, operation, row):
        return row

    if operation.op == "delete" and row:
        delete_lost_row(session, row, stamp)
    elif operation.op == "delete":
        account_id = context.caller.account_id
        session.merge(LostDeletion(account_id=account_id, id=operation.entity_id, stamp=stamp))
    elif isinstance(row, Share):
        update_lost_share(row, operation.payload)
    elif row:
        update_lost_fields(context, entity, operation, row, stamp)
    else:
        row = create_lost_row(context, entity, operation, stamp)
    return row
