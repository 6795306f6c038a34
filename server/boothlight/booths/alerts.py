"""Emails the owner once for each problem of a locked booth."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding
from boothlight.booths.models import BoothStatus
from boothlight.core.clock import get_current_time
from boothlight.emails.owner_notice import get_owner_email
from boothlight.emails.service import queue_email, render_email
from boothlight.events.models import Event

SILENCE_LIMIT = timedelta(minutes=10)
LOW_BATTERY_PERCENT = 15
RECOVERED_BATTERY_PERCENT = 30


@dataclass(frozen=True)
class Alert:
    """Between `is_raised` and `is_cleared` an alert keeps its state, so it is not repeated."""

    name: str
    is_raised: bool
    is_cleared: bool
    problem: str
    advice: str


def evaluate_alerts(status: BoothStatus) -> list[Alert]:
    is_silent = get_current_time() - status.last_seen_at > SILENCE_LIMIT
    battery_percent = 100 if status.battery_percent is None else status.battery_percent
    return [
        Alert(
            name="silent",
            is_raised=is_silent,
            is_cleared=not is_silent,
            problem="has gone silent",
            advice="It may have lost its power or its connection. If it is only offline, "
            "guests can still use it, and their photos are sent when it reconnects.",
        ),
        Alert(
            name="paper_out",
            is_raised=status.printer_state == "paper_out",
            is_cleared=status.printer_state == "ready",
            problem="is out of paper",
            advice="Guests can still take and share photos. Waiting prints resume after a refill.",
        ),
        Alert(
            name="low_battery",
            is_raised=battery_percent <= LOW_BATTERY_PERCENT and not status.is_charging,
            is_cleared=battery_percent >= RECOVERED_BATTERY_PERCENT,
            problem="is nearly out of battery",
            advice=f"It has {battery_percent}% left. Ask someone at the venue to plug it in.",
        ),
    ]


def queue_alert_email(session: Session, status: BoothStatus, event: Event, alert: Alert) -> None:
    recipient = get_owner_email(session, status.account_id)
    if recipient is None:
        return
    content = render_email(
        recipient=recipient,
        branding=Branding(),
        subject=f"The booth at {event.name} {alert.problem}",
        heading=f"Your booth {alert.problem}",
        paragraphs=[
            " · ".join(filter(None, [event.name, event.venue, status.device_label])),
            alert.advice,
        ],
    )
    queue_email(session, status.account_id, content)


def update_alerts(session: Session, status: BoothStatus) -> None:
    event = session.get_one(Event, status.event_id)
    is_monitored = event.drop_off_lock and status.activity != "finished" and not status.deleted_at
    active_names = set(status.active_alerts)
    for alert in evaluate_alerts(status):
        if alert.is_cleared:
            active_names.discard(alert.name)
        elif alert.is_raised and is_monitored and alert.name not in active_names:
            active_names.add(alert.name)
            queue_alert_email(session, status, event, alert)
    status.active_alerts = sorted(active_names)
