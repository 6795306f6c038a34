"""Draws an output frame. One warp crops, scales, zooms and stabilizes."""

import cv2
import numpy as np
from av import VideoFrame

from boothlight.media_processing.video.overlay import Layout, build_overlay_planes
from boothlight.media_processing.video.planes import (
    PLANE_SUBSAMPLING,
    Plane,
    create_frame,
    get_planes,
)
from boothlight.media_processing.video.stabilization import Motion

WHITE = (235, 128, 128)
CORNER_SIGNS = np.array([(-1, -1), (-1, 1), (1, -1), (1, 1)])
WARP_FLAGS = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP


def limit_shake(shake: Motion, crop_size: Plane, source_size: Plane) -> Motion:
    """Reduce `shake` until a centred crop that follows it stays inside the source frame."""
    corners = CORNER_SIGNS * crop_size / 2
    displacements = shake[:2] + shake[2] * corners[:, ::-1] * (-1, 1)
    outward_distances = np.maximum(displacements * CORNER_SIGNS, 1e-9)
    margins = (source_size - crop_size) / 2
    return shake * float(np.clip((margins / outward_distances).min(), 0, 1))


class Compositor:
    def __init__(self, layout: Layout, source_size: tuple[int, int]) -> None:
        self.layout = layout
        self.source_size = np.array(source_size)
        self.slot_size = np.array([layout.slot.w, layout.slot.h])
        self.output_to_slot = layout.slot.get_output_to_slot_matrix()
        self.overlay_planes = build_overlay_planes(layout)

    def get_output_to_source_matrix(self, shake: Motion, zoom: float) -> Plane:
        scale = (self.source_size / self.slot_size).min() / zoom
        x, y, radians = limit_shake(shake, self.slot_size * scale, self.source_size)
        center_x, center_y = (self.source_size - 1) / 2
        cosine, sine = scale * np.cos(radians), scale * np.sin(radians)
        slot_to_source = np.array([[cosine, -sine, center_x + x], [sine, cosine, center_y + y]])
        matrix: Plane = slot_to_source @ self.output_to_slot
        return matrix

    def draw_frame(
        self, planes: list[Plane], shake: Motion, zoom: float, flash_opacity: float
    ) -> VideoFrame:
        frame = create_frame(self.layout.width, self.layout.height)
        matrix = self.get_output_to_source_matrix(shake, zoom)
        for source, target, overlay, subsampling, white in zip(
            planes, get_planes(frame), self.overlay_planes, PLANE_SUBSAMPLING, WHITE, strict=True
        ):
            plane_matrix = matrix / (1, 1, subsampling)
            size = target.shape[::-1]
            cv2.warpAffine(source, plane_matrix, size, target, WARP_FLAGS, cv2.BORDER_REPLICATE)
            if flash_opacity:
                cv2.convertScaleAbs(target, target, 1 - flash_opacity, white * flash_opacity)
            overlay.blend_into(target)
        return frame
