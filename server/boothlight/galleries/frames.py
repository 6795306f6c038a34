"""Describes an event's composition assets to a page that draws them on a canvas."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.assets.models import Asset
from boothlight.core.schemas import CamelModel
from boothlight.designs.schemas import Composition, CompositionSlot
from boothlight.events.models import Event

PLAIN_MARGIN = 48
PLAIN_CAPTION_HEIGHT = 200


class Frame(CamelModel):
    """Without `image_urls`, the page draws a white print with `title` below the slots."""

    width: int
    height: int
    slots: list[CompositionSlot]
    title: str
    # The background and the overlay.
    image_urls: tuple[str, str] | None = None


def build_plain_frame(title: str, width: int, height: int, slot_count: int) -> Frame:
    row_height = (height - PLAIN_CAPTION_HEIGHT - PLAIN_MARGIN) // slot_count
    slots = [
        CompositionSlot(
            x=PLAIN_MARGIN,
            y=PLAIN_MARGIN + index * row_height,
            w=width - 2 * PLAIN_MARGIN,
            h=row_height - PLAIN_MARGIN // 2,
        )
        for index in range(slot_count)
    ]
    return Frame(width=width, height=height, slots=slots, title=title)


def find_asset_url(session: Session, asset_id: UUID) -> str | None:
    asset = session.get(Asset, asset_id)
    return asset.remote_url if asset and not asset.deleted_at else None


def find_exported_frame(
    session: Session, title: str, stored: dict[str, Any] | None
) -> Frame | None:
    if stored is None:
        return None
    composition = Composition.model_validate(stored)
    background_url = find_asset_url(session, composition.background_asset_id)
    overlay_url = find_asset_url(session, composition.overlay_asset_id)
    if background_url is None or overlay_url is None:
        return None
    return Frame(
        width=composition.width,
        height=composition.height,
        slots=composition.slots,
        title=title,
        image_urls=(background_url, overlay_url),
    )


def load_print_frame(session: Session, event: Event) -> Frame:
    if frame := find_exported_frame(session, event.title, event.print_composition):
        return frame
    if event.print_size == "2x6":
        return build_plain_frame(event.title, 600, 1800, slot_count=3)
    return build_plain_frame(event.title, 1800, 1200, slot_count=1)


def load_single_photo_frame(session: Session, event: Event) -> Frame:
    frame = find_exported_frame(session, event.title, event.single_photo_composition)
    return frame or build_plain_frame(event.title, 1200, 1200, slot_count=1)
