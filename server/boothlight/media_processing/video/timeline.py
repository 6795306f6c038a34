"""Scales speed ramps to a recording. The app's tools/video/timeline.js has the same rules."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

# A recording can end a few frames before its nominal duration; that must not cost a whole beat.
OVERRUN_TOLERANCE_S = 0.1


@dataclass(frozen=True)
class SpeedRamp:
    """`start` and `end` are fractions of the recording. `end` < `start` plays in reverse."""

    start: float
    end: float
    speed: float = 1
    # The duration of a freeze, which is a ramp whose `start` equals its `end`.
    hold_s: float = 0.5
    has_flash: bool = False
    start_zoom: float = 1
    end_zoom: float = 1


@dataclass(frozen=True)
class Segment:
    ramp: SpeedRamp
    output_start_s: float
    duration_s: float
    source_start_s: float
    # Source seconds for each output second: negative in reverse, and zero in a freeze.
    rate: float

    @property
    def output_end_s(self) -> float:
        return self.output_start_s + self.duration_s

    @property
    def source_end_s(self) -> float:
        return self.source_start_s + self.rate * self.duration_s


def round_to_beats(duration_s: float, max_duration_s: float, beat_s: float | None) -> float:
    if beat_s is None:
        return duration_s
    return max(1, math.floor(min(duration_s / beat_s + 0.5, max_duration_s / beat_s))) * beat_s


def build_segment(
    ramp: SpeedRamp, previous: Segment | None, recording_s: float, beat_s: float | None
) -> Segment:
    output_start_s = previous.output_end_s if previous else 0
    start_s = ramp.start * recording_s
    if previous and previous.ramp.end == ramp.start:
        start_s = previous.source_end_s
    if ramp.start == ramp.end:
        hold_s = round_to_beats(ramp.hold_s, math.inf, beat_s)
        return Segment(ramp, output_start_s, hold_s, start_s, 0)

    direction = 1 if ramp.end > ramp.start else -1
    rate = direction * ramp.speed
    available_s = recording_s - start_s if direction > 0 else start_s
    duration_s = round_to_beats(
        (ramp.end * recording_s - start_s) / rate,
        (available_s + OVERRUN_TOLERANCE_S) / ramp.speed,
        beat_s,
    )
    # If even one beat needs more footage than remains, the segment starts earlier.
    overrun_s = duration_s * ramp.speed - available_s
    if overrun_s > OVERRUN_TOLERANCE_S:
        start_s -= direction * overrun_s
    return Segment(ramp, output_start_s, duration_s, start_s, rate)


def build_timeline(
    ramps: Sequence[SpeedRamp], recording_s: float, beats_per_minute: float | None
) -> list[Segment]:
    """Each segment keeps its exact speed and, given a tempo, lasts a whole number of beats."""
    beat_s = 60 / beats_per_minute if beats_per_minute else None
    segments: list[Segment] = []
    for ramp in ramps:
        previous = segments[-1] if segments else None
        segments.append(build_segment(ramp, previous, recording_s, beat_s))
    return segments
