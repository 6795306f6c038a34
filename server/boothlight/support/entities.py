from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.support.models import SupportRequest
from boothlight.support.schemas import SupportRequestCreate, SupportRequestPublic
from boothlight.support.service import queue_support_email


class SupportRequestEntity(SyncEntity[SupportRequest]):
    name = "supportRequest"
    model = SupportRequest
    public_schema = SupportRequestPublic
    write_schema = SupportRequestCreate
    operator_fields = immutable_fields = set(SupportRequestCreate.model_fields)
    deleting_roles = frozenset()

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return SupportRequest.user_id == caller.user_id

    def can_operator_write(self, session: Session, caller: Caller, row: SupportRequest) -> bool:
        return row.user_id in (None, caller.user_id)

    def finish_upsert(
        self, context: WriteContext, row: SupportRequest, is_new: bool
    ) -> SupportRequest:
        if is_new:
            row.user_id = context.caller.user_id
            queue_support_email(context.session, row)
        return row


ENTITIES = [SupportRequestEntity()]
