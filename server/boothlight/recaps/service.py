from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.core.clock import get_current_time
from boothlight.core.mail import EmailContent
from boothlight.core.tokens import generate_token
from boothlight.emails.owner_notice import get_owner_email
from boothlight.emails.service import queue_email, render_email
from boothlight.events.models import Event
from boothlight.recaps.models import Recap
from boothlight.recaps.summary import list_highlights


def build_recap_email(session: Session, event: Event, recap: Recap, recipient: str) -> EmailContent:
    highlights = list_highlights(session, event.id, limit=1)
    return render_email(
        recipient=recipient,
        branding=load_branding(session, event.account_id, event),
        subject=f"Your recap of {event.title}",
        heading=event.title,
        paragraphs=[
            "Thank you for having us. Here are the highlights, how your guests joined in, "
            "and everything from the booth in one download."
        ],
        button_label="See your recap",
        button_url=recap.page_url,
        image_url=f"{recap.page_url}/captures/{highlights[0].id}/thumbnail" if highlights else None,
        reply_to=get_owner_email(session, event.account_id),
    )


def send_recap(session: Session, event: Event, recipient: str) -> Recap:
    """Email the recap's link. Sending to `recipient` again keeps their link."""
    query = Recap.select_active(event.account_id).filter_by(event_id=event.id, recipient=recipient)
    recap = session.scalar(query) or Recap(
        account_id=event.account_id, event_id=event.id, recipient=recipient, token=generate_token()
    )
    recap.sent_at = get_current_time()
    event.client_email = event.client_email or recipient
    session.add(recap)
    session.flush()
    queue_email(session, event.account_id, build_recap_email(session, event, recap, recipient))
    return recap
