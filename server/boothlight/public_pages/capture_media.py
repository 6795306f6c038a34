from typing import Literal
from uuid import UUID

from fastapi import Response
from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.galleries.queries import select_published
from boothlight.public_pages.responses import build_media_response, render_not_found_page

MediaVariant = Literal["thumbnail", "media", "download"]


def serve_capture_media(capture: Capture | None, variant: MediaVariant) -> Response:
    """A thumbnail that has not been generated yet falls back to the full file."""
    if capture is None or capture.media_path is None:
        return render_not_found_page()
    if variant == "thumbnail" and capture.thumbnail_path:
        return build_media_response(capture.thumbnail_path, "image/jpeg")
    download_name = f"booth-{capture.id.hex[:8]}" if variant == "download" else None
    return build_media_response(capture.media_path, capture.media_type, download_name)


def serve_published_media(
    session: Session, event_id: UUID, capture_id: UUID, variant: MediaVariant
) -> Response:
    capture = session.scalar(select_published(event_id).where(Capture.id == capture_id))
    return serve_capture_media(capture, variant)
