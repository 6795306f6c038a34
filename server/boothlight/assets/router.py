from uuid import UUID

from fastapi import APIRouter, Request

from boothlight.assets import service
from boothlight.auth.dependencies import CurrentCaller
from boothlight.core.database import run_transaction
from boothlight.core.uploads import UPLOAD_OPENAPI, UploadResult, receive_upload

router = APIRouter(prefix="/assets", tags=["assets"])


@router.post("/{asset_id}/upload", openapi_extra=UPLOAD_OPENAPI)
async def upload_asset(asset_id: UUID, request: Request, caller: CurrentCaller) -> UploadResult:
    asset = await run_transaction(service.get_uploadable_asset, caller, asset_id)
    rules = service.MUSIC_RULES if asset.kind == "music" else service.IMAGE_RULES
    upload = await receive_upload(request, asset, rules)
    return await run_transaction(service.record_upload, caller, asset_id, upload)
