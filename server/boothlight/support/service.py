from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.auth.models import User
from boothlight.core.settings import get_settings
from boothlight.emails.service import queue_email, render_email
from boothlight.support.models import SupportRequest


def queue_support_email(session: Session, request: SupportRequest) -> None:
    user = session.get_one(User, request.user_id)
    content = render_email(
        recipient=get_settings().support_email or get_settings().mail_from,
        branding=load_branding(session, request.account_id),
        subject=f"Support: {request.subject}",
        heading=request.subject,
        paragraphs=[request.message, f"From {user.name} ({user.role}), account {user.account_id}"],
        reply_to=user.email,
    )
    queue_email(session, request.account_id, content)
