"""What each figure counts, shared by the event's and the account's analytics."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, text, true
from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.contacts.models import Contact
from boothlight.events.models import BoothSession, EventRow
from boothlight.prints.models import PrintJob
from boothlight.shares.models import Share


@dataclass(frozen=True)
class Measure:
    model: type[EventRow]
    total: SQLColumnExpression[int]
    condition: ColumnElement[bool]

    def sum_by(
        self, session: Session, key: SQLColumnExpression[Any], scope: ColumnElement[bool]
    ) -> dict[Any, int]:
        query = select(key, self.total).where(
            scope, self.condition, self.model.deleted_at.is_(None)
        )
        return dict(session.execute(query.group_by(text("1"))).all())

    def sum_for_event(self, session: Session, event_id: UUID) -> int:
        totals = self.sum_by(session, self.model.event_id, self.model.event_id == event_id)
        return totals.get(event_id, 0)


SESSIONS = Measure(BoothSession, func.count(), true())
CAPTURES = Measure(Capture, func.count(), true())
PRINTS = Measure(PrintJob, func.sum(PrintJob.copies), PrintJob.status.in_(["done", "unconfirmed"]))
SHARES = Measure(Share, func.count(), Share.status != "failed")
CONTACTS = Measure(Contact, func.count(), true())
SHARED_CAPTURES = Measure(Share, func.count(Share.capture_id.distinct()), SHARES.condition)

MEASURES_BY_FIELD = {
    "session_count": SESSIONS,
    "capture_count": CAPTURES,
    "print_count": PRINTS,
    "share_count": SHARES,
    "contact_count": CONTACTS,
}
