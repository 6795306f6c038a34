from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from boothlight.assets.models import Asset
from boothlight.assets.schemas import AssetCreate, AssetPublic
from boothlight.assets.service import can_write_asset
from boothlight.captures.models import Capture
from boothlight.captures.service import check_capture_event
from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.events.models import Event
from boothlight.events.service import select_assigned_event_ids


class AssetEntity(SyncEntity[Asset]):
    name = "asset"
    model = Asset
    public_schema = AssetPublic
    write_schema = AssetCreate
    operator_fields = immutable_fields = set(AssetCreate.model_fields)
    parents = {"event_id": Event, "capture_id": Capture}

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return Asset.event_id.is_(None) | Asset.event_id.in_(select_assigned_event_ids(caller))

    def can_operator_write(self, session: Session, caller: Caller, row: Asset) -> bool:
        return can_write_asset(session, caller, row)

    def finish_upsert(self, context: WriteContext, row: Asset, is_new: bool) -> Asset:
        if row.capture_id:
            check_capture_event(context.session, row.capture_id, row.event_id)
            # A shot that arrives after its capture's delete would otherwise never be purged.
            if context.session.get_one(Capture, row.capture_id).deleted_at:
                row.mark_deleted()
        return row


ENTITIES = [AssetEntity()]
