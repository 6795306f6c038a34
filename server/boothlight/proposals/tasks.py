from celery import shared_task

from boothlight.accounts.queries import select_public
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.proposals.models import OPEN_STATUSES, Proposal
from boothlight.proposals.service import expire_if_overdue

PERIODIC_TASKS = {"proposals.expire_overdue": 60}


@shared_task(name="proposals.expire_overdue")
def expire_overdue_proposals() -> None:
    query = select_public(Proposal).where(
        Proposal.status.in_(OPEN_STATUSES), Proposal.expires_at <= get_current_time()
    )
    with open_transaction() as session:
        proposals = session.scalars(query.limit(1000)).all()
    for proposal in proposals:
        with open_transaction() as session:
            lock_account(session, proposal.account_id)
            expire_if_overdue(session.get_one(Proposal, proposal.id))
