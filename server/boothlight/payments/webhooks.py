"""Applies a verified payment event. This is the only code that sets a proposal to paid."""

from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.core.change_tracking import lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.errors import InvalidInputError, NotFoundError, UnauthorizedError
from boothlight.emails.owner_notice import queue_owner_notice
from boothlight.payments.gateway import PaymentEvent
from boothlight.payments.models import Checkout
from boothlight.proposals.booking import book_event
from boothlight.proposals.models import Proposal
from boothlight.proposals.notifications import describe_event, queue_receipt_email

TIMESTAMP_TOLERANCE = timedelta(minutes=5)


def mark_paid(session: Session, proposal: Proposal, checkout: Checkout) -> None:
    proposal.status = "paid"
    proposal.paid_at = get_current_time()
    proposal.payment_ref = checkout.reference
    proposal.card_paid_cents = checkout.amount_cents
    book_event(session, proposal)
    queue_receipt_email(session, proposal)


def queue_refund_notice(session: Session, proposal: Proposal, checkout: Checkout) -> None:
    reason = "you deleted" if proposal.deleted_at else f"{proposal.client_name} had already paid"
    paragraphs = [
        f"A card payment of {proposal.format_amount(checkout.amount_cents)} arrived for a "
        f"proposal that {reason}. Check it with your payment provider.",
        describe_event(proposal),
        f"Payment reference: {checkout.reference}",
    ]
    subject = "A payment may need a refund"
    queue_owner_notice(session, proposal.account_id, subject, paragraphs, proposal.client_email)


def apply_payment_event(session: Session, event: PaymentEvent) -> None:
    if abs(get_current_time() - event.signed_at) > TIMESTAMP_TOLERANCE:
        raise UnauthorizedError(f"signed_at={event.signed_at} is outside the 5 minute tolerance.")
    checkout = session.get(Checkout, event.reference)
    if checkout is None:
        raise NotFoundError(f"Checkout reference={event.reference!r} does not exist.")
    proposal = session.get_one(Proposal, checkout.proposal_id)
    if (event.amount_cents, event.currency.upper()) != (checkout.amount_cents, proposal.currency):
        raise InvalidInputError(
            f"amount_cents={event.amount_cents} and currency={event.currency!r} "
            f"do not match checkout reference={checkout.reference!r}."
        )

    lock_and_refresh(session, proposal)
    session.refresh(checkout)
    if checkout.status == "succeeded":
        return
    checkout.status = event.outcome
    if event.outcome == "failed":
        return
    if proposal.status == "accepted" and not proposal.deleted_at:
        mark_paid(session, proposal, checkout)
    else:
        queue_refund_notice(session, proposal, checkout)
