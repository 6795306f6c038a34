from boothlight.core.sync_entity import SyncEntity
from boothlight.events.models import Event
from boothlight.slideshows.models import SlideshowLink
from boothlight.slideshows.schemas import SlideshowLinkPublic


class SlideshowLinkEntity(SyncEntity[SlideshowLink]):
    name = "slideshowLink"
    model = SlideshowLink
    public_schema = SlideshowLinkPublic
    parents = {"event_id": Event}
    is_creatable = False


ENTITIES = [SlideshowLinkEntity()]
