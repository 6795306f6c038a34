"""Every stage works on the Y, U and V planes of 8-bit, limited-range BT.709 4:2:0 frames."""

from typing import Any

import numpy as np
from av import VideoFrame
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc
from numpy.typing import NDArray

PIXEL_FORMAT = "yuv420p"
# The luma pixels for each pixel of a plane, along one axis.
PLANE_SUBSAMPLING = (1, 2, 2)

Plane = NDArray[Any]


def get_planes(frame: VideoFrame) -> list[Plane]:
    """Return views that share the memory of `frame`."""
    return [
        np.frombuffer(memoryview(plane), np.uint8).reshape(-1, plane.line_size)[:, : plane.width]
        for plane in frame.planes
    ]


def create_frame(width: int, height: int) -> VideoFrame:
    frame = VideoFrame(width, height, PIXEL_FORMAT)
    tag_colors(frame)
    return frame


def tag_colors(target: Any) -> None:
    """`target` is a frame or a codec context."""
    target.colorspace = Colorspace.ITU709
    target.color_range = ColorRange.MPEG
    target.color_primaries = ColorPrimaries.BT709
    target.color_trc = ColorTrc.BT709


def round_to_even(value: float) -> int:
    return max(2, 2 * round(value / 2))
