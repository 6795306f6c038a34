from uuid import UUID

from boothlight.core.schemas import SyncedRowPublic


class SlideshowLinkPublic(SyncedRowPublic):
    event_id: UUID
    page_url: str
