from uuid import UUID

from sqlalchemy import ForeignKey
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
