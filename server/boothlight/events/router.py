from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.change_tracking import lock_account
from boothlight.core.database import DatabaseSession
from boothlight.core.errors import NotFoundError
from boothlight.core.tokens import generate_token
from boothlight.events.models import Event
from boothlight.events.schemas import EventPublic

router = APIRouter(prefix="/events", tags=["events"])


def lock_owned_event(event_id: UUID, caller: CurrentOwner, session: DatabaseSession) -> Event:
    lock_account(session, caller.account_id)
    event = session.scalar(Event.select_active(caller.account_id).where(Event.id == event_id))
    if event is None:
        raise NotFoundError(f"event_id={event_id} does not exist.")
    return event


OwnedEvent = Annotated[Event, Depends(lock_owned_event)]


@router.post("/{event_id}/gallery-token")
def regenerate_gallery_token(event: OwnedEvent) -> EventPublic:
    event.gallery_token = generate_token()
    return EventPublic.model_validate(event)


@router.post("/{event_id}/virtual-slug")
def regenerate_virtual_slug(event: OwnedEvent) -> EventPublic:
    event.virtual_slug = generate_token()
    return EventPublic.model_validate(event)
