from dataclasses import replace

from boothlight.media_processing.video.timeline import SpeedRamp
from boothlight.videos.schemas import SpeedRampFields

# Quarter speed would stutter at lower frame rates, so they stop at half speed.
MIN_QUARTER_SPEED_FRAME_RATE = 100


def build_ramps(ramps: list[SpeedRampFields], frame_rate: float) -> list[SpeedRamp]:
    min_speed = 0.25 if frame_rate >= MIN_QUARTER_SPEED_FRAME_RATE else 0.5
    return [replace(SpeedRamp(**dict(ramp)), speed=max(ramp.speed, min_speed)) for ramp in ramps]
