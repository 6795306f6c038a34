from typing import Annotated
from uuid import UUID

from fastapi import Depends

from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.change_tracking import lock_account
from boothlight.core.database import DatabaseSession
from boothlight.events.models import Event
from boothlight.events.service import get_event


def lock_owned_event(event_id: UUID, caller: CurrentOwner, session: DatabaseSession) -> Event:
    lock_account(session, caller.account_id)
    return get_event(session, caller.account_id, event_id)


OwnedEvent = Annotated[Event, Depends(lock_owned_event)]
