from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from boothlight.core.storage import resolve_media_path
from boothlight.videos import rendering
from boothlight.videos.tasks import enqueue_due_renders
from tests.support.clips import (
    build_tone,
    decode_frame_numbers,
    encode_music,
    encode_numbered_clip,
    find_pitch,
)
from tests.support.renders import (
    LAYER_IMAGE,
    correlate_with_soundtrack,
    create_composition,
    download_media,
    get_page_text,
    load_capture,
    upload_clip,
)

LOCATION = "+48.8584+002.2945/"


@pytest.fixture
def run_tasks_after(run_tasks, monkeypatch):
    """Advance the workers' clock, then run the periodic task and every render that is due."""
    elapsed = timedelta()

    def run_due_tasks(**duration):
        nonlocal elapsed
        elapsed += timedelta(**duration)
        for module in ("rendering", "tasks"):
            target = f"boothlight.videos.{module}.get_current_time"
            monkeypatch.setattr(target, lambda: datetime.now(UTC) + elapsed)
        enqueue_due_renders()
        run_tasks()

    return run_due_tasks


def test_recording_is_not_served_before_its_render(client, owner):
    capture = upload_clip(owner)

    assert client.get(f"/c/{capture['guestToken']}/media").status_code == 404


def test_guest_page_shows_render_progress(client, owner):
    capture = upload_clip(owner)

    rendering.create_progress_reporter(rendering.claim_capture(UUID(capture["id"])))(0.42)

    assert "Finishing your video: 42%" in get_page_text(client, capture)


def test_guest_page_plays_the_rendered_clip(client, owner, run_tasks):
    capture = upload_clip(owner)

    run_tasks()

    assert "<video" in get_page_text(client, capture)


def test_email_is_sent_before_the_render(owner, inbox, run_tasks):
    capture = upload_clip(owner, composition=create_composition(owner, is_uploaded=False))
    owner.create_record(
        "share",
        eventId=capture["eventId"],
        captureId=capture["id"],
        channel="email",
        recipient="ana@example.com",
    )

    run_tasks()

    assert [message["Subject"] for message in inbox.messages] == ["Your video from Ava & Noah"]


def test_render_stores_the_measured_duration_and_frame_rate(owner, run_tasks):
    upload_clip(owner, "slowmo", encode_numbered_clip(1, 60), durationS=4, frameRate=120)

    run_tasks()

    [capture] = owner.list_records("capture")
    assert (capture["renderStatus"], capture["durationS"], capture["frameRate"]) == ("done", 1, 60)


def test_boomerang_plays_one_and_a_half_seconds_forward_then_reversed(client, owner, run_tasks):
    capture = upload_clip(owner, "boomerang")

    run_tasks()

    assert decode_frame_numbers(download_media(client, capture)) == [*range(45), *range(44, -1, -1)]


def test_video_mode_keeps_its_sound(client, owner, run_tasks):
    capture = upload_clip(owner, "video", encode_numbered_clip(audio=build_tone(700, 1)))

    run_tasks()

    assert find_pitch(download_media(client, capture)) == 700


def test_recovered_recording_uses_the_events_template(client, owner, run_tasks):
    capture = upload_clip(owner, "v360", settings={"spinTemplateId": "builtin:rewind"})

    run_tasks()

    assert correlate_with_soundtrack(download_media(client, capture), "builtin:neon-drive") > 0.95


def test_owners_template_sets_the_ramps_and_music(client, owner, run_tasks):
    asset = owner.create_record("asset", kind="music")
    owner.upload_file("assets", asset, encode_music(build_tone(300, 4)))
    soundtrack = owner.create_record("soundtrack", title="Our song", assetId=asset["id"])
    template = owner.create_record(
        "videoTemplate",
        name="Back",
        soundtrackId=soundtrack["id"],
        speedRamps=[{"start": 1, "end": 0}],
    )
    capture = upload_clip(owner, "v360", renderSettings={"templateId": template["id"]})

    run_tasks()

    output = download_media(client, capture)
    assert (decode_frame_numbers(output)[:3], find_pitch(output)) == ([59, 58, 57], 300)


def test_location_is_removed_from_the_recording_and_the_render(client, owner, run_tasks):
    content = encode_numbered_clip(container_format="mov", metadata={"location": LOCATION})
    capture = upload_clip(owner, "video", content)

    run_tasks()

    recording = resolve_media_path(load_capture(capture).upload_path).read_bytes()
    files = (content, recording, download_media(client, capture))
    assert [LOCATION.encode() in file for file in files] == [True, False, False]


def test_recording_over_120_s_is_refused(owner):
    capture = owner.create_capture(owner.create_event(), mode="video")

    response = owner.upload_file("captures", capture, encode_numbered_clip(125, frame_rate=1))

    assert response.status_code == 422
    assert "120 s" in response.json()["error"]["message"]


def test_render_waits_for_the_design_to_be_uploaded(owner, run_tasks, run_tasks_after):
    composition = create_composition(owner, is_uploaded=False)
    capture = upload_clip(owner, composition=composition)
    run_tasks()

    owner.upload_file("assets", {"id": composition["overlayAssetId"]}, LAYER_IMAGE)
    run_tasks_after(seconds=5)

    assert load_capture(capture).height == 64


def test_render_goes_without_a_design_that_never_arrives(owner, run_tasks, run_tasks_after):
    capture = upload_clip(owner, composition=create_composition(owner, is_uploaded=False))
    run_tasks()

    run_tasks_after(minutes=2)

    assert (load_capture(capture).render_status, load_capture(capture).height) == ("done", 48)


def test_corrupt_recording_fails_with_a_reason(owner, run_tasks):
    upload_clip(owner, content=b"not a video")

    run_tasks()

    [capture] = owner.list_records("capture")
    assert (capture["renderStatus"], capture["renderError"]) == ("failed", "damaged_recording")


def test_corrupt_recording_is_kept(owner, run_tasks):
    capture = upload_clip(owner, content=b"not a video")

    run_tasks()

    assert resolve_media_path(load_capture(capture).upload_path).read_bytes() == b"not a video"


def test_render_of_a_dead_worker_runs_again_after_its_lease(owner, run_tasks, run_tasks_after):
    capture = upload_clip(owner)
    rendering.claim_capture(UUID(capture["id"]))
    run_tasks()
    assert load_capture(capture).media_path is None

    run_tasks_after(minutes=3)

    assert load_capture(capture).render_status == "done"


def test_server_error_fails_the_render_after_10_attempts(owner, run_tasks_after, monkeypatch):
    capture = upload_clip(owner)
    attempted_ids = []

    def fail_render(claim):
        attempted_ids.append(str(claim.id))
        raise OSError("No space left on device")

    monkeypatch.setattr(rendering, "render_claimed_capture", fail_render)

    for _ in range(12):
        run_tasks_after(minutes=6)

    assert attempted_ids.count(capture["id"]) == 10
    assert load_capture(capture).render_error == "server_error"
