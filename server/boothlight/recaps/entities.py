from boothlight.core.sync_entity import SyncEntity
from boothlight.events.models import Event
from boothlight.recaps.models import Recap
from boothlight.recaps.schemas import RecapPublic


class RecapEntity(SyncEntity[Recap]):
    name = "recap"
    model = Recap
    public_schema = RecapPublic
    parents = {"event_id": Event}
    is_creatable = False


ENTITIES = [RecapEntity()]
