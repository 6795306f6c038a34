from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from boothlight.core.schemas import CamelModel, EmailAddress, Instant, LongText, SyncedRowPublic
from boothlight.events.models import GuestSource

E164PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{5,14}$")]


class ContactCreate(CamelModel):
    event_id: UUID
    email: EmailAddress | None = None
    phone: E164PhoneNumber | None = None
    consent_at: Instant
    consent_text: LongText
    source: GuestSource = "booth"

    @model_validator(mode="after")
    def require_address(self) -> Self:
        if not (self.email or self.phone):
            raise ValueError("email or phone is required")
        return self


class ContactPublic(ContactCreate, SyncedRowPublic):
    pass
