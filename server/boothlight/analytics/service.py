from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression, extract, func, text
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.analytics.measures import CAPTURES, MEASURES_BY_FIELD, SHARED_CAPTURES, SHARES
from boothlight.analytics.schemas import AccountAnalytics, EventAnalytics, MonthTotals
from boothlight.analytics.survey_results import list_survey_results
from boothlight.captures.models import Capture
from boothlight.events.models import Event
from boothlight.events.service import get_event
from boothlight.proposals.models import Proposal
from boothlight.shares.models import Share

# PostgreSQL reads these zone names as abbreviations, which have no daylight saving time.
CANONICAL_ZONES = {
    "CET": "Europe/Brussels",
    "EET": "Europe/Athens",
    "MET": "Europe/Brussels",
    "WET": "Europe/Lisbon",
}


def extract_local(
    field: str, instant: SQLColumnExpression[datetime | None], account: Account
) -> SQLColumnExpression[int]:
    zone_name = CANONICAL_ZONES.get(account.time_zone, account.time_zone)
    return extract(field, func.timezone(zone_name, instant))


def get_event_analytics(session: Session, account: Account, event_id: UUID) -> EventAnalytics:
    event = get_event(session, account.id, event_id)
    totals = {
        field: measure.sum_for_event(session, event.id)
        for field, measure in {**MEASURES_BY_FIELD, "shared_capture_count": SHARED_CAPTURES}.items()
    }
    hour = extract_local("hour", Capture.created_at, account)
    return EventAnalytics(
        **totals,
        captures_by_mode=CAPTURES.sum_by(session, Capture.mode, Capture.event_id == event.id),
        captures_by_hour=CAPTURES.sum_by(session, hour, Capture.event_id == event.id),
        shares_by_channel=SHARES.sum_by(session, Share.channel, Share.event_id == event.id),
        survey_results=list_survey_results(session, event.id),
    )


def count_events_by_month(session: Session, account: Account, year: int) -> dict[int, int]:
    query = Event.select_active(account.id).where(extract("year", Event.date) == year)
    counts = query.with_only_columns(extract("month", Event.date), func.count())
    return dict(session.execute(counts.group_by(text("1"))).all())


def sum_bookings_by_month(
    session: Session, account: Account, year: int
) -> dict[int, dict[str, int]]:
    """A proposal keeps the currency it was sent in, so currencies are never added together."""
    query = (
        Proposal.select_active(account.id)
        .where(extract_local("year", Proposal.booked_at, account) == year)
        .with_only_columns(
            extract_local("month", Proposal.booked_at, account),
            Proposal.currency,
            func.sum(Proposal.total_cents),
        )
        .group_by(text("1, 2"))
    )
    bookings: dict[int, dict[str, int]] = {}
    for month, currency, amount in session.execute(query):
        bookings.setdefault(month, {})[currency] = amount
    return bookings


def get_account_analytics(session: Session, account: Account, year: int) -> AccountAnalytics:
    start, end = (
        datetime(value, 1, 1, tzinfo=ZoneInfo(account.time_zone)) for value in (year, year + 1)
    )
    totals = {"event_count": count_events_by_month(session, account, year)}
    for field, measure in MEASURES_BY_FIELD.items():
        created_at = measure.model.created_at
        scope = (
            (measure.model.account_id == account.id) & (created_at >= start) & (created_at < end)
        )
        totals[field] = measure.sum_by(session, extract_local("month", created_at, account), scope)
    bookings = sum_bookings_by_month(session, account, year)
    return AccountAnalytics(
        months=[
            MonthTotals(
                month=f"{year}-{month:02}",
                booked_cents_by_currency=bookings.get(month, {}),
                **{
                    field: totals_by_month.get(month, 0)
                    for field, totals_by_month in totals.items()
                },
            )
            for month in range(1, 13)
        ]
    )
