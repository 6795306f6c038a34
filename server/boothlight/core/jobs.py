"""PostgreSQL holds each job's state; Redis only delivers the job to a worker."""

import logging
from datetime import timedelta
from functools import cache, partial

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from boothlight.core.database import call_after_commit
from boothlight.core.settings import get_settings

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 10


def get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(5 * 2 ** (attempt_count - 1), 300))


@cache
def get_celery_app() -> Celery:
    app = Celery("boothlight", broker=get_settings().redis_url)
    app.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_time_limit=900,
        task_publish_retry=False,
        task_default_queue="default",
        task_routes={"email.*": {"queue": "email"}, "video.*": {"queue": "video"}},
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={"visibility_timeout": 1200, "max_retries": 0},
    )
    return app


def send_task(task_name: str, *arguments: object) -> None:
    try:
        get_celery_app().send_task(task_name, [str(argument) for argument in arguments])
    except OperationalError:
        logger.warning("Task %s was not enqueued; its periodic task will enqueue it", task_name)


def enqueue_task(session: Session, task_name: str, *arguments: object) -> None:
    """Send the task after `session` commits. Each argument is passed as a string."""
    call_after_commit(session, partial(send_task, task_name, *arguments))
