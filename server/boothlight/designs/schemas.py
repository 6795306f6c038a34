from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from boothlight.core.schemas import CamelModel, HexColor, Name, SyncedRowPublic
from boothlight.designs.models import DesignSize, Orientation

BuiltInId = Annotated[str, StringConstraints(pattern=r"^builtin:[a-z0-9:-]{1,80}$")]
DesignId = UUID | BuiltInId


class Box(CamelModel):
    """A rectangle in output pixels."""

    x: float
    y: float
    w: float = Field(gt=0)
    h: float = Field(gt=0)


class Layer(Box):
    """Only the app draws layers, so their other properties are stored as given."""

    model_config = ConfigDict(extra="allow")

    type: Literal["background", "artwork", "photo", "text", "image", "logo"]


class CompositionSlot(Box):
    rotation: float = 0
    shape: Literal["rectangle", "rounded", "circle", "arch"] = "rectangle"
    corner_radius: float = 0
    # A slot with a higher index is drawn later.
    layer_index: int = 0
    # Set only under another slot. Every other border is part of the overlay.
    border_width: float = 0
    border_color: str | None = Field(default=None, max_length=64)


class Composition(CamelModel):
    """A design exported for the server: background, then photos in slots, then overlay."""

    input_hash: str = Field(max_length=64)
    width: int = Field(ge=1, le=1920)
    height: int = Field(ge=1, le=1920)
    background_asset_id: UUID
    overlay_asset_id: UUID
    slots: list[CompositionSlot] = Field(min_length=1, max_length=4)


class DesignUpdate(CamelModel):
    name: Name
    size: DesignSize
    orientation: Orientation
    accent_color: HexColor
    layers: list[Layer] = Field(max_length=100)
    photo_slots: int = Field(ge=1, le=4)

    @model_validator(mode="after")
    def check_photo_count(self) -> Self:
        photo_count = sum(layer.type == "photo" for layer in self.layers)
        if photo_count != self.photo_slots:
            raise ValueError(f"photoSlots={self.photo_slots}, but layers has {photo_count} photos")
        return self


class DesignPublic(DesignUpdate, SyncedRowPublic):
    is_built_in: bool = False
