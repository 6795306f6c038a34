import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from boothlight.core.settings import get_settings


def resolve_media_path(relative_path: str) -> Path:
    """`relative_path` is `<account id>/<table name>/<row id>/<file name>`."""
    return get_settings().media_root / relative_path


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def write_atomically(relative_path: str) -> Iterator[Path]:
    """Yield a temporary path that durably replaces `relative_path` if the block succeeds."""
    destination = resolve_media_path(relative_path)
    destination.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = destination.with_name(f".{uuid4()}{destination.suffix}")
    try:
        yield temporary_path
        flush_to_disk(temporary_path)
        temporary_path.replace(destination)
        flush_to_disk(destination.parent)
    finally:
        temporary_path.unlink(missing_ok=True)
