from uuid import UUID

from pydantic import Field

from boothlight.assets.models import AssetKind
from boothlight.core.schemas import CamelModel, SyncedRowPublic


class AssetCreate(CamelModel):
    kind: AssetKind
    event_id: UUID | None = None
    capture_id: UUID | None = None
    shot_index: int | None = Field(default=None, ge=0, le=99)


class AssetPublic(AssetCreate, SyncedRowPublic):
    remote_url: str | None
    content_type: str | None
    md5: str | None
