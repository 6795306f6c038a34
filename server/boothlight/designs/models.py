from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Mapped

from boothlight.core.change_tracking import SyncedRow

DesignSize = Literal["2x6", "4x6", "square", "story"]
Orientation = Literal["portrait", "landscape"]


class Design(SyncedRow):
    """An owner's design. Built-in designs ship in the app and have no row."""

    __tablename__ = "designs"

    name: Mapped[str]
    size: Mapped[DesignSize]
    orientation: Mapped[Orientation]
    accent_color: Mapped[str]
    layers: Mapped[list[dict[str, Any]]]
    photo_slots: Mapped[int]
    last_device_id: Mapped[UUID | None]
