from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.database import Base


class PurgedGuestLink(Base):
    """Distinguishes the link of a purged account's capture from one that has not synced yet.

    It is the only row that outlives an account, so it has no other column.
    """

    __tablename__ = "purged_guest_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
