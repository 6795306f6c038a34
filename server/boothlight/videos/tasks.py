import logging
from uuid import UUID

from av import FFmpegError
from celery import shared_task
from sqlalchemy import select

from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.core.jobs import enqueue_task
from boothlight.core.storage import resolve_media_path
from boothlight.media_processing.music import analyze_music
from boothlight.videos import rendering
from boothlight.videos.models import Soundtrack

logger = logging.getLogger(__name__)

# The sweep shares the video queue and expires there, so it adds no duplicates during a backlog.
PERIODIC_TASKS = {"video.enqueue_due_renders": 5, "soundtracks.analyze_uploads": 60}


@shared_task(name="video.render_capture")
def render_capture(capture_id: str) -> None:
    rendering.render_capture(UUID(capture_id))


@shared_task(name="video.enqueue_due_renders")
def enqueue_due_renders() -> None:
    query = select(Capture.id).where(
        Capture.render_due_at <= get_current_time(), Capture.deleted_at.is_(None)
    )
    with open_transaction() as session:
        for capture_id in session.scalars(query.order_by(Capture.render_due_at).limit(50)):
            enqueue_task(session, "video.render_capture", capture_id)


@shared_task(name="soundtracks.analyze_uploads")
def analyze_uploads() -> None:
    query = (
        select(Soundtrack.id, Asset)
        .join(Asset, Asset.id == Soundtrack.asset_id)
        .where(
            Soundtrack.url.is_(None),
            Soundtrack.deleted_at.is_(None),
            Asset.upload_path.is_not(None),
            Asset.deleted_at.is_(None),
        )
    )
    with open_transaction() as session:
        uploads = session.execute(query).all()
    for soundtrack_id, asset in uploads:
        try:
            analysis = analyze_music(resolve_media_path(str(asset.upload_path)))
        except FFmpegError:
            logger.exception("soundtrack_id=%s is unreadable; the next run retries", soundtrack_id)
            continue
        with open_transaction() as session:
            lock_account(session, asset.account_id)
            soundtrack = session.get_one(Soundtrack, soundtrack_id)
            soundtrack.url = asset.remote_url
            soundtrack.duration_s = analysis.duration_s
            soundtrack.beats_per_minute = analysis.beats_per_minute
            soundtrack.first_beat_s = analysis.first_beat_s
