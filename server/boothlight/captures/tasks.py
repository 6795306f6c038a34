import logging
import struct
from uuid import UUID

from celery import shared_task
from PIL import UnidentifiedImageError
from sqlalchemy import select

from boothlight.captures.models import Capture
from boothlight.core.change_tracking import lock_account
from boothlight.core.database import open_transaction
from boothlight.core.jobs import enqueue_task
from boothlight.core.storage import resolve_media_path, write_atomically
from boothlight.media_processing.images import write_thumbnail

logger = logging.getLogger(__name__)

PERIODIC_TASKS = {"captures.enqueue_missing_thumbnails": 30}
# Pillow raises these for damaged metadata.
METADATA_ERRORS = (IndexError, SyntaxError, TypeError, ValueError, struct.error)
# A retry would fail in the same way. Any other OSError, such as a full disk, is retried.
PERMANENT_ERRORS = (FileNotFoundError, UnidentifiedImageError, *METADATA_ERRORS)


@shared_task(name="captures.generate_thumbnail")
def generate_thumbnail(capture_id: str) -> None:
    with open_transaction() as session:
        capture = session.get(Capture, UUID(capture_id))
    if capture is None or capture.media_path is None or capture.thumbnail_path:
        return

    thumbnail_path = f"{capture.media_directory}/thumbnail.jpg"
    try:
        with write_atomically(thumbnail_path) as output_path:
            write_thumbnail(resolve_media_path(capture.media_path), output_path)
    except PERMANENT_ERRORS:
        logger.exception("capture_id=%s uses its full image as its thumbnail", capture_id)
        thumbnail_path = capture.media_path

    with open_transaction() as session:
        lock_account(session, capture.account_id)
        session.get_one(Capture, capture.id).thumbnail_path = thumbnail_path


@shared_task(name="captures.enqueue_missing_thumbnails")
def enqueue_missing_thumbnails() -> None:
    query = select(Capture.id).where(
        Capture.media_path.is_not(None),
        Capture.thumbnail_path.is_(None),
        Capture.deleted_at.is_(None),
    )
    with open_transaction() as session:
        for capture_id in session.scalars(query.limit(200)):
            enqueue_task(session, "captures.generate_thumbnail", capture_id)
