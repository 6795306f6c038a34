from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.responses import StreamingResponse

from boothlight.accounts.queries import select_public
from boothlight.core.database import DatabaseSession
from boothlight.events.models import Event
from boothlight.galleries.links import find_open_gallery_url
from boothlight.public_pages.capture_media import MediaVariant, serve_published_media
from boothlight.public_pages.event_pages import render_event_page
from boothlight.public_pages.responses import render_not_found_page
from boothlight.recaps.archive import stream_archive
from boothlight.recaps.models import Recap
from boothlight.recaps.summary import compute_engagement, list_highlights

router = APIRouter(prefix="/r/{token}", include_in_schema=False)

HIGHLIGHT_COUNT = 12


def find_recap(token: str, session: DatabaseSession) -> Recap | None:
    return session.scalar(select_public(Recap).where(Recap.token == token))


LinkedRecap = Annotated[Recap | None, Depends(find_recap)]


@router.get("")
def get_recap_page(recap: LinkedRecap, session: DatabaseSession) -> Response:
    if recap is None:
        return render_not_found_page()
    event = session.get_one(Event, recap.event_id)
    context = {
        "page_url": recap.page_url,
        "gallery_url": find_open_gallery_url(event),
        "captures": list_highlights(session, event.id, HIGHLIGHT_COUNT),
        "engagement": compute_engagement(session, event),
    }
    return render_event_page(session, event, "recap.html", context, language="en")


@router.get("/captures/{capture_id}/{variant}")
def get_recap_media(
    capture_id: UUID, variant: MediaVariant, recap: LinkedRecap, session: DatabaseSession
) -> Response:
    if recap is None:
        return render_not_found_page()
    return serve_published_media(session, recap.event_id, capture_id, variant)


@router.get("/download")
def download_archive(recap: LinkedRecap, session: DatabaseSession) -> Response:
    if recap is None:
        return render_not_found_page()
    file_name = quote(f"{session.get_one(Event, recap.event_id).title}.zip", safe="")
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f"attachment; filename*=UTF-8''{file_name}",
        "X-Robots-Tag": "noindex",
    }
    return StreamingResponse(stream_archive(recap.event_id), 200, headers, "application/zip")
