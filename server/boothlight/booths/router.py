from uuid import UUID

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentCaller
from boothlight.booths import service
from boothlight.booths.schemas import BoothReport, BoothStatusPublic
from boothlight.core.database import DatabaseSession

router = APIRouter(prefix="/booths", tags=["booths"])


@router.put("/{booth_id}")
def report_booth_status(
    booth_id: UUID, report: BoothReport, caller: CurrentCaller, session: DatabaseSession
) -> BoothStatusPublic:
    return BoothStatusPublic.model_validate(service.store_report(session, caller, booth_id, report))
