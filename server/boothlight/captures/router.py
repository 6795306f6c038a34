from uuid import UUID

from fastapi import APIRouter, Request

from boothlight.assets.service import IMAGE_RULES
from boothlight.auth.dependencies import CurrentCaller
from boothlight.captures import service
from boothlight.core.database import run_transaction
from boothlight.core.uploads import UPLOAD_OPENAPI, UploadResult, receive_upload

router = APIRouter(prefix="/captures", tags=["captures"])


@router.post("/{capture_id}/upload", openapi_extra=UPLOAD_OPENAPI)
async def upload_capture(capture_id: UUID, request: Request, caller: CurrentCaller) -> UploadResult:
    capture = await run_transaction(service.get_uploadable_capture, caller, capture_id)
    rules = service.RECORDING_RULES if capture.is_clip else IMAGE_RULES
    upload = await receive_upload(request, capture, rules)
    return await run_transaction(service.record_upload, caller, capture_id, upload)
