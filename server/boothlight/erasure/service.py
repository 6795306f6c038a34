from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding
from boothlight.accounts.models import Account
from boothlight.auth.models import User
from boothlight.auth.passwords import verify_password
from boothlight.auth.service import revoke_sessions
from boothlight.core.caller import Caller
from boothlight.emails.service import queue_email, render_email

# Longer than any upload, render or email retry that was in progress at the deletion.
PURGE_DELAY = timedelta(days=7)


def queue_confirmation_email(session: Session, owner: User) -> None:
    content = render_email(
        recipient=str(owner.email),
        branding=Branding(),
        subject="Your Boothlight account was deleted",
        heading="Your account was deleted",
        paragraphs=[
            "Every device is signed out, and your public links have stopped working.",
            "Your photos, contacts and survey answers will be erased within 30 days.",
        ],
    )
    queue_email(session, owner.account_id, content)


def delete_account(session: Session, caller: Caller, password: str) -> None:
    """End every session and public link now. The purge task removes the rows and files."""
    owner = verify_password(session, caller, password)
    queue_confirmation_email(session, owner)
    for user in session.scalars(User.select_active(caller.account_id)):
        revoke_sessions(session, user)
        user.mark_deleted()
    session.get_one(Account, caller.account_id).mark_deleted()
