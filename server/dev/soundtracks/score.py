"""Converts a score in `scores/` to MIDI.

A pattern is bars separated by "|", and repeats to the end of the piece. The tokens of a bar share
it equally: a pitch ("F#5"), a tone of the bar's chord ("1", "3", "5", "7", "8"), the whole chord
("x"), a held note ("-") or a rest ("."). A drum pattern has one character for each token: an
accent ("X"), a hit ("x"), a ghost note ("o") or a rest.
"""

import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random

from mido import Message, MetaMessage, MidiFile, MidiTrack, bpm2tempo
from pydantic import BaseModel

BEATS_PER_BAR = 4
TICKS_PER_BEAT = 480
DRUM_CHANNEL = 9
VOLUME_CONTROL, PAN_CONTROL, REVERB_CONTROL = 7, 10, 91
NOTE_LENGTH_RATIO = 0.94
PITCH_CLASSES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
ACCIDENTALS = {"": 0, "#": 1, "b": -1}
CHORD_INTERVALS = {
    "": (0, 4, 7, 12),
    "m": (0, 3, 7, 12),
    "6": (0, 4, 7, 9),
    "7": (0, 4, 7, 10),
    "m7": (0, 3, 7, 10),
    "maj7": (0, 4, 7, 11),
}
DRUM_VELOCITIES = {"X": 120, "x": 92, "o": 58}
DRUM_NOTES = {
    "kick": 36, "rim": 37, "snare": 38, "clap": 39, "hat": 42, "pedal_hat": 44, "tom": 45,
    "open_hat": 46, "crash": 49, "ride": 51, "tambourine": 54, "cowbell": 56, "conga_slap": 62,
    "conga": 63, "low_conga": 64, "timbale": 65, "shaker": 70, "clave": 75,
}  # fmt: skip


class Part(BaseModel):
    # A zero-based General MIDI program.
    program: int
    pattern: str
    # The octave of chord tones.
    octave: int = 4
    volume: int = 100
    pan: int = 64
    reverb: int = 50


class Score(BaseModel):
    title: str
    style: str
    beats_per_minute: int
    bar_count: int
    # Where the second eighth note falls in each beat.
    swing: float = 0.5
    # One chord for each bar.
    chords: str
    drum_kit: int
    drums: dict[str, str]
    parts: dict[str, Part]

    @property
    def duration_s(self) -> float:
        return self.bar_count * BEATS_PER_BAR * 60 / self.beats_per_minute


@dataclass
class Step:
    token: str
    bar_index: int
    start_beat: float
    end_beat: float


def load_score(path: Path) -> Score:
    return Score.model_validate(tomllib.loads(path.read_text()))


def split_name(name: str) -> tuple[int, str]:
    """Return the pitch class of a pitch or chord name, and the rest of the name."""
    letter, accidental, suffix = re.findall(r"([A-G])([#b]?)(.*)", name)[0]
    return PITCH_CLASSES[letter] + ACCIDENTALS[accidental], suffix


def resolve_notes(token: str, chord: str, part: Part) -> list[int]:
    if token[0] in PITCH_CLASSES:
        pitch_class, octave = split_name(token)
        return [12 * (int(octave) + 1) + pitch_class]
    root, quality = split_name(chord)
    intervals = CHORD_INTERVALS[quality]
    # Tones are folded into the octave above G, so that consecutive chords stay close together.
    lowest_note = 12 * part.octave + PITCH_CLASSES["G"]

    def fold_pitch(pitch_class: int) -> int:
        return lowest_note + (pitch_class - lowest_note) % 12

    if token == "x":
        return sorted({fold_pitch(root + interval) for interval in intervals})
    return [fold_pitch(root) + (*intervals, 12)["13578".index(token)]]


def list_steps(bars: list[list[str]], bar_count: int) -> list[Step]:
    steps: list[Step] = []
    for bar_index in range(bar_count):
        tokens = bars[bar_index % len(bars)]
        step_beats = BEATS_PER_BAR / len(tokens)
        for index, token in enumerate(tokens):
            start_beat = bar_index * BEATS_PER_BAR + index * step_beats
            if token == "-":
                steps[-1].end_beat += step_beats
            else:
                steps.append(Step(token, bar_index, start_beat, start_beat + step_beats))
    return [step for step in steps if step.token != "."]


def apply_swing(beat: float, swing: float) -> float:
    whole_beats, fraction = divmod(beat, 1)
    return whole_beats + fraction + (2 * swing - 1) * min(fraction, 1 - fraction)


def build_note(step: Step, swing: float, channel: int, note: int, velocity: int) -> list[Message]:
    """Return the note's two messages, with absolute times."""
    start, end = (
        apply_swing(beat, swing) * TICKS_PER_BEAT for beat in (step.start_beat, step.end_beat)
    )
    note_on = Message("note_on", channel=channel, note=note, velocity=velocity, time=round(start))
    return [
        note_on,
        note_on.copy(velocity=0, time=round(start + (end - start) * NOTE_LENGTH_RATIO)),
    ]


def generate_messages(score: Score) -> Iterator[Message]:
    random = Random(score.title)
    chords = score.chords.split()
    yield Message("program_change", channel=DRUM_CHANNEL, program=score.drum_kit)
    for name, pattern in score.drums.items():
        for step in list_steps([list(bar.strip()) for bar in pattern.split("|")], score.bar_count):
            velocity = DRUM_VELOCITIES[step.token] + random.randint(-4, 4)
            yield from build_note(step, score.swing, DRUM_CHANNEL, DRUM_NOTES[name], velocity)

    for channel, part in enumerate(score.parts.values()):
        yield Message("program_change", channel=channel, program=part.program)
        controls = {VOLUME_CONTROL: part.volume, PAN_CONTROL: part.pan, REVERB_CONTROL: part.reverb}
        for control, value in controls.items():
            yield Message("control_change", channel=channel, control=control, value=value)
        for step in list_steps([bar.split() for bar in part.pattern.split("|")], score.bar_count):
            velocity = (100 if step.start_beat.is_integer() else 90) + random.randint(-6, 6)
            for note in resolve_notes(step.token, chords[step.bar_index % len(chords)], part):
                yield from build_note(step, score.swing, channel, note, velocity)


def write_midi(score: Score, path: Path) -> None:
    track = MidiTrack([MetaMessage("set_tempo", tempo=bpm2tempo(score.beats_per_minute))])
    previous_time = 0
    for message in sorted(generate_messages(score), key=lambda message: message.time):
        track.append(message.copy(time=message.time - previous_time))
        previous_time = message.time
    MidiFile(ticks_per_beat=TICKS_PER_BEAT, tracks=[track]).save(path)
