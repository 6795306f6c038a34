from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from boothlight.core.jobs import enqueue_task
from boothlight.core.uploaded_row import StoredUpload
from boothlight.core.uploads import UploadResult, UploadRules
from boothlight.events.service import can_record_for_event
from boothlight.media_processing.video.recording import MAX_VIDEO_MEGABYTES, prepare_recording

RECORDING_RULES = UploadRules(MAX_VIDEO_MEGABYTES, prepare_recording)


def check_capture_event(session: Session, capture_id: UUID, event_id: UUID | None) -> None:
    if session.get_one(Capture, capture_id).event_id != event_id:
        raise InvalidInputError(f"captureId={capture_id} is not in eventId={event_id}.")


def get_uploadable_capture(session: Session, caller: Caller, capture_id: UUID) -> Capture:
    query = Capture.select_active(caller.account_id).where(Capture.id == capture_id)
    capture = session.scalar(query)
    if capture is None:
        raise NotFoundError(f"capture_id={capture_id} does not exist.")
    if not can_record_for_event(session, caller, capture.event_id):
        raise ForbiddenError(f"The event of capture_id={capture_id} is not assigned to the caller.")
    return capture


def queue_render(session: Session, capture: Capture) -> None:
    """Any render of `capture` that is in progress stops at its next progress report."""
    capture.render_status = "queued"
    capture.render_progress = 0
    capture.render_error = None
    capture.render_id = None
    capture.render_attempt_count = 0
    capture.render_queued_at = capture.render_due_at = get_current_time()
    enqueue_task(session, "video.render_capture", capture.id)


def attach_capture_file(session: Session, capture: Capture, upload: StoredUpload) -> None:
    capture.attach_upload(upload)
    if capture.is_clip:
        queue_render(session, capture)
        return
    capture.media_path = upload.path
    capture.media_type = upload.info.content_type
    enqueue_task(session, "captures.generate_thumbnail", capture.id)


def record_upload(
    session: Session, caller: Caller, capture_id: UUID, upload: StoredUpload
) -> UploadResult:
    lock_account(session, caller.account_id)
    capture = get_uploadable_capture(session, caller, capture_id)
    if capture.upload_path is None:
        attach_capture_file(session, capture, upload)
    return UploadResult.model_validate(capture)
