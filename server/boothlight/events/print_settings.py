from pydantic import Field

from boothlight.core.schemas import CamelModel


class PrintSettings(CamelModel):
    """An event's print automation and limits."""

    auto_print: bool = False
    max_prints_per_capture: int = Field(default=2, ge=1, le=10)
    max_sheets_per_event: int | None = Field(default=None, ge=1, le=5000)
