from uuid import UUID

import pytest

from boothlight.core.storage import resolve_media_path
from boothlight.videos import rendering
from tests.support.renders import (
    correlate_with_soundtrack,
    create_composition,
    download_media,
    load_capture,
    upload_clip,
)


def test_owner_renders_again_with_another_template(client, owner, run_tasks):
    capture = upload_clip(owner, "v360")
    run_tasks()

    owner.post(f"/captures/{capture['id']}/render", json={"templateId": "builtin:whiplash"})
    run_tasks()

    assert correlate_with_soundtrack(download_media(client, capture), "builtin:afterglow") > 0.95


def test_second_render_removes_the_files_of_the_first(owner, run_tasks):
    capture = upload_clip(owner)
    run_tasks()

    owner.post(f"/captures/{capture['id']}/render", json={})
    run_tasks()

    directory = resolve_media_path(load_capture(capture).media_directory)
    assert sorted(path.name[:6] for path in directory.iterdir()) == ["poster", "render", "upload"]


def test_new_request_stops_the_render_in_progress(owner):
    capture = upload_clip(owner)
    claim = rendering.claim_capture(UUID(capture["id"]))

    owner.post(f"/captures/{capture['id']}/render", json={})

    with pytest.raises(rendering.RenderSupersededError):
        rendering.render_claimed_capture(claim)


def test_only_the_accounts_owner_may_request_a_render(client, owner, operator, other_owner):
    path = f"/captures/{upload_clip(owner)['id']}/render"

    responses = [caller.post(path, json={}) for caller in (client, operator, other_owner)]

    assert [response.status_code for response in responses] == [401, 403, 404]


def test_render_cannot_use_another_accounts_composition(owner, other_owner):
    capture = upload_clip(owner)

    response = owner.post(
        f"/captures/{capture['id']}/render", json={"composition": create_composition(other_owner)}
    )

    assert response.status_code == 404


@pytest.mark.parametrize(("mode", "expected_status"), [("photo", 422), ("video", 409)])
def test_render_needs_an_uploaded_recording(owner, mode, expected_status):
    capture = owner.create_capture(owner.create_event(), mode=mode)

    assert owner.post(f"/captures/{capture['id']}/render", json={}).status_code == expected_status
