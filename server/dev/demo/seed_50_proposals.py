from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.core.clock import get_current_time
from boothlight.core.column_values import to_column_values
from boothlight.events.models import Event
from boothlight.proposals.models import Proposal, ProposalStatus, RecordedPayment
from boothlight.proposals.pricing import LineItem
from boothlight.proposals.schemas import ProposalUpdate
from boothlight.proposals.service import PROPOSAL_LIFETIME, update_prices

BOOTH = LineItem(name="Open-air booth, per hour", qty=4, unit_price=15000)
VIDEO = LineItem(name="360 video add-on", unit_price=20000)
GUEST_BOOK = LineItem(name="Linen guest book", unit_price=9500)
DISCOUNT = LineItem(kind="discount", name="Returning client", rate_ppm=100_000)
TAX = LineItem(kind="tax", name="Sales tax", rate_ppm=77_500)

MESSAGE = "Thank you for thinking of us! Every booking includes an attendant and unlimited prints."
TERMS = (
    "The deposit holds your date and is refundable until 60 days before the event. The balance "
    "is due a week before. We need a level 10 × 10 ft space within reach of a power outlet."
)

# Client, status, days since sending, items, and the name of the demo event that was booked.
PROPOSALS: list[tuple[str, ProposalStatus, int, list[LineItem], str | None]] = [
    ("Jonas Weber", "draft", 0, [BOOTH], None),
    ("Camille Laurent", "sent", 1, [BOOTH, GUEST_BOOK, TAX], None),
    ("Marcus Reed", "viewed", 4, [BOOTH, VIDEO, DISCOUNT, TAX], None),
    ("Hana Sato", "accepted", 6, [BOOTH, VIDEO, TAX], None),
    ("Tom Okafor", "declined", 18, [BOOTH, TAX], None),
    ("Lucy Grant", "expired", 36, [BOOTH, GUEST_BOOK], None),
    ("Priya Shah", "paid", 40, [BOOTH, VIDEO, GUEST_BOOK, TAX], "Priya & Sam"),
    ("Ava Bennett", "paid", 75, [BOOTH, GUEST_BOOK, TAX], "Ava & Noah"),
    ("Dana Whitfield", "paid", 90, [BOOTH, VIDEO, TAX], "Winter Gala"),
]


def backdate_proposal(proposal: Proposal, status: ProposalStatus, age_days: int) -> None:
    sent_at = proposal.created_at = get_current_time() - timedelta(days=age_days)
    answered_at = sent_at + timedelta(days=2)
    proposal.status = status
    if status != "draft":
        proposal.sent_at = proposal.emailed_at = sent_at
        proposal.expires_at = sent_at + PROPOSAL_LIFETIME
    if status not in ("draft", "sent"):
        proposal.viewed_at = sent_at + timedelta(hours=3)
    if status == "declined":
        proposal.declined_at = answered_at
        proposal.decline_reason = "Our venue includes a booth. Thank you all the same!"
    if status in ("accepted", "paid"):
        proposal.accepted_at = answered_at
        proposal.accepted_name = proposal.client_name
        proposal.accepted_terms = proposal.terms
    if status == "paid":
        proposal.paid_at = proposal.booked_at = answered_at + timedelta(minutes=4)
        proposal.payment_ref = f"fake_demo_{age_days}"
        proposal.card_paid_cents = proposal.deposit_cents


def record_balance_payment(session: Session, proposal: Proposal) -> None:
    session.flush()
    payment = RecordedPayment(
        account_id=proposal.account_id,
        proposal_id=proposal.id,
        amount_cents=proposal.total_cents - proposal.card_paid_cents,
        method="transfer",
        received_on=proposal.event_date,
    )
    session.add(payment)


def seed_records(session: Session, account: Account) -> None:
    account.payment_instructions = "Bank transfer to Golden Hour Booths, or cash on the day."
    for client_name, status, age_days, items, event_name in PROPOSALS:
        event = session.scalar(Event.select_active(account.id).filter_by(name=event_name))
        unbooked_date = get_current_time().date() + timedelta(days=120 - 2 * age_days)
        fields = ProposalUpdate(
            client_name=client_name,
            client_email=f"{client_name.split()[0]}@example.com",
            event_name=event_name,
            event_date=event.date if event else unbooked_date,
            venue=event.venue if event else None,
            currency=account.currency,
            items=items,
            message=MESSAGE,
            terms=TERMS,
        )
        proposal = Proposal(account_id=account.id, **to_column_values(fields))
        proposal.booked_event_id = event.id if event else None
        update_prices(proposal)
        backdate_proposal(proposal, status, age_days)
        session.add(proposal)
        if event and event.status == "ended":
            record_balance_payment(session, proposal)
