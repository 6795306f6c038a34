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


def estimate_motion(previous: Plane, current: Plane) -> Motion:
    size = np.array(previous.shape[::-1])
    sources, targets = (points - (size - 1) / 2 for points in track_points(previous, current))
    if len(sources) < MIN_POINT_COUNT:
        return NO_MOTION
    # On a 360 arm, guests and background move differently. A fit that starts from the centre
    # follows the guests on every frame; alternating between the two layers would add shake.
    is_central = (np.abs(sources) < size * SUBJECT_EXTENT).all(axis=1)
    if is_central.sum() < MIN_POINT_COUNT:
        is_central[:] = True
    matrix, _ = cv2.estimateAffinePartial2D(
        sources[is_central], targets[is_central], ransacReprojThreshold=0.75 * MAX_INLIER_ERROR
    )
    if matrix is None:
        return NO_MOTION
    errors = np.linalg.norm(sources @ matrix[:, :2].T + matrix[:, 2] - targets, axis=1)
    is_inlier = errors < MAX_INLIER_ERROR
    if is_inlier.sum() < MIN_POINT_COUNT:
        return NO_MOTION
    return fit_rigid_motion(sources[is_inlier], targets[is_inlier])


class CameraPath:
    """The camera's cumulative motion at each frame, added in ascending time."""

    def __init__(self) -> None:
        self.times: list[float] = []
        self.positions: list[Motion] = []
        self.previous_image: Plane | None = None

    def add_frame(self, time_s: float, luma: Plane) -> None:
        image, scale = luma, 1
        while max(image.shape) > MAX_ANALYSIS_EDGE:
            image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
            scale *= 2
        position = NO_MOTION
        if self.previous_image is not None:
            motion = estimate_motion(self.previous_image, image)
            position = self.positions[-1] + motion * (scale, scale, 1)
        self.times.append(time_s)
        self.positions.append(position)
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
        if len(offsets) < 3:
            return NO_MOTION
        weights = np.exp(-0.5 * (offsets / SMOOTHING_SIGMA_S) ** 2) * np.gradient(offsets)
        _, intercept = np.polyfit(offsets, np.array(self.positions[window]), 1, w=np.sqrt(weights))
        shake: Motion = self.positions[bisect_left(self.times, time_s)] - intercept
        return shake
