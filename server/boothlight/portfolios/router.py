"""The changes that need the server's answer at once. The content is a synced record."""

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.database import DatabaseSession
from boothlight.portfolios import service
from boothlight.portfolios.schemas import (
    PortfolioLink,
    PortfolioPublicationUpdate,
    PortfolioSlugUpdate,
)

router = APIRouter(prefix="/portfolio", tags=["portfolio"])


@router.post("")
def create_portfolio(caller: CurrentOwner, session: DatabaseSession) -> PortfolioLink:
    """A repeated call returns the existing portfolio."""
    return PortfolioLink.model_validate(service.ensure_portfolio(session, caller.account_id))


@router.put("/slug")
def set_portfolio_slug(
    body: PortfolioSlugUpdate, caller: CurrentOwner, session: DatabaseSession
) -> PortfolioLink:
    portfolio = service.ensure_portfolio(session, caller.account_id)
    service.set_slug(session, portfolio, body.slug)
    return PortfolioLink.model_validate(portfolio)


@router.put("/publication")
def set_portfolio_publication(
    body: PortfolioPublicationUpdate, caller: CurrentOwner, session: DatabaseSession
) -> PortfolioLink:
    portfolio = service.ensure_portfolio(session, caller.account_id)
    portfolio.published = body.published
    return PortfolioLink.model_validate(portfolio)
