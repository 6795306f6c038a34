import numpy as np
import pytest

from boothlight.media_processing.music import analyze_music
from boothlight.media_processing.video.audio import decode_audio
from boothlight.videos.built_ins import (
    BUILT_IN_SOUNDTRACKS,
    BUILT_IN_TEMPLATES,
    get_soundtrack_path,
)
from dev.soundtracks.loudness import measure_loudness
from tests.support.api_user import generate_id
from tests.support.clips import build_tone, encode_music, encode_numbered_clip
from tests.support.images import build_jpeg

TEMPLATE = {
    "name": "Mine",
    "soundtrackId": "builtin:afterglow",
    "speedRamps": [{"start": 0, "end": 1}],
}


def create_soundtrack(owner):
    asset = owner.create_record("asset", kind="music")
    return asset, owner.create_record("soundtrack", title="First dance", assetId=asset["id"])


def test_catalog_has_12_templates_and_8_soundtracks_in_different_styles():
    styles = {soundtrack.style for soundtrack in BUILT_IN_SOUNDTRACKS.values()}

    assert (len(BUILT_IN_TEMPLATES), len(styles)) == (12, 8)


@pytest.mark.parametrize("soundtrack_id", BUILT_IN_SOUNDTRACKS)
def test_built_in_soundtrack_is_at_least_30_s_at_minus_14_lufs(soundtrack_id):
    samples = decode_audio(get_soundtrack_path(soundtrack_id), 120)

    assert samples.shape[1] >= 30 * 44100
    assert measure_loudness(samples) == pytest.approx(-14, abs=0.3)


def test_tempo_of_a_full_arrangement_is_found():
    analysis = analyze_music(get_soundtrack_path("builtin:havana-nights"))

    assert analysis.beats_per_minute == pytest.approx(100, abs=0.1)


def test_uploaded_music_gets_its_length_tempo_and_first_beat(owner, run_tasks):
    asset, _ = create_soundtrack(owner)
    time_since_beat = (np.arange(12 * 44100) / 44100 - 0.2) % 0.6
    owner.upload_file(
        "assets", asset, encode_music(build_tone(100, 12) * np.exp(-30 * time_since_beat))
    )

    run_tasks()

    [soundtrack] = owner.list_records("soundtrack")
    assert soundtrack["durationS"] == 12
    assert soundtrack["beatsPerMinute"] == pytest.approx(100, abs=0.2)
    assert soundtrack["firstBeatS"] == pytest.approx(0.2, abs=0.03)


def test_silent_music_has_no_tempo(owner, run_tasks):
    asset, _ = create_soundtrack(owner)
    owner.upload_file("assets", asset, encode_music(np.zeros(4 * 44100)))

    run_tasks()

    [soundtrack] = owner.list_records("soundtrack")
    assert (soundtrack["durationS"], soundtrack["beatsPerMinute"]) == (4, None)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_type"),
    [("mp3", "mp3", "audio/mpeg"), ("ipod", "aac", "audio/mp4"), ("wav", "pcm_s16le", "audio/wav")],
)
def test_music_format_is_accepted(owner, container_format, codec, expected_type):
    asset, _ = create_soundtrack(owner)

    owner.upload_file("assets", asset, encode_music(build_tone(440, 4), container_format, codec))

    assert owner.list_records("asset")[0]["contentType"] == expected_type


@pytest.mark.parametrize(
    "build_content",
    [
        build_jpeg,
        lambda: encode_music(build_tone(440, 1)),
        lambda: encode_numbered_clip(4, audio=build_tone(440, 4)),
    ],
    ids=["image", "too short", "video"],
)
def test_file_that_is_not_music_is_refused(owner, build_content):
    asset, _ = create_soundtrack(owner)

    response = owner.upload_file("assets", asset, build_content())

    assert (response.status_code, response.json()["error"]["code"]) == (422, "unreadable_file")


def test_deleting_a_soundtrack_deletes_its_asset(owner):
    _, soundtrack = create_soundtrack(owner)

    owner.delete_record("soundtrack", soundtrack["id"])

    assert owner.list_records("asset") == []


def test_operator_pulls_the_owners_templates(owner, operator):
    owner.create_record("videoTemplate", **TEMPLATE)

    assert [template["name"] for template in operator.list_records("videoTemplate")] == ["Mine"]


def test_operator_cannot_create_a_template(operator):
    result = operator.upsert_record("videoTemplate", generate_id(), TEMPLATE)

    assert result["error"]["code"] == "forbidden"


def test_template_cannot_use_another_accounts_soundtrack(owner, other_owner):
    _, soundtrack = create_soundtrack(other_owner)
    payload = TEMPLATE | {"soundtrackId": soundtrack["id"]}

    result = owner.upsert_record("videoTemplate", generate_id(), payload)

    assert result["error"]["code"] == "missing_parent"


def test_template_longer_than_four_recordings_is_refused(owner):
    payload = TEMPLATE | {"speedRamps": [{"start": 0, "end": 1, "speed": 0.25}] * 2}

    result = owner.upsert_record("videoTemplate", generate_id(), payload)

    assert result["error"]["code"] == "invalid_input"
