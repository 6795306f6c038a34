from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.settings import build_public_url
from boothlight.core.tokens import generate_token
from boothlight.core.uploaded_row import UploadedRow

AssetKind = Literal["original", "print", "logo", "designImage", "composition", "music"]
# Kinds that belong to a capture: its shots, and the print layout of a GIF or a clip.
CAPTURE_ASSET_KINDS = ("original", "print")


class Asset(UploadedRow):
    __tablename__ = "assets"

    kind: Mapped[AssetKind]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    capture_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("captures.id", ondelete="CASCADE"), index=True
    )
    shot_index: Mapped[int | None]
    access_token: Mapped[str] = mapped_column(unique=True, default=generate_token)

    @property
    def remote_url(self) -> str | None:
        return build_public_url(f"/a/{self.access_token}") if self.upload_path else None
