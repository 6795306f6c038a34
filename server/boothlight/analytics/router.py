from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from boothlight.accounts.models import Account
from boothlight.analytics import service
from boothlight.analytics.schemas import AccountAnalytics, EventAnalytics
from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.database import DatabaseSession

router = APIRouter(prefix="/analytics", tags=["analytics"])


@router.get("/events/{event_id}")
def get_event_analytics(
    event_id: UUID, caller: CurrentOwner, session: DatabaseSession
) -> EventAnalytics:
    return service.get_event_analytics(
        session, session.get_one(Account, caller.account_id), event_id
    )


@router.get("/account")
def get_account_analytics(
    year: Annotated[int, Query(ge=2000, le=3000)], caller: CurrentOwner, session: DatabaseSession
) -> AccountAnalytics:
    return service.get_account_analytics(session, session.get_one(Account, caller.account_id), year)
