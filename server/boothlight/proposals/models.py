from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow
from boothlight.core.settings import build_public_url
from boothlight.core.tokens import generate_token
from boothlight.proposals.money import format_money
from boothlight.proposals.pricing import LineItem, compute_deposit

ProposalStatus = Literal["draft", "sent", "viewed", "accepted", "paid", "declined", "expired"]
PaymentMethod = Literal["cash", "transfer", "check", "other"]

# The statuses in which the client can still accept or decline.
OPEN_STATUSES = ("sent", "viewed")


class Proposal(SyncedRow):
    """Every `_cents` attribute is in minor units of `currency`."""

    __tablename__ = "proposals"
    __table_args__ = (Index(None, "status", "expires_at"),)
    personal_fields = (
        "client_name",
        "client_email",
        "event_name",
        "venue",
        "message",
        "terms",
        "accepted_name",
        "accepted_terms",
        "decline_reason",
    )

    client_name: Mapped[str | None]
    client_email: Mapped[str | None]
    event_name: Mapped[str | None]
    event_date: Mapped[date | None]
    venue: Mapped[str | None]
    message: Mapped[str | None]
    terms: Mapped[str | None]

    currency: Mapped[str]
    items: Mapped[list[dict[str, Any]]]
    total_cents: Mapped[int] = mapped_column(BigInteger)
    deposit_pct: Mapped[int]

    status: Mapped[ProposalStatus] = mapped_column(default="draft")
    public_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    sent_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]
    # The latest OutgoingEmail of the link, until its failure is copied to `email_error`.
    tracked_email_id: Mapped[UUID | None] = mapped_column(index=True)
    email_error: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]
    accepted_at: Mapped[datetime | None]
    accepted_name: Mapped[str | None]
    accepted_terms: Mapped[str | None]
    declined_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]

    paid_at: Mapped[datetime | None]
    payment_ref: Mapped[str | None]
    card_paid_cents: Mapped[int] = mapped_column(BigInteger, default=0)

    booked_at: Mapped[datetime | None]
    # Not a foreign key: it outlives a deleted event, so that the event is never created again.
    booked_event_id: Mapped[UUID | None]

    @property
    def line_items(self) -> list[LineItem]:
        return [LineItem.model_validate(item) for item in self.items]

    @property
    def deposit_cents(self) -> int:
        return compute_deposit(self.total_cents, self.deposit_pct)

    @property
    def page_path(self) -> str:
        return f"/p/{self.public_token}"

    @property
    def page_url(self) -> str:
        return build_public_url(self.page_path)

    @property
    def preview_url(self) -> str:
        return f"{self.page_url}?preview=1"

    def format_amount(self, amount: int) -> str:
        return format_money(amount, self.currency)


class RecordedPayment(SyncedRow):
    """Money that the owner took outside the payment gateway."""

    __tablename__ = "recorded_payments"
    personal_fields = ("note",)

    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("proposals.id", ondelete="CASCADE"), index=True
    )
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    method: Mapped[PaymentMethod]
    received_on: Mapped[date]
    note: Mapped[str | None]
