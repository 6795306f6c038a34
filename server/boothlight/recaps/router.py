from fastapi import APIRouter

from boothlight.core.database import DatabaseSession
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.events.dependencies import OwnedEvent
from boothlight.recaps import service
from boothlight.recaps.schemas import RecapCreate, RecapPublic

router = APIRouter(prefix="/events", tags=["events"])


@router.post("/{event_id}/recap")
def send_recap(body: RecapCreate, event: OwnedEvent, session: DatabaseSession) -> RecapPublic:
    enforce_rate_limit("10/minute", "send_recap", str(event.account_id))
    return RecapPublic.model_validate(service.send_recap(session, event, body.recipient))
