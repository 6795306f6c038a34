from collections.abc import Iterable, Mapping
from pathlib import Path

import av
from av import VideoFrame

from boothlight.media_processing.video.audio import Samples, add_audio_stream, encode_audio
from boothlight.media_processing.video.planes import PIXEL_FORMAT, tag_colors
from boothlight.media_processing.video.schedule import OUTPUT_FRAME_RATE

# The lower CRF makes up the quality that the faster analysis loses against x264's defaults.
ENCODER_OPTIONS = {
    "preset": "veryfast",
    "crf": "21",
    "x264-params": "me=dia:weightp=0:partitions=i8x8,i4x4:b-adapt=0",
}
# Each thread holds frames, so a fixed count bounds memory on a machine with many cores.
ENCODER_THREAD_COUNT = 3


def write_mp4(
    path: Path,
    size: tuple[int, int],
    frames: Iterable[VideoFrame],
    samples: Samples,
    encoder_options: Mapping[str, str] = ENCODER_OPTIONS,
) -> None:
    # The audio is encoded first; with no delta limit, the muxer holds it back to interleave it.
    container_options = {"movflags": "+faststart", "max_interleave_delta": "0"}
    with av.open(str(path), "w", "mp4", container_options=container_options) as output:
        video = output.add_stream("libx264", OUTPUT_FRAME_RATE, dict(encoder_options))
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt = PIXEL_FORMAT
        video.cctx.thread_type = "FRAME"
        video.cctx.thread_count = ENCODER_THREAD_COUNT
        tag_colors(video.cctx)
        encode_audio(output, add_audio_stream(output), samples)
        for index, frame in enumerate(frames):
            frame.pts = index
            output.mux(video.encode(frame))
        output.mux(video.encode())
