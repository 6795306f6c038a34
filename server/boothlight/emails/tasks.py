from uuid import UUID

from celery import shared_task

from boothlight.core.mail import EmailContent
from boothlight.emails.delivery import deliver_email, enqueue_due_deliveries
from boothlight.emails.models import OutgoingEmail

PERIODIC_TASKS = {"emails.enqueue_due": 5}


@shared_task(name="email.send_outgoing")
def send_outgoing_email(email_id: str) -> None:
    deliver_email(OutgoingEmail, UUID(email_id), lambda _, email: EmailContent(**email.content))


@shared_task(name="emails.enqueue_due")
def enqueue_due_emails() -> None:
    enqueue_due_deliveries(OutgoingEmail, "email.send_outgoing")
