from dataclasses import dataclass

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow
from boothlight.media_processing.media_info import MediaInfo


@dataclass(frozen=True)
class StoredUpload:
    path: str
    md5: str
    byte_size: int
    info: MediaInfo


class UploadedRow(SyncedRow):
    """A synced row with one immutable file."""

    __abstract__ = True

    upload_path: Mapped[str | None]
    md5: Mapped[str | None]
    content_type: Mapped[str | None]
    byte_size: Mapped[int | None] = mapped_column(BigInteger)
    width: Mapped[int | None]
    height: Mapped[int | None]

    @property
    def media_directory(self) -> str:
        return f"{self.account_id}/{self.__tablename__}/{self.id}"

    def attach_upload(self, upload: StoredUpload) -> None:
        self.upload_path = upload.path
        self.md5 = upload.md5
        self.byte_size = upload.byte_size
        self.content_type = upload.info.content_type
        self.width = upload.info.width
        self.height = upload.info.height
