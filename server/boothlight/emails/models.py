from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.clock import get_current_time
from boothlight.core.database import Base

DeliveryStatus = Literal["queued", "sent", "failed"]


class EmailDelivery(Base):
    """The state of one email job. It is due when `next_attempt_at` has passed."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    status: Mapped[DeliveryStatus] = mapped_column(default="queued")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    error: Mapped[str | None]

    def erase_delivered_data(self) -> None:
        """Erase the personal data that only delivery needed."""
        raise NotImplementedError


class OutgoingEmail(EmailDelivery):
    __tablename__ = "outgoing_emails"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    content: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def erase_delivered_data(self) -> None:
        self.content = {}
