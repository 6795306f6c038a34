import struct
from io import BytesIO

import av
import numpy as np
import pytest
from PIL import Image

from boothlight.media_processing.video.overlay import Layout, Slot, build_plain_layout
from boothlight.media_processing.video.recording import DamagedRecordingError
from boothlight.media_processing.video.renderer import Music
from boothlight.media_processing.video.timeline import SpeedRamp
from tests.support.clips import (
    build_tone,
    decode_frame_numbers,
    decode_images,
    decode_samples,
    encode_clip,
    encode_music,
    encode_numbered_clip,
    find_pitch,
)

WHITE, BLACK, RED, BLUE = (255, 255, 255), (0, 0, 0), (200, 30, 30), (30, 30, 200)


def approximate_color(color):
    return pytest.approx(list(color), abs=6)


def encode_marked_clip(**options):
    """A 160x96 clip that is black except for its white top left quarter."""
    image = np.zeros((96, 160, 3), np.uint8)
    image[:48, :80] = WHITE
    return encode_clip([image] * 15, **options)


def encode_solid_clip(color=WHITE, **options):
    return encode_clip([np.full((96, 160, 3), color, np.uint8)] * 3, **options)


@pytest.fixture
def build_layout(tmp_path):
    """A red 200x200 background, and an overlay with a blue bar from y=90 to y=110."""
    overlay = Image.new("RGBA", (200, 200))
    overlay.paste((*BLUE, 255), (0, 90, 200, 110))
    overlay.save(tmp_path / "overlay.png")
    Image.new("RGB", (200, 200), RED).save(tmp_path / "background.png")
    return lambda slot: Layout(
        200, 200, slot, tmp_path / "background.png", tmp_path / "overlay.png"
    )


@pytest.fixture
def music(tmp_path):
    (tmp_path / "music").write_bytes(encode_music(build_tone(440, 1)))
    return Music(tmp_path / "music")


def test_output_is_h264_yuv420p_with_aac(render_clip):
    with av.open(BytesIO(render_clip(encode_numbered_clip()))) as output:
        video, audio = output.streams.video[0], output.streams.audio[0]

        assert (video.name, video.cctx.pix_fmt, audio.name) == ("h264", "yuv420p", "aac")


def test_output_has_its_index_before_its_media(render_clip):
    output = render_clip(encode_numbered_clip())

    assert output.index(b"moov") < output.index(b"mdat")


@pytest.mark.parametrize(
    "options",
    [
        {"codec": "libx265", "container_format": "mov"},
        {"codec": "libx265", "pixel_format": "yuv420p10le"},
        {"pixel_format": "yuv422p10le"},
    ],
    ids=["HEVC", "10-bit HEVC", "10-bit 4:2:2"],
)
def test_phone_format_is_decoded(render_clip, options):
    output = render_clip(encode_numbered_clip(0.2, **options))

    assert decode_frame_numbers(output) == [0, 1, 2, 3, 4, 5]


def test_full_range_recording_keeps_its_brightness(render_clip):
    output = render_clip(encode_solid_clip((40, 40, 40), pixel_format="yuvj420p"))

    assert decode_images(output)[0][48, 80].tolist() == approximate_color((40, 40, 40))


def test_hdr_recording_is_tone_mapped_to_standard_range(render_clip):
    tags = {"color_trc": "arib-std-b67", "color_primaries": "bt2020", "colorspace": "bt2020nc"}
    # HLG puts diffuse white at 75%, which would look grey without conversion.
    content = encode_solid_clip((191, 191, 191), pixel_format="yuv420p10le", color_tags=tags)

    assert decode_images(render_clip(content))[0][48, 80].min() > 205


@pytest.mark.parametrize(
    ("rotation", "expected_shape", "white_position"),
    [
        (0, (96, 160), (10, 10)),
        (90, (160, 96), (150, 10)),
        (180, (96, 160), (86, 150)),
        (-90, (160, 96), (10, 86)),
    ],
)
def test_rotation_metadata_is_applied(render_clip, rotation, expected_shape, white_position):
    image = decode_images(render_clip(encode_marked_clip(rotation=rotation)))[0]

    assert image.shape[:2] == expected_shape
    assert image[white_position].tolist() == approximate_color(WHITE)


def test_4k_recording_is_reduced_to_1080p():
    layout = build_plain_layout(2160, 3840)

    assert (layout.width, layout.height) == (1080, 1920)


def test_video_is_between_the_background_and_the_overlay(render_clip, build_layout):
    output = render_clip(encode_solid_clip(), layout=build_layout(Slot(40, 40, 120, 120)))

    column = decode_images(output)[0][:, 100]
    assert column[[20, 60, 100]].tolist() == [*map(approximate_color, (RED, WHITE, BLUE))]


def test_large_recording_is_cropped_to_a_small_slot(render_clip, build_layout):
    output = render_clip(encode_marked_clip(), layout=build_layout(Slot(20, 20, 40, 40)))

    row = decode_images(output)[0][30]
    assert row[[30, 50, 70]].tolist() == [*map(approximate_color, (WHITE, BLACK, RED))]


@pytest.mark.parametrize(
    ("shape", "expected_colors"),
    [("rectangle", [WHITE, WHITE]), ("arch", [RED, WHITE]), ("circle", [RED, RED])],
)
def test_slot_shape_clips_the_corners(render_clip, build_layout, shape, expected_colors):
    layout = build_layout(Slot(40, 40, 120, 120, shape=shape))

    image = decode_images(render_clip(encode_solid_clip(), layout=layout))[0]

    assert image[[48, 152], 48].tolist() == [*map(approximate_color, expected_colors)]


def test_video_turns_clockwise_with_its_slot(render_clip, build_layout):
    layout = build_layout(Slot(20, 52, 160, 96, rotation=90))

    row = decode_images(render_clip(encode_marked_clip(), layout=layout))[0][36]

    assert row[[30, 76, 124]].tolist() == [*map(approximate_color, (RED, BLACK, WHITE))]


def test_flash_fades_from_white(render_clip):
    output = render_clip(encode_marked_clip(), ramps=[SpeedRamp(0, 1, has_flash=True)])

    images = decode_images(output)
    assert [images[index][80, 140, 1] for index in (0, 3, 9)] == pytest.approx([255, 170, 0], abs=6)


def test_zoom_enlarges_the_centre(render_clip):
    image = np.zeros((96, 160, 3), np.uint8)
    image[:, 60:100] = WHITE

    output = render_clip(encode_clip([image] * 30), ramps=[SpeedRamp(0, 1, end_zoom=2)])

    images = decode_images(output)
    assert [(images[index][48, :, 1] > 127).sum() for index in (0, 15)] == [40, 60]


def test_poster_avoids_a_flash(render_clip, tmp_path):
    render_clip(encode_marked_clip(), ramps=[SpeedRamp(0, 1), SpeedRamp(0, 1, has_flash=True)])

    with Image.open(tmp_path / "poster.jpg") as poster:
        assert list(poster.getpixel((140, 80))) == approximate_color(BLACK)


def test_music_replaces_the_recorded_audio(render_clip, music):
    output = render_clip(encode_numbered_clip(2, audio=build_tone(1000, 2)), music=music)

    assert find_pitch(output) == 440


def test_short_music_loops_and_fades_out(render_clip, music):
    samples = decode_samples(render_clip(encode_numbered_clip(3), music=music))

    peaks = [
        np.abs(samples[round(time_s * 44100) :][:441]).max() for time_s in (0.5, 1.5, 2.5, 2.98)
    ]
    assert [peak / peaks[0] for peak in peaks] == pytest.approx([1, 1, 0.5, 0], abs=0.06)


def test_recorded_audio_is_kept_on_request(render_clip):
    output = render_clip(encode_numbered_clip(audio=build_tone(1000, 1)), has_recorded_audio=True)

    assert find_pitch(output) == 1000


def test_missing_audio_becomes_silence(render_clip):
    output = render_clip(encode_numbered_clip(), has_recorded_audio=True)

    assert np.abs(decode_samples(output)).max() == 0


def test_recording_that_was_cut_off_before_its_index_is_damaged(render_clip):
    content = encode_numbered_clip()

    with pytest.raises(DamagedRecordingError):
        render_clip(content[: content.index(b"moov") - 4])


def test_recording_with_a_zeroed_display_matrix_is_damaged(render_clip):
    identity_row = struct.pack(">3i", 1 << 16, 0, 0)

    with pytest.raises(DamagedRecordingError):
        render_clip(encode_numbered_clip().replace(identity_row, bytes(12)))


def test_playlist_is_not_opened_as_a_recording(render_clip, tmp_path):
    (tmp_path / "other.mp4").write_bytes(encode_numbered_clip())

    with pytest.raises(DamagedRecordingError):
        render_clip(b"ffconcat version 1.0\nfile other.mp4\n")
