"""What a visitor may see of a portfolio."""

from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.accounts.queries import select_public
from boothlight.captures.models import Capture
from boothlight.galleries.models import IS_PUBLISHED
from boothlight.portfolios.models import Portfolio


def find_visible_portfolio(session: Session, slug: str, preview_token: str) -> Portfolio | None:
    """With no `preview_token` the portfolio must be published; with one, the token must match."""
    is_visible = Portfolio.preview_token == preview_token if preview_token else Portfolio.published
    return session.scalar(select_public(Portfolio).where(Portfolio.slug == slug, is_visible))


def list_featured_captures(session: Session, portfolio: Portfolio) -> list[Capture]:
    """Return the selected captures that are approved, processed and not deleted, in order."""
    capture_ids = [UUID(capture_id) for capture_id in portfolio.featured_capture_ids]
    query = Capture.select_active(portfolio.account_id).where(
        Capture.id.in_(capture_ids), IS_PUBLISHED
    )
    return sorted(session.scalars(query), key=lambda capture: capture_ids.index(capture.id))


def find_featured_capture(
    session: Session, slug: str, preview_token: str, capture_id: UUID
) -> Capture | None:
    portfolio = find_visible_portfolio(session, slug, preview_token)
    captures = list_featured_captures(session, portfolio) if portfolio else []
    return next((capture for capture in captures if capture.id == capture_id), None)
