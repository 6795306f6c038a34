import json
from functools import cache
from pathlib import Path

TEXT_DIRECTORY = Path(__file__).parent / "translations"


@cache
def load_guest_text(language: str) -> dict[str, str]:
    text: dict[str, str] = json.loads((TEXT_DIRECTORY / f"{language}.json").read_bytes())
    return text
