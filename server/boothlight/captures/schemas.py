from uuid import UUID

from pydantic import Field

from boothlight.core.schemas import CamelModel, SyncedRowPublic
from boothlight.events.models import CaptureMode


class CaptureUpdate(CamelModel):
    event_id: UUID
    session_id: UUID | None = None
    mode: CaptureMode
    guest_token: UUID
    approved: bool = True
    duration_s: float | None = Field(default=None, ge=0, le=120)


class CapturePublic(CaptureUpdate, SyncedRowPublic):
    remote_url: str | None
    thumbnail_url: str | None
    media_type: str | None
    md5: str | None
    width: int | None
    height: int | None
