from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.database import Base


class AppliedOperation(Base):
    """Committed with an operation's effect, so that a repeat has no second effect."""

    __tablename__ = "applied_operations"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Differs from the operation's entity id after a contact merge or a design copy.
    result_entity_id: Mapped[UUID]


class SyncCheckpoint(Base):
    """The highest stamp sent to one user's storage on one installation of the app."""

    __tablename__ = "sync_checkpoints"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    installation_id: Mapped[UUID] = mapped_column(primary_key=True)
    stamp: Mapped[int] = mapped_column(BigInteger)


class LostDeletion(Base):
    """The deletion of a record that a restore removed, and another device may still send."""

    __tablename__ = "lost_deletions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    stamp: Mapped[int] = mapped_column(BigInteger)
