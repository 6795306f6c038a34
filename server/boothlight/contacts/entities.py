from sqlalchemy import ColumnElement, false

from boothlight.contacts.erasure import erase_person
from boothlight.contacts.models import Contact
from boothlight.contacts.schemas import ContactCreate, ContactPublic
from boothlight.contacts.service import merge_contact
from boothlight.core.caller import Caller
from boothlight.core.sync_entity import WriteContext
from boothlight.events.event_row_entity import EventRowEntity


class ContactEntity(EventRowEntity[Contact]):
    name = "contact"
    model = Contact
    public_schema = ContactPublic
    write_schema = ContactCreate
    operator_fields = immutable_fields = set(ContactCreate.model_fields)

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return false()

    def finish_upsert(self, context: WriteContext, row: Contact, is_new: bool) -> Contact:
        return merge_contact(context.session, row) if is_new else row

    def prepare_delete(self, context: WriteContext, row: Contact) -> None:
        erase_person(context.session, row)


ENTITIES = [ContactEntity()]
