from fastapi import APIRouter

from boothlight.core.tokens import generate_token
from boothlight.events.dependencies import OwnedEvent
from boothlight.events.schemas import EventPublic

router = APIRouter(prefix="/events", tags=["events"])


@router.post("/{event_id}/gallery-token")
def regenerate_gallery_token(event: OwnedEvent) -> EventPublic:
    event.gallery_token = generate_token()
    return EventPublic.model_validate(event)


@router.post("/{event_id}/virtual-slug")
def regenerate_virtual_slug(event: OwnedEvent) -> EventPublic:
    event.virtual_slug = generate_token()
    return EventPublic.model_validate(event)
