from uuid import UUID

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentCaller
from boothlight.core.database import DatabaseSession
from boothlight.shares import service
from boothlight.shares.schemas import ShareDelivery

router = APIRouter(prefix="/shares", tags=["shares"])


@router.post("/{share_id}/send")
def send_share(share_id: UUID, caller: CurrentCaller, session: DatabaseSession) -> ShareDelivery:
    return ShareDelivery.model_validate(service.send_share(session, caller, share_id))
