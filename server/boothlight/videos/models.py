from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow


class VideoTemplate(SyncedRow):
    """An owner's template. Built-in templates and soundtracks are in `catalog/`."""

    __tablename__ = "video_templates"

    name: Mapped[str]
    soundtrack_id: Mapped[str]
    speed_ramps: Mapped[list[dict[str, Any]]]
    overlay_design_id: Mapped[str | None]


class Soundtrack(SyncedRow):
    """An owner's music. The server fills the other fields once the asset is uploaded."""

    __tablename__ = "soundtracks"

    title: Mapped[str]
    asset_id: Mapped[UUID]
    url: Mapped[str | None]
    duration_s: Mapped[float | None]
    beats_per_minute: Mapped[float | None]
    first_beat_s: Mapped[float] = mapped_column(default=0)
