"""No damaged file causes a server error, neither in its upload nor in its job."""

import struct

import pytest
from hypothesis import event, example, given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.api_user import generate_id
from tests.support.clips import build_tone, encode_music, encode_numbered_clip
from tests.support.images import build_jpeg, encode_image

# Pillow warns about the damage that it tolerates.
pytestmark = pytest.mark.filterwarnings("ignore:::PIL.*")

# The headers and metadata are near one end of each file.
HEADER_SIZE = 700


def build_located_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (48.0, 51.0, 30.0)
    return exif


FRAMES = [Image.new("RGB", (24, 16), color) for color in ("red", "blue")]
IMAGES = {
    "jpeg": build_jpeg((24, 16), exif=build_located_exif()),
    "png": encode_image(FRAMES[0], "PNG", exif=build_located_exif()),
    "webp": encode_image(FRAMES[0], "WEBP", exif=build_located_exif()),
    "gif": encode_image(FRAMES[0], "GIF", save_all=True, append_images=FRAMES[1:]),
}
CLIP = encode_numbered_clip(0.2, metadata={"title": "Gala"})
# With this row zeroed, the display matrix has no rotation angle.
IDENTITY_MATRIX_ROW = struct.pack(">3i", 1 << 16, 0, 0)
TRACKS = {
    "wav": encode_music(build_tone(440, 4)),
    "m4a": encode_music(build_tone(440, 4), "mp4", "aac"),
}


@st.composite
def damage_file(draw, content):
    """Overwrite a few bytes near the start or the end of `content`, and sometimes truncate it."""
    damaged = bytearray(content)
    header_size = min(HEADER_SIZE, len(content))
    edits = st.tuples(st.integers(-header_size, header_size - 1), st.integers(0, 255))
    for offset, value in draw(st.lists(edits, min_size=1, max_size=8)):
        damaged[offset] = value
    length = draw(st.just(len(content)) | st.integers(0, len(content)))
    return bytes(damaged[:length])


def assert_stored_or_refused(response):
    event("status", response.status_code)
    assert response.is_success or response.json()["error"]["code"] == "unreadable_file"


@pytest.mark.parametrize("image_format", IMAGES)
@given(data=st.data())
def test_damaged_photo_is_stored_or_refused(business, run_tasks, image_format, data):
    business.reset_state()
    content = data.draw(damage_file(IMAGES[image_format]))

    response = business.owner.upload_file("captures", business.empty_capture, content)

    assert_stored_or_refused(response)
    run_tasks()


@given(content=damage_file(IMAGES["jpeg"]))
def test_damaged_virtual_booth_photo_is_stored_or_refused(business, run_tasks, content):
    business.reset_state()
    path = f"/v/{business.records['event']['virtualSlug']}/visits/{generate_id()}/photo"

    response = business.client.post(path, files={"file": content})

    assert_stored_or_refused(response)
    run_tasks()


@given(content=damage_file(CLIP))
@example(content=CLIP.replace(IDENTITY_MATRIX_ROW, bytes(12)))
def test_damaged_recording_is_stored_or_refused(business, run_tasks, content):
    business.reset_state()
    capture = business.owner.create_capture(business.records["event"], mode="video")

    response = business.owner.upload_file("captures", capture, content)

    assert_stored_or_refused(response)
    run_tasks()


@pytest.mark.parametrize("track_format", TRACKS)
@given(data=st.data())
def test_damaged_music_is_stored_or_refused(business, run_tasks, track_format, data):
    business.reset_state()
    content = data.draw(damage_file(TRACKS[track_format]))

    response = business.owner.upload_file("assets", business.records["asset"], content)

    assert_stored_or_refused(response)
    run_tasks()


def test_gif_that_ends_inside_a_frame_header_is_refused(business):
    business.reset_state()
    content = IMAGES["gif"].removesuffix(b";") + b","

    response = business.owner.upload_file("captures", business.empty_capture, content)

    assert response.json()["error"]["code"] == "unreadable_file"
