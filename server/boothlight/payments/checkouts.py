import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.core.database import open_transaction
from boothlight.core.errors import ApiError
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.payments.gateway import PaymentGateway
from boothlight.payments.models import Checkout, CheckoutStatus
from boothlight.proposals.balance import load_balance
from boothlight.proposals.models import Proposal

logger = logging.getLogger(__name__)

CHECKOUT_RATE_LIMIT = "20/hour"


class GatewayError(ApiError):
    status_code = 502
    default_code = "gateway_error"


@dataclass(frozen=True)
class CheckoutDetails:
    account_id: UUID
    amount_cents: int
    currency: str
    description: str
    client_email: str | None
    return_url: str


def load_checkout_details(proposal_id: UUID) -> CheckoutDetails:
    """Return what an adapter's `create_checkout` passes to its provider."""
    with open_transaction() as session:
        proposal = session.get_one(Proposal, proposal_id)
        return CheckoutDetails(
            account_id=proposal.account_id,
            amount_cents=load_balance(session, proposal).deposit_due,
            currency=proposal.currency,
            description=f"Deposit to {load_branding(session, proposal.account_id).business_name}",
            client_email=proposal.client_email,
            return_url=proposal.page_url,
        )


def start_checkout(session: Session, gateway: PaymentGateway, proposal: Proposal) -> str | None:
    """Return the card page's URL, or None when no deposit is due.

    It calls the provider, so the caller must not hold the account lock.
    """
    deposit_due = load_balance(session, proposal).deposit_due
    if proposal.status != "accepted" or deposit_due == 0:
        return None
    enforce_rate_limit(CHECKOUT_RATE_LIMIT, "checkout", str(proposal.id))
    try:
        link = gateway.create_checkout(proposal.id)
    except Exception as error:
        # An adapter raises its own provider's exception types.
        message = f"create_checkout failed for proposal_id={proposal.id}."
        logger.exception(message)
        raise GatewayError(message) from error
    session.add(
        Checkout(reference=link.reference, proposal_id=proposal.id, amount_cents=deposit_due)
    )
    return link.url


def get_latest_checkout_status(session: Session, proposal: Proposal) -> CheckoutStatus | None:
    query = select(Checkout.status).where(Checkout.proposal_id == proposal.id)
    return session.scalar(query.order_by(Checkout.created_at.desc()).limit(1))
