from celery import shared_task

from boothlight.booths import service
from boothlight.core.database import open_transaction

PERIODIC_TASKS = {"booths.check_silent": 60}


@shared_task(name="booths.check_silent")
def check_silent_booths() -> None:
    with open_transaction() as session:
        booth_ids = [status.id for status in session.scalars(service.select_silent_booths())]
    for booth_id in booth_ids:
        with open_transaction() as session:
            service.check_silent_booth(session, booth_id)
