from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from boothlight.accounts.models import Account
from boothlight.assets.service import IMAGE_RULES
from boothlight.captures.models import Capture
from boothlight.captures.service import attach_capture_file
from boothlight.core.uploads import store_upload
from boothlight.events.models import BoothSession, Event
from dev import SERVER_DIRECTORY

SAMPLE_PHOTO_PATHS = sorted((SERVER_DIRECTORY.parent / "assets" / "sample-photos").glob("*.jpg"))
CAPTURES_PER_EVENT = 24


def add_capture(session: Session, event: Event, index: int, created_at: datetime) -> None:
    common_fields = {"account_id": event.account_id, "event_id": event.id, "created_at": created_at}
    booth_session = BoothSession(id=uuid4(), source="booth", **common_fields)
    capture = Capture(
        id=uuid4(),
        session_id=booth_session.id,
        mode="photo",
        guest_token=uuid4(),
        approved=True,
        **common_fields,
    )
    with SAMPLE_PHOTO_PATHS[index % len(SAMPLE_PHOTO_PATHS)].open("rb") as file:
        attach_capture_file(session, capture, store_upload(UploadFile(file), capture, IMAGE_RULES))
    session.add_all([booth_session, capture])


def seed_records(session: Session, account: Account) -> None:
    random = Random(1)
    for event in session.scalars(Event.select_active(account.id)).all():
        if event.status != "ended" or event.date is None:
            continue
        start_time = datetime.combine(event.date, time(18), ZoneInfo(account.time_zone))
        for index in range(CAPTURES_PER_EVENT):
            elapsed = timedelta(minutes=random.triangular(0, 300, 170))
            add_capture(session, event, index, start_time + elapsed)
