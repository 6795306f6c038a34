from typing import Any

from boothlight.core.caller import Caller
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.sync_entity import SyncEntity
from boothlight.sync.schemas import Change


def build_change(entity: SyncEntity[Any], row: SyncedRow, caller: Caller) -> Change:
    if row.deleted_at:
        payload = {"serverUpdatedAt": str(row.server_updated_at)}
        return Change(entity=entity.name, entity_id=row.id, op="delete", payload=payload)
    hidden_fields = set() if caller.role == "owner" else set(entity.owner_only_fields)
    record = entity.public_schema.model_validate(row)
    payload = record.model_dump(mode="json", by_alias=True, exclude=hidden_fields)
    return Change(entity=entity.name, entity_id=row.id, op="upsert", payload=payload)
