from typing import Literal
from uuid import UUID

from pydantic import Field

from boothlight.core.schemas import CamelModel
from boothlight.designs.schemas import BuiltInId

# The id of a built-in video template or soundtrack, or of the owner's own.
CatalogId = UUID | BuiltInId

DEFAULT_TEMPLATE_ID = "builtin:classic-spin"


class VideoSettings(CamelModel):
    """An event's settings for the video capture modes. `spin` fields are for 360."""

    video_duration_s: int = Field(default=10, ge=5, le=60)
    slowmo_duration_s: int = Field(default=4, ge=3, le=10)
    slowmo_soundtrack_id: CatalogId | None = "builtin:golden-hour"
    boomerang_soundtrack_id: CatalogId | None = None
    # 360 is always stabilized.
    stabilized_modes: list[Literal["boomerang", "slowmo", "video"]] = Field(
        default=[], max_length=3
    )

    spin_duration_s: int = Field(default=10, ge=5, le=20)
    spin_trigger: Literal["delay", "tap", "motion"] = "delay"
    spin_delay_s: int = Field(default=5, ge=3, le=30)
    spin_template_id: CatalogId = DEFAULT_TEMPLATE_ID
    is_spin_capture_only: bool = False
