"""The templates, soundtracks and mode timings in `catalog/`, which the app also bundles."""

from pathlib import Path

from pydantic import TypeAdapter

from boothlight.core.schemas import CamelModel
from boothlight.videos.schemas import SpeedRampFields, VideoTemplateUpdate

CATALOG_DIRECTORY = Path(__file__).parent / "catalog"


class BuiltInSoundtrack(CamelModel):
    title: str
    style: str
    beats_per_minute: float
    duration_s: float


class ClipMode(CamelModel):
    # The ramps are scaled to at most this much of the recording.
    max_source_s: float
    # Empty if the ramps come from a template.
    speed_ramps: list[SpeedRampFields]
    is_on_beat: bool


def get_soundtrack_path(soundtrack_id: str) -> Path:
    return CATALOG_DIRECTORY / "soundtracks" / f"{soundtrack_id.removeprefix('builtin:')}.m4a"


BUILT_IN_TEMPLATES = TypeAdapter(dict[str, VideoTemplateUpdate]).validate_json(
    (CATALOG_DIRECTORY / "templates.json").read_bytes()
)
BUILT_IN_SOUNDTRACKS = TypeAdapter(dict[str, BuiltInSoundtrack]).validate_json(
    (CATALOG_DIRECTORY / "soundtracks.json").read_bytes()
)
CLIP_MODES = TypeAdapter(dict[str, ClipMode]).validate_json(
    (CATALOG_DIRECTORY / "modes.json").read_bytes()
)
