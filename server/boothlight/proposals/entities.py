from typing import Any

from boothlight.accounts.models import Account
from boothlight.core.errors import ConflictError
from boothlight.core.sync_entity import SyncEntity, WriteContext
from boothlight.proposals.balance import load_balance
from boothlight.proposals.booking import book_event
from boothlight.proposals.models import Proposal, RecordedPayment
from boothlight.proposals.schemas import (
    ProposalPublic,
    ProposalUpdate,
    RecordedPaymentCreate,
    RecordedPaymentPublic,
)
from boothlight.proposals.service import update_prices


class ProposalEntity(SyncEntity[Proposal]):
    name = "proposal"
    model = Proposal
    public_schema = ProposalPublic
    write_schema = ProposalUpdate
    immutable_fields = {"currency"}

    def select_target(
        self, context: WriteContext, row: Proposal, values: dict[str, Any]
    ) -> Proposal:
        if row.status != "draft":
            message = f"proposal id={row.id} has status={row.status} and cannot be edited."
            raise ConflictError(message, "proposal_is_sent")
        return row

    def finish_upsert(self, context: WriteContext, row: Proposal, is_new: bool) -> Proposal:
        row.currency = row.currency or context.session.get_one(Account, row.account_id).currency
        update_prices(row)
        return row


class RecordedPaymentEntity(SyncEntity[RecordedPayment]):
    name = "recordedPayment"
    model = RecordedPayment
    public_schema = RecordedPaymentPublic
    write_schema = RecordedPaymentCreate
    immutable_fields = set(RecordedPaymentCreate.model_fields)
    parents = {"proposal_id": Proposal}

    def finish_upsert(
        self, context: WriteContext, row: RecordedPayment, is_new: bool
    ) -> RecordedPayment:
        session = context.session
        proposal = session.get_one(Proposal, row.proposal_id)
        if proposal.status == "draft" or proposal.deleted_at:
            raise ConflictError(f"proposalId={proposal.id} is a draft or was deleted.")
        session.flush()
        if proposal.status == "accepted" and load_balance(session, proposal).deposit_due == 0:
            book_event(session, proposal)
        return row


ENTITIES = [ProposalEntity(), RecordedPaymentEntity()]
