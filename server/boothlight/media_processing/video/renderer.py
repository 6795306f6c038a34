"""Renders a clip in one pass: each source frame is decoded once, and only used ones are warped."""

from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import cv2
from av import FFmpegError, VideoFrame

from boothlight.media_processing.images import THUMBNAIL_EDGE
from boothlight.media_processing.video.audio import SAMPLE_RATE, Samples, decode_audio, fit_audio
from boothlight.media_processing.video.compositor import Compositor
from boothlight.media_processing.video.decoding import decode_frames
from boothlight.media_processing.video.encoding import write_mp4
from boothlight.media_processing.video.frame_store import FrameStore
from boothlight.media_processing.video.overlay import Layout
from boothlight.media_processing.video.planes import round_to_even
from boothlight.media_processing.video.recording import DamagedRecordingError, Recording
from boothlight.media_processing.video.schedule import (
    OUTPUT_FRAME_RATE,
    ScheduledFrame,
    build_schedule,
)
from boothlight.media_processing.video.stabilization import (
    NO_MOTION,
    SMOOTHING_RADIUS_S,
    STABILIZATION_ZOOM,
    CameraPath,
)
from boothlight.media_processing.video.timeline import SpeedRamp, build_timeline

MUSIC_FADE_OUT_S = 1
SPEECH_FADE_OUT_S = 0.1
# Tracking fails across longer gaps, such as the footage that a cut skips.
MAX_TRACKING_INTERVAL_S = 0.07
# A bilinear warp aliases below this scale, so larger sources are downscaled when decoded.
MIN_WARP_SCALE = 0.6


@dataclass(frozen=True)
class Music:
    path: Path
    first_beat_s: float = 0


@dataclass(frozen=True)
class RenderJob:
    recording: Recording
    layout: Layout
    ramps: Sequence[SpeedRamp]
    # The ramps are scaled to at most this much of the recording.
    max_source_s: float
    # With a tempo, every cut falls on a beat.
    beats_per_minute: float | None = None
    music: Music | None = None
    has_recorded_audio: bool = False
    is_stabilized: bool = False


def schedule_job(job: RenderJob) -> list[ScheduledFrame]:
    source_s = min(job.recording.duration_s, job.max_source_s)
    return build_schedule(build_timeline(job.ramps, source_s, job.beats_per_minute), job.recording)


def get_decoded_size(job: RenderJob) -> tuple[int, int]:
    recording, slot = job.recording, job.layout.slot
    cover_scale = max(slot.w / recording.width, slot.h / recording.height) * STABILIZATION_ZOOM
    scale = cover_scale if cover_scale < MIN_WARP_SCALE else 1
    return round_to_even(recording.width * scale), round_to_even(recording.height * scale)


def list_decoded_indices(job: RenderJob, used_indices: set[int]) -> list[int]:
    times = job.recording.frame_times
    indices = [min(used_indices)]
    for index in range(indices[0] + 1, max(used_indices) + 1):
        is_gap = times[index] - times[indices[-1]] > MAX_TRACKING_INTERVAL_S
        if index in used_indices or (job.is_stabilized and is_gap):
            indices.append(index)
    return indices


def generate_frames(job: RenderJob, schedule: list[ScheduledFrame]) -> Iterator[VideoFrame]:
    # The decoder and encoder already occupy the other cores.
    cv2.setNumThreads(1)
    times = job.recording.frame_times
    use_counts = Counter(item.source_index for item in schedule)
    size = get_decoded_size(job)
    decoded_frames = decode_frames(job.recording, list_decoded_indices(job, set(use_counts)), size)
    compositor = Compositor(job.layout, size)
    camera_path = CameraPath()
    lookahead_s, zoom = (SMOOTHING_RADIUS_S, STABILIZATION_ZOOM) if job.is_stabilized else (0, 1)
    decoded_time_s = -1.0

    with TemporaryDirectory(prefix="boothlight-frames-") as directory, closing(decoded_frames):
        store = FrameStore(Path(directory))
        for item in schedule:
            time_s = times[item.source_index]
            while decoded_time_s < time_s + lookahead_s and (decoded := next(decoded_frames, None)):
                index, planes = decoded
                decoded_time_s = times[index]
                if job.is_stabilized:
                    camera_path.add_frame(decoded_time_s, planes[0])
                if use_counts[index]:
                    store.add_frame(index, planes)

            shake = camera_path.get_shake(time_s) if job.is_stabilized else NO_MOTION
            planes = store.get_frame(item.source_index)
            yield compositor.draw_frame(planes, shake, zoom * item.zoom, item.flash_opacity)
            use_counts[item.source_index] -= 1
            if not use_counts[item.source_index]:
                store.remove_frame(item.source_index)


def build_audio(job: RenderJob, duration_s: float) -> Samples:
    if job.music:
        samples = decode_audio(job.music.path, job.music.first_beat_s + duration_s)
        samples = samples[:, round(job.music.first_beat_s * SAMPLE_RATE) :]
        return fit_audio(samples, duration_s, MUSIC_FADE_OUT_S, is_looped=True)
    try:
        samples = decode_audio(job.recording.path, duration_s if job.has_recorded_audio else 0)
    except FFmpegError as error:
        raise DamagedRecordingError(f"The audio cannot be decoded: {error.strerror}") from error
    return fit_audio(samples, duration_s, SPEECH_FADE_OUT_S, is_looped=False)


def find_poster_index(schedule: list[ScheduledFrame]) -> int:
    """Return the frame nearest to the middle that has no flash."""
    return min(
        range(len(schedule)),
        key=lambda index: (schedule[index].flash_opacity, abs(index - len(schedule) // 2)),
    )


def write_poster(frame: VideoFrame, path: Path) -> None:
    poster = frame.to_image()
    poster.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE))
    poster.save(path, "JPEG", quality=85)


def render_video(
    job: RenderJob,
    output_path: Path,
    poster_path: Path,
    report_progress: Callable[[float], None] = lambda fraction: None,
) -> None:
    """Write the MP4 and its poster. Raises DamagedRecordingError."""
    schedule = schedule_job(job)
    poster_index = find_poster_index(schedule)

    def observe_frames() -> Iterator[VideoFrame]:
        for index, frame in enumerate(generate_frames(job, schedule)):
            if index == poster_index:
                write_poster(frame, poster_path)
            report_progress(index / len(schedule))
            yield frame

    samples = build_audio(job, len(schedule) / OUTPUT_FRAME_RATE)
    size = (job.layout.width, job.layout.height)
    write_mp4(output_path, size, observe_frames(), samples)
