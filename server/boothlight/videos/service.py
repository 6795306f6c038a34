from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.captures.service import get_uploadable_capture, queue_render
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.errors import ConflictError, InvalidInputError, NotFoundError
from boothlight.events.models import Event
from boothlight.videos.queries import find_own_row, find_template
from boothlight.videos.render_plan import get_render_settings
from boothlight.videos.schemas import RenderRequest


def check_render_request(session: Session, capture: Capture, request: RenderRequest) -> None:
    if not capture.is_clip:
        raise InvalidInputError(f"capture_id={capture.id} has mode={capture.mode}, not a video.")
    if capture.upload_path is None:
        raise ConflictError(f"capture_id={capture.id} has no recording yet.", "not_uploaded")
    if request.template_id and capture.mode != "v360":
        raise InvalidInputError(f"templateId does not apply to mode={capture.mode}.")
    if request.template_id and not find_template(session, capture.account_id, request.template_id):
        raise NotFoundError(f"templateId={request.template_id} does not exist.")
    if composition := request.composition:
        for asset_id in (composition.background_asset_id, composition.overlay_asset_id):
            if not find_own_row(session, Asset, capture.account_id, asset_id):
                raise NotFoundError(f"composition asset id={asset_id} does not exist.")


def request_render(
    session: Session, caller: Caller, capture_id: UUID, request: RenderRequest
) -> Capture:
    lock_account(session, caller.account_id)
    capture = get_uploadable_capture(session, caller, capture_id)
    check_render_request(session, capture, request)
    settings = get_render_settings(capture, session.get_one(Event, capture.event_id))
    settings.template_id = request.template_id or settings.template_id
    settings.composition = request.composition or settings.composition
    capture.render_settings = settings.model_dump(mode="json", by_alias=True)
    queue_render(session, capture)
    return capture
