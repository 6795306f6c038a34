"""Audio is a (2, sample_count) float32 array at SAMPLE_RATE."""

from pathlib import Path

import numpy as np
from av import AudioFrame, AudioResampler, AudioStream
from av.container import OutputContainer
from numpy.typing import NDArray

from boothlight.media_processing.video.containers import open_container

SAMPLE_RATE = 44100
BIT_RATE = 128_000
FADE_IN_S = 0.01

Samples = NDArray[np.float32]


def decode_audio(path: Path, max_duration_s: float) -> Samples:
    """A file with no audio stream has no samples."""
    sample_limit = round(max_duration_s * SAMPLE_RATE)
    chunks = [np.zeros((2, 0), np.float32)]
    sample_count = 0
    resampler = AudioResampler("fltp", "stereo", SAMPLE_RATE)
    with open_container(path) as container:
        for frame in container.decode(audio=0) if container.streams.audio else []:
            for resampled_frame in resampler.resample(frame):
                chunks.append(resampled_frame.to_ndarray().astype(np.float32, copy=False))
                sample_count += resampled_frame.samples
            if sample_count >= sample_limit:
                break
    return np.concatenate(chunks, axis=1)[:, :sample_limit]


def fit_audio(samples: Samples, duration_s: float, fade_out_s: float, is_looped: bool) -> Samples:
    """Cut `samples` to `duration_s`, or extend them by looping or silence, and fade both ends."""
    sample_count = round(duration_s * SAMPLE_RATE)
    padding = ((0, 0), (0, max(0, sample_count - samples.shape[1])))
    samples = np.pad(samples, padding, "wrap" if is_looped and samples.size else "constant")
    times = np.arange(sample_count) / SAMPLE_RATE
    gain = np.minimum(1, np.minimum(times / FADE_IN_S, (duration_s - times) / fade_out_s))
    return np.asarray(samples[:, :sample_count] * gain, np.float32)


def add_audio_stream(output: OutputContainer, bit_rate: int = BIT_RATE) -> AudioStream:
    return output.add_stream("aac", SAMPLE_RATE, layout="stereo", bit_rate=bit_rate)


def create_audio_frame(samples: Samples) -> AudioFrame:
    frame = AudioFrame.from_ndarray(np.ascontiguousarray(samples), "fltp", "stereo")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    return frame


def encode_audio(output: OutputContainer, stream: AudioStream, samples: Samples) -> None:
    output.mux(stream.encode(create_audio_frame(samples)))
    output.mux(stream.encode())
