from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from boothlight.events.models import EventRow, GuestSource


class Contact(EventRow):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("event_id", "email"), UniqueConstraint("event_id", "phone"))
    personal_fields = ("email", "phone")

    email: Mapped[str | None]
    phone: Mapped[str | None]
    consent_at: Mapped[datetime]
    consent_text: Mapped[str]
    source: Mapped[GuestSource]
