from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.assets.models import CAPTURE_ASSET_KINDS, Asset
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.errors import ForbiddenError, NotFoundError
from boothlight.core.jobs import enqueue_task
from boothlight.core.uploaded_row import StoredUpload
from boothlight.core.uploads import UploadResult, UploadRules
from boothlight.events.service import can_record_for_event
from boothlight.media_processing.images import MAX_IMAGE_MEGABYTES, prepare_image
from boothlight.media_processing.music import MAX_MUSIC_MEGABYTES, prepare_music

IMAGE_RULES = UploadRules(MAX_IMAGE_MEGABYTES, prepare_image)
MUSIC_RULES = UploadRules(MAX_MUSIC_MEGABYTES, prepare_music)


def can_write_asset(session: Session, caller: Caller, asset: Asset) -> bool:
    if asset.kind in CAPTURE_ASSET_KINDS and asset.event_id:
        return can_record_for_event(session, caller, asset.event_id)
    return caller.role == "owner"


def get_uploadable_asset(session: Session, caller: Caller, asset_id: UUID) -> Asset:
    asset = session.scalar(Asset.select_active(caller.account_id).where(Asset.id == asset_id))
    if asset is None:
        raise NotFoundError(f"asset_id={asset_id} does not exist.")
    if not can_write_asset(session, caller, asset):
        raise ForbiddenError(f"role={caller.role} may not upload asset_id={asset_id}.")
    return asset


def record_upload(
    session: Session, caller: Caller, asset_id: UUID, upload: StoredUpload
) -> UploadResult:
    lock_account(session, caller.account_id)
    asset = get_uploadable_asset(session, caller, asset_id)
    asset.attach_upload(upload)
    if asset.kind == "music":
        enqueue_task(session, "soundtracks.analyze_uploads")
    return UploadResult(remote_url=str(asset.remote_url), thumbnail_url=None, md5=upload.md5)
