"""Decodes any recording into upright frames of one size and pixel format."""

from collections.abc import Generator, Iterator, Sequence

import cv2
from av import FFmpegError, VideoFrame
from av.container import InputContainer
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc, VideoReformatter

from boothlight.media_processing.video.containers import open_container
from boothlight.media_processing.video.planes import PIXEL_FORMAT, Plane, get_planes
from boothlight.media_processing.video.recording import DamagedRecordingError, Recording

DECODER_THREAD_COUNT = 3
HDR_TRANSFERS = (ColorTrc.ARIB_STD_B67, ColorTrc.SMPTE2084)
UNSPECIFIED_COLORSPACE = 2
ROTATE_CODES = {
    90: cv2.ROTATE_90_COUNTERCLOCKWISE,
    180: cv2.ROTATE_180,
    270: cv2.ROTATE_90_CLOCKWISE,
}


def convert_frame(
    frame: VideoFrame, reformatter: VideoReformatter, size: tuple[int, int], rotation: int
) -> list[Plane]:
    """The reformatter returns `frame` itself when it needs no conversion."""
    width, height = size[::-1] if rotation in (90, 270) else size
    is_hdr = frame.color_trc in HDR_TRANSFERS
    converted_frame = reformatter.reformat(
        frame,
        width,
        height,
        PIXEL_FORMAT,
        dst_colorspace=None if frame.colorspace == UNSPECIFIED_COLORSPACE else Colorspace.ITU709,
        dst_color_range=ColorRange.MPEG if frame.color_range == ColorRange.JPEG else None,
        dst_color_trc=ColorTrc.BT709 if is_hdr else None,
        dst_color_primaries=ColorPrimaries.BT709 if is_hdr else None,
    )
    planes = get_planes(converted_frame)
    return [cv2.rotate(plane, ROTATE_CODES[rotation]) for plane in planes] if rotation else planes


def read_frames(container: InputContainer) -> Iterator[VideoFrame]:
    stream = container.streams.video[0]
    stream.cctx.thread_type = "AUTO"
    stream.cctx.thread_count = DECODER_THREAD_COUNT
    try:
        for packet in container.demux(stream):
            # The last packet of a truncated file is incomplete; the frames before it are usable.
            if not packet.is_corrupt:
                yield from stream.decode(packet)
    except FFmpegError as error:
        raise DamagedRecordingError(f"A frame cannot be decoded: {error.strerror}") from error
    raise DamagedRecordingError("The video stream ends before its last indexed frame.")


def decode_frames(
    recording: Recording, indices: Sequence[int], size: tuple[int, int]
) -> Generator[tuple[int, list[Plane]], None, None]:
    """Yield each of the ascending `indices` with its planes. `size` is (width, height)."""
    reformatter = VideoReformatter()
    with open_container(recording.path) as container:
        frames = read_frames(container)
        frame = next(frames)
        for index in indices:
            while frame.pts is None or frame.pts < recording.timestamps[index]:
                frame = next(frames)
            yield index, convert_frame(frame, reformatter, size, recording.rotation)
