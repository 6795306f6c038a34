from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding
from boothlight.accounts.queries import select_public
from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.core.database import DatabaseSession
from boothlight.erasure.guest_links import is_link_purged
from boothlight.events.guest_text import load_guest_text
from boothlight.events.models import Event
from boothlight.public_pages.capture_media import serve_capture_media
from boothlight.public_pages.event_pages import render_event_page
from boothlight.public_pages.responses import (
    render_message_page,
    render_not_found_page,
    render_page,
)
from boothlight.shares.service import record_qr_share

router = APIRouter(prefix="/c", include_in_schema=False)


def find_capture(session: Session, guest_token: UUID) -> Capture | None:
    return session.scalar(select_public(Capture).where(Capture.guest_token == guest_token))


def render_unavailable_page(session: Session, guest_token: UUID) -> Response:
    deleted_id = session.scalar(select(Capture.id).where(Capture.guest_token == guest_token))
    if deleted_id or is_link_purged(session, guest_token):
        message = "The host has taken it down, so it can no longer be viewed or saved."
        return render_message_page("This photo was removed", message, 410)
    return render_page(
        "capture_processing.html",
        Branding(),
        event=None,
        capture=None,
        language="en",
        text=load_guest_text("en"),
    )


@router.get("/{token}")
def get_capture_page(token: str, session: DatabaseSession, via: str = "") -> Response:
    try:
        guest_token = UUID(token)
    except ValueError:
        return render_not_found_page()
    capture = find_capture(session, guest_token)
    if capture is None:
        return render_unavailable_page(session, guest_token)
    if via == "qr":
        record_qr_share(session, capture)

    event = session.get_one(Event, capture.event_id)
    if capture.media_path is None:
        return render_event_page(session, event, "capture_processing.html", {"capture": capture})
    query = Asset.select_active(capture.account_id).where(Asset.capture_id == capture.id)
    assets = session.scalars(query.order_by(Asset.shot_index)).all()
    return render_event_page(session, event, "capture.html", {"capture": capture, "assets": assets})


@router.get("/{guest_token}/media")
def get_capture_media(
    guest_token: UUID, session: DatabaseSession, download: bool = False
) -> Response:
    capture = find_capture(session, guest_token)
    return serve_capture_media(capture, "download" if download else "media")


@router.get("/{guest_token}/thumbnail")
def get_capture_thumbnail(guest_token: UUID, session: DatabaseSession) -> Response:
    return serve_capture_media(find_capture(session, guest_token), "thumbnail")
