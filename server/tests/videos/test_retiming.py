import json
from pathlib import Path

import pytest

from boothlight.media_processing.video import frame_store
from boothlight.media_processing.video.timeline import SpeedRamp, build_timeline
from boothlight.videos.built_ins import BUILT_IN_SOUNDTRACKS, BUILT_IN_TEMPLATES
from boothlight.videos.schemas import SpeedRampFields
from boothlight.videos.speed_ramps import build_ramps
from tests.support.clips import decode_frame_numbers, encode_numbered_clip

# Jest runs the same examples against the app's timeline.
TIMELINE_EXAMPLES = json.loads((Path(__file__).parent / "timeline_examples.json").read_text())


@pytest.mark.parametrize("example", TIMELINE_EXAMPLES, ids=lambda example: example["name"])
def test_timeline_example(example):
    ramps = build_ramps(
        [SpeedRampFields(**ramp) for ramp in example["ramps"]], example["frameRate"]
    )

    timeline = build_timeline(ramps, example["recordingS"], example["beatsPerMinute"])

    assert [
        [round(value, 6) for value in (segment.source_start_s, segment.rate, segment.duration_s)]
        for segment in timeline
    ] == example["expectedStartRateDuration"]


@pytest.mark.parametrize(
    ("ramp", "expected_numbers"),
    [
        (SpeedRamp(0, 0.2), [0, 2, 4, 6, 8, 10]),
        (SpeedRamp(0.5, 0.6, speed=0.5), [30, 31, 32, 33, 34, 35]),
        (SpeedRamp(0.2, 0.6, speed=2), [12, 16, 20, 24, 28, 32]),
        (SpeedRamp(1, 0.6, speed=2), [56, 52, 48, 44, 40, 36]),
        (SpeedRamp(0.5, 0.5, hold_s=0.2), [30, 30, 30, 30, 30, 30]),
    ],
    ids=["normal", "slow", "fast", "reverse", "freeze"],
)
def test_ramp_selects_frames(render_clip, ramp, expected_numbers):
    output = render_clip(encode_numbered_clip(1, 60), ramps=[ramp])

    assert decode_frame_numbers(output) == expected_numbers


@pytest.mark.parametrize("template_id", BUILT_IN_TEMPLATES)
def test_built_in_template_plays_each_ramp_in_order_at_its_speed(render_clip, template_id):
    template = BUILT_IN_TEMPLATES[template_id]
    tempo = BUILT_IN_SOUNDTRACKS[template.soundtrack_id].beats_per_minute
    # A flash or a zoom would hide the frame's number.
    ramps = [
        SpeedRamp(ramp.start, ramp.end, ramp.speed, ramp.hold_s) for ramp in template.speed_ramps
    ]

    output = render_clip(encode_numbered_clip(5, 60), ramps=ramps, beats_per_minute=tempo)

    numbers = decode_frame_numbers(output)
    for ramp, segment in zip(ramps, build_timeline(ramps, 5, tempo), strict=True):
        first_index = round(segment.output_start_s * 30)
        direction = (ramp.end > ramp.start) - (ramp.end < ramp.start)
        assert numbers[first_index + 5] - numbers[first_index] == direction * ramp.speed * 10


def test_cut_falls_on_the_beat(render_clip):
    ramps = [SpeedRamp(0, 0.2), SpeedRamp(0.5, 1)]

    output = render_clip(encode_numbered_clip(2), ramps=ramps, beats_per_minute=120)

    assert decode_frame_numbers(output) == [*range(15), *range(30, 60)]


@pytest.mark.parametrize(("frame_rate", "expected_step"), [(30, 1), (60, 2), (120, 4), (240, 8)])
def test_any_frame_rate_plays_in_real_time(render_clip, frame_rate, expected_step):
    output = render_clip(encode_numbered_clip(1, frame_rate))

    assert decode_frame_numbers(output) == list(range(0, frame_rate, expected_step))


def test_variable_frame_rate_follows_timestamps(render_clip):
    times = [frame / 60 for frame in (0, 1, 2, 3, 4, 10, 11, 12, 13)]

    output = render_clip(encode_numbered_clip(0.15, 60, times=times))

    assert decode_frame_numbers(output) == [0, 2, 4, 4, 4, 5, 7]


def test_reverse_keeps_its_order_past_the_memory_limit(render_clip, monkeypatch):
    monkeypatch.setattr(frame_store, "MEMORY_LIMIT_BYTES", 50_000)

    output = render_clip(encode_numbered_clip(1), ramps=[SpeedRamp(1, 0)])

    assert decode_frame_numbers(output) == list(range(29, -1, -1))
