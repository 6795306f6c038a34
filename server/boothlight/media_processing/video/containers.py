"""Opens uploaded video and audio files, and removes their metadata."""

import struct
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer

# Playlist formats are excluded, because they make FFmpeg open other files and URLs.
ALLOWED_DEMUXERS = "mov,matroska,mp3,wav"
BOX_HEADER = struct.Struct(">I4s")
PARENT_BOX_TYPES = (b"moov", b"trak")
METADATA_BOX_TYPES = (b"udta", b"meta", b"uuid")
ERASE_CHUNK_SIZE = 1024 * 1024


def open_container(path: Path) -> InputContainer:
    return av.open(str(path), container_options={"format_whitelist": ALLOWED_DEMUXERS})


def erase_box(file: BinaryIO, offset: int, size: int) -> None:
    file.seek(offset)
    file.write(BOX_HEADER.pack(size, b"free"))
    for position in range(BOX_HEADER.size, size, ERASE_CHUNK_SIZE):
        file.write(bytes(min(ERASE_CHUNK_SIZE, size - position)))


def erase_metadata_boxes(file: BinaryIO, offset: int, end: int, depth: int = 0) -> None:
    while offset + BOX_HEADER.size <= end:
        file.seek(offset)
        size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        # A size of 1 means that a 64-bit size follows.
        if size == 1:
            size = int.from_bytes(file.read(8))
        if size < BOX_HEADER.size or offset + size > end:
            return
        if box_type in METADATA_BOX_TYPES:
            erase_box(file, offset, size)
        elif box_type in PARENT_BOX_TYPES[depth:]:
            erase_metadata_boxes(file, file.tell(), offset + size, depth + 1)
        offset += size


def remove_metadata(path: Path) -> None:
    """Blank the MP4 or QuickTime boxes that can hold a location. No media byte moves."""
    with path.open("r+b") as file:
        erase_metadata_boxes(file, 0, path.stat().st_size)
