"""How a domain package describes a record type to the sync protocol."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, false, true
from sqlalchemy.orm import Session

from boothlight.core.caller import Caller, Role
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.schemas import CamelModel, SyncedRowPublic

RowT = TypeVar("RowT", bound=SyncedRow)


@dataclass(frozen=True)
class WriteContext:
    session: Session
    caller: Caller
    device_id: UUID
    written_at: datetime
    base_updated_at: int | None


class SyncEntity(Generic[RowT]):
    """Subclass it, and list an instance in `ENTITIES` of the package's `entities.py`.

    A hook refuses an operation by raising ApiError, which also undoes the operation's changes.
    """

    name: ClassVar[str]
    model: type[RowT]
    public_schema: ClassVar[type[SyncedRowPublic]]
    # The fields that an owner may write. One with no default is required to create a record.
    write_schema: ClassVar[type[CamelModel]] = CamelModel
    # The subset that an operator may write.
    operator_fields: ClassVar[Set[str]] = frozenset()
    # Fields that keep the value they were created with.
    immutable_fields: ClassVar[Set[str]] = frozenset()
    # Public fields that an operator does not receive.
    owner_only_fields: ClassVar[Set[str]] = frozenset()
    # Id fields that are checked against the account. Deleting a parent deletes this record too.
    parents: ClassVar[Mapping[str, type[SyncedRow]]] = {}
    references: ClassVar[Mapping[str, type[SyncedRow]]] = {}
    deleting_roles: ClassVar[Set[Role]] = frozenset({"owner"})
    is_creatable: ClassVar[bool] = True
    # Whether `select_target` redirects an upsert of a tombstone, which is otherwise ignored.
    redirects_tombstone_writes: ClassVar[bool] = False

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        """Select the rows that an operator pulls."""
        return false()

    def build_read_filter(self, caller: Caller) -> ColumnElement[bool]:
        role_filter = true() if caller.role == "owner" else self.build_operator_filter(caller)
        return (self.model.account_id == caller.account_id) & role_filter

    def can_operator_write(self, session: Session, caller: Caller, row: RowT) -> bool:
        return False

    def select_target(self, context: WriteContext, row: RowT, values: dict[str, Any]) -> RowT:
        """Return the row that receives `values` when `row` already exists."""
        return row

    def finish_upsert(self, context: WriteContext, row: RowT, is_new: bool) -> RowT:
        """Apply domain rules to the unflushed `row`; return the row that the device stores."""
        return row

    def prepare_delete(self, context: WriteContext, row: RowT) -> None:
        """Apply domain rules before a device's delete makes `row` a tombstone."""
