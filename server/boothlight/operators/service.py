from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.auth.models import User
from boothlight.auth.passwords import issue_password_link
from boothlight.auth.service import revoke_sessions
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.errors import ConflictError, NotFoundError
from boothlight.emails.service import queue_email, render_email
from boothlight.events.models import Event
from boothlight.operators.schemas import OperatorInvitation

INVITATION_LIFETIME = timedelta(days=7)


def get_operator_id(account_id: UUID, email: str) -> UUID:
    """Devices store work by user id, so a removed operator who returns recovers unsent captures."""
    return uuid5(account_id, email)


def queue_invitation_email(session: Session, caller: Caller, recipient: str, url: str) -> None:
    owner = session.get_one(User, caller.user_id)
    branding = load_branding(session, caller.account_id)
    content = render_email(
        recipient=recipient,
        branding=branding,
        subject=f"Join {branding.business_name} on Boothlight",
        heading=f"Join {branding.business_name}",
        paragraphs=[
            f"{owner.name} invited you to run the photo booth at their events.",
            f"The link works once and expires in {INVITATION_LIFETIME.days} days.",
        ],
        button_label="Choose your password",
        button_url=url,
        reply_to=owner.email,
    )
    queue_email(session, caller.account_id, content)


def invite_operator(session: Session, caller: Caller, invitation: OperatorInvitation) -> User:
    """Inviting the same email again replaces its link and keeps its assigned events."""
    lock_account(session, caller.account_id)
    if session.scalar(select(User.id).where(User.email == invitation.email)):
        raise ConflictError("email is already registered.", "email_taken")
    operator = session.merge(
        User(
            id=get_operator_id(caller.account_id, invitation.email),
            account_id=caller.account_id,
            role="operator",
            name=invitation.name,
            invited_email=invitation.email,
            deleted_at=None,
        )
    )
    url = issue_password_link(operator, INVITATION_LIFETIME)
    queue_invitation_email(session, caller, invitation.email, url)
    session.flush()
    return operator


def remove_operator(session: Session, caller: Caller, user_id: UUID) -> None:
    lock_account(session, caller.account_id)
    operator = session.scalar(
        User.select_active(caller.account_id).where(User.id == user_id, User.role == "operator")
    )
    if operator is None:
        raise NotFoundError(f"user_id={user_id} is not an operator of this account.")
    assigned_events = Event.select_active(caller.account_id).where(
        Event.operator_ids.contains([str(user_id)])
    )
    for event in session.scalars(assigned_events):
        event.operator_ids = [item for item in event.operator_ids if item != str(user_id)]
    revoke_sessions(session, operator)
    operator.mark_deleted()
