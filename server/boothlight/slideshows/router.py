from fastapi import APIRouter

from boothlight.core.database import DatabaseSession
from boothlight.core.tokens import generate_token
from boothlight.events.dependencies import OwnedEvent
from boothlight.slideshows.schemas import SlideshowLinkPublic
from boothlight.slideshows.service import ensure_link

router = APIRouter(prefix="/events", tags=["events"])


@router.post("/{event_id}/slideshow-link")
def create_slideshow_link(event: OwnedEvent, session: DatabaseSession) -> SlideshowLinkPublic:
    """A repeated call returns the existing link."""
    return SlideshowLinkPublic.model_validate(ensure_link(session, event))


@router.post("/{event_id}/slideshow-token")
def regenerate_slideshow_token(event: OwnedEvent, session: DatabaseSession) -> SlideshowLinkPublic:
    link = ensure_link(session, event)
    link.token = generate_token()
    return SlideshowLinkPublic.model_validate(link)
