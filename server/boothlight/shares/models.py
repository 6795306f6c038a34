from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.emails.models import EmailDelivery
from boothlight.events.models import EventRow, GuestSource, ShareChannel


class Share(EventRow, EmailDelivery):
    __tablename__ = "shares"
    personal_fields = ("recipient",)

    capture_id: Mapped[UUID] = mapped_column(
        ForeignKey("captures.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[ShareChannel]
    source: Mapped[GuestSource] = mapped_column(default="booth")
    recipient: Mapped[str | None]
    has_consent: Mapped[bool] = mapped_column(default=False)

    def erase_delivered_data(self) -> None:
        if not self.has_consent:
            self.recipient = None
