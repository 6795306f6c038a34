from datetime import datetime
from uuid import UUID

from boothlight.core.schemas import CamelModel, EmailAddress, SyncedRowPublic


class RecapCreate(CamelModel):
    recipient: EmailAddress


class RecapPublic(RecapCreate, SyncedRowPublic):
    event_id: UUID
    page_url: str
    sent_at: datetime
