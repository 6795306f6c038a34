from boothlight.worker import app

__all__ = ["app"]
