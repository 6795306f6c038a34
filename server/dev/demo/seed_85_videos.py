from uuid import uuid4

from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from boothlight.accounts.models import Account
from boothlight.captures.models import Capture
from boothlight.captures.service import RECORDING_RULES, attach_capture_file
from boothlight.core.column_values import to_column_values
from boothlight.core.uploads import store_upload
from boothlight.events.models import Event
from boothlight.videos.built_ins import BUILT_IN_TEMPLATES
from boothlight.videos.models import VideoTemplate
from dev.sample_clip import SAMPLE_CLIP_PATH

MODES_BY_EVENT_NAME = {
    "Ava & Noah": ["boomerang", "v360"],
    "Mia’s 30th birthday": ["slowmo", "video", "v360"],
    "Winter Gala": ["boomerang", "v360"],
}


def add_clips(session: Session, event: Event, template: VideoTemplate) -> None:
    """Add a clip in each video mode to the event's last guest sessions."""
    query = Capture.select_active(event.account_id).where(Capture.event_id == event.id)
    photos = session.scalars(query.order_by(Capture.created_at.desc())).all()
    for mode, photo in zip(MODES_BY_EVENT_NAME[event.name], photos, strict=False):
        capture = Capture(
            id=uuid4(),
            account_id=event.account_id,
            event_id=event.id,
            session_id=photo.session_id,
            created_at=photo.created_at,
            mode=mode,
            guest_token=uuid4(),
            approved=True,
            render_settings={"templateId": str(template.id)} if mode == "v360" else None,
        )
        with SAMPLE_CLIP_PATH.open("rb") as file:
            upload = store_upload(UploadFile(file), capture, RECORDING_RULES)
        attach_capture_file(session, capture, upload)
        # No device has exported the event's design yet, and the render should not wait for it.
        capture.render_queued_at = capture.created_at
        session.add(capture)


def seed_records(session: Session, account: Account) -> None:
    fields = to_column_values(BUILT_IN_TEMPLATES["builtin:red-carpet"]) | {
        "name": "Gala entrance",
        "soundtrack_id": "builtin:champagne-swing",
        "overlay_design_id": "builtin:deco-gold:story-1",
    }
    template = VideoTemplate(id=uuid4(), account_id=account.id, **fields)
    session.add(template)
    query = Event.select_active(account.id).where(Event.name.in_(MODES_BY_EVENT_NAME))
    for event in session.scalars(query).all():
        event.modes = list(dict.fromkeys([*event.modes, *MODES_BY_EVENT_NAME[event.name]]))
        if event.status == "ended":
            add_clips(session, event, template)
