from boothlight.core.schemas import CamelModel


class VideoSettings(CamelModel):
    """An event's settings for the video capture modes."""
