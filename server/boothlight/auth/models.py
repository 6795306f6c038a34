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
    personal_fields = ("name", "email", "password_hash")

    role: Mapped[Role]
    name: Mapped[str | None]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]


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
