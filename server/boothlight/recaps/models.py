from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.settings import build_public_url
from boothlight.events.models import EventRow


class Recap(EventRow):
    """One recipient's link to an event's recap page. Deleting it withdraws the link."""

    __tablename__ = "recaps"
    personal_fields = ("recipient",)

    token: Mapped[str] = mapped_column(unique=True)
    recipient: Mapped[str | None]
    sent_at: Mapped[datetime]

    @property
    def page_url(self) -> str:
        return build_public_url(f"/r/{self.token}")
