from datetime import datetime
from uuid import UUID

from pydantic import Field

from boothlight.booths.models import BoothActivity, PrinterState
from boothlight.core.schemas import CamelModel, SyncedRowPublic


class BoothReport(CamelModel):
    event_id: UUID
    activity: BoothActivity
    battery_percent: int | None = Field(ge=0, le=100)
    is_charging: bool
    free_bytes: int = Field(ge=0, le=2**53)
    printer_state: PrinterState | None
    sheets_left: int | None = Field(ge=0, le=9999)
    unsent_count: int = Field(ge=0, le=10**9)


class BoothStatusPublic(BoothReport, SyncedRowPublic):
    device_label: str
    last_seen_at: datetime
