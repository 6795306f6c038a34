"""The highlights and engagement figures of a recap page. None of them identifies a guest."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select, union_all
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.analytics.measures import PRINTS, SESSIONS, SHARES
from boothlight.captures.models import Capture
from boothlight.events.models import Event, EventRow
from boothlight.galleries.models import IS_PUBLISHED
from boothlight.galleries.queries import select_published
from boothlight.prints.models import PrintJob
from boothlight.shares.models import Share

# An evening's chart runs past midnight, so the day starts at this hour.
FIRST_HOUR = 6


@dataclass(frozen=True)
class Engagement:
    session_count: int
    capture_count: int
    print_count: int
    share_count: int
    # Hour of the day, in the account's time zone, to its number of captures.
    captures_by_hour: dict[int, int]


def build_event_filter(model: type[EventRow], event_id: UUID) -> ColumnElement[bool]:
    return (model.event_id == event_id) & model.deleted_at.is_(None)


def list_highlights(session: Session, event_id: UUID, limit: int) -> list[Capture]:
    """Return the captures that guests shared and printed most."""
    uses = union_all(
        select(Share.capture_id).where(build_event_filter(Share, event_id)),
        select(PrintJob.capture_id).where(build_event_filter(PrintJob, event_id), PRINTS.condition),
    ).subquery()
    query = (
        select_published(event_id)
        .outerjoin(uses, uses.c.capture_id == Capture.id)
        .group_by(Capture.id)
        # Ids are random, so ties are spread over the whole event.
        .order_by(func.count(uses.c.capture_id).desc(), Capture.id)
    )
    return list(session.scalars(query.limit(limit)))


def count_captures_by_hour(session: Session, event: Event) -> dict[int, int]:
    """Cover every hour from the first with a capture to the last."""
    time_zone = ZoneInfo(session.get_one(Account, event.account_id).time_zone)
    # Python converts the time zone, because PostgreSQL may not have its name.
    minute = func.date_trunc("minute", Capture.created_at).label("minute")
    query = select(minute, func.count()).where(Capture.event_id == event.id, IS_PUBLISHED)
    counts: Counter[int] = Counter()
    for instant, count in session.execute(query.group_by(minute)):
        counts[instant.astimezone(time_zone).hour] += count
    offsets = [(hour - FIRST_HOUR) % 24 for hour in counts]
    covered_offsets = range(min(offsets), max(offsets) + 1) if offsets else range(0)
    hours = [(offset + FIRST_HOUR) % 24 for offset in covered_offsets]
    return {hour: counts[hour] for hour in hours}


def compute_engagement(session: Session, event: Event) -> Engagement:
    captures_by_hour = count_captures_by_hour(session, event)
    return Engagement(
        session_count=SESSIONS.sum_for_event(session, event.id),
        capture_count=sum(captures_by_hour.values()),
        print_count=PRINTS.sum_for_event(session, event.id),
        share_count=SHARES.sum_for_event(session, event.id),
        captures_by_hour=captures_by_hour,
    )
