from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.settings import build_public_url
from boothlight.core.uploads import UploadedRow
from boothlight.events.models import CaptureMode, EventRow


class Capture(EventRow, UploadedRow):
    __tablename__ = "captures"
    __table_args__ = (
        Index(None, "event_id", "created_at", "id"),
        Index(
            "ix_captures_missing_thumbnail",
            "id",
            postgresql_where=text("media_path IS NOT NULL AND thumbnail_path IS NULL"),
        ),
    )

    session_id: Mapped[UUID | None]
    mode: Mapped[CaptureMode]
    guest_token: Mapped[UUID] = mapped_column(unique=True)
    approved: Mapped[bool]
    duration_s: Mapped[float | None]
    # The file that guests receive and its content type; None while the capture is processing.
    media_path: Mapped[str | None]
    media_type: Mapped[str | None]
    thumbnail_path: Mapped[str | None]

    @property
    def page_url(self) -> str:
        return build_public_url(f"/c/{self.guest_token}")

    @property
    def remote_url(self) -> str | None:
        return f"{self.page_url}/media" if self.upload_path else None

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.page_url}/thumbnail" if self.upload_path else None
