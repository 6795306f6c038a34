from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.settings import build_public_url
from boothlight.core.uploaded_row import UploadedRow
from boothlight.events.models import CaptureMode, EventRow

CLIP_MODE_NAMES = ("boomerang", "slowmo", "video", "v360")

RenderStatus = Literal["queued", "rendering", "done", "failed"]
RenderError = Literal["damaged_recording", "server_error"]


class Capture(EventRow, UploadedRow):
    __tablename__ = "captures"
    __table_args__ = (
        Index(None, "event_id", "created_at", "id"),
        Index(
            "ix_captures_missing_thumbnail",
            "id",
            postgresql_where=text("media_path IS NOT NULL AND thumbnail_path IS NULL"),
        ),
        Index(None, "render_due_at", postgresql_where=text("render_due_at IS NOT NULL")),
    )

    session_id: Mapped[UUID | None]
    mode: Mapped[CaptureMode]
    guest_token: Mapped[UUID] = mapped_column(unique=True)
    approved: Mapped[bool]
    # A virtual booth guest declined the gallery, so the capture can never be approved.
    is_private: Mapped[bool] = mapped_column(default=False)
    # Of a clip's recording. Its render replaces the device's values with measured ones.
    duration_s: Mapped[float | None]
    frame_rate: Mapped[float | None]
    # The file that guests receive and its content type; None while the capture is processing.
    media_path: Mapped[str | None]
    media_type: Mapped[str | None]
    thumbnail_path: Mapped[str | None]

    render_settings: Mapped[dict[str, Any] | None]
    # None for a still, and for a clip whose recording has not been uploaded.
    render_status: Mapped[RenderStatus | None]
    render_progress: Mapped[float] = mapped_column(default=0)
    render_error: Mapped[RenderError | None]
    render_id: Mapped[UUID | None]
    render_attempt_count: Mapped[int] = mapped_column(default=0)
    render_queued_at: Mapped[datetime | None]
    render_due_at: Mapped[datetime | None]
    rendered_at: Mapped[datetime | None]

    @property
    def is_clip(self) -> bool:
        return self.mode in CLIP_MODE_NAMES

    @property
    def page_url(self) -> str:
        return build_public_url(f"/c/{self.guest_token}")

    @property
    def remote_url(self) -> str | None:
        return f"{self.page_url}/media" if self.upload_path else None

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.page_url}/thumbnail" if self.media_path else None
