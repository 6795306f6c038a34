from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from boothlight.accounts.queries import select_public
from boothlight.core.database import DatabaseSession
from boothlight.core.errors import NotFoundError
from boothlight.events.models import Event
from boothlight.public_pages.capture_media import serve_published_media
from boothlight.public_pages.responses import render_not_found_page
from boothlight.public_pages.slideshow_page import build_slides_response, render_slideshow_page
from boothlight.slideshows.models import SlideshowLink

router = APIRouter(prefix="/tv/{token}", include_in_schema=False)


def find_link(token: str, session: DatabaseSession) -> SlideshowLink | None:
    return session.scalar(select_public(SlideshowLink).where(SlideshowLink.token == token))


OptionalLink = Annotated[SlideshowLink | None, Depends(find_link)]


def require_linked_event(link: OptionalLink, session: DatabaseSession) -> Event:
    if link is None:
        raise NotFoundError("token does not belong to a slideshow link.")
    return session.get_one(Event, link.event_id)


LinkedEvent = Annotated[Event, Depends(require_linked_event)]


@router.get("")
def get_slideshow_page(link: OptionalLink, session: DatabaseSession) -> Response:
    if link is None:
        return render_not_found_page()
    return render_slideshow_page(session, session.get_one(Event, link.event_id), link.page_url)


@router.get("/slides")
def list_slide_ids(event: LinkedEvent, session: DatabaseSession) -> Response:
    return build_slides_response(session, event)


@router.get("/captures/{capture_id}/media")
def get_slide_media(capture_id: UUID, event: LinkedEvent, session: DatabaseSession) -> Response:
    return serve_published_media(session, event.id, capture_id, "media")
