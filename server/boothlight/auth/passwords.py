from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding
from boothlight.accounts.queries import select_public
from boothlight.auth.credentials import password_context
from boothlight.auth.models import User
from boothlight.auth.schemas import PasswordChange
from boothlight.auth.service import revoke_sessions, save_user, verify_and_lock
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.errors import InvalidInputError, NotFoundError
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.core.settings import build_public_url
from boothlight.core.tokens import generate_token, hash_token
from boothlight.emails.service import queue_email, render_email

RESET_LINK_LIFETIME = timedelta(hours=1)


def verify_password(session: Session, caller: Caller, password: str) -> User:
    """Lock the account and return the caller's user. A mismatch is 422: a 401 ends a session."""
    enforce_rate_limit("10/minute", "password check", str(caller.user_id))
    user = session.get_one(User, caller.user_id)
    if not verify_and_lock(session, user, password):
        raise InvalidInputError("The current password is incorrect.", "wrong_password")
    return user


def change_password(session: Session, caller: Caller, change: PasswordChange) -> None:
    password_hash = password_context.hash(change.new_password)
    user = verify_password(session, caller, change.current_password)
    user.password_hash = password_hash
    user.password_token_hash = None
    if change.should_sign_out_other_devices:
        revoke_sessions(session, user, except_device_id=caller.device_id)


def issue_password_link(user: User, lifetime: timedelta) -> str:
    """Return the URL of a page that sets the password of `user`. It replaces any earlier link."""
    token = generate_token()
    user.password_token_hash = hash_token(token)
    user.password_token_expires_at = get_current_time() + lifetime
    return build_public_url(f"/password/{token}")


def send_reset_link(session: Session, email: str) -> None:
    user = session.scalar(select_public(User).where(User.email == email))
    if user is None:
        return
    lock_and_refresh(session, user)
    content = render_email(
        recipient=email,
        branding=Branding(),
        subject="Reset your Boothlight password",
        heading="Reset your password",
        paragraphs=[
            "The link works once and expires in an hour.",
            "If you didn’t ask for it, ignore this email. Your password stays the same.",
        ],
        button_label="Choose a new password",
        button_url=issue_password_link(user, RESET_LINK_LIFETIME),
    )
    queue_email(session, user.account_id, content)


def find_link_user(session: Session, token: str) -> User | None:
    return session.scalar(
        select_public(User).where(
            User.password_token_hash == hash_token(token),
            User.password_token_expires_at > get_current_time(),
        )
    )


def redeem_password_link(session: Session, user: User, token: str, password: str) -> None:
    """Raise NotFoundError for a used `token`, or ConflictError if the invited email is taken."""
    password_hash = password_context.hash(password)
    lock_and_refresh(session, user)
    if user.password_token_hash != hash_token(token):
        raise NotFoundError("token was redeemed or replaced by a concurrent request.")
    revoke_sessions(session, user)
    user.password_hash = password_hash
    user.password_token_hash = None
    user.email = user.email or user.invited_email
    user.invited_email = None
    save_user(session, user)
