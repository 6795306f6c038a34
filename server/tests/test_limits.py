"""Each documented limit is refused by name, by a production API process under a memory cap."""

import os
import resource
import struct
import sys
import zlib
from contextlib import closing
from http.client import HTTPConnection
from itertools import repeat
from pathlib import Path

import httpx2
import numpy as np
import pytest
from PIL import Image

from dev.deployment import Deployment
from tests.support.api_user import build_operation, generate_email, generate_id, register_owner
from tests.support.clips import draw_numbered_frame, encode_clip
from tests.support.example_account import PHOTO_LAYER, build_payloads
from tests.support.images import build_jpeg, encode_image
from tests.support.portfolios import publish_portfolio

MEGABYTE = 1024 * 1024
# Less than a decoded 100 megapixel image (400 MB) or a buffered video (500 MB) needs.
MEMORY_HEADROOM = 256 * MEGABYTE
TEXT_LAYER = PHOTO_LAYER | {"type": "text"}


def cap_memory(process_id):
    """Limit the process to its current data size plus MEMORY_HEADROOM."""
    data_page_count = int(Path(f"/proc/{process_id}/statm").read_text().split()[5])
    limit = data_page_count * os.sysconf("SC_PAGE_SIZE") + MEMORY_HEADROOM
    resource.prlimit(process_id, resource.RLIMIT_DATA, (limit, limit))


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    try:
        deployment.start_process("redis")
        deployment.start_process("api")
        # Other systems have no prlimit, so there the tests check only the messages.
        if sys.platform == "linux":
            cap_memory(deployment.processes["api"].pid)
        with httpx2.Client(base_url=deployment.get_url("api"), timeout=120) as http_client:
            yield http_client
    finally:
        deployment.close()


@pytest.fixture(scope="module")
def owner(client):
    return register_owner(client)


def build_png_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def build_decompression_bomb(edge):
    """Return a complete black RGB PNG. Its rows are compressed one at a time."""
    compressor = zlib.compressobj(1)
    rows = repeat(bytes(1 + 3 * edge), edge)
    return (
        b"\x89PNG\r\n\x1a\n"
        + build_png_chunk(b"IHDR", struct.pack(">IIBBBBB", edge, edge, 8, 2, 0, 0, 0))
        + build_png_chunk(b"IDAT", b"".join(map(compressor.compress, rows)) + compressor.flush())
        + build_png_chunk(b"IEND", b"")
    )


def build_animation_bomb(frame_count):
    """Return a GIF of one-pixel frames, each of which decodes to a 25 megapixel canvas."""
    frames = [Image.new("L", (1, 1), 255 * (index % 2)) for index in range(frame_count)]
    content = encode_image(frames[0], "GIF", save_all=True, append_images=frames[1:])
    return content[:6] + struct.pack("<HH", 5000, 5000) + content[10:]


def announce_body(owner, path, byte_count):
    """Send only the headers of a POST. A server that waited for the body would time out."""
    url = owner.client.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=30)) as connection:
        connection.request("POST", path, headers=owner.headers | {"Content-Length": byte_count})
        response = connection.getresponse()
        return httpx2.Response(response.status, content=response.read())


def upload_capture(owner, mode, content):
    capture = owner.create_capture(owner.create_event(), mode=mode)
    return owner.upload_file("captures", capture, content)


def post_until_rate_limited(client, path, limit, **options):
    """Allow for twice `limit`, because a rate limit's window may end between two requests."""
    for _ in range(2 * limit + 1):
        response = client.post(path, **options)
        if response.status_code == 429:
            break
    return response


def assert_refusal(response, expected_status, expected_text):
    assert response.status_code == expected_status
    assert expected_text in response.json()["error"]["message"]


def test_push_over_500_operations_is_refused(owner):
    operations = [build_operation("event", generate_id(), {"name": "Gala"})] * 501

    response = owner.post("/sync/push", json={"deviceId": owner.device_id, "ops": operations})

    assert_refusal(response, 422, "at most 500 items")


@pytest.mark.parametrize("path", ["/sync/push", "/password/upload"])
def test_body_over_5_mb_is_refused_before_it_is_sent(owner, path):
    assert_refusal(announce_body(owner, path, 5 * MEGABYTE + 1), 413, "5 MB")


def test_push_over_5_mb_without_a_content_length_is_refused(owner):
    response = owner.post("/sync/push", content=repeat(bytes(MEGABYTE), 6))

    assert_refusal(response, 413, "5 MB")


@pytest.mark.parametrize(("mode", "megabytes"), [("photo", 40), ("video", 500)])
def test_capture_past_its_size_limit_is_refused_before_it_is_sent(owner, mode, megabytes):
    capture = owner.create_capture(owner.create_event(), mode=mode)

    response = announce_body(owner, f"/captures/{capture['id']}/upload", megabytes * MEGABYTE + 1)

    assert_refusal(response, 413, f"{megabytes} MB")


@pytest.mark.parametrize("kind", ["logo", "music"])
def test_asset_over_40_mb_is_refused_before_it_is_sent(owner, kind):
    asset = owner.create_record("asset", kind=kind)

    response = announce_body(owner, f"/assets/{asset['id']}/upload", 40 * MEGABYTE + 1)

    assert_refusal(response, 413, "40 MB")


@pytest.mark.parametrize(("mode", "megabytes"), [("photo", 40), ("video", 500)])
def test_capture_past_its_size_limit_without_a_content_length_is_refused(owner, mode, megabytes):
    capture = owner.create_capture(owner.create_event(), mode=mode)
    part = b'--x\r\nContent-Disposition: form-data; name="%s\r\n\r\n'
    chunks = [
        part % b'md5"' + b"0\r\n" + part % b'file"; filename="file"',
        *[bytes(MEGABYTE)] * (megabytes + 1),
        b"\r\n--x--\r\n",
    ]
    headers = owner.headers | {"Content-Type": "multipart/form-data; boundary=x"}

    response = owner.client.post(
        f"/captures/{capture['id']}/upload", content=iter(chunks), headers=headers
    )

    assert_refusal(response, 413, f"{megabytes} MB")


def test_decompression_bomb_is_refused(owner):
    response = upload_capture(owner, "photo", build_decompression_bomb(10_001))

    assert_refusal(response, 422, "100 megapixels")


def test_animated_decompression_bomb_is_refused(owner):
    response = upload_capture(owner, "gif", build_animation_bomb(1000))

    assert_refusal(response, 422, "100 megapixels")


def test_virtual_booth_refuses_a_huge_photo_from_its_header(owner):
    event = owner.create_event(date="2099-06-12", virtualEnabled=True)
    content = build_jpeg((16, 16)).replace(
        struct.pack(">BHH", 8, 16, 16), struct.pack(">BHH", 8, 9000, 9000)
    )
    path = f"/v/{event['virtualSlug']}/visits/{generate_id()}/photo"

    assert_refusal(owner.client.post(path, files={"file": content}), 422, "1920 pixels")


def test_video_over_120_seconds_is_refused(owner):
    content = encode_clip([draw_numbered_frame(0)] * 3, times=[0, 121, 122])

    assert_refusal(upload_capture(owner, "video", content), 422, "120 s")


def test_video_over_4k_is_refused(owner):
    content = encode_clip([np.zeros((2176, 4096, 3), np.uint8)])

    assert_refusal(upload_capture(owner, "video", content), 422, "4K")


@pytest.mark.parametrize(
    ("entity", "fields", "expected_text"),
    [
        ("design", {"layers": [PHOTO_LAYER] + [TEXT_LAYER] * 100}, "at most 100 items"),
        ("design", {"layers": [PHOTO_LAYER] * 5, "photoSlots": 5}, "less than or equal to 4"),
        ("design", {"layers": [TEXT_LAYER], "photoSlots": 0}, "greater than or equal to 1"),
        ("proposal", {"items": [{"name": "Booth"}] * 101}, "at most 100 items"),
    ],
    ids=["101 layers", "5 photos", "0 photos", "101 line items"],
)
def test_record_past_a_limit_is_rejected(owner, entity, fields, expected_text):
    result = owner.upsert_record(entity, generate_id(), build_payloads({})[entity] | fields)

    assert result["status"] == "rejected"
    assert expected_text in result["error"]["message"]


@pytest.mark.parametrize(("path", "limit"), [("/auth/login", 10), ("/auth/password-reset", 3)])
def test_repeated_request_for_one_email_is_rate_limited(client, path, limit):
    body = {"email": generate_email(), "password": "incorrect"}

    response = post_until_rate_limited(client, path, limit, json=body)

    assert_refusal(response, 429, f"{limit}/minute")


@pytest.mark.parametrize(("path", "limit"), [("/auth/login", 120), ("/auth/password-reset", 60)])
def test_repeated_request_from_one_address_is_rate_limited(client, path, limit):
    # The proxy's header gives these requests an address that no other test shares.
    options = {
        "json": {"email": generate_email(), "password": "incorrect"},
        "headers": {"X-Forwarded-For": "192.0.2.1"},
    }

    responses = [client.post(path, **options) for _ in range(limit + 1)]

    assert f"{limit}/minute" not in responses[-2].text
    assert_refusal(responses[-1], 429, f"{limit}/minute")


def test_virtual_booth_admits_120_requests_a_minute_from_one_venue(owner):
    event = owner.create_event(date="2099-06-12", virtualEnabled=True)
    path = f"/v/{event['virtualSlug']}/visits/{generate_id()}/email"

    responses = [owner.client.post(path) for _ in range(121)]

    assert 429 not in [response.status_code for response in responses[:120]]
    assert_refusal(responses[120], 429, "120/minute")


def test_contact_form_is_rate_limited(owner):
    path = f"/s/{publish_portfolio(owner)['slug']}"
    fields = {"name": "Ana", "email": "ana@example.com"}

    response = post_until_rate_limited(owner.client, path, 60, data=fields)

    assert response.status_code == 429
    assert "60 messages an hour" in response.text
