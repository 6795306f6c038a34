"""Reads a recording's geometry and frame times."""

from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path
from statistics import median

from av import FFmpegError, VideoStream
from av.container import InputContainer

from boothlight.media_processing.media_info import MediaError, MediaInfo
from boothlight.media_processing.video.containers import open_container, remove_metadata

MAX_VIDEO_MEGABYTES = 500
MAX_DURATION_S = 120
MAX_PIXEL_COUNT = 4096 * 2160


class DamagedRecordingError(MediaError):
    """The recording has no video that can be decoded."""


@dataclass(frozen=True)
class Recording:
    path: Path
    content_type: str
    # The size after rotation.
    width: int
    height: int
    # The counterclockwise rotation, in degrees, that makes a stored frame upright.
    rotation: int
    # Presentation timestamps in the stream's time base, and as seconds from the first frame.
    timestamps: list[int]
    frame_times: list[float]
    frame_rate: float

    @property
    def duration_s(self) -> float:
        return self.frame_times[-1] + 1 / self.frame_rate


def get_video_stream(container: InputContainer) -> VideoStream:
    if not container.streams.video or container.streams.video[0].cctx is None:
        raise DamagedRecordingError("file has no video stream in a supported codec.")
    stream = container.streams.video[0]
    if stream.cctx.width * stream.cctx.height > MAX_PIXEL_COUNT:
        raise MediaError(f"file is {stream.cctx.width}x{stream.cctx.height}; the limit is 4K.")
    return stream


def read_recording(path: Path) -> Recording:
    with open_container(path) as container:
        first_frame = next(container.decode(get_video_stream(container)), None)
        is_quicktime = container.metadata.get("major_brand", "").startswith("qt")
    with open_container(path) as container:
        timestamps = sorted(
            {
                packet.pts
                for packet in container.demux(video=0)
                if packet.pts is not None and not (packet.is_discard or packet.is_corrupt)
            }
        )
    if first_frame is None or first_frame.time_base is None or len(timestamps) < 2:
        raise DamagedRecordingError(f"file has frame_count={len(timestamps)}; 2 are required.")

    frame_times = [float((pts - timestamps[0]) * first_frame.time_base) for pts in timestamps]
    rotation = round(first_frame.rotation / 90) * 90 % 360
    is_sideways = rotation in (90, 270)
    return Recording(
        path=path,
        content_type="video/quicktime" if is_quicktime else "video/mp4",
        width=first_frame.height if is_sideways else first_frame.width,
        height=first_frame.width if is_sideways else first_frame.height,
        rotation=rotation,
        timestamps=timestamps,
        frame_times=frame_times,
        frame_rate=1 / median(later - earlier for earlier, later in pairwise(frame_times)),
    )


def probe_recording(path: Path) -> Recording:
    try:
        recording = read_recording(path)
    except FFmpegError as error:
        raise DamagedRecordingError(f"file is not a readable video: {error.strerror}") from error
    except ValueError as error:
        raise DamagedRecordingError(f"file has invalid metadata: {error}") from error
    if recording.frame_times[-1] > MAX_DURATION_S:
        raise MediaError(f"file exceeds the limit of {MAX_DURATION_S} s.")
    return recording


def prepare_recording(path: Path) -> MediaInfo:
    """Refuse only a file past a limit. A damaged one is kept, and its render reports it."""
    remove_metadata(path)
    try:
        recording = probe_recording(path)
    except DamagedRecordingError:
        return MediaInfo("video/mp4")
    return MediaInfo(recording.content_type, recording.width, recording.height)
