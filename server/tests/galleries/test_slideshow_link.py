import pytest

from tests.support.captures import upload_capture

PAGE_SUFFIXES = ["", "/slides", "/captures/{id}/media"]


def create_link(owner, event):
    return owner.post(f"/events/{event['id']}/slideshow-link").raise_for_status().json()


@pytest.fixture
def event(owner):
    return owner.create_event(galleryEnabled=False)


@pytest.fixture
def link(owner, event):
    return create_link(owner, event)


@pytest.fixture
def capture(owner, event):
    return upload_capture(owner, event)


@pytest.mark.parametrize("suffix", PAGE_SUFFIXES)
def test_link_works_with_the_gallery_off(client, link, capture, suffix):
    assert client.get(link["pageUrl"] + suffix.format(**capture)).status_code == 200


@pytest.mark.parametrize("suffix", ["", "/slides"])
def test_link_does_not_expose_a_gallery_that_is_off(client, event, link, suffix):
    response = client.get(link["pageUrl"] + suffix)

    assert event["galleryToken"] not in f"{response.headers} {response.text}"


def test_page_has_the_qr_code_of_a_gallery_that_is_on(client, owner, event, link):
    owner.upsert_record("event", event["id"], {"galleryEnabled": True})

    assert f"/g/{event['galleryToken']}/qr.svg" in client.get(link["pageUrl"]).text


def test_slides_are_the_approved_captures(client, owner, event, link, capture):
    upload_capture(owner, event, approved=False)

    assert client.get(f"{link['pageUrl']}/slides").json() == [capture["id"]]


def test_media_of_a_hidden_capture_is_not_served(client, owner, event, link):
    capture = upload_capture(owner, event, approved=False)

    assert client.get(f"{link['pageUrl']}/captures/{capture['id']}/media").status_code == 404


@pytest.mark.parametrize("suffix", PAGE_SUFFIXES)
def test_deleted_link_serves_nothing(client, owner, link, capture, suffix):
    owner.delete_record("slideshowLink", link["id"])

    assert client.get(link["pageUrl"] + suffix.format(**capture)).status_code == 404


def test_link_of_a_deleted_event_is_not_found(client, owner, event, link):
    owner.delete_record("event", event["id"])

    assert client.get(link["pageUrl"]).status_code == 404


def test_repeated_creation_keeps_the_link(owner, event, link):
    assert create_link(owner, event)["pageUrl"] == link["pageUrl"]


def test_new_gallery_token_keeps_the_link(client, owner, event, link):
    owner.post(f"/events/{event['id']}/gallery-token")

    assert client.get(link["pageUrl"]).status_code == 200


def test_regenerated_link_replaces_the_old_one(client, owner, event, link):
    new_link = owner.post(f"/events/{event['id']}/slideshow-token").json()

    assert [client.get(item["pageUrl"]).status_code for item in (link, new_link)] == [404, 200]
