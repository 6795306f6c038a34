from fastapi import APIRouter, Response

from boothlight.accounts.queries import select_public
from boothlight.assets.models import Asset
from boothlight.core.database import DatabaseSession
from boothlight.public_pages.responses import build_media_response, render_not_found_page

router = APIRouter(include_in_schema=False)


@router.get("/a/{access_token}")
def get_asset_file(access_token: str, session: DatabaseSession, download: bool = False) -> Response:
    asset = session.scalar(select_public(Asset).where(Asset.access_token == access_token))
    if asset is None or asset.upload_path is None:
        return render_not_found_page()
    download_name = f"photo-{asset.id.hex[:8]}" if download else None
    return build_media_response(asset.upload_path, asset.content_type, download_name)
