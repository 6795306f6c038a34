from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile
from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.core.database import DatabaseSession
from boothlight.core.errors import NotFoundError
from boothlight.core.rate_limits import enforce_rate_limit, get_client_address
from boothlight.core.tokens import hash_token
from boothlight.events.guest_text import load_guest_text
from boothlight.events.models import Event
from boothlight.galleries.frames import load_print_frame
from boothlight.public_pages.event_pages import (
    find_event,
    render_closed_page,
    render_event_page,
)
from boothlight.public_pages.responses import render_not_found_page
from boothlight.virtual_booth import service, survey
from boothlight.virtual_booth.schemas import VirtualEmailRequest, VirtualSurveyRequest

router = APIRouter(prefix="/v/{slug}", include_in_schema=False)

# A whole venue or office can be behind one address.
ADDRESS_LIMITS = ("120/minute", "1000/hour")
EVENT_LIMIT = "5000/hour"
RECIPIENT_LIMIT = "10/hour"


def find_booth_event(slug: str, session: DatabaseSession) -> Event | None:
    return find_event(session, Event.virtual_slug == slug)


BoothEvent = Annotated[Event | None, Depends(find_booth_event)]


def authorize_booth_request(event: BoothEvent, request: Request) -> Event:
    """Require an open booth, and count the request against its route's rate limits."""
    if event is None or not service.is_booth_open(event):
        raise NotFoundError("slug does not belong to an open virtual booth.", "booth_closed")
    action = request.scope["route"].name
    for limit in ADDRESS_LIMITS:
        enforce_rate_limit(limit, action, get_client_address(request))
    enforce_rate_limit(EVENT_LIMIT, action, str(event.id))
    return event


OpenBoothEvent = Annotated[Event, Depends(authorize_booth_request)]


def get_consent_text(session: Session, event: Event) -> str:
    business_name = load_branding(session, event.account_id).business_name
    standard_text = load_guest_text(event.language)["consent"].format(business_name=business_name)
    return event.consent_text or standard_text


@router.get("")
def get_virtual_booth_page(event: BoothEvent, session: DatabaseSession) -> Response:
    if event is None:
        return render_not_found_page()
    if not service.is_booth_open(event):
        has_ended = event.status in ("ended", "archived")
        return render_closed_page(session, event, "boothEnded" if has_ended else "boothClosed")
    questions = survey.list_questions(session, event)
    context = {
        "frame": load_print_frame(session, event),
        "consent_text": get_consent_text(session, event),
        "questions": [(question, survey.list_allowed_values(question)) for question in questions],
    }
    return render_event_page(session, event, "virtual_booth.html", context)


@router.post("/visits/{visit_id}/photo", status_code=204)
def save_virtual_photo(
    visit_id: UUID,
    file: UploadFile,
    event: OpenBoothEvent,
    session: DatabaseSession,
    joins_gallery: Annotated[bool, Form(alias="joinsGallery")] = False,
) -> None:
    service.save_photo(session, event, visit_id, file, joins_gallery)


@router.post("/visits/{visit_id}/email", status_code=204)
def email_virtual_photo(
    visit_id: UUID, body: VirtualEmailRequest, event: OpenBoothEvent, session: DatabaseSession
) -> None:
    enforce_rate_limit(RECIPIENT_LIMIT, "virtual_recipient", hash_token(body.email))
    consent_text = get_consent_text(session, event) if body.has_consent else None
    service.email_photo(session, event, visit_id, body.email, consent_text)


@router.post("/visits/{visit_id}/survey", status_code=204)
def save_virtual_answers(
    visit_id: UUID, body: VirtualSurveyRequest, event: OpenBoothEvent, session: DatabaseSession
) -> None:
    survey.save_answers(session, event, visit_id, body.answers)
