import re

import pytest

from boothlight.events.guest_text import load_guest_text
from boothlight.public_pages import gallery_router
from tests.support.captures import list_tile_ids, upload_capture
from tests.support.images import build_jpeg, decode_image


@pytest.fixture
def event(owner):
    return owner.create_event()


@pytest.fixture
def gallery_path(event):
    return f"/g/{event['galleryToken']}"


def test_pages_list_every_capture_once_newest_first(
    client, owner, event, gallery_path, monkeypatch
):
    monkeypatch.setattr(gallery_router, "PAGE_SIZE", 2)
    oldest, middle, newest = [upload_capture(owner, event)["id"] for _ in range(3)]

    first_page = client.get(gallery_path)
    upload_capture(owner, event)
    second_page = client.get(gallery_path + re.search(r"\?before=[\w-]+", first_page.text)[0])

    assert list_tile_ids(first_page) == [newest, middle]
    assert list_tile_ids(second_page) == [oldest]
    assert "?before=" not in second_page.text


def test_capture_with_no_file_leaves_the_gallery_empty(client, owner, event, gallery_path):
    owner.create_capture(event)

    assert "Photos coming soon" in client.get(gallery_path).text


@pytest.mark.parametrize("suffix", ["", "/slideshow", "/slides"])
def test_no_guest_token_is_exposed(client, owner, event, gallery_path, suffix):
    capture = upload_capture(owner, event)

    assert capture["guestToken"] not in client.get(gallery_path + suffix).raise_for_status().text


@pytest.mark.parametrize("operation", ["upsert", "delete"])
def test_hidden_or_deleted_capture_is_not_listed(client, owner, event, gallery_path, operation):
    removed, remaining = upload_capture(owner, event), upload_capture(owner, event)

    owner.upsert_record("capture", removed["id"], {"approved": False}, op=operation)

    assert list_tile_ids(client.get(gallery_path)) == [remaining["id"]]
    assert client.get(f"{gallery_path}/slides").json() == [remaining["id"]]


@pytest.mark.parametrize("variant", ["thumbnail", "media", "download"])
def test_media_of_a_hidden_capture_is_not_served(client, owner, event, gallery_path, variant):
    capture = upload_capture(owner, event, approved=False)

    assert client.get(f"{gallery_path}/captures/{capture['id']}/{variant}").status_code == 404


def test_media_of_another_event_is_not_served(client, owner, gallery_path):
    capture = upload_capture(owner, owner.create_event())

    assert client.get(f"{gallery_path}/captures/{capture['id']}/media").status_code == 404


def test_download_is_the_uploaded_file(client, owner, event, gallery_path):
    content = build_jpeg()
    capture = upload_capture(owner, event, content)

    response = client.get(f"{gallery_path}/captures/{capture['id']}/download")

    assert response.content == content
    assert response.headers["content-disposition"].startswith("attachment")


def test_thumbnail_is_scaled_down(client, owner, event, gallery_path, run_tasks):
    capture = upload_capture(owner, event, build_jpeg((1800, 1200)))
    run_tasks()

    response = client.get(f"{gallery_path}/captures/{capture['id']}/thumbnail")

    assert decode_image(response.content).size == (720, 480)


@pytest.mark.parametrize(
    ("suffix", "status_code"),
    [
        ("", 410),
        ("/slideshow", 410),
        ("/slides", 404),
        ("/qr.svg", 404),
        ("/captures/{id}/media", 404),
    ],
)
def test_switched_off_gallery_serves_nothing(
    client, owner, event, gallery_path, suffix, status_code
):
    capture = upload_capture(owner, event)

    owner.upsert_record("event", event["id"], {"galleryEnabled": False})

    assert client.get(gallery_path + suffix.format(**capture)).status_code == status_code


def test_gallery_of_a_deleted_event_is_not_found(client, owner, event, gallery_path):
    owner.delete_record("event", event["id"])

    assert client.get(gallery_path).status_code == 404


def test_malformed_cursor_is_refused(client, gallery_path):
    assert client.get(gallery_path, params={"before": "1"}).status_code == 422


def test_page_is_in_the_language_of_the_event(client, owner):
    event = owner.create_event(language="de")

    assert "Fotos folgen in Kürze" in client.get(f"/g/{event['galleryToken']}").text


@pytest.mark.parametrize("language", ["es", "fr", "de"])
def test_language_has_every_text(language):
    assert load_guest_text(language).keys() == load_guest_text("en").keys()
