from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.database import Base


class PurgedGuestLink(Base):
    """Distinguishes the link of a purged account's capture from one that has not synced yet.

    It outlives its account, so it has no other column.
    """

    __tablename__ = "purged_guest_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)


class PurgedAccount(Base):
    """Lets a device that was offline until after the purge learn of the deletion."""

    __tablename__ = "purged_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
