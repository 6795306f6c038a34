"""The slideshow that both the TV link and the gallery's link serve."""

from fastapi import Response
from fastapi.responses import JSONResponse
from sqlalchemy.orm import Session

from boothlight.events.models import Event
from boothlight.galleries.frames import load_single_photo_frame
from boothlight.galleries.links import find_open_gallery_url
from boothlight.galleries.queries import list_published
from boothlight.public_pages.event_pages import render_event_page

MAX_SLIDE_COUNT = 500


def render_slideshow_page(session: Session, event: Event, base_url: str) -> Response:
    """The page requests `/slides` and `/captures/{id}/media` below `base_url`."""
    context = {
        "base_url": base_url,
        "gallery_url": find_open_gallery_url(event),
        "frame": load_single_photo_frame(session, event),
    }
    return render_event_page(session, event, "slideshow.html", context)


def build_slides_response(session: Session, event: Event) -> Response:
    """The page reloads when Gallery-Url differs from the link in its QR code."""
    capture_ids = [
        str(capture.id) for capture in list_published(session, event.id, MAX_SLIDE_COUNT)
    ]
    headers = {"Cache-Control": "no-store", "Gallery-Url": find_open_gallery_url(event) or ""}
    return JSONResponse(capture_ids, headers=headers)
