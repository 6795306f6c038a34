from sqlalchemy import Index, and_

from boothlight.captures.models import Capture

# A capture that the gallery, the slideshow, the recap and the portfolio may show.
IS_PUBLISHED = and_(Capture.approved, Capture.deleted_at.is_(None), Capture.media_path.is_not(None))

# A page reads only its own rows, however many of the event's captures are hidden.
Index(
    "ix_captures_published",
    Capture.event_id,
    Capture.created_at,
    Capture.id,
    postgresql_where=IS_PUBLISHED,
)
