from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.auth.credentials import password_context
from boothlight.auth.models import Device, User
from boothlight.auth.passwords import issue_password_link
from boothlight.auth.service import REFRESH_TOKEN_LIFETIME
from boothlight.core.clock import get_current_time
from boothlight.events.models import Event
from boothlight.events.service import normalize_event
from boothlight.operators.service import INVITATION_LIFETIME, get_operator_id
from dev.demo.business import DEMO_PASSWORD

DEMO_OPERATOR_EMAIL = "operator@goldenhour.example"
INVITED_EMAIL = "riley@goldenhour.example"


def build_operator(account: Account, address: str, **fields: str) -> User:
    operator_id = get_operator_id(account.id, address)
    return User(id=operator_id, account_id=account.id, role="operator", **fields)


def seed_records(session: Session, account: Account) -> None:
    operator = build_operator(
        account,
        DEMO_OPERATOR_EMAIL,
        name="Jonah Okafor",
        email=DEMO_OPERATOR_EMAIL,
        password_hash=password_context.hash(DEMO_PASSWORD),
    )
    invitee = build_operator(account, INVITED_EMAIL, name="Riley Chen", invited_email=INVITED_EMAIL)
    issue_password_link(invitee, INVITATION_LIFETIME)
    session.add_all([operator, invitee])
    session.flush()

    session.add(
        Device(
            account_id=account.id,
            user_id=operator.id,
            installation_id=uuid4(),
            label="Booth iPad",
            kind="tablet",
            last_sync_at=get_current_time() - timedelta(hours=3),
            refresh_expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    scheduled_events = Event.select_active(account.id).where(Event.status == "scheduled")
    for event in session.scalars(scheduled_events.order_by(Event.date).limit(2)):
        event.operator_ids = [str(operator.id)]
        normalize_event(event)
