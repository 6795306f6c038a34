from sqlalchemy import ColumnElement, true

from boothlight.assets.models import Asset
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import stamp_row
from boothlight.core.errors import InvalidInputError
from boothlight.core.jobs import enqueue_task
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.designs.models import Design
from boothlight.videos.models import Soundtrack, VideoTemplate
from boothlight.videos.queries import find_own_row
from boothlight.videos.schemas import (
    SoundtrackPublic,
    SoundtrackUpdate,
    VideoTemplatePublic,
    VideoTemplateUpdate,
)


class VideoTemplateEntity(SyncEntity[VideoTemplate]):
    name = "videoTemplate"
    model = VideoTemplate
    public_schema = VideoTemplatePublic
    write_schema = VideoTemplateUpdate
    references = {"soundtrack_id": Soundtrack, "overlay_design_id": Design}

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return true()

    def finish_upsert(
        self, context: WriteContext, row: VideoTemplate, is_new: bool
    ) -> VideoTemplate:
        # Operators may now read the overlay design, so their next pull must include it.
        design = find_own_row(context.session, Design, row.account_id, row.overlay_design_id)
        if design:
            stamp_row(context.session, design)
        return row


class SoundtrackEntity(SyncEntity[Soundtrack]):
    name = "soundtrack"
    model = Soundtrack
    public_schema = SoundtrackPublic
    write_schema = SoundtrackUpdate
    immutable_fields = {"asset_id"}
    references = {"asset_id": Asset}

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return true()

    def finish_upsert(self, context: WriteContext, row: Soundtrack, is_new: bool) -> Soundtrack:
        if context.session.get_one(Asset, row.asset_id).kind != "music":
            raise InvalidInputError(f"assetId={row.asset_id} does not have kind=music.")
        enqueue_task(context.session, "soundtracks.analyze_uploads")
        return row

    def prepare_delete(self, context: WriteContext, row: Soundtrack) -> None:
        context.session.get_one(Asset, row.asset_id).mark_deleted()


ENTITIES = [VideoTemplateEntity(), SoundtrackEntity()]
