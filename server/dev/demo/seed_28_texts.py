from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.captures.models import Capture
from boothlight.shares.models import Share

# 555-0100 to 555-0199 are reserved for fiction.
RECIPIENTS = ["+14155550112", "+14155550147"]


def seed_records(session: Session, account: Account) -> None:
    latest_captures = Capture.select_active(account.id).order_by(Capture.created_at.desc())
    captures = session.scalars(latest_captures.limit(len(RECIPIENTS))).all()
    session.add_all(
        Share(
            account_id=account.id,
            event_id=capture.event_id,
            capture_id=capture.id,
            channel="sms",
            recipient=recipient,
            created_at=capture.created_at,
        )
        for capture, recipient in zip(captures, RECIPIENTS, strict=True)
    )
