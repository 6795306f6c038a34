from io import BytesIO
from typing import Annotated
from uuid import UUID

import segno
from fastapi import APIRouter, Depends, Response

from boothlight.core.database import DatabaseSession
from boothlight.core.errors import NotFoundError
from boothlight.events.models import Event
from boothlight.galleries.links import get_gallery_url
from boothlight.galleries.queries import list_published
from boothlight.public_pages.capture_media import MediaVariant, serve_published_media
from boothlight.public_pages.event_pages import find_event, render_closed_page, render_event_page
from boothlight.public_pages.responses import render_not_found_page
from boothlight.public_pages.slideshow_page import build_slides_response, render_slideshow_page

router = APIRouter(prefix="/g/{token}", include_in_schema=False)

PAGE_SIZE = 48


def find_gallery_event(token: str, session: DatabaseSession) -> Event | None:
    return find_event(session, Event.gallery_token == token)


GalleryEvent = Annotated[Event | None, Depends(find_gallery_event)]


def require_open_gallery(event: GalleryEvent) -> Event:
    if event is None or not event.gallery_enabled:
        raise NotFoundError("token does not belong to an open gallery.")
    return event


OpenGalleryEvent = Annotated[Event, Depends(require_open_gallery)]


@router.get("")
def get_gallery_page(
    event: GalleryEvent, session: DatabaseSession, before: UUID | None = None
) -> Response:
    if event is None:
        return render_not_found_page()
    if not event.gallery_enabled:
        return render_closed_page(session, event, "galleryClosed")
    captures = list_published(session, event.id, PAGE_SIZE + 1, before)
    context = {
        "page_url": get_gallery_url(event),
        "captures": captures[:PAGE_SIZE],
        "has_more": len(captures) > PAGE_SIZE,
    }
    return render_event_page(session, event, "gallery.html", context)


@router.get("/captures/{capture_id}/{variant}")
def get_gallery_media(
    capture_id: UUID, variant: MediaVariant, event: OpenGalleryEvent, session: DatabaseSession
) -> Response:
    return serve_published_media(session, event.id, capture_id, variant)


@router.get("/slideshow")
def get_gallery_slideshow_page(event: GalleryEvent, session: DatabaseSession) -> Response:
    if event is None:
        return render_not_found_page()
    if not event.gallery_enabled:
        return render_closed_page(session, event, "galleryClosed")
    return render_slideshow_page(session, event, get_gallery_url(event))


@router.get("/slides")
def list_gallery_slide_ids(event: OpenGalleryEvent, session: DatabaseSession) -> Response:
    return build_slides_response(session, event)


@router.get("/qr.svg")
def get_gallery_qr_code(event: OpenGalleryEvent) -> Response:
    buffer = BytesIO()
    qr_code = segno.make_qr(get_gallery_url(event), error="m")
    qr_code.save(buffer, kind="svg", border=3, light="white", omitsize=True)
    return Response(buffer.getvalue(), media_type="image/svg+xml")
