from boothlight.booths.models import BoothStatus
from boothlight.booths.schemas import BoothStatusPublic
from boothlight.events.event_row_entity import EventRowEntity


class BoothStatusEntity(EventRowEntity[BoothStatus]):
    """A report has its own route, so none queues up offline. The exit is a queued delete."""

    name = "boothStatus"
    model = BoothStatus
    public_schema = BoothStatusPublic
    deleting_roles = frozenset({"owner", "operator"})
    is_creatable = False


ENTITIES = [BoothStatusEntity()]
