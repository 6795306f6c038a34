from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from boothlight.accounts.branding import load_branding
from boothlight.core.database import DatabaseSession
from boothlight.core.errors import RateLimitError
from boothlight.payments.checkouts import GatewayError, start_checkout
from boothlight.payments.gateway import ConfiguredGateway
from boothlight.proposals import client_actions
from boothlight.proposals.schemas import ProposalAcceptance, ProposalDecline
from boothlight.public_pages.form_fields import PostedForm
from boothlight.public_pages.proposal_page import render_proposal_page
from boothlight.public_pages.responses import render_not_found_page, render_page

router = APIRouter(prefix="/p", include_in_schema=False)


@router.get("/{token}")
def get_proposal_page(
    token: str, session: DatabaseSession, gateway: ConfiguredGateway, preview: str = ""
) -> Response:
    proposal = client_actions.lock_proposal_by_token(session, token)
    if proposal is None or (proposal.status == "draft" and not preview):
        return render_not_found_page()
    return render_proposal_page(session, proposal, gateway, is_preview=bool(preview))


@router.post("/{token}/view", status_code=204)
def record_proposal_view(token: str, session: DatabaseSession) -> None:
    """The page's script calls this. A GET never counts, because mail scanners fetch links."""
    if proposal := client_actions.lock_proposal_by_token(session, token):
        client_actions.mark_viewed(proposal)


@router.post("/{token}/accept")
def accept_proposal(
    token: str, form: PostedForm, session: DatabaseSession, gateway: ConfiguredGateway
) -> Response:
    proposal = client_actions.lock_proposal_by_token(session, token)
    if proposal is None or proposal.status == "draft":
        return render_not_found_page()
    fields = form.parse_values(ProposalAcceptance)
    if fields is None:
        return render_proposal_page(session, proposal, gateway, form=form, status_code=422)
    client_actions.accept_proposal(session, proposal, fields.name, has_gateway=gateway is not None)
    return RedirectResponse(proposal.page_path, 303)


@router.post("/{token}/decline")
def decline_proposal(
    token: str, form: PostedForm, session: DatabaseSession, gateway: ConfiguredGateway
) -> Response:
    proposal = client_actions.lock_proposal_by_token(session, token)
    if proposal is None or proposal.status == "draft":
        return render_not_found_page()
    fields = form.parse_values(ProposalDecline)
    if fields is None:
        return render_proposal_page(session, proposal, gateway, form=form, status_code=422)
    client_actions.decline_proposal(session, proposal, fields.reason)
    return RedirectResponse(proposal.page_path, 303)


@router.post("/{token}/checkout")
def open_checkout(token: str, session: DatabaseSession, gateway: ConfiguredGateway) -> Response:
    proposal = client_actions.find_proposal(session, token)
    if proposal is None:
        return render_not_found_page()
    try:
        checkout_url = start_checkout(session, gateway, proposal) if gateway else None
    except (GatewayError, RateLimitError) as error:
        message = "We couldn’t open the card page, and nothing was charged. Try again shortly."
        return render_proposal_page(
            session, proposal, gateway, checkout_error=message, status_code=error.status_code
        )
    if checkout_url is None:
        return RedirectResponse(proposal.page_path, 303)
    # The CSP's form-action 'self' blocks a redirect to the provider, but not a page's refresh.
    branding = load_branding(session, proposal.account_id)
    return render_page("proposal_checkout.html", branding, checkout_url=checkout_url)
