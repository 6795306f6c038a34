from typing import Self
from uuid import UUID

from pydantic import model_validator

from boothlight.contacts.schemas import E164PhoneNumber
from boothlight.core.schemas import CamelModel, EmailAddress, SyncedRowPublic
from boothlight.emails.models import DeliveryStatus
from boothlight.events.models import GuestSource, ShareChannel


class ShareUpdate(CamelModel):
    event_id: UUID
    capture_id: UUID
    channel: ShareChannel
    source: GuestSource = "booth"
    recipient: EmailAddress | E164PhoneNumber | None = None
    has_consent: bool = False
    status: DeliveryStatus = "queued"

    @model_validator(mode="after")
    def check_recipient_kind(self) -> Self:
        if self.recipient and ("@" in self.recipient) != (self.channel == "email"):
            raise ValueError(f"recipient is not an address for channel={self.channel}")
        return self


class SharePublic(ShareUpdate, SyncedRowPublic):
    error: str | None


class ShareDelivery(CamelModel):
    status: DeliveryStatus
