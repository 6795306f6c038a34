import hashlib
import shutil
import struct
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from fastapi import Request
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from boothlight.core.body_limit import MEGABYTE, exceeds_content_length
from boothlight.core.errors import ConflictError, InvalidInputError, TooLargeError
from boothlight.core.schemas import CamelModel
from boothlight.core.storage import write_atomically
from boothlight.core.uploaded_row import StoredUpload, UploadedRow
from boothlight.media_processing.media_info import MediaError, MediaInfo

# Decoders raise these for damage that they do not detect. An OSError may be the server's fault.
DECODER_ERRORS = (ArithmeticError, EOFError, LookupError, SyntaxError, ValueError, struct.error)

# Routes parse the form themselves: an UploadFile parameter is read before authentication.
UPLOAD_OPENAPI: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file", "md5"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "md5": {"type": "string"},
                    },
                }
            }
        },
    }
}


class UploadResult(CamelModel):
    remote_url: str
    thumbnail_url: str | None
    md5: str


@dataclass(frozen=True)
class UploadRules:
    max_megabytes: int
    # Validates the file in place, or raises MediaError.
    prepare_file: Callable[[Path], MediaInfo]


def check_upload_size(is_too_large: bool, rules: UploadRules) -> None:
    if is_too_large:
        raise TooLargeError(f"file exceeds the limit of {rules.max_megabytes} MB.")


def store_upload(
    file: UploadFile, row: UploadedRow, rules: UploadRules, expected_md5: str | None = None
) -> StoredUpload:
    check_upload_size((file.size or 0) > rules.max_megabytes * MEGABYTE, rules)
    md5 = hashlib.file_digest(file.file, "md5").hexdigest()  # type: ignore[call-overload]
    if expected_md5 not in (None, md5):
        raise InvalidInputError(f"md5 differs from the file's, {md5}.", "checksum_mismatch")
    if row.md5 not in (None, md5):
        raise ConflictError(f"id={row.id} already has a file with md5={row.md5}.")

    path = f"{row.media_directory}/upload-{md5}"
    with write_atomically(path) as temporary_path:
        file.file.seek(0)
        with temporary_path.open("wb") as destination:
            shutil.copyfileobj(file.file, destination)
        try:
            info = rules.prepare_file(temporary_path)
        except MediaError as error:
            raise InvalidInputError(str(error), "unreadable_file") from error
        except DECODER_ERRORS as error:
            raise InvalidInputError(f"file is damaged: {error}", "unreadable_file") from error
        return StoredUpload(path, md5, temporary_path.stat().st_size, info)


async def receive_upload(request: Request, row: UploadedRow, rules: UploadRules) -> StoredUpload:
    """Verify and store the multipart `file` of `request`. Call it with no transaction open."""
    check_upload_size(exceeds_content_length(request.headers, rules.max_megabytes), rules)
    async with request.form(max_files=1, max_fields=4) as form:
        file, md5 = form.get("file"), form.get("md5")
        if not isinstance(file, UploadFile) or not isinstance(md5, str):
            raise InvalidInputError("The multipart fields file and md5 are required.")
        return await run_in_threadpool(store_upload, file, row, rules, md5.lower())
