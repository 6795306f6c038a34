from boothlight.captures.models import Capture
from boothlight.captures.service import check_capture_event
from boothlight.core.sync_entity import WriteContext
from boothlight.events.event_row_entity import EventRowEntity
from boothlight.events.models import Event
from boothlight.prints.models import PrintJob
from boothlight.prints.schemas import PrintJobPublic, PrintJobUpdate


class PrintJobEntity(EventRowEntity[PrintJob]):
    name = "printJob"
    model = PrintJob
    public_schema = PrintJobPublic
    write_schema = PrintJobUpdate
    operator_fields = set(PrintJobUpdate.model_fields)
    immutable_fields = {"event_id", "capture_id"}
    parents = {"event_id": Event, "capture_id": Capture}

    def finish_upsert(self, context: WriteContext, row: PrintJob, is_new: bool) -> PrintJob:
        check_capture_event(context.session, row.capture_id, row.event_id)
        return row


ENTITIES = [PrintJobEntity()]
