from uuid import UUID

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentOwner
from boothlight.captures.schemas import CapturePublic
from boothlight.core.database import DatabaseSession
from boothlight.videos import service
from boothlight.videos.schemas import RenderRequest

router = APIRouter(prefix="/captures", tags=["captures"])


@router.post("/{capture_id}/render")
def render_capture(
    capture_id: UUID, request: RenderRequest, session: DatabaseSession, caller: CurrentOwner
) -> CapturePublic:
    """Render a clip again from its recording."""
    capture = service.request_render(session, caller, capture_id, request)
    return CapturePublic.model_validate(capture)
