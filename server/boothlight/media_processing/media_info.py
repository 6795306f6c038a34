from dataclasses import dataclass


class MediaError(Exception):
    """The file is truncated, is not of the expected kind, or exceeds a limit."""


@dataclass(frozen=True)
class MediaInfo:
    content_type: str
    width: int | None = None
    height: int | None = None
