"""Selects the source frame and the effects of each output frame."""

from bisect import bisect_right
from dataclasses import dataclass

from boothlight.media_processing.video.recording import Recording
from boothlight.media_processing.video.timeline import Segment

OUTPUT_FRAME_RATE = 30
FLASH_DURATION_S = 0.3


@dataclass(frozen=True)
class ScheduledFrame:
    source_index: int
    zoom: float
    flash_opacity: float


def find_frame_index(recording: Recording, time_s: float) -> int:
    """Return the frame on screen at `time_s`. The margin absorbs timestamp rounding."""
    margin_s = 0.25 / recording.frame_rate
    return max(0, bisect_right(recording.frame_times, time_s + margin_s) - 1)


def schedule_segment(segment: Segment, recording: Recording) -> list[ScheduledFrame]:
    ramp = segment.ramp
    first_output_index = round(segment.output_start_s * OUTPUT_FRAME_RATE)
    frame_count = max(1, round(segment.output_end_s * OUTPUT_FRAME_RATE) - first_output_index)
    step_s = segment.rate / OUTPUT_FRAME_RATE
    # A reversed segment shows the frames of the same range played forward, so it skips one step.
    start_index = find_frame_index(recording, segment.source_start_s + min(step_s, 0))
    # Steps that start on a frame's timestamp select frames at even intervals.
    start_s = recording.frame_times[start_index]
    flash_frame_count = FLASH_DURATION_S * OUTPUT_FRAME_RATE
    return [
        ScheduledFrame(
            source_index=find_frame_index(recording, start_s + index * step_s),
            zoom=ramp.start_zoom + (ramp.end_zoom - ramp.start_zoom) * index / frame_count,
            flash_opacity=max(0, 1 - index / flash_frame_count) if ramp.has_flash else 0,
        )
        for index in range(frame_count)
    ]


def build_schedule(timeline: list[Segment], recording: Recording) -> list[ScheduledFrame]:
    return [frame for segment in timeline for frame in schedule_segment(segment, recording)]
