from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.captures.models import Capture
from boothlight.core.clock import get_current_time
from boothlight.portfolios.models import Inquiry
from boothlight.portfolios.service import ensure_portfolio

FEATURED_COUNT = 6


def seed_records(session: Session, account: Account) -> None:
    query = Capture.select_active(account.id).filter_by(approved=True, mode="photo")
    capture_ids_by_md5 = {capture.md5: str(capture.id) for capture in session.scalars(query)}

    portfolio = ensure_portfolio(session, account.id)
    portfolio.published = True
    portfolio.headline = "The corner of the party nobody wants to leave"
    portfolio.service_area = "Santa Barbara and the Central Coast"
    portfolio.about = (
        "We’re a small studio with flattering light, prints designed around your day, and an "
        "attendant who gets even the shyest uncle into the frame."
    )
    portfolio.services = [
        "Open-air photo booth\nStudio lighting and unlimited prints. From $150 an hour.",
        "360 video booth\nSlow-motion clips set to music, on guests’ phones in a minute.",
        "Brand activations\nYour logo on every share, with contacts and a report afterwards.",
    ]
    portfolio.featured_capture_ids = list(capture_ids_by_md5.values())[:FEATURED_COUNT]
    portfolio.contact_email = "hello@goldenhour.example"

    inquiry = Inquiry(
        account_id=account.id,
        name="Elena Rossi",
        email="elena@example.com",
        event_date=get_current_time().date() + timedelta(days=150),
        venue="Olive Grove Estate",
        message="We’re having 120 guests and would love the 360 booth for the reception.",
    )
    session.add(inquiry)
