"""Tracks the camera, and separates its shake from its steady motion."""

from bisect import bisect_left, bisect_right

import cv2
import numpy as np
from numpy.typing import NDArray

from boothlight.media_processing.video.planes import Plane

# The zoom that leaves room to move the picture without showing its edge.
STABILIZATION_ZOOM = 1.08
SMOOTHING_SIGMA_S = 1 / 3
SMOOTHING_RADIUS_S = 0.9
MAX_ANALYSIS_EDGE = 640
MIN_POINT_COUNT = 6
# In pixels of the downscaled analysis image.
MAX_INLIER_ERROR = 0.5
# Half the width and height of the region where guests stand, as fractions of the frame.
SUBJECT_EXTENT = (0.22, 0.35)
# The background is outside the ellipse with these radii.
BACKGROUND_RADII = (0.34, 0.45)

# x pixels, y pixels and radians about the centre of the frame.
Motion = NDArray[np.float64]
NO_MOTION: Motion = np.zeros(3)


def track_points(previous: Plane, current: Plane) -> tuple[Plane, Plane]:
    """Return the positions of corners in `previous`, and their positions in `current`."""
    corners = cv2.goodFeaturesToTrack(cv2.pyrDown(previous), 80, 0.02, 8)
    if corners is None:
        return np.empty((0, 2)), np.empty((0, 2))
    points = corners.reshape(-1, 2) * 2
    tracked_points, status, _ = cv2.calcOpticalFlowPyrLK(
        previous, current, points, points.copy(), winSize=(16, 16), maxLevel=3
    )
    is_tracked = status.ravel() == 1
    return points[is_tracked], tracked_points[is_tracked]


def fit_rigid_motion(sources: Plane, targets: Plane) -> Motion:
    """Return the least-squares translation and small rotation from `sources` to `targets`."""
    flow = targets - sources
    tangents = sources[:, ::-1] * (-1, 1)
    centered_tangents = tangents - tangents.mean(axis=0)
    radians = (centered_tangents * flow).sum() / (centered_tangents**2).sum()
    return np.array([*(flow - radians * tangents).mean(axis=0), radians])


def fit_layer_motion(sources: Plane, targets: Plane, is_seed: Plane) -> Motion | None:
    """Find the dominant motion of the seed points, then refine it with every point that agrees."""
    if is_seed.sum() < MIN_POINT_COUNT:
        return None
    matrix, _ = cv2.estimateAffinePartial2D(
        sources[is_seed], targets[is_seed], ransacReprojThreshold=0.75 * MAX_INLIER_ERROR
    )
    if matrix is None:
        return None
    errors = np.linalg.norm(sources @ matrix[:, :2].T + matrix[:, 2] - targets, axis=1)
    is_inlier = errors < MAX_INLIER_ERROR
    if is_inlier.sum() < MIN_POINT_COUNT:
        return None
    return fit_rigid_motion(sources[is_inlier], targets[is_inlier])


def estimate_motions(previous: Plane, current: Plane) -> list[Motion | None]:
    """Return the motion of the guests at the centre, and that of the background around them."""
    size = np.array(previous.shape[::-1])
    sources, targets = (points - (size - 1) / 2 for points in track_points(previous, current))
    is_subject = (np.abs(sources) < size * SUBJECT_EXTENT).all(axis=1)
    is_background = np.linalg.norm(sources / (size * BACKGROUND_RADII), axis=1) > 1
    return [fit_layer_motion(sources, targets, is_seed) for is_seed in (is_subject, is_background)]


class LayerPath:
    """The cumulative motion of one layer of the scene at each frame."""

    def __init__(self) -> None:
        self.positions = [NO_MOTION]
        self.is_tracked = [True]
        self.velocity = NO_MOTION

    def add_motion(self, motion: Motion | None, interval_s: float) -> None:
        """A layer that could not be tracked is assumed to keep its velocity."""
        if motion is not None:
            self.velocity = motion / interval_s
        self.positions.append(self.positions[-1] + self.velocity * interval_s)
        self.is_tracked.append(motion is not None)


class CameraPath:
    """Tracks frames that are added in ascending time."""

    def __init__(self) -> None:
        self.times: list[float] = []
        self.layers = (LayerPath(), LayerPath())
        self.previous_image: Plane | None = None

    def add_frame(self, time_s: float, luma: Plane) -> None:
        image, scale = luma, 1
        while max(image.shape) > MAX_ANALYSIS_EDGE:
            image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
            scale *= 2
        if self.previous_image is not None:
            motions = estimate_motions(self.previous_image, image)
            for layer, motion in zip(self.layers, motions, strict=True):
                scaled_motion = None if motion is None else motion * (scale, scale, 1)
                layer.add_motion(scaled_motion, time_s - self.times[-1])
        self.times.append(time_s)
        self.previous_image = image

    def get_shake(self, time_s: float) -> Motion:
        """Return the frame's offset from a weighted line through its neighbours' positions.

        Unlike a moving average, a line leaves a steady pan unchanged at both ends of the clip.
        """
        window = slice(
            bisect_left(self.times, time_s - SMOOTHING_RADIUS_S),
            bisect_right(self.times, time_s + SMOOTHING_RADIUS_S),
        )
        offsets = np.array(self.times[window]) - time_s
        layers = [layer for layer in self.layers if np.mean(layer.is_tracked[window]) > 0.5]
        if len(offsets) < 3 or not layers:
            return NO_MOTION
        weights = np.exp(-0.5 * (offsets / SMOOTHING_SIGMA_S) ** 2) * np.gradient(offsets)
        shakes = [
            layer.positions[bisect_left(self.times, time_s)]
            - np.polyfit(offsets, np.array(layer.positions[window]), 1, w=np.sqrt(weights))[1]
            for layer in layers
        ]
        # Shake moves both layers, while dancing or parallax moves one. The median with zero keeps
        # only the part that both have in common.
        shake: Motion = np.median([shakes[0], shakes[-1], NO_MOTION], axis=0)
        return shake
