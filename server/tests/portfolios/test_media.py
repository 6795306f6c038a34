from uuid import UUID

import pytest

from boothlight.captures.models import Capture
from boothlight.core.database import open_transaction
from tests.support.images import build_jpeg
from tests.support.portfolios import create_portfolio, publish_portfolio, set_published


def upload_capture(owner):
    capture = owner.create_capture(owner.create_event())
    owner.upload_file("captures", capture, build_jpeg())
    return capture


@pytest.fixture
def capture(owner, run_tasks):
    capture = upload_capture(owner)
    run_tasks()
    return capture


@pytest.fixture
def portfolio(owner, capture):
    return publish_portfolio(owner, featuredCaptureIds=[capture["id"]])


def get_exposure(client, portfolio, capture):
    """Return whether the page names the capture, and the statuses of its two media routes."""
    media_url = f"{portfolio['pageUrl']}/media/{capture['id']}"
    return (
        capture["id"] in client.get(portfolio["pageUrl"]).text,
        client.get(media_url).status_code,
        client.get(f"{media_url}/thumbnail").status_code,
    )


def test_featured_capture_is_public(client, portfolio, capture):
    assert get_exposure(client, portfolio, capture) == (True, 200, 200)


def test_featured_clip_has_a_video_player(client, portfolio, capture):
    with open_transaction() as session:
        session.get_one(Capture, UUID(capture["id"])).media_type = "video/mp4"

    html = client.get(portfolio["pageUrl"]).text

    assert f'<video src="{portfolio["pageUrl"]}/media/{capture["id"]}"' in html


def test_unselected_capture_is_private(owner, client, portfolio):
    assert get_exposure(client, portfolio, upload_capture(owner)) == (False, 404, 404)


def test_unapproved_capture_is_private(owner, client, portfolio, capture):
    owner.upsert_record("capture", capture["id"], {"approved": False})

    assert get_exposure(client, portfolio, capture) == (False, 404, 404)


@pytest.mark.parametrize(("entity", "id_field"), [("capture", "id"), ("event", "eventId")])
def test_deleted_capture_is_private(owner, client, portfolio, capture, entity, id_field):
    owner.delete_record(entity, capture[id_field])

    assert get_exposure(client, portfolio, capture) == (False, 404, 404)


def test_unpublished_site_serves_no_media(owner, client, portfolio, capture):
    set_published(owner, False)

    assert get_exposure(client, portfolio, capture) == (False, 404, 404)


def test_capture_without_a_file_is_left_out(owner, client):
    capture = owner.create_capture(owner.create_event())
    portfolio = publish_portfolio(owner, featuredCaptureIds=[capture["id"]])

    assert get_exposure(client, portfolio, capture) == (False, 404, 404)


@pytest.mark.parametrize("path", ["", "/media/{id}", "/media/{id}/thumbnail"])
def test_guest_token_is_not_exposed(client, portfolio, capture, path):
    response = client.get(portfolio["pageUrl"] + path.format(**capture), follow_redirects=False)

    assert response.status_code == 200
    assert capture["guestToken"] not in f"{response.headers}{response.content}"


def test_capture_of_another_account_cannot_be_featured(other_owner, capture):
    payload = {"featuredCaptureIds": [capture["id"]]}

    result = other_owner.upsert_record("portfolio", create_portfolio(other_owner)["id"], payload)

    assert result["error"]["code"] == "missing_parent"
