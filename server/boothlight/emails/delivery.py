"""Delivers an `EmailDelivery` at least once. No lock is held while SMTP is in use."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from boothlight.core.change_tracking import SyncedRow, lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.database import open_transaction
from boothlight.core.jobs import MAX_ATTEMPT_COUNT, get_retry_delay, send_task
from boothlight.core.mail import SMTP_TIMEOUT_SECONDS, EmailContent, send_email
from boothlight.emails.models import EmailDelivery

logger = logging.getLogger(__name__)

DeliveryT = TypeVar("DeliveryT", bound=EmailDelivery)

LEASE_DURATION = timedelta(seconds=2 * SMTP_TIMEOUT_SECONDS)
TEMPORARY_ERROR = "mail_server_unavailable"


def claim_delivery(session: Session, model: type[DeliveryT], delivery_id: UUID) -> DeliveryT | None:
    """Lease a due delivery, so that a duplicate task finds nothing to send."""
    now = get_current_time()
    return session.scalar(
        update(model)
        .where(model.id == delivery_id, model.next_attempt_at <= now)
        .values(next_attempt_at=now + LEASE_DURATION, attempt_count=model.attempt_count + 1)
        .returning(model)
    )


def attempt_delivery(delivery_id: UUID, content: EmailContent) -> str | None:
    """Return an error code, or None when the mail server accepted the message."""
    try:
        send_email(delivery_id, content)
    except SMTPRecipientsRefused as error:
        return "recipient_refused" if error.recipients[0].code >= 500 else TEMPORARY_ERROR
    except (SMTPException, OSError) as error:
        logger.warning("delivery_id=%s failed with %s", delivery_id, type(error).__name__)
        return TEMPORARY_ERROR
    # The standard library's header parser raises either for an address that it cannot encode.
    except (IndexError, ValueError):
        return "recipient_refused"
    return None


def record_outcome(delivery: EmailDelivery, error: str | None) -> None:
    delivery.error = error
    delivery.next_attempt_at = None
    if error is None:
        delivery.status = "sent"
        delivery.erase_delivered_data()
    elif error == TEMPORARY_ERROR and delivery.attempt_count < MAX_ATTEMPT_COUNT:
        delivery.next_attempt_at = get_current_time() + get_retry_delay(delivery.attempt_count)
    else:
        delivery.status = "failed"


def deliver_email(
    model: type[DeliveryT],
    delivery_id: UUID,
    build_content: Callable[[Session, DeliveryT], EmailContent | None],
) -> None:
    """`build_content` returns None when the subject of the email has been deleted."""
    with open_transaction() as session:
        delivery = claim_delivery(session, model, delivery_id)
        if delivery is None:
            return
        content = build_content(session, delivery)

    error = attempt_delivery(delivery_id, content) if content else "content_deleted"

    with open_transaction() as session:
        delivery = session.get_one(model, delivery_id)
        if isinstance(delivery, SyncedRow):
            lock_and_refresh(session, delivery)
        record_outcome(delivery, error)


def enqueue_due_deliveries(model: type[EmailDelivery], task_name: str) -> None:
    query = select(model.id).where(model.next_attempt_at <= get_current_time())
    with open_transaction() as session:
        delivery_ids = session.scalars(query.order_by(model.next_attempt_at).limit(200)).all()
    for delivery_id in delivery_ids:
        send_task(task_name, delivery_id)
