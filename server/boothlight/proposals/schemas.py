from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from boothlight.accounts.schemas import validate_currency
from boothlight.core.schemas import (
    CamelModel,
    EmailAddress,
    LongText,
    Name,
    ShortText,
    SyncedRowPublic,
)
from boothlight.proposals.models import PaymentMethod, ProposalStatus
from boothlight.proposals.money import MAX_AMOUNT
from boothlight.proposals.pricing import LineItem

MAX_ITEM_COUNT = 100


class ProposalUpdate(CamelModel):
    client_name: Name
    client_email: EmailAddress | None = None
    event_name: Name | None = None
    event_date: date | None = None
    venue: ShortText | None = None
    message: LongText | None = None
    terms: LongText | None = None
    currency: Annotated[str, AfterValidator(validate_currency)] | None = Field(
        default=None, description="Fixed at creation. The default is the account's currency."
    )
    items: list[LineItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    deposit_pct: int = Field(default=25, ge=0, le=100)


class ProposalPublic(ProposalUpdate, SyncedRowPublic):
    total_cents: int
    deposit_cents: int
    status: ProposalStatus
    public_token: str
    page_url: str
    preview_url: str
    sent_at: datetime | None
    emailed_at: datetime | None
    email_error: str | None = Field(
        description="Why the latest email failed: recipient_refused or mail_server_unavailable."
    )
    expires_at: datetime | None
    viewed_at: datetime | None
    accepted_at: datetime | None
    accepted_name: str | None
    accepted_terms: str | None
    declined_at: datetime | None
    decline_reason: str | None
    paid_at: datetime | None
    payment_ref: str | None
    card_paid_cents: int
    booked_at: datetime | None
    booked_event_id: UUID | None


class ProposalSendRequest(CamelModel):
    channel: Literal["email", "link"]


class ProposalLink(CamelModel):
    status: ProposalStatus
    page_url: str


class ProposalAcceptance(CamelModel):
    name: Name


class ProposalDecline(CamelModel):
    reason: ShortText | None = None


class RecordedPaymentCreate(CamelModel):
    proposal_id: UUID
    amount_cents: int = Field(gt=0, le=MAX_AMOUNT, strict=True)
    method: PaymentMethod
    received_on: date
    note: ShortText | None = None


class RecordedPaymentPublic(RecordedPaymentCreate, SyncedRowPublic):
    pass
