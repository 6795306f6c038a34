from boothlight.core.schemas import CamelModel


class StillSettings(CamelModel):
    """An event's settings for the still capture modes."""
