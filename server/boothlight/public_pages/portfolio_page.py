from dataclasses import dataclass, replace

import phonenumbers
from fastapi import Response
from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding, load_branding
from boothlight.captures.models import Capture
from boothlight.portfolios.models import Portfolio, PortfolioTheme
from boothlight.portfolios.queries import list_featured_captures
from boothlight.public_pages.form_fields import SubmittedForm
from boothlight.public_pages.responses import render_page

ACCENT_COLORS: dict[PortfolioTheme, str] = {
    "editorial": "#9A4A2B",
    "midnight": "#D9B861",
    "confetti": "#C81E62",
}


@dataclass(frozen=True)
class FeaturedMedia:
    """All that a template receives of a capture, whose own URLs contain its guest token."""

    url: str
    thumbnail_url: str
    is_still: bool
    is_video: bool
    width: int | None
    height: int | None


def build_featured_media(portfolio: Portfolio, capture: Capture, query: str) -> FeaturedMedia:
    url = f"{portfolio.page_url}/media/{capture.id}"
    return FeaturedMedia(
        url=url + query,
        thumbnail_url=f"{url}/thumbnail{query}",
        is_still=capture.media_type in ("image/jpeg", "image/png"),
        is_video=(capture.media_type or "").startswith("video/"),
        width=capture.width,
        height=capture.height,
    )


def format_phone_number(e164_number: str) -> str:
    try:
        number = phonenumbers.parse(e164_number)
    except phonenumbers.NumberParseException:
        return e164_number
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def build_structured_data(
    portfolio: Portfolio, branding: Branding, media: list[FeaturedMedia]
) -> dict[str, str]:
    fields = {
        "@context": "https://schema.org",
        "@type": "LocalBusiness",
        "name": branding.business_name,
        "url": portfolio.page_url,
        "description": portfolio.about or portfolio.headline,
        "areaServed": portfolio.service_area,
        "email": portfolio.contact_email,
        "telephone": portfolio.contact_phone,
        "logo": branding.logo_url,
        "image": media[0].thumbnail_url if media else None,
    }
    return {name: value for name, value in fields.items() if value}


def render_portfolio_page(
    session: Session,
    portfolio: Portfolio,
    *,
    is_preview: bool = False,
    is_inquiry_sent: bool = False,
    form: SubmittedForm | None = None,
    form_error: str | None = None,
    status_code: int = 200,
) -> Response:
    branding = load_branding(session, portfolio.account_id)
    query = f"?preview={portfolio.preview_token}" if is_preview else ""
    captures = list_featured_captures(session, portfolio)
    media = [build_featured_media(portfolio, capture, query) for capture in captures]
    return render_page(
        "portfolio.html",
        replace(branding, accent_color=ACCENT_COLORS[portfolio.theme]),
        status_code=status_code,
        is_indexable=not is_preview,
        portfolio=portfolio,
        media=media,
        structured_data=build_structured_data(portfolio, branding, media),
        format_phone_number=format_phone_number,
        is_preview=is_preview,
        is_inquiry_sent=is_inquiry_sent,
        form=form or SubmittedForm(),
        form_error=form_error,
    )
