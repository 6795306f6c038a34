"""A visit is one remote guest's photo. Its rows' ids derive from the random `visit_id` that the
guest's browser made, so a repeated request has no second effect."""

from pathlib import Path
from uuid import UUID, uuid4, uuid5

from PIL import Image
from sqlalchemy import func, select
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from boothlight.captures.models import Capture
from boothlight.captures.service import attach_capture_file
from boothlight.contacts.models import Contact
from boothlight.contacts.service import merge_contact
from boothlight.core.body_limit import MAX_BODY_MEGABYTES
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time
from boothlight.core.errors import NotFoundError, RateLimitError
from boothlight.core.uploads import UploadRules, store_upload
from boothlight.events.models import BoothSession, Event
from boothlight.media_processing.images import prepare_image
from boothlight.media_processing.media_info import MediaError, MediaInfo
from boothlight.shares.models import Share
from boothlight.shares.service import queue_share_email

MAX_PHOTO_EDGE = 1920
MAX_EMAILS_PER_PHOTO = 3


def is_booth_open(event: Event) -> bool:
    return event.virtual_enabled and event.status in ("scheduled", "live")


def prepare_photo(path: Path) -> MediaInfo:
    """Check the header first, so that an anonymous request cannot decode a huge image."""
    try:
        with Image.open(path, formats=["JPEG"]) as image:
            longest_edge = max(image.size)
    except (OSError, Image.DecompressionBombError) as error:
        raise MediaError("file is not a JPEG image of a supported size.") from error
    if longest_edge > MAX_PHOTO_EDGE:
        raise MediaError(f"file exceeds the limit of {MAX_PHOTO_EDGE} pixels on an edge.")
    return prepare_image(path)


PHOTO_RULES = UploadRules(MAX_BODY_MEGABYTES, prepare_photo)


def derive_row_id(event: Event, visit_id: UUID, name: str) -> UUID:
    return uuid5(event.id, f"{visit_id}/{name}")


def get_visit_capture(session: Session, event: Event, visit_id: UUID) -> Capture:
    capture = session.get(Capture, derive_row_id(event, visit_id, "capture"))
    if capture is None or capture.deleted_at:
        raise NotFoundError(f"visit_id={visit_id} has no photo.")
    return capture


def save_photo(
    session: Session, event: Event, visit_id: UUID, file: UploadFile, joins_gallery: bool
) -> None:
    parent_ids = {"account_id": event.account_id, "event_id": event.id}
    booth_session = BoothSession(id=uuid4(), source="virtual", **parent_ids)
    capture = Capture(
        id=derive_row_id(event, visit_id, "capture"),
        session_id=booth_session.id,
        mode="photo",
        guest_token=uuid4(),
        approved=joins_gallery and event.auto_approve,
        is_private=not joins_gallery,
        **parent_ids,
    )
    if session.get(Capture, capture.id):
        return
    upload = store_upload(file, capture, PHOTO_RULES)
    lock_account(session, event.account_id)
    # A concurrent retry may have committed while the file was being stored.
    if session.get(Capture, capture.id) is None:
        attach_capture_file(session, capture, upload)
        session.add_all([booth_session, capture])


def check_email_count(session: Session, capture: Capture) -> None:
    query = select(func.count()).where(Share.capture_id == capture.id, Share.source == "virtual")
    if session.scalars(query).one() >= MAX_EMAILS_PER_PHOTO:
        message = f"The photo reached the limit of {MAX_EMAILS_PER_PHOTO} emails."
        raise RateLimitError(message, "email_limit")


def email_photo(
    session: Session, event: Event, visit_id: UUID, recipient: str, consent_text: str | None
) -> None:
    """`consent_text` is the wording that the guest ticked, or None, which saves no contact."""
    lock_account(session, event.account_id)
    capture = get_visit_capture(session, event, visit_id)
    common_fields = {"account_id": event.account_id, "event_id": event.id, "source": "virtual"}
    share = Share(
        id=derive_row_id(event, visit_id, f"share/{recipient}"),
        capture_id=capture.id,
        channel="email",
        recipient=recipient,
        has_consent=consent_text is not None,
        **common_fields,
    )
    if session.get(Share, share.id) is None:
        check_email_count(session, capture)
        queue_share_email(session, share)
        session.add(share)
    if consent_text is not None:
        contact = Contact(
            email=recipient,
            consent_at=get_current_time(),
            consent_text=consent_text,
            **common_fields,
        )
        session.add(contact)
        merge_contact(session, contact)
