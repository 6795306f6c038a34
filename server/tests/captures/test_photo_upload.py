import struct
import zlib

import pytest
from PIL import ExifTags, Image

from tests.support.images import build_jpeg, decode_image, encode_image

# EXIF orientation to the transposition that a camera applied to the upright scene.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def build_png_claiming_size(width, height):
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.fixture
def capture(owner):
    return owner.create_capture(owner.create_event())


def test_remote_url_serves_the_uploaded_bytes(owner, capture):
    content = build_jpeg()

    reply = owner.upload_file("captures", capture, content).json()

    assert owner.client.get(reply["remoteUrl"]).content == content


def test_repeated_upload_gets_the_same_reply(owner, capture):
    first_reply = owner.upload_file("captures", capture, build_jpeg())

    second_reply = owner.upload_file("captures", capture, build_jpeg())

    assert (second_reply.status_code, second_reply.json()) == (200, first_reply.json())


def test_different_file_cannot_replace_an_uploaded_one(owner, capture):
    owner.upload_file("captures", capture, build_jpeg())

    assert owner.upload_file("captures", capture, build_jpeg((20, 20))).status_code == 409


def test_wrong_checksum_is_refused(owner, capture):
    response = owner.upload_file("captures", capture, build_jpeg(), md5="0" * 32)

    assert (response.status_code, response.json()["error"]["code"]) == (422, "checksum_mismatch")


@pytest.mark.parametrize(
    "content", [build_jpeg()[:-2000], b"<html></html>", b""], ids=["truncated", "html", "empty"]
)
def test_incomplete_or_non_image_file_is_refused(owner, capture, content):
    response = owner.upload_file("captures", capture, content)

    assert (response.status_code, response.json()["error"]["code"]) == (422, "unreadable_file")


def test_file_over_40_mb_names_the_limit(owner, capture):
    response = owner.upload_file("captures", capture, bytes(40 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "40 MB" in response.json()["error"]["message"]


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [10_001, 60_000])
def test_decompression_bomb_is_refused_from_its_header(owner, capture, edge):
    response = owner.upload_file("captures", capture, build_png_claiming_size(edge, edge))

    assert response.status_code == 422
    assert "100 megapixels" in response.json()["error"]["message"]


def test_location_is_removed_from_the_served_photo(owner, capture):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    reply = owner.upload_file("captures", capture, build_jpeg(exif=exif)).json()

    served_image = decode_image(owner.client.get(reply["remoteUrl"]).content)
    assert ExifTags.IFD.GPSInfo not in served_image.getexif()


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_thumbnail_is_upright(owner, capture, run_tasks, orientation, transposition):
    scene = Image.new("L", (1440, 960))
    scene.paste(255, (0, 0, 480, 320))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = scene if transposition is None else scene.transpose(transposition)
    reply = owner.upload_file("captures", capture, encode_image(stored_image, exif=exif)).json()

    run_tasks()

    thumbnail = decode_image(owner.client.get(reply["thumbnailUrl"]).content)
    assert (thumbnail.size, thumbnail.getpixel((20, 20))) == ((720, 480), (255, 255, 255))
