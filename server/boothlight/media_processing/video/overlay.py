"""Turns a design's images into one layer that covers everything but the video."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageChops, ImageDraw

from boothlight.media_processing.video.planes import PLANE_SUBSAMPLING, Plane, round_to_even

BAND_COUNT = 12
MASK_SUPERSAMPLING = 2
# Rows are Y, U and V; columns are R, G, B and an offset.
RGB_TO_BT709 = np.array(
    [
        [0.1826, 0.6142, 0.0620, 16],
        [-0.1006, -0.3386, 0.4392, 128],
        [0.4392, -0.3989, -0.0403, 128],
    ]
)


@dataclass(frozen=True)
class Slot:
    """Where the video goes, in output pixels. `rotation` is clockwise degrees about its centre."""

    x: float
    y: float
    w: float
    h: float
    rotation: float = 0
    shape: str = "rectangle"
    corner_radius: float = 0

    def get_output_to_slot_matrix(self) -> Plane:
        """Map an output pixel to its offset from the slot's centre, along the slot's own axes."""
        center = (self.x + (self.w - 1) / 2, self.y + (self.h - 1) / 2)
        matrix: Plane = np.vstack([cv2.getRotationMatrix2D(center, self.rotation, 1), (0, 0, 1)])
        matrix[:2, 2] -= center
        return matrix


@dataclass(frozen=True)
class Layout:
    width: int
    height: int
    slot: Slot
    background_path: Path | None = None
    overlay_path: Path | None = None


def build_plain_layout(width: int, height: int) -> Layout:
    """Return a layout with no design, at most 1080p in either orientation."""
    scale = min(1, 1920 / max(width, height), 1080 / min(width, height))
    width, height = round_to_even(width * scale), round_to_even(height * scale)
    return Layout(width, height, Slot(0, 0, width, height))


def draw_slot_mask(layout: Layout) -> Image.Image:
    slot = layout.slot
    full_radius = min(slot.w, slot.h, 2 * max(layout.width, layout.height)) / 2
    radii = {"rectangle": 0, "rounded": min(slot.corner_radius, full_radius)}
    left, top, right, bottom, radius = (
        round(value * MASK_SUPERSAMPLING)
        for value in (
            slot.x,
            slot.y,
            slot.x + slot.w,
            slot.y + slot.h,
            radii.get(slot.shape, full_radius),
        )
    )
    has_round_bottom = slot.shape != "arch"
    mask = Image.new("L", (layout.width * MASK_SUPERSAMPLING, layout.height * MASK_SUPERSAMPLING))
    ImageDraw.Draw(mask).rounded_rectangle(
        (left, top, right - 1, bottom - 1),
        # Pillow needs a straight edge between two corners that are rounded separately.
        max(0, radius - 2),
        fill=255,
        corners=(True, True, has_round_bottom, has_round_bottom),
    )
    center = (slot.x + slot.w / 2, slot.y + slot.h / 2)
    mask = mask.reduce(MASK_SUPERSAMPLING)
    if slot.rotation:
        return mask.rotate(-slot.rotation, Image.Resampling.BILINEAR, center=center)
    return mask


def flatten_layout(layout: Layout) -> Image.Image:
    """Return the background with the slot cut out of it, under the overlay."""
    image = Image.new("RGBA", (layout.width, layout.height), "black")

    def add_layer(path: Path | None) -> None:
        if path:
            with Image.open(path) as layer:
                image.alpha_composite(layer.convert("RGBA").resize(image.size))

    add_layer(layout.background_path)
    image.putalpha(ImageChops.invert(draw_slot_mask(layout)))
    add_layer(layout.overlay_path)
    return image


class OverlayPlane:
    """Blends one plane, and only in the regions that are not fully transparent."""

    def __init__(self, premultiplied_color: Plane, alpha: Plane) -> None:
        self.regions: list[tuple[tuple[slice, slice], Plane, Plane]] = []
        band_height = max(1, len(alpha) // BAND_COUNT)
        for top in range(0, len(alpha), band_height):
            rows = slice(top, top + band_height)
            is_covered = alpha[rows].any(axis=0)
            edges = np.flatnonzero(np.diff(is_covered, prepend=False, append=False))
            for left, right in edges.reshape(-1, 2):
                area = (rows, slice(left, right))
                self.regions.append((area, premultiplied_color[area].copy(), 255 - alpha[area]))

    def blend_into(self, plane: Plane) -> None:
        for area, color, inverse_alpha in self.regions:
            cv2.add(cv2.multiply(plane[area], inverse_alpha, scale=1 / 255), color, plane[area])


def build_overlay_planes(layout: Layout) -> list[OverlayPlane]:
    image = flatten_layout(layout)
    alpha = np.asarray(image.getchannel("A"))
    colors = cv2.split(cv2.transform(np.asarray(image.convert("RGB")), RGB_TO_BT709))

    def subsample_plane(plane: Plane, factor: int) -> Plane:
        return cv2.resize(plane, None, fx=1 / factor, fy=1 / factor, interpolation=cv2.INTER_AREA)

    return [
        OverlayPlane(
            subsample_plane(cv2.multiply(color, alpha, scale=1 / 255), factor),
            subsample_plane(alpha, factor),
        )
        for color, factor in zip(colors, PLANE_SUBSAMPLING, strict=True)
    ]
