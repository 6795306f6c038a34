from typing import Literal
from uuid import UUID

from pydantic import Field

from boothlight.core.schemas import CamelModel, LongText, SyncedRowPublic
from boothlight.prints.models import PrintStatus


class PrintJobUpdate(CamelModel):
    event_id: UUID
    capture_id: UUID
    installation_id: UUID
    size: Literal["2x6", "4x6"]
    copies: int = Field(ge=1, le=4)
    status: PrintStatus = "queued"
    error: LongText | None = None


class PrintJobPublic(PrintJobUpdate, SyncedRowPublic):
    pass
