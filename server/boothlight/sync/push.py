from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.core.change_tracking import SyncedRow, lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.error_handlers import UNSTORABLE_VALUE_MESSAGE, format_validation_errors
from boothlight.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    MissingParentError,
    NotFoundError,
)
from boothlight.core.sync_entity import WriteContext
from boothlight.sync.changes import build_change
from boothlight.sync.checkpoints import advance_checkpoint, load_checkpoint
from boothlight.sync.deletion import delete_row
from boothlight.sync.models import AppliedOperation
from boothlight.sync.recovery import apply_lost_change
from boothlight.sync.registry import ENTITIES_BY_NAME
from boothlight.sync.schemas import Change, OperationResult, PushRequest, PushResponse, SyncOp
from boothlight.sync.upsert import create_row, update_row


def parse_operation(item: SyncOp | dict[str, Any]) -> SyncOp:
    try:
        operation = SyncOp.model_validate(item)
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from error
    if operation.entity not in ENTITIES_BY_NAME:
        raise InvalidInputError(f"entity={operation.entity!r} is unknown.")
    return operation


def list_new_ids(session: Session, operations: list[SyncOp]) -> set[UUID]:
    """Return the entity ids that have no row, with one query for each entity."""
    new_ids = {operation.entity_id for operation in operations}
    for name in {operation.entity for operation in operations} & ENTITIES_BY_NAME.keys():
        model = ENTITIES_BY_NAME[name].model
        new_ids -= set(session.scalars(select(model.id).where(model.id.in_(new_ids))))
    return new_ids


def write_operation(
    context: WriteContext, operation: SyncOp, row: SyncedRow | None
) -> SyncedRow | None:
    entity = ENTITIES_BY_NAME[operation.entity]
    if row and row.account_id != context.caller.account_id:
        raise NotFoundError(f"entityId={operation.entity_id} does not exist.")
    if operation.lost_stamp:
        row = apply_lost_change(context, entity, operation, row)
    elif operation.op == "delete":
        delete_row(context, entity, row)
    elif row is None:
        row = create_row(context, entity, operation)
    else:
        row = update_row(context, entity, operation, row)
    return row


class PushBatch:
    """Applies the operations of one request, each in its own savepoint."""

    def __init__(self, session: Session, caller: Caller, request: PushRequest) -> None:
        self.session = session
        self.caller = caller
        self.request = request
        self.operations = [item for item in request.ops if isinstance(item, SyncOp)]
        # Records that have no row, until their first operation.
        self.new_ids: set[UUID] = set()
        # Operation id to the id of the row that its result carries.
        self.result_ids: dict[UUID, UUID] = {}
        # Records with a `retry` result: their later operations wait, to preserve the order.
        self.deferred_entity_ids: set[UUID] = set()

    def apply_all(self) -> list[OperationResult]:
        account_id = self.caller.account_id
        lock_account(self.session, account_id)
        stored_result_ids = self.load_result_ids()
        self.result_ids = dict(stored_result_ids)
        self.new_ids = list_new_ids(self.session, self.operations)
        results = [self.answer_item(item) for item in self.request.ops]
        self.session.add_all(
            AppliedOperation(account_id=account_id, id=operation_id, result_entity_id=result_id)
            for operation_id, result_id in self.result_ids.items()
            if operation_id not in stored_result_ids
        )
        return results

    def load_result_ids(self) -> dict[UUID, UUID]:
        operation_ids = [operation.id for operation in self.operations]
        query = select(AppliedOperation).where(
            AppliedOperation.account_id == self.caller.account_id,
            AppliedOperation.id.in_(operation_ids),
        )
        return {applied.id: applied.result_entity_id for applied in self.session.scalars(query)}

    def answer_item(self, item: SyncOp | dict[str, Any]) -> OperationResult:
        raw_id = item.id if isinstance(item, SyncOp) else item.get("id")
        # A malformed id may have a lone surrogate, which the response cannot encode.
        operation_id = str(raw_id).encode(errors="replace").decode()
        try:
            change = self.apply_once(parse_operation(item))
        except MissingParentError as error:
            return OperationResult(id=operation_id, status="retry", error=error.detail)
        except ApiError as error:
            return OperationResult(id=operation_id, status="rejected", error=error.detail)
        return OperationResult(id=operation_id, status="applied", change=change)

    def apply_once(self, operation: SyncOp) -> Change | None:
        entity = ENTITIES_BY_NAME[operation.entity]
        row = None
        if operation.id not in self.result_ids:
            row = self.apply_in_savepoint(operation)
            self.result_ids[operation.id] = row.id if row else operation.entity_id
        if row is None or self.caller.role != "owner":
            query = select(entity.model).where(entity.build_read_filter(self.caller))
            row = self.session.scalar(query.where(entity.model.id == self.result_ids[operation.id]))
        return build_change(entity, row, self.caller) if row else None

    def load_row(self, operation: SyncOp) -> SyncedRow | None:
        if operation.entity_id in self.new_ids:
            self.new_ids.remove(operation.entity_id)
            return None
        return self.session.get(ENTITIES_BY_NAME[operation.entity].model, operation.entity_id)

    def apply_in_savepoint(self, operation: SyncOp) -> SyncedRow | None:
        if operation.entity_id in self.deferred_entity_ids:
            raise MissingParentError(f"entityId={operation.entity_id} has a deferred operation.")
        context = WriteContext(
            session=self.session,
            caller=self.caller,
            device_id=self.request.device_id,
            written_at=min(operation.created_at, get_current_time()),
            base_updated_at=int(operation.base_updated_at) if operation.base_updated_at else None,
        )
        try:
            with self.session.begin_nested(), self.session.no_autoflush:
                return write_operation(context, operation, self.load_row(operation))
        except MissingParentError:
            self.deferred_entity_ids.add(operation.entity_id)
            raise
        except DataError as error:
            raise InvalidInputError(UNSTORABLE_VALUE_MESSAGE) from error
        except IntegrityError as error:
            message = f"entityId={operation.entity_id} repeats a value that must be unique."
            raise ConflictError(message, "duplicate_value") from error


def push_operations(session: Session, caller: Caller, request: PushRequest) -> PushResponse:
    checkpoint = load_checkpoint(session, caller)
    if checkpoint < int(request.checkpoint):
        return PushResponse(results=[], checkpoint=str(checkpoint))
    results = PushBatch(session, caller, request).apply_all()
    stamps = [int(result.change.payload["serverUpdatedAt"]) for result in results if result.change]
    checkpoint = max([checkpoint, *stamps])
    advance_checkpoint(session, caller, checkpoint)
    return PushResponse(results=results, checkpoint=str(checkpoint))
