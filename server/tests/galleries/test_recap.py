import re
import tracemalloc
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest

from boothlight.recaps import archive
from tests.support.api_user import generate_id
from tests.support.captures import list_tile_ids, upload_capture
from tests.support.images import build_jpeg


@pytest.fixture
def event(owner):
    return owner.create_event()


def send_recap(owner, event, recipient="client@example.com"):
    return owner.post(f"/events/{event['id']}/recap", json={"recipient": recipient})


@pytest.fixture
def recap(owner, event):
    return send_recap(owner, event).json()


def create_child(owner, entity, capture, **payload):
    return owner.create_record(
        entity, eventId=capture["eventId"], captureId=capture["id"], **payload
    )


def download_archive(client, recap):
    return ZipFile(BytesIO(client.get(f"{recap['pageUrl']}/download").content))


def test_email_links_to_the_recap(recap, inbox, run_tasks):
    run_tasks()

    assert inbox.messages[0]["To"] == "client@example.com"
    assert recap["pageUrl"] in inbox.messages[0].get_body(["plain"]).get_content()


def test_sending_again_keeps_the_link(owner, event, recap):
    assert send_recap(owner, event).json()["pageUrl"] == recap["pageUrl"]


def test_malformed_recipient_is_refused(owner, event):
    assert send_recap(owner, event, "client@example").status_code == 422


def test_operator_does_not_pull_recaps(owner, operator):
    send_recap(owner, owner.create_event(operatorIds=[operator.user_id])).raise_for_status()

    assert operator.list_records("recap") == []


@pytest.mark.parametrize("suffix", ["", "/download", "/captures/{id}/media"])
def test_withdrawn_recap_serves_nothing(client, owner, event, recap, suffix):
    capture = upload_capture(owner, event)

    owner.delete_record("recap", recap["id"])

    assert client.get(recap["pageUrl"] + suffix.format(**capture)).status_code == 404


def test_recap_works_with_the_gallery_off(client, owner, event, recap):
    capture = upload_capture(owner, event)

    owner.upsert_record("event", event["id"], {"galleryEnabled": False})

    assert event["galleryToken"] not in client.get(recap["pageUrl"]).text
    assert client.get(f"{recap['pageUrl']}/captures/{capture['id']}/media").status_code == 200


def test_most_shared_capture_is_the_first_highlight(client, owner, event, recap):
    captures = [upload_capture(owner, event) for _ in range(4)]
    create_child(owner, "share", captures[1], channel="nearby")

    assert list_tile_ids(client.get(recap["pageUrl"]))[0] == captures[1]["id"]


def test_figures_count_printed_sheets_and_published_captures(client, owner, event, recap):
    capture = upload_capture(owner, event)
    upload_capture(owner, event, approved=False)
    for status in ("done", "failed"):
        owner.create_record("boothSession", eventId=event["id"])
        job = {"installationId": generate_id(), "size": "2x6", "copies": 3, "status": status}
        create_child(owner, "printJob", capture, **job)

    figures = re.findall(r"<dt>(.+)</dt><dd>(.+)</dd>", client.get(recap["pageUrl"]).text)

    assert dict(figures) == {"Booth visits": "2", "Captures": "1", "Prints": "3", "Shares": "0"}


def test_hours_run_past_midnight_in_the_time_zone_of_the_account(client, owner, event, recap):
    owner.upsert_record("account", owner.account_id, {"timeZone": "America/New_York"})
    for created_at in ("2026-06-13T03:30:00Z", "2026-06-13T05:10:00Z"):
        capture = {"id": generate_id()}
        payload = {"eventId": event["id"], "mode": "photo", "guestToken": generate_id()}
        owner.upsert_record("capture", capture["id"], payload, createdAt=created_at)
        owner.upload_file("captures", capture, build_jpeg())

    hours = re.findall(r'<th scope="row">(.+)</th>', client.get(recap["pageUrl"]).text)

    assert hours == ["11 pm", "12 am", "1 am"]


def test_page_has_no_guest_details(client, owner, event, recap):
    capture = upload_capture(owner, event)
    create_child(
        owner, "share", capture, channel="email", recipient="ana@example.com", hasConsent=True
    )

    page = client.get(recap["pageUrl"]).raise_for_status().text

    assert "ana@example.com" not in page
    assert capture["guestToken"] not in page


def test_archive_has_each_capture_and_original_shot(client, owner, event, recap, monkeypatch):
    monkeypatch.setattr(archive, "BATCH_SIZE", 1)
    first_content, second_content, shot_content = (build_jpeg((edge, 9)) for edge in (7, 8, 9))
    upload_capture(owner, event, first_content)
    capture = upload_capture(owner, event, second_content)
    shot = create_child(owner, "asset", capture, kind="original", shotIndex=0)
    owner.upload_file("assets", shot, shot_content)
    create_child(owner, "asset", capture, kind="original", shotIndex=1)

    zip_file = download_archive(client, recap)

    assert {name: zip_file.read(name) for name in zip_file.namelist()} == {
        "Captures/00001-photo.jpg": first_content,
        "Captures/00002-photo.jpg": second_content,
        "Originals/00002-photo-1.jpg": shot_content,
    }


def test_archive_leaves_out_a_hidden_capture_and_its_shots(client, owner, event, recap):
    capture = upload_capture(owner, event, approved=False)
    shot = create_child(owner, "asset", capture, kind="original", shotIndex=0)
    owner.upload_file("assets", shot, build_jpeg())

    assert download_archive(client, recap).namelist() == []


def test_archive_never_holds_a_whole_file_in_memory(owner, event):
    for _ in range(3):
        upload_capture(owner, event, build_jpeg() + bytes(4_000_000))

    tracemalloc.start()
    byte_count = sum(map(len, archive.stream_archive(UUID(event["id"]))))
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert byte_count > 12_000_000
    assert peak_byte_count < 2_000_000


def test_event_name_cannot_add_a_download_header(client, owner):
    recap = send_recap(owner, owner.create_event(name='A/"\r\nX: 1')).json()

    response = client.get(f"{recap['pageUrl']}/download")

    assert response.headers["content-disposition"].endswith("''A%2F%22%0D%0AX%3A%201.zip")
