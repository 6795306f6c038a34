from itertools import pairwise

import cv2
import numpy as np
from hypothesis import given, settings
from hypothesis.strategies import floats

from boothlight.media_processing.video.compositor import Compositor
from boothlight.media_processing.video.overlay import build_plain_layout
from boothlight.media_processing.video.stabilization import CameraPath
from tests.support.clips import decode_images, encode_clip

EDGE = 256


def draw_view(x, y):
    noise = np.random.default_rng(1).integers(0, 255, (40, 60), np.uint8)
    scene = cv2.cvtColor(cv2.resize(noise, (480, 320)), cv2.COLOR_GRAY2RGB)
    return scene[30 + y :, 30 + x :][:EDGE, :EDGE]


def encode_moving_clip(offsets):
    return encode_clip([draw_view(x, y) for x, y in offsets])


def measure_motion(content):
    images = [np.float32(image[..., 1]) for image in decode_images(content)]
    window = cv2.createHanningWindow((EDGE, EDGE), cv2.CV_32F)
    images = [(image - image.mean()) * window for image in images]
    return np.array([cv2.phaseCorrelate(*pair)[0] for pair in pairwise(images)])


def test_shake_is_removed(render_clip):
    content = encode_moving_clip(np.random.default_rng(2).integers(-5, 6, (45, 2)))

    output = render_clip(content, is_stabilized=True)

    assert measure_motion(content).std(axis=0).min() > 3
    assert measure_motion(output).std(axis=0).max() < 0.3


def test_steady_pan_is_kept(render_clip):
    output = render_clip(encode_moving_clip([(3 * x, 0) for x in range(45)]), is_stabilized=True)

    # The stabilization zoom turns 3 px into 3.24 px.
    assert np.abs(measure_motion(output)[:, 0] + 3.24).max() < 0.4


def test_dancing_guests_are_not_taken_for_shake():
    camera_path = CameraPath()

    for index in range(45):
        image = draw_view(0, 0)
        image[40:216, 70:186] = draw_view(round(6 * np.sin(index / 2)), 0)[40:216, 70:186]
        camera_path.add_frame(index / 30, image[..., 0].copy())

    assert max(abs(camera_path.get_shake(index / 30)[0]) for index in range(45)) < 0.5


def test_featureless_recording_is_rendered(render_clip):
    output = render_clip(encode_clip([np.zeros((64, 64, 3), np.uint8)] * 10), is_stabilized=True)

    assert len(decode_images(output)) == 10


@settings(deadline=None, max_examples=60)
@given(x=floats(-500, 500), y=floats(-500, 500), radians=floats(-1, 1))
def test_no_shake_moves_the_crop_outside_the_recording(x, y, radians):
    compositor = Compositor(build_plain_layout(180, 320), (180, 320))

    matrix = compositor.get_output_to_source_matrix(np.array([x, y, radians]), 1.08)

    corners = np.array([(0, 0, 1), (179, 0, 1), (0, 319, 1), (179, 319, 1)]) @ matrix.T
    assert (corners >= -0.5).all()
    assert (corners <= (179.5, 319.5)).all()
