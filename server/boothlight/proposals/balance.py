from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from boothlight.proposals.models import Proposal, RecordedPayment


@dataclass(frozen=True)
class Balance:
    """Amounts are in minor units, and count the card deposit and the recorded payments."""

    recorded_payments: Sequence[RecordedPayment]
    total_paid: int
    deposit_due: int
    total_due: int


def load_balance(session: Session, proposal: Proposal) -> Balance:
    query = RecordedPayment.select_active(proposal.account_id).filter_by(proposal_id=proposal.id)
    payments = session.scalars(query.order_by(RecordedPayment.received_on)).all()
    total_paid = proposal.card_paid_cents + sum(payment.amount_cents for payment in payments)
    return Balance(
        recorded_payments=payments,
        total_paid=total_paid,
        deposit_due=max(0, proposal.deposit_cents - total_paid),
        total_due=max(0, proposal.total_cents - total_paid),
    )
