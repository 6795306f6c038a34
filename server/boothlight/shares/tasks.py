from uuid import UUID

from celery import shared_task

from boothlight.emails.delivery import deliver_email, enqueue_due_deliveries
from boothlight.shares.models import Share
from boothlight.shares.service import build_share_email

PERIODIC_TASKS = {"shares.enqueue_due": 5}


@shared_task(name="email.send_share")
def send_share_email(share_id: str) -> None:
    deliver_email(Share, UUID(share_id), build_share_email)


@shared_task(name="shares.enqueue_due")
def enqueue_due_shares() -> None:
    enqueue_due_deliveries(Share, "email.send_share")
