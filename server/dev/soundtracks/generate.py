"""Renders every score with fluidsynth, and writes the audio and its index to the catalog."""

import argparse
import json
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import av

from boothlight.media_processing.video.audio import (
    SAMPLE_RATE,
    Samples,
    add_audio_stream,
    decode_audio,
    encode_audio,
    fit_audio,
)
from boothlight.videos.built_ins import CATALOG_DIRECTORY, BuiltInSoundtrack, get_soundtrack_path
from dev.soundtracks.loudness import normalize_loudness
from dev.soundtracks.score import Score, load_score, write_midi

SCORE_DIRECTORY = Path(__file__).parent / "scores"
DEBIAN_SOUND_FONT = Path("/usr/share/sounds/sf2/FluidR3_GM.sf2")
BIT_RATE = 96_000
# A track ends exactly on its last bar so that it can loop; this fade only removes the click.
FADE_OUT_S = 0.03


def synthesize_score(score: Score, sound_font: Path) -> Samples:
    with TemporaryDirectory() as directory:
        midi_path, wave_path = Path(directory, "score.mid"), Path(directory, "score.wav")
        write_midi(score, midi_path)
        options = ["-niq", "-O", "float", "-r", str(SAMPLE_RATE), "-F", str(wave_path)]
        subprocess.run(["fluidsynth", *options, sound_font, midi_path], check=True)
        samples = decode_audio(wave_path, score.duration_s)
    return fit_audio(samples, score.duration_s, FADE_OUT_S, is_looped=False)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--sound-font", type=Path, default=DEBIAN_SOUND_FONT)
    sound_font = parser.parse_args().sound_font

    index = {}
    for score_path in sorted(SCORE_DIRECTORY.glob("*.toml")):
        score = load_score(score_path)
        soundtrack_id = f"builtin:{score_path.stem}"
        samples = normalize_loudness(synthesize_score(score, sound_font))
        audio_path = str(get_soundtrack_path(soundtrack_id))
        with av.open(audio_path, "w", container_options={"movflags": "+faststart"}) as output:
            encode_audio(output, add_audio_stream(output, BIT_RATE), samples)
        index[soundtrack_id] = BuiltInSoundtrack(
            title=score.title,
            style=score.style,
            beats_per_minute=score.beats_per_minute,
            duration_s=round(score.duration_s, 2),
        ).model_dump(by_alias=True)
    (CATALOG_DIRECTORY / "soundtracks.json").write_text(json.dumps(index, indent=2) + "\n")


if __name__ == "__main__":
    main()
