from dataclasses import asdict
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding
from boothlight.core.clock import get_current_time
from boothlight.core.jobs import enqueue_task
from boothlight.core.mail import EmailContent
from boothlight.core.templates import render_template
from boothlight.emails.models import OutgoingEmail


def render_email(
    *,
    recipient: str,
    branding: Branding,
    subject: str,
    heading: str,
    paragraphs: list[str],
    button_label: str | None = None,
    button_url: str | None = None,
    image_url: str | None = None,
    reply_to: str | None = None,
) -> EmailContent:
    context = {
        "branding": branding,
        "heading": heading,
        "paragraphs": paragraphs,
        "button_label": button_label,
        "button_url": button_url,
        "image_url": image_url,
    }
    return EmailContent(
        recipient=recipient,
        sender_name=branding.business_name,
        subject=subject,
        text=render_template("email.txt", **context),
        html=render_template("email.html", **context),
        reply_to=reply_to,
    )


def queue_email(session: Session, account_id: UUID, content: EmailContent) -> UUID:
    """Store the email and return its id. A worker sends it after `session` commits."""
    email = OutgoingEmail(
        id=uuid4(),
        account_id=account_id,
        content=asdict(content),
        next_attempt_at=get_current_time(),
    )
    session.add(email)
    enqueue_task(session, "email.send_outgoing", email.id)
    return email.id
