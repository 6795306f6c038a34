from boothlight.core.settings import build_public_url
from boothlight.events.models import Event


def get_gallery_url(event: Event) -> str:
    return build_public_url(f"/g/{event.gallery_token}")


def find_open_gallery_url(event: Event) -> str | None:
    """Another page links to the gallery only while it is on."""
    return get_gallery_url(event) if event.gallery_enabled else None
