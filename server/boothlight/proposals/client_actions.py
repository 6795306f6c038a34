"""What a client does to a proposal. Each action is ignored once the proposal is not open."""

from sqlalchemy.orm import Session

from boothlight.accounts.queries import select_public
from boothlight.core.change_tracking import lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.proposals.balance import load_balance
from boothlight.proposals.booking import book_event
from boothlight.proposals.models import OPEN_STATUSES, Proposal
from boothlight.proposals.notifications import queue_confirmation_email, queue_decline_notice
from boothlight.proposals.service import expire_if_overdue


def find_proposal(session: Session, token: str) -> Proposal | None:
    return session.scalar(select_public(Proposal).where(Proposal.public_token == token))


def lock_proposal_by_token(session: Session, token: str) -> Proposal | None:
    proposal = find_proposal(session, token)
    if proposal is None:
        return None
    lock_and_refresh(session, proposal)
    expire_if_overdue(proposal)
    return None if proposal.deleted_at else proposal


def mark_viewed(proposal: Proposal) -> None:
    if proposal.status == "sent":
        proposal.status = "viewed"
        proposal.viewed_at = get_current_time()
        # The client has the link, so the outcome of its email no longer matters.
        proposal.tracked_email_id = proposal.email_error = None


def accept_proposal(
    session: Session, proposal: Proposal, typed_name: str, *, has_gateway: bool
) -> None:
    if proposal.status not in OPEN_STATUSES:
        return
    mark_viewed(proposal)
    proposal.status = "accepted"
    proposal.accepted_at = get_current_time()
    proposal.accepted_name = typed_name
    proposal.accepted_terms = proposal.terms
    is_card_deposit_due = has_gateway and load_balance(session, proposal).deposit_due > 0
    if not is_card_deposit_due:
        book_event(session, proposal)
        queue_confirmation_email(session, proposal)


def decline_proposal(session: Session, proposal: Proposal, reason: str | None) -> None:
    if proposal.status not in OPEN_STATUSES:
        return
    mark_viewed(proposal)
    proposal.status = "declined"
    proposal.declined_at = get_current_time()
    proposal.decline_reason = reason
    queue_decline_notice(session, proposal)
