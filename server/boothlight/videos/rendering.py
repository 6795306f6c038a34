"""Runs one capture's render. No transaction stays open while frames are processed.

A worker claims a capture by storing a new `render_id` and moving `render_due_at` forward. It
renews that lease with each progress report, so a render whose worker died becomes due again.
"""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from uuid import UUID, uuid4

from boothlight.captures.models import Capture, RenderError
from boothlight.core.change_tracking import lock_account, lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.core.jobs import MAX_ATTEMPT_COUNT, get_retry_delay
from boothlight.core.storage import resolve_media_path, write_atomically
from boothlight.media_processing.media_info import MediaError
from boothlight.media_processing.video.recording import MAX_DURATION_S, probe_recording
from boothlight.media_processing.video.renderer import RenderJob, render_video
from boothlight.videos.render_plan import RenderPlanner

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
PROGRESS_INTERVAL_S = 1.5
# How long a render waits for its design and music to be uploaded before it goes without them.
INPUT_TIMEOUT = timedelta(minutes=2)
INPUT_POLL_INTERVAL = timedelta(seconds=2)


class RenderSupersededError(Exception):
    """The capture was deleted or queued again during this render."""


def mark_failed(capture: Capture, error: RenderError) -> None:
    capture.render_status = "failed"
    capture.render_error = error
    capture.render_due_at = None


def claim_capture(capture_id: UUID) -> Capture | None:
    with open_transaction() as session:
        capture = session.get(Capture, capture_id)
        if capture is None:
            return None
        lock_and_refresh(session, capture)
        now = get_current_time()
        if capture.deleted_at or capture.render_due_at is None or capture.render_due_at > now:
            return None
        if capture.render_attempt_count >= MAX_ATTEMPT_COUNT:
            mark_failed(capture, "server_error")
            return None
        capture.render_id = uuid4()
        capture.render_attempt_count += 1
        capture.render_due_at = now + LEASE_DURATION
        return capture


@contextmanager
def update_capture(claim: Capture) -> Iterator[Capture]:
    """Yield the current row of `claim` in a transaction, if this render still holds it."""
    with open_transaction() as session:
        lock_account(session, claim.account_id)
        capture = session.get(Capture, claim.id)
        if capture is None or capture.deleted_at or capture.render_id != claim.render_id:
            raise RenderSupersededError
        yield capture


def postpone_render(claim: Capture, delay: timedelta, attempt_count: int) -> None:
    with update_capture(claim) as capture:
        capture.render_status = "queued"
        capture.render_attempt_count = attempt_count
        capture.render_due_at = get_current_time() + delay


def create_progress_reporter(claim: Capture) -> Callable[[float], None]:
    next_report_time = 0.0

    def report_progress(fraction: float) -> None:
        nonlocal next_report_time
        if time.monotonic() < next_report_time:
            return
        next_report_time = time.monotonic() + PROGRESS_INTERVAL_S
        with update_capture(claim) as capture:
            capture.render_status = "rendering"
            capture.render_progress = round(fraction, 2)
            capture.render_due_at = get_current_time() + LEASE_DURATION

    return report_progress


def delete_media_files(*paths: str | None) -> None:
    for path in filter(None, paths):
        resolve_media_path(path).unlink(missing_ok=True)


def publish_render(claim: Capture, job: RenderJob, media_path: str, poster_path: str) -> None:
    with update_capture(claim) as capture:
        capture.media_path = media_path
        capture.media_type = "video/mp4"
        capture.thumbnail_path = poster_path
        capture.width, capture.height = job.layout.width, job.layout.height
        capture.duration_s = min(round(job.recording.duration_s, 2), MAX_DURATION_S)
        capture.frame_rate = round(job.recording.frame_rate, 2)
        capture.render_status = "done"
        capture.render_progress = 1
        capture.render_due_at = None
        capture.rendered_at = get_current_time()


def render_claimed_capture(claim: Capture) -> None:
    recording = probe_recording(resolve_media_path(str(claim.upload_path)))
    with open_transaction() as session:
        planner = RenderPlanner(session, claim)
        job = planner.build_job(recording)
    queued_at = claim.render_queued_at or claim.created_at
    if planner.has_pending_inputs and get_current_time() < queued_at + INPUT_TIMEOUT:
        postpone_render(claim, INPUT_POLL_INTERVAL, attempt_count=0)
        return

    # Each render has its own files, so guests keep the previous video until this one is complete.
    media_path = f"{claim.media_directory}/render-{claim.render_id}.mp4"
    poster_path = f"{claim.media_directory}/poster-{claim.render_id}.jpg"
    with write_atomically(media_path) as video_file, write_atomically(poster_path) as poster_file:
        render_video(job, video_file, poster_file, create_progress_reporter(claim))
    try:
        publish_render(claim, job, media_path, poster_path)
    except RenderSupersededError:
        delete_media_files(media_path, poster_path)
    else:
        delete_media_files(claim.media_path, claim.thumbnail_path)


def render_capture(capture_id: UUID) -> None:
    claim = claim_capture(capture_id)
    if claim is None:
        return
    try:
        render_claimed_capture(claim)
    except RenderSupersededError:
        logger.info("Render of capture_id=%s was superseded", capture_id)
    except MediaError as error:
        logger.warning("Recording of capture_id=%s is damaged: %s", capture_id, error)
        with suppress(RenderSupersededError), update_capture(claim) as capture:
            mark_failed(capture, "damaged_recording")
    except Exception:
        attempt_count = claim.render_attempt_count
        logger.exception("Render of capture_id=%s failed, attempt=%d", capture_id, attempt_count)
        with suppress(RenderSupersededError):
            postpone_render(claim, get_retry_delay(attempt_count), attempt_count)
