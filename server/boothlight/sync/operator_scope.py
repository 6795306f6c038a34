"""An operator's cursor is valid only for the assignments that it was issued under."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.caller import Caller
from boothlight.events.models import Event
from boothlight.events.service import select_assigned_event_ids


@dataclass(frozen=True)
class PullScope:
    # Empty for an owner, whose scope never changes.
    digest: str = ""
    event_ids: list[UUID] | None = None


def load_pull_scope(session: Session, caller: Caller) -> PullScope:
    if caller.role == "owner":
        return PullScope()
    # An event that switches to an older design or survey also makes existing rows visible.
    query = select_assigned_event_ids(caller).add_columns(
        Event.design_id, Event.single_photo_design_id, Event.survey_id
    )
    rows = session.execute(query.order_by(Event.id)).all()
    digest = hashlib.sha256(repr(rows).encode()).hexdigest()[:16]
    return PullScope(digest, [row[0] for row in rows])
