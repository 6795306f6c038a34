"""The emails of a proposal, to its client and to the owner."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.accounts.models import Account
from boothlight.core.templates import format_long_date
from boothlight.emails.owner_notice import get_owner_email, queue_owner_notice
from boothlight.emails.service import queue_email, render_email
from boothlight.proposals.balance import load_balance
from boothlight.proposals.models import Proposal


def format_local_date(account: Account, instant: datetime) -> str:
    return format_long_date(instant.astimezone(ZoneInfo(account.time_zone)).date())


def describe_event(proposal: Proposal) -> str:
    date_text = format_long_date(proposal.event_date) if proposal.event_date else None
    return " · ".join(filter(None, [proposal.event_name, date_text, proposal.venue]))


def describe_amounts(session: Session, proposal: Proposal) -> str:
    balance = load_balance(session, proposal)
    amounts = {"Total": proposal.total_cents}
    if balance.total_paid:
        amounts |= {"Paid": balance.total_paid, "Balance due": balance.total_due}
    if balance.deposit_due:
        amounts["Deposit due"] = balance.deposit_due
    return "\n".join(f"{name}: {proposal.format_amount(value)}" for name, value in amounts.items())


def queue_client_email(
    session: Session, proposal: Proposal, heading: str, paragraphs: list[str | None]
) -> UUID | None:
    if proposal.client_email is None:
        return None
    branding = load_branding(session, proposal.account_id)
    content = render_email(
        recipient=proposal.client_email,
        branding=branding,
        subject=f"{heading} from {branding.business_name}",
        heading=heading,
        paragraphs=[paragraph for paragraph in paragraphs if paragraph],
        button_label="View your booking" if proposal.booked_at else "View your proposal",
        button_url=proposal.page_url,
        reply_to=get_owner_email(session, proposal.account_id),
    )
    return queue_email(session, proposal.account_id, content)


def queue_proposal_email(session: Session, proposal: Proposal) -> UUID | None:
    account = session.get_one(Account, proposal.account_id)
    paragraphs = [proposal.message, describe_event(proposal), describe_amounts(session, proposal)]
    if proposal.expires_at and not proposal.accepted_at:
        paragraphs.append(f"Valid until {format_local_date(account, proposal.expires_at)}.")
    return queue_client_email(session, proposal, "Your proposal", paragraphs)


def queue_confirmation_email(session: Session, proposal: Proposal) -> None:
    paragraphs = [
        f"Thank you, {proposal.accepted_name}. You’re booked.",
        describe_event(proposal),
        describe_amounts(session, proposal),
        session.get_one(Account, proposal.account_id).payment_instructions,
    ]
    queue_client_email(session, proposal, "Your booking confirmation", paragraphs)


def queue_receipt_email(session: Session, proposal: Proposal) -> None:
    amount_text = proposal.format_amount(proposal.card_paid_cents)
    paragraphs: list[str | None] = [
        f"We received your card payment of {amount_text}. You’re booked.",
        describe_event(proposal),
        describe_amounts(session, proposal),
        f"Payment reference: {proposal.payment_ref}",
    ]
    queue_client_email(session, proposal, "Your receipt", paragraphs)


def queue_booking_notice(session: Session, proposal: Proposal) -> None:
    paragraphs = [
        describe_event(proposal),
        describe_amounts(session, proposal),
        "The event is scheduled in Boothlight, ready for you to choose its design.",
    ]
    subject = f"New booking: {proposal.client_name}"
    queue_owner_notice(session, proposal.account_id, subject, paragraphs, proposal.client_email)


def queue_decline_notice(session: Session, proposal: Proposal) -> None:
    paragraphs = [describe_event(proposal), proposal.decline_reason or "They gave no reason."]
    subject = f"{proposal.client_name} declined your proposal"
    queue_owner_notice(session, proposal.account_id, subject, paragraphs, proposal.client_email)
