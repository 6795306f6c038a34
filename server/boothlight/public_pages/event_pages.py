"""What the gallery, slideshow, recap and virtual booth routes have in common."""

from typing import Any

from babel.dates import format_date
from fastapi import Response
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from boothlight.accounts.branding import load_branding
from boothlight.accounts.queries import select_public
from boothlight.events.guest_text import load_guest_text
from boothlight.events.models import Event
from boothlight.public_pages.responses import (
    render_page,
)


def find_event(session: Session, condition: ColumnElement[bool]) -> Event | None:
    return session.scalar(select_public(Event).where(condition))


def render_event_page(
    session: Session,
    event: Event,
    template_name: str,
    context: dict[str, Any],
    *,
    status_code: int = 200,
    language: str | None = None,
) -> Response:
    """Render a template that extends event.html, by default in the event's language."""
    language = language or event.language
    return render_page(
        template_name,
        load_branding(session, event.account_id, event),
        status_code=status_code,
        event=event,
        event_date=event.date and format_date(event.date, "long", locale=language),
        language=language,
        text=load_guest_text(language),
        **context,
    )


def render_closed_page(session: Session, event: Event, text_key: str) -> Response:
    return render_event_page(session, event, "closed.html", {"text_key": text_key}, status_code=410)
