from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.galleries.models import IS_PUBLISHED


def select_published(event_id: UUID) -> Select[Capture]:
    return select(Capture).where(Capture.event_id == event_id, IS_PUBLISHED)


def list_published(
    session: Session, event_id: UUID, limit: int, before_id: UUID | None = None
) -> list[Capture]:
    """Return captures newest first, starting after the one with `before_id`."""
    query = select_published(event_id).order_by(Capture.created_at.desc(), Capture.id.desc())
    if before_id:
        cursor = session.get(Capture, before_id)
        if cursor is None or cursor.event_id != event_id:
            return []
        query = query.where(tuple_(Capture.created_at, Capture.id) < (cursor.created_at, cursor.id))
    return list(session.scalars(query.limit(limit)))
