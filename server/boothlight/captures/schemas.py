from datetime import datetime
from uuid import UUID

from pydantic import Field

from boothlight.captures.models import RenderError, RenderStatus
from boothlight.core.schemas import CamelModel, SyncedRowPublic
from boothlight.designs.schemas import Composition
from boothlight.events.models import CaptureMode
from boothlight.events.video_settings import CatalogId


class RenderSettings(CamelModel):
    """The settings that the guest's review used, so that a later edit does not change the clip."""

    # A template has its own soundtrack.
    template_id: CatalogId | None = None
    soundtrack_id: CatalogId | None = None
    is_stabilized: bool = False
    # Replaces the event's composition.
    composition: Composition | None = None


class CaptureUpdate(CamelModel):
    event_id: UUID
    session_id: UUID | None = None
    mode: CaptureMode
    guest_token: UUID
    approved: bool = True
    duration_s: float | None = Field(default=None, ge=0, le=120)
    frame_rate: float | None = Field(default=None, ge=0)
    render_settings: RenderSettings | None = None


class CapturePublic(CaptureUpdate, SyncedRowPublic):
    is_private: bool
    render_status: RenderStatus | None
    render_progress: float
    render_error: RenderError | None
    rendered_at: datetime | None
    remote_url: str | None
    thumbnail_url: str | None
    media_type: str | None
    md5: str | None
    width: int | None
    height: int | None
