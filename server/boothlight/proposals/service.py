"""What an owner does to a proposal."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.errors import ConflictError, InvalidInputError, NotFoundError
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.proposals.models import OPEN_STATUSES, Proposal
from boothlight.proposals.money import MAX_AMOUNT
from boothlight.proposals.notifications import queue_proposal_email
from boothlight.proposals.pricing import compute_total, price_items

PROPOSAL_LIFETIME = timedelta(days=30)
EMAIL_RATE_LIMIT = "100/hour"


def update_prices(proposal: Proposal) -> None:
    items = price_items(proposal.line_items)
    total_cents = compute_total(items)
    if max([total_cents, *(abs(item.amount) for item in items)]) > MAX_AMOUNT:
        raise InvalidInputError(f"items has an amount above the limit of {MAX_AMOUNT}.")
    proposal.items = [item.model_dump(by_alias=True) for item in items]
    proposal.total_cents = total_cents


def expire_if_overdue(proposal: Proposal) -> None:
    is_overdue = proposal.expires_at is not None and proposal.expires_at <= get_current_time()
    if is_overdue and proposal.status in OPEN_STATUSES:
        proposal.status = "expired"


def lock_proposal(session: Session, caller: Caller, proposal_id: UUID) -> Proposal:
    lock_account(session, caller.account_id)
    proposal = session.scalar(Proposal.select_active(caller.account_id).filter_by(id=proposal_id))
    if proposal is None:
        raise NotFoundError(f"proposal_id={proposal_id} does not exist.")
    expire_if_overdue(proposal)
    return proposal


def mark_sent(proposal: Proposal) -> None:
    """Freeze a draft and open its link. Any other status is left unchanged."""
    if proposal.status != "draft":
        return
    if proposal.event_date is None or all(item.kind != "item" for item in proposal.line_items):
        raise InvalidInputError(f"proposal id={proposal.id} needs eventDate and at least one item.")
    proposal.status = "sent"
    proposal.sent_at = get_current_time()
    proposal.expires_at = proposal.sent_at + PROPOSAL_LIFETIME


def email_proposal(session: Session, proposal: Proposal) -> None:
    if proposal.status in ("draft", "declined", "expired"):
        message = f"proposal id={proposal.id} has status={proposal.status}."
        raise ConflictError(message, "proposal_is_closed")
    if proposal.client_email is None:
        raise InvalidInputError(f"proposal id={proposal.id} has no clientEmail.")
    enforce_rate_limit(EMAIL_RATE_LIMIT, "proposal email", str(proposal.account_id))
    proposal.emailed_at = get_current_time()
    proposal.email_error = None
    proposal.tracked_email_id = queue_proposal_email(session, proposal)
