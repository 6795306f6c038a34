from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.events.models import EventRow

BoothActivity = Literal[
    "open", "paused", "outside_hours", "finished", "storage_full", "camera_unavailable"
]
PrinterState = Literal[
    "ready", "paper_out", "paper_jam", "ink_out", "cover_open", "printer_unavailable"
]


class BoothStatus(EventRow):
    """The latest report of one running booth. The device deletes it on exit."""

    __tablename__ = "booth_statuses"

    device_id: Mapped[UUID]
    device_label: Mapped[str]
    last_seen_at: Mapped[datetime] = mapped_column(index=True)
    activity: Mapped[BoothActivity]
    battery_percent: Mapped[int | None]
    is_charging: Mapped[bool]
    free_bytes: Mapped[int] = mapped_column(BigInteger)
    # None when the event has no prints.
    printer_state: Mapped[PrinterState | None]
    sheets_left: Mapped[int | None]
    unsent_count: Mapped[int]
    # The problems that the owner has been emailed about and that have not cleared since.
    active_alerts: Mapped[list[str]] = mapped_column(default=list)
