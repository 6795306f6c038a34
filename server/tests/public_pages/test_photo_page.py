import pytest

from tests.support.api_user import generate_id
from tests.support.images import build_jpeg


@pytest.fixture
def capture(owner):
    record = owner.create_capture(owner.create_event())
    owner.upload_file("captures", record, build_jpeg())
    return record


def test_link_that_has_not_synced_shows_processing(client):
    response = client.get(f"/c/{generate_id()}")

    assert response.status_code == 200
    assert "Processing" in response.text


def test_malformed_link_is_not_found(client):
    assert client.get("/c/truncated-link").status_code == 404


def test_page_offers_each_original_shot(owner, client, capture):
    shot = owner.create_record(
        "asset", kind="original", eventId=capture["eventId"], captureId=capture["id"], shotIndex=0
    )
    shot_url = owner.upload_file("assets", shot, build_jpeg()).json()["remoteUrl"]

    assert f"{shot_url}?download=1" in client.get(f"/c/{capture['guestToken']}").text


def test_guest_link_works_for_a_hidden_capture(owner, client, capture):
    owner.upsert_record("capture", capture["id"], {"approved": False})

    assert client.get(f"/c/{capture['guestToken']}/media").status_code == 200


@pytest.mark.parametrize(("suffix", "expected"), [("", 410), ("/media", 404), ("/thumbnail", 404)])
def test_deleted_capture_is_not_served(owner, client, capture, suffix, expected):
    owner.delete_record("capture", capture["id"])

    assert client.get(f"/c/{capture['guestToken']}{suffix}").status_code == expected


def test_qr_link_counts_one_share_however_often_it_is_opened(owner, client, capture):
    client.get(f"/c/{capture['guestToken']}?via=qr")
    client.get(f"/c/{capture['guestToken']}?via=qr")

    assert [share["channel"] for share in owner.list_records("share")] == ["qr"]


def test_page_is_in_the_language_of_the_event(owner, client, capture):
    owner.upsert_record("event", capture["eventId"], {"language": "es"})

    assert ">Descargar<" in client.get(f"/c/{capture['guestToken']}").text
