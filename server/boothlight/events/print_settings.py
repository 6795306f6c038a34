from boothlight.core.schemas import CamelModel


class PrintSettings(CamelModel):
    """An event's print automation and limits."""
