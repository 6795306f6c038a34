from fractions import Fraction

import numpy as np
from av import AudioFrame
from av.filter import Graph

from boothlight.media_processing.video.audio import SAMPLE_RATE, Samples, create_audio_frame

TARGET_LUFS = -14
# -2 dBFS leaves room for the peaks that AAC encoding adds.
LIMITER_OPTIONS = "limit=0.79:level=false:latency=true"
GAIN_PASS_COUNT = 3


def apply_filter(samples: Samples, name: str, options: str) -> list[AudioFrame]:
    graph = Graph()
    source = graph.add_abuffer(
        sample_rate=SAMPLE_RATE, format="fltp", layout="stereo", time_base=Fraction(1, SAMPLE_RATE)
    )
    graph.link_nodes(
        source, graph.add(name, options), graph.add("aformat", "fltp"), graph.add("abuffersink")
    ).configure()
    graph.push(create_audio_frame(samples))
    graph.push(None)
    frames = []
    try:
        while isinstance(frame := graph.pull(), AudioFrame):
            frames.append(frame)
    except EOFError:
        pass
    return frames


def measure_loudness(samples: Samples) -> float:
    """Return the EBU R 128 integrated loudness in LUFS."""
    readings = [frame.metadata for frame in apply_filter(samples, "ebur128", "metadata=1")]
    return float([item["lavfi.r128.I"] for item in readings if item][-1])


def normalize_loudness(samples: Samples) -> Samples:
    """The limiter takes some loudness back, so the gain is corrected more than once."""
    gain_db, result = 0.0, samples
    for _ in range(GAIN_PASS_COUNT):
        gain_db += TARGET_LUFS - measure_loudness(result)
        frames = apply_filter(samples * 10 ** (gain_db / 20), "alimiter", LIMITER_OPTIONS)
        result = np.concatenate([frame.to_ndarray() for frame in frames], axis=1, dtype=np.float32)
    return result
