from sqlalchemy.orm import Session

from boothlight.core.change_tracking import SyncedRow
from boothlight.core.errors import ForbiddenError
from boothlight.core.sync_entity import RowT, SyncEntity, WriteContext
from boothlight.sync.registry import ENTITIES_BY_NAME
from boothlight.sync.upsert import check_write_access


def delete_with_children(session: Session, row: SyncedRow) -> None:
    """An entity lists all of its ancestors in `parents`, so no recursion is needed."""
    row.mark_deleted()
    for entity in ENTITIES_BY_NAME.values():
        for field_name, parent_model in entity.parents.items():
            if isinstance(row, parent_model):
                query = entity.model.select_active(row.account_id).filter_by(**{field_name: row.id})
                for child in session.scalars(query):
                    child.mark_deleted()


def delete_row(context: WriteContext, entity: SyncEntity[RowT], row: RowT | None) -> None:
    if context.caller.role not in entity.deleting_roles:
        raise ForbiddenError(f"role={context.caller.role} may not delete entity={entity.name}.")
    if row is None or row.deleted_at:
        return
    check_write_access(context, entity, row)
    entity.prepare_delete(context, row)
    delete_with_children(context.session, row)
