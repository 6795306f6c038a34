from typing import Any

from boothlight.captures.models import Capture
from boothlight.captures.service import check_capture_event
from boothlight.core.errors import ForbiddenError
from boothlight.core.sync_entity import WriteContext
from boothlight.events.event_row_entity import EventRowEntity
from boothlight.events.models import Event
from boothlight.shares.models import Share
from boothlight.shares.schemas import SharePublic, ShareUpdate
from boothlight.shares.service import queue_share_email


class ShareEntity(EventRowEntity[Share]):
    name = "share"
    model = Share
    public_schema = SharePublic
    write_schema = ShareUpdate
    operator_fields = set(ShareUpdate.model_fields)
    immutable_fields = operator_fields - {"status"}
    owner_only_fields = {"recipient"}
    parents = {"event_id": Event, "capture_id": Capture}

    def select_target(self, context: WriteContext, row: Share, values: dict[str, Any]) -> Share:
        if row.channel == "email" and "status" in values:
            raise ForbiddenError("Only the server writes status for channel=email.")
        return row

    def finish_upsert(self, context: WriteContext, row: Share, is_new: bool) -> Share:
        check_capture_event(context.session, row.capture_id, row.event_id)
        if is_new and row.channel == "email":
            queue_share_email(context.session, row)
        if row.status == "sent":
            row.erase_delivered_data()
        return row


ENTITIES = [ShareEntity()]
