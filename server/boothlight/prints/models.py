from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.events.models import EventRow

PrintStatus = Literal["queued", "printing", "done", "unconfirmed", "failed", "cancelled"]


class PrintJob(EventRow):
    __tablename__ = "print_jobs"

    capture_id: Mapped[UUID] = mapped_column(
        ForeignKey("captures.id", ondelete="CASCADE"), index=True
    )
    # The installation whose printer runs the job.
    installation_id: Mapped[UUID]
    size: Mapped[str]
    copies: Mapped[int]
    status: Mapped[PrintStatus]
    error: Mapped[str | None]
