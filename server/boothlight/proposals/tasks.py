from celery import shared_task

from boothlight.accounts.queries import select_public
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.emails.models import OutgoingEmail
from boothlight.proposals.models import OPEN_STATUSES, Proposal
from boothlight.proposals.service import expire_if_overdue

PERIODIC_TASKS = {"proposals.expire_overdue": 60, "proposals.record_email_failures": 10}
MAX_ROWS_PER_RUN = 1000


@shared_task(name="proposals.expire_overdue")
def expire_overdue_proposals() -> None:
    query = select_public(Proposal).where(
        Proposal.status.in_(OPEN_STATUSES), Proposal.expires_at <= get_current_time()
    )
    with open_transaction() as session:
        proposals = session.scalars(query.limit(MAX_ROWS_PER_RUN)).all()
    for proposal in proposals:
        with open_transaction() as session:
            lock_account(session, proposal.account_id)
            expire_if_overdue(session.get_one(Proposal, proposal.id))


@shared_task(name="proposals.record_email_failures")
def record_email_failures() -> None:
    query = (
        select_public(Proposal)
        .join(OutgoingEmail, OutgoingEmail.id == Proposal.tracked_email_id)
        .where(OutgoingEmail.status == "failed")
        .add_columns(OutgoingEmail)
    )
    with open_transaction() as session:
        failures = session.execute(query.limit(MAX_ROWS_PER_RUN)).all()
    for candidate, email in failures:
        with open_transaction() as session:
            lock_account(session, candidate.account_id)
            proposal = session.get_one(Proposal, candidate.id)
            # The owner may have sent another email since the unlocked query.
            if proposal.tracked_email_id == email.id:
                proposal.tracked_email_id = None
                proposal.email_error = email.error
