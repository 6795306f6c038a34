from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.accounts.models import Account
from boothlight.auth.models import User
from boothlight.emails.service import queue_email, render_email


def get_owner_email(session: Session, account_id: UUID) -> str | None:
    return session.get_one(User, session.get_one(Account, account_id).owner_user_id).email


def queue_owner_notice(
    session: Session, account_id: UUID, subject: str, paragraphs: list[str], reply_to: str | None
) -> None:
    recipient = get_owner_email(session, account_id)
    if recipient is None:
        return
    content = render_email(
        recipient=recipient,
        branding=load_branding(session, account_id),
        subject=subject,
        heading=subject,
        paragraphs=paragraphs,
        reply_to=reply_to,
    )
    queue_email(session, account_id, content)
