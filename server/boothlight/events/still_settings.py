from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from boothlight.core.schemas import CamelModel, HexColor

EffectId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{1,40}$")]


class StillSettings(CamelModel):
    """An event's settings for the still capture modes."""

    gif_frame_ms: int = Field(default=500, ge=250, le=1000)
    multi_allows_retake: bool = True
    group_extra_countdown_s: int = Field(default=5, ge=2, le=10)
    glam_strength: int = Field(default=60, ge=0, le=100)
    key_color: HexColor | None = None
    key_strength: int = Field(default=50, ge=0, le=100)
    background_asset_ids: list[UUID] = Field(default_factory=list, max_length=12)
    hidden_effect_ids: list[EffectId] = Field(default_factory=list, max_length=100)
