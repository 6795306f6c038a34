from uuid import UUID

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.database import DatabaseSession
from boothlight.core.tokens import generate_token
from boothlight.proposals import service
from boothlight.proposals.schemas import ProposalLink, ProposalSendRequest

router = APIRouter(prefix="/proposals", tags=["proposals"])


@router.post("/{proposal_id}/send")
def send_proposal(
    proposal_id: UUID, body: ProposalSendRequest, caller: CurrentOwner, session: DatabaseSession
) -> ProposalLink:
    """A repeated call has no second effect."""
    proposal = service.lock_proposal(session, caller, proposal_id)
    service.mark_sent(proposal)
    if body.channel == "email" and proposal.emailed_at is None:
        service.email_proposal(session, proposal)
    return ProposalLink.model_validate(proposal)


@router.post("/{proposal_id}/resend")
def resend_proposal(
    proposal_id: UUID, caller: CurrentOwner, session: DatabaseSession
) -> ProposalLink:
    proposal = service.lock_proposal(session, caller, proposal_id)
    service.email_proposal(session, proposal)
    return ProposalLink.model_validate(proposal)


@router.post("/{proposal_id}/regenerate-link")
def regenerate_proposal_link(
    proposal_id: UUID, caller: CurrentOwner, session: DatabaseSession
) -> ProposalLink:
    proposal = service.lock_proposal(session, caller, proposal_id)
    proposal.public_token = generate_token()
    return ProposalLink.model_validate(proposal)
