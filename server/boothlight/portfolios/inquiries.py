from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.change_tracking import lock_account
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.core.templates import format_long_date
from boothlight.emails.owner_notice import queue_owner_notice
from boothlight.portfolios.models import Inquiry
from boothlight.portfolios.schemas import InquiryCreate

# The visitors of a wedding fair share one address.
ADDRESS_HOURLY_LIMIT = 60
ACCOUNT_HOURLY_LIMIT = 300


def queue_inquiry_notice(session: Session, inquiry: Inquiry) -> None:
    date_text = format_long_date(inquiry.event_date) if inquiry.event_date else None
    paragraphs = [
        "\n".join(filter(None, [inquiry.email, date_text, inquiry.venue])),
        inquiry.message or "They left no message.",
        "Reply to this email to answer, or open Boothlight to turn it into a proposal.",
    ]
    subject = f"New inquiry from {inquiry.name}"
    queue_owner_notice(session, inquiry.account_id, subject, paragraphs, inquiry.email)


def create_inquiry(
    session: Session, account_id: UUID, fields: InquiryCreate, client_address: str
) -> None:
    """A repeat of an inquiry that the owner has not handled yet has no second effect."""
    enforce_rate_limit(f"{ADDRESS_HOURLY_LIMIT}/hour", "inquiry", str(account_id), client_address)
    enforce_rate_limit(f"{ACCOUNT_HOURLY_LIMIT}/hour", "inquiry", str(account_id))
    lock_account(session, account_id)
    values = fields.model_dump()
    if session.scalar(Inquiry.select_active(account_id).filter_by(status="new", **values)):
        return
    inquiry = Inquiry(account_id=account_id, **values)
    session.add(inquiry)
    queue_inquiry_notice(session, inquiry)
