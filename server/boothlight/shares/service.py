from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.accounts.queries import select_public
from boothlight.captures.models import Capture
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from boothlight.core.jobs import enqueue_task
from boothlight.core.mail import EmailContent
from boothlight.emails.service import render_email
from boothlight.events.guest_text import load_guest_text
from boothlight.events.models import Event
from boothlight.events.service import can_record_for_event
from boothlight.shares.models import Share


def queue_share_email(session: Session, share: Share) -> None:
    if share.channel != "email" or share.recipient is None:
        raise InvalidInputError(f"share id={share.id} has no email recipient.")
    share.status = "queued"
    share.error = None
    share.attempt_count = 0
    share.next_attempt_at = get_current_time()
    enqueue_task(session, "email.send_share", share.id)


def send_share(session: Session, caller: Caller, share_id: UUID) -> Share:
    """Queue a failed email again. A queued or sent share is returned unchanged."""
    lock_account(session, caller.account_id)
    share = session.scalar(Share.select_active(caller.account_id).where(Share.id == share_id))
    if share is None:
        raise NotFoundError(f"share_id={share_id} does not exist.")
    if not can_record_for_event(session, caller, share.event_id):
        raise ForbiddenError(f"The event of share_id={share_id} is not assigned to the caller.")
    if share.status == "failed":
        queue_share_email(session, share)
    return share


def record_qr_share(session: Session, capture: Capture) -> None:
    """Count the first opening of the capture's QR link."""
    share_id = uuid5(capture.id, "qr")
    if session.get(Share, share_id):
        return
    lock_account(session, capture.account_id)
    session.merge(
        Share(
            id=share_id,
            account_id=capture.account_id,
            event_id=capture.event_id,
            capture_id=capture.id,
            channel="qr",
            status="sent",
        )
    )


def build_share_email(session: Session, share: Share) -> EmailContent | None:
    capture = session.scalar(select_public(Capture).where(Capture.id == share.capture_id))
    if capture is None or share.recipient is None:
        return None
    event = session.get_one(Event, share.event_id)
    text = load_guest_text(event.language)
    key_prefix = "video" if capture.is_clip else "photos"
    return render_email(
        recipient=share.recipient,
        branding=load_branding(session, share.account_id, event),
        subject=event.email_subject or text[f"{key_prefix}From"].format(title=event.title),
        heading=event.title,
        paragraphs=[event.email_message or text[f"{key_prefix}Ready"]],
        button_label=text[f"{key_prefix}Link"],
        button_url=capture.page_url,
        # A clip has no poster until it is rendered, and mail clients cache a missing image.
        image_url=capture.thumbnail_url if capture.is_clip else f"{capture.page_url}/thumbnail",
    )
