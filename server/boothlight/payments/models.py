from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.clock import get_current_time
from boothlight.core.database import Base

CheckoutStatus = Literal["pending", "succeeded", "failed"]


class Checkout(Base):
    """One attempt to pay a deposit by card. `succeeded` is final; `failed` is not."""

    __tablename__ = "checkouts"

    reference: Mapped[str] = mapped_column(primary_key=True)
    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("proposals.id", ondelete="CASCADE"), index=True
    )
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[CheckoutStatus] = mapped_column(default="pending")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
