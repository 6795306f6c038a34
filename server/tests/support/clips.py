"""Writes tiny recordings and reads rendered ones. A numbered frame shows its index in binary."""

from fractions import Fraction
from io import BytesIO

import av
import numpy as np

BIT_COUNT = 10
BAR_WIDTH = 16
TIME_BASE = Fraction(1, 24000)
AUDIO_RATE = 44100


def draw_numbered_frame(number):
    bits = [255 * (number >> bit & 1) for bit in range(BIT_COUNT)]
    return np.tile(np.repeat(np.uint8(bits), BAR_WIDTH)[:, None], (48, 1, 3))


def read_frame_number(image):
    row = image[len(image) // 2, BAR_WIDTH // 2 :: BAR_WIDTH, 1]
    return sum(1 << bit for bit, value in enumerate(row) if value > 127)


def build_tone(frequency, duration_s):
    return 0.5 * np.sin(2 * np.pi * frequency * np.arange(duration_s * AUDIO_RATE) / AUDIO_RATE)


def mux_audio(output, stream, samples):
    frame = av.AudioFrame.from_ndarray(np.float32([samples]), "fltp", "mono")
    frame.sample_rate, frame.pts = AUDIO_RATE, 0
    output.mux([*stream.encode(frame), *stream.encode()])


def encode_music(samples, container_format="wav", codec="pcm_s16le"):
    buffer = BytesIO()
    with av.open(buffer, "w", container_format) as output:
        mux_audio(output, output.add_stream(codec, AUDIO_RATE, layout="mono"), samples)
    return buffer.getvalue()


def encode_clip(
    images,
    frame_rate=30,
    *,
    times=None,
    codec="libx264",
    pixel_format="yuv420p",
    container_format="mp4",
    rotation=0,
    audio=None,
    metadata=(),
    color_tags=(),
):
    buffer = BytesIO()
    options = {"preset": "ultrafast", "crf": "12"}
    if codec == "libx265":
        options["x265-params"] = "log-level=none:pools=1"
    with av.open(buffer, "w", container_format) as output:
        output.metadata.update(metadata)
        stream = output.add_stream(codec, frame_rate, options | dict(color_tags))
        stream.cctx.height, stream.cctx.width = images[0].shape[:2]
        stream.cctx.pix_fmt, stream.cctx.time_base = pixel_format, TIME_BASE
        if rotation:
            stream.set_display_rotation(rotation)
        if audio is not None:
            mux_audio(output, output.add_stream("aac", AUDIO_RATE, layout="mono"), audio)
        for index, image in enumerate(images):
            frame = av.VideoFrame.from_ndarray(np.ascontiguousarray(image), "rgb24")
            frame.pts = round((times[index] if times else index / frame_rate) / TIME_BASE)
            frame.time_base = TIME_BASE
            output.mux(stream.encode(frame))
        output.mux(stream.encode())
    return buffer.getvalue()


def encode_numbered_clip(duration_s=1, frame_rate=30, **options):
    images = [draw_numbered_frame(number) for number in range(round(duration_s * frame_rate))]
    return encode_clip(images, frame_rate, **options)


def decode_images(content):
    with av.open(BytesIO(content)) as container:
        return [frame.to_ndarray(format="rgb24", threads=1) for frame in container.decode(video=0)]


def decode_frame_numbers(content):
    return [read_frame_number(image) for image in decode_images(content)]


def decode_samples(content):
    with av.open(BytesIO(content)) as container:
        return np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])


def find_pitch(content):
    """Return the strongest frequency, in hertz, of the first second."""
    return int(np.abs(np.fft.rfft(decode_samples(content)[:AUDIO_RATE], AUDIO_RATE)).argmax())
