from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from boothlight.core.schemas import CamelModel, Name, SyncedRowPublic
from boothlight.designs.schemas import Composition, DesignId
from boothlight.events.video_settings import CatalogId

MAX_OUTPUT_RATIO = 4


class SpeedRampFields(CamelModel):
    """`start` and `end` are fractions of the recording; if they are equal, the frame freezes."""

    start: float = Field(ge=0, le=1)
    end: float = Field(ge=0, le=1)
    speed: float = Field(default=1, ge=0.25, le=4)
    hold_s: float = Field(default=0.5, ge=0.1, le=3)
    has_flash: bool = False
    start_zoom: float = Field(default=1, ge=1, le=2)
    end_zoom: float = Field(default=1, ge=1, le=2)


class VideoTemplateUpdate(CamelModel):
    name: Name
    soundtrack_id: CatalogId
    speed_ramps: list[SpeedRampFields] = Field(min_length=1, max_length=16)
    overlay_design_id: DesignId | None = None

    @model_validator(mode="after")
    def check_output_ratio(self) -> Self:
        ratio = sum(abs(ramp.end - ramp.start) / ramp.speed for ramp in self.speed_ramps)
        if ratio > MAX_OUTPUT_RATIO:
            raise ValueError(f"speedRamps exceeds {MAX_OUTPUT_RATIO} times the recording's length")
        return self


class VideoTemplatePublic(VideoTemplateUpdate, SyncedRowPublic):
    pass


class SoundtrackUpdate(CamelModel):
    title: Name
    asset_id: UUID


class SoundtrackPublic(SoundtrackUpdate, SyncedRowPublic):
    url: str | None
    duration_s: float | None
    beats_per_minute: float | None
    first_beat_s: float


class RenderRequest(CamelModel):
    """An omitted field keeps the capture's current value."""

    template_id: CatalogId | None = None
    composition: Composition | None = None
