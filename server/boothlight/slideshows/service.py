from sqlalchemy.orm import Session

from boothlight.events.models import Event
from boothlight.slideshows.models import SlideshowLink


def ensure_link(session: Session, event: Event) -> SlideshowLink:
    """Return the event's link, creating one if it has none. Needs the account lock."""
    link = session.scalar(
        SlideshowLink.select_active(event.account_id).filter_by(event_id=event.id)
    )
    if link is None:
        link = SlideshowLink(account_id=event.account_id, event_id=event.id)
        session.add(link)
        session.flush()
    return link
