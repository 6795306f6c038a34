from functools import partial
from typing import Literal

from fastapi import Response
from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.accounts.models import Account
from boothlight.emails.owner_notice import get_owner_email
from boothlight.payments.checkouts import get_latest_checkout_status
from boothlight.payments.gateway import PaymentGateway
from boothlight.proposals.balance import Balance, load_balance
from boothlight.proposals.models import Proposal
from boothlight.proposals.notifications import format_local_date
from boothlight.public_pages.form_fields import SubmittedForm
from boothlight.public_pages.responses import render_page

CardState = Literal["not_due", "due", "pending", "failed"]


def get_card_state(
    session: Session, proposal: Proposal, balance: Balance, gateway: PaymentGateway | None
) -> CardState:
    if gateway is None or balance.deposit_due == 0:
        return "not_due"
    checkout_status = get_latest_checkout_status(session, proposal)
    return "not_due" if checkout_status == "succeeded" else checkout_status or "due"


def render_proposal_page(
    session: Session,
    proposal: Proposal,
    gateway: PaymentGateway | None,
    *,
    is_preview: bool = False,
    form: SubmittedForm | None = None,
    checkout_error: str | None = None,
    status_code: int = 200,
) -> Response:
    account = session.get_one(Account, proposal.account_id)
    balance = load_balance(session, proposal)
    return render_page(
        "proposal.html",
        load_branding(session, account.id),
        status_code=status_code,
        proposal=proposal,
        balance=balance,
        card_state=get_card_state(session, proposal, balance, gateway),
        payment_instructions=account.payment_instructions,
        owner_email=get_owner_email(session, account.id),
        format_local_date=partial(format_local_date, account),
        is_preview=is_preview,
        form=form or SubmittedForm(),
        checkout_error=checkout_error,
    )
