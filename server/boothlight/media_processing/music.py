"""Validates an owner's music file and finds its beat."""

from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from av.stream import Disposition
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from boothlight.media_processing.media_info import MediaError, MediaInfo
from boothlight.media_processing.video.audio import SAMPLE_RATE, Samples, decode_audio
from boothlight.media_processing.video.containers import open_container, remove_metadata

MAX_MUSIC_MEGABYTES = 40
MIN_DURATION_S = 3
# No built-in template uses more of a track than this.
VERIFIED_DURATION_S = 60
ANALYZED_DURATION_S = 30
CONTENT_TYPES_BY_DEMUXER = {"mov": "audio/mp4", "mp3": "audio/mpeg", "wav": "audio/wav"}
FORMAT_MESSAGE = f"file is not MP3, M4A or WAV audio of at least {MIN_DURATION_S} s."

WINDOW_SIZE = 1024
HOP_SIZE = 256
# One octave of tempos: the beats of a slower or faster track also fall on one of these grids.
CANDIDATE_TEMPOS = np.arange(80, 160, 0.05)
PHASE_COUNT = 64
OFF_BEAT_WEIGHT = 0.4
MIN_BEAT_CONTRAST = 1.5


@dataclass(frozen=True)
class MusicAnalysis:
    duration_s: float
    # None if the track has no steady beat.
    beats_per_minute: float | None
    first_beat_s: float


def prepare_music(path: Path) -> MediaInfo:
    remove_metadata(path)
    try:
        with open_container(path) as container:
            content_type = CONTENT_TYPES_BY_DEMUXER.get(container.format.name.split(",")[0])
            has_video = any(
                Disposition.attached_pic not in stream.disposition
                for stream in container.streams.video
            )
        sample_count = decode_audio(path, VERIFIED_DURATION_S).shape[1]
    except (av.FFmpegError, ValueError) as error:
        raise MediaError(FORMAT_MESSAGE) from error
    if content_type is None or has_video or sample_count < MIN_DURATION_S * SAMPLE_RATE:
        raise MediaError(FORMAT_MESSAGE)
    return MediaInfo(content_type)


def compute_onset_strengths(samples: Samples) -> NDArray[np.float64]:
    """Return the rise in spectral magnitude at each hop, weighted towards low frequencies."""
    windows = sliding_window_view(samples.mean(axis=0), WINDOW_SIZE)[::HOP_SIZE]
    magnitudes = np.sqrt(np.abs(np.fft.rfft(windows * np.hanning(WINDOW_SIZE))))
    rises = np.maximum(0, np.diff(magnitudes, axis=0))
    return np.asarray(rises @ (1 / np.arange(1, rises.shape[1] + 1)))


def estimate_beat_grid(samples: Samples) -> tuple[float | None, float]:
    """Return the tempo and first beat of the grid whose points have the strongest onsets."""
    strengths = compute_onset_strengths(samples)
    times = (np.arange(len(strengths)) * HOP_SIZE + WINDOW_SIZE - HOP_SIZE) / SAMPLE_RATE

    def score_phases(tempo: float) -> NDArray[np.float64]:
        phases = np.rint(times * tempo / 60 * PHASE_COUNT).astype(int) % PHASE_COUNT
        counts = np.maximum(1, np.bincount(phases, minlength=PHASE_COUNT))
        means = np.bincount(phases, strengths, PHASE_COUNT) / counts
        # Counting off-beats too keeps a syncopated rhythm from being taken for the beat.
        return (1 - OFF_BEAT_WEIGHT) * means + OFF_BEAT_WEIGHT * np.roll(means, PHASE_COUNT // 2)

    scores = np.array([score_phases(float(tempo)) for tempo in CANDIDATE_TEMPOS])
    if scores.max() <= MIN_BEAT_CONTRAST * strengths.mean():
        return None, 0
    tempo_index, phase = divmod(int(scores.argmax()), PHASE_COUNT)
    tempo = round(float(CANDIDATE_TEMPOS[tempo_index]), 2)
    return tempo, round(phase / PHASE_COUNT * 60 / tempo, 3)


def analyze_music(path: Path) -> MusicAnalysis:
    with open_container(path) as container:
        duration_s = (container.duration or 0) / av.time_base
    return MusicAnalysis(duration_s, *estimate_beat_grid(decode_audio(path, ANALYZED_DURATION_S)))
