from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from boothlight.core.database import DatabaseSession
from boothlight.core.errors import RateLimitError
from boothlight.core.rate_limits import get_client_address
from boothlight.portfolios.inquiries import (
    ACCOUNT_HOURLY_LIMIT,
    ADDRESS_HOURLY_LIMIT,
    create_inquiry,
)
from boothlight.portfolios.queries import find_featured_capture, find_visible_portfolio
from boothlight.portfolios.schemas import InquiryCreate
from boothlight.public_pages.capture_media import serve_capture_media
from boothlight.public_pages.form_fields import PostedForm
from boothlight.public_pages.portfolio_page import render_portfolio_page
from boothlight.public_pages.responses import render_not_found_page

# Visitors cannot see this field, so only a spam script fills it.
HONEYPOT_FIELD = "website"
RATE_LIMIT_MESSAGE = (
    f"Your message wasn’t sent. This form takes {ADDRESS_HOURLY_LIMIT} messages an hour from one "
    f"network, and {ACCOUNT_HOURLY_LIMIT} in all. What you typed is still below: send it again in "
    "an hour."
)

router = APIRouter(prefix="/s", include_in_schema=False)


@router.get("/{slug}")
def get_portfolio_page(
    slug: str, session: DatabaseSession, preview: str = "", sent: str = ""
) -> Response:
    portfolio = find_visible_portfolio(session, slug.lower(), preview)
    if portfolio is None:
        return render_not_found_page()
    return render_portfolio_page(
        session, portfolio, is_preview=bool(preview), is_inquiry_sent=bool(sent)
    )


@router.post("/{slug}")
def submit_inquiry(
    slug: str, form: PostedForm, request: Request, session: DatabaseSession
) -> Response:
    portfolio = find_visible_portfolio(session, slug, "")
    if portfolio is None or not portfolio.contact_form_enabled:
        return render_not_found_page()
    fields = form.parse_values(InquiryCreate)
    if fields is None:
        return render_portfolio_page(session, portfolio, form=form, status_code=422)
    try:
        if HONEYPOT_FIELD not in form.values:
            create_inquiry(session, portfolio.account_id, fields, get_client_address(request))
    except RateLimitError:
        return render_portfolio_page(
            session, portfolio, form=form, form_error=RATE_LIMIT_MESSAGE, status_code=429
        )
    return RedirectResponse(f"{portfolio.page_path}?sent=1#contact", 303)


@router.get("/{slug}/media/{capture_id}")
def get_portfolio_media(
    slug: str, capture_id: UUID, session: DatabaseSession, preview: str = ""
) -> Response:
    return serve_capture_media(find_featured_capture(session, slug, preview, capture_id), "media")


@router.get("/{slug}/media/{capture_id}/thumbnail")
def get_portfolio_thumbnail(
    slug: str, capture_id: UUID, session: DatabaseSession, preview: str = ""
) -> Response:
    capture = find_featured_capture(session, slug, preview, capture_id)
    return serve_capture_media(capture, "thumbnail")
