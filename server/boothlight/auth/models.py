from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.caller import Role
from boothlight.core.change_tracking import SyncedRow

DeviceKind = Literal["phone", "tablet"]


class User(SyncedRow):
    __tablename__ = "users"
    personal_fields = ("name", "email", "invited_email", "password_hash", "password_token_hash")

    role: Mapped[Role]
    name: Mapped[str | None]
    email: Mapped[str | None] = mapped_column(unique=True)
    # Becomes `email` on acceptance, so an invitation cannot reserve another person's address.
    invited_email: Mapped[str | None]
    password_hash: Mapped[str | None]
    # The one outstanding link that sets the password: an invitation or a reset.
    password_token_hash: Mapped[str | None] = mapped_column(unique=True)
    password_token_expires_at: Mapped[datetime | None]

    @property
    def invitation_expires_at(self) -> datetime | None:
        return self.password_token_expires_at if self.invited_email else None


class Device(SyncedRow):
    """One user's session on one installation of the app."""

    __tablename__ = "devices"
    personal_fields = ("refresh_token_hash",)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    installation_id: Mapped[UUID]
    label: Mapped[str]
    kind: Mapped[DeviceKind]
    last_sync_at: Mapped[datetime | None]
    refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    refresh_expires_at: Mapped[datetime]
