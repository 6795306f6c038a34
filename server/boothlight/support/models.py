from uuid import UUID

from sqlalchemy.orm import Mapped

from boothlight.core.change_tracking import SyncedRow


class SupportRequest(SyncedRow):
    """It is a synced record so that a message written offline waits in the device's queue."""

    __tablename__ = "support_requests"

    user_id: Mapped[UUID]
    subject: Mapped[str]
    message: Mapped[str]
