"""Streams an event's published captures and their original shots as one ZIP file."""

import logging
import mimetypes
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, tuple_
from zipstream import ZipStream  # type: ignore[import-untyped]

from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.core.database import open_transaction
from boothlight.core.storage import resolve_media_path
from boothlight.galleries.queries import select_published

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
MIN_CHUNK_BYTES = 512 * 1024


@dataclass(frozen=True)
class ArchiveEntry:
    stem: str
    media_path: str
    content_type: str | None

    @property
    def name(self) -> str:
        return self.stem + (mimetypes.guess_extension(self.content_type or "") or "")


def iterate_captures(event_id: UUID) -> Iterator[tuple[Capture, list[Asset]]]:
    """Yield captures with their shots, oldest first. No connection is held during a yield."""
    base_query = select_published(event_id).order_by(Capture.created_at, Capture.id)
    query = base_query
    while True:
        shots = defaultdict(list)
        with open_transaction() as session:
            captures = session.scalars(query.limit(BATCH_SIZE)).all()
            shot_query = select(Asset).where(
                Asset.capture_id.in_([capture.id for capture in captures]),
                Asset.kind == "original",
                Asset.deleted_at.is_(None),
            )
            for shot in session.scalars(shot_query.order_by(Asset.shot_index)):
                shots[shot.capture_id].append(shot)
        if not captures:
            return
        yield from ((capture, shots[capture.id]) for capture in captures)
        cursor = (captures[-1].created_at, captures[-1].id)
        query = base_query.where(tuple_(Capture.created_at, Capture.id) > cursor)


def iterate_entries(event_id: UUID) -> Iterator[ArchiveEntry]:
    for number, (capture, shots) in enumerate(iterate_captures(event_id), start=1):
        stem = f"{number:05}-{capture.mode}"
        yield ArchiveEntry(f"Captures/{stem}", str(capture.media_path), capture.media_type)
        # The upload of a rendered clip is its unedited recording.
        recordings = [capture] if capture.is_clip else []
        for shot_number, original in enumerate([*recordings, *shots], start=1):
            if original.upload_path:
                original_stem = f"Originals/{stem}-{shot_number}"
                yield ArchiveEntry(original_stem, original.upload_path, original.content_type)


def iterate_zip_parts(event_id: UUID) -> Iterator[bytes]:
    archive = ZipStream()
    for entry in iterate_entries(event_id):
        path = resolve_media_path(entry.media_path)
        if path.exists():
            archive.add_path(path, entry.name)
            yield from archive.all_files()
        else:
            logger.warning("media_path=%s was erased during the download", entry.media_path)
    yield from archive.footer()


def stream_archive(event_id: UUID) -> Iterator[bytes]:
    """Yield large chunks, because a response switches threads for each one."""
    chunk = bytearray()
    for part in iterate_zip_parts(event_id):
        chunk += part
        if len(chunk) >= MIN_CHUNK_BYTES:
            yield bytes(chunk)
            chunk.clear()
    yield bytes(chunk)
