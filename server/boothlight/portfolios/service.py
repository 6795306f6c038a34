import re
import secrets
import unicodedata
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.core.change_tracking import lock_account
from boothlight.core.column_values import to_column_values
from boothlight.core.errors import ConflictError
from boothlight.portfolios.models import Portfolio
from boothlight.portfolios.schemas import MAX_SLUG_LENGTH, MIN_SLUG_LENGTH, PortfolioUpdate

FALLBACK_SLUG = "photo-booth"


def generate_slug(session: Session, business_name: str) -> str:
    """Derive a slug from `business_name`, with a random suffix if it is taken."""
    suffix = f"-{secrets.token_hex(3)}"
    ascii_name = unicodedata.normalize("NFKD", business_name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower())
    slug = "-".join(words)[: MAX_SLUG_LENGTH - len(suffix)].rstrip("-")
    if len(slug) < MIN_SLUG_LENGTH:
        slug = FALLBACK_SLUG
    is_taken = session.scalar(select(Portfolio.id).where(Portfolio.slug == slug))
    return slug + suffix if is_taken else slug


def set_slug(session: Session, portfolio: Portfolio, slug: str) -> None:
    portfolio.slug = slug
    session.add(portfolio)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(f"slug={slug!r} belongs to another account.", "slug_taken") from error


def ensure_portfolio(session: Session, account_id: UUID) -> Portfolio:
    """Lock the account and return its portfolio, creating an unpublished one if it has none."""
    lock_account(session, account_id)
    portfolio = session.scalar(Portfolio.select_active(account_id))
    if portfolio is None:
        business_name = session.get_one(Account, account_id).business_name or ""
        portfolio = Portfolio(account_id=account_id, **to_column_values(PortfolioUpdate()))
        set_slug(session, portfolio, generate_slug(session, business_name))
    return portfolio
