import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow
from boothlight.core.tokens import generate_token

EventStatus = Literal["draft", "scheduled", "live", "ended", "archived"]
PrintSize = Literal["2x6", "4x6", "none"]
ShareChannel = Literal["email", "sms", "qr", "nearby", "station"]
GuestSource = Literal["booth", "virtual", "station"]
CaptureMode = Literal[
    "photo", "gif", "boomerang", "slowmo", "video", "v360",
    "group", "multi", "ar", "mask", "glam", "greenscreen",
]  # fmt: skip


class Event(SyncedRow):
    """Defaults are those of `EventUpdate`; server code creates a row with `build_event`."""

    __tablename__ = "events"
    personal_fields = ("notes", "venue", "client_email")

    name: Mapped[str]
    printed_title: Mapped[str | None]
    date: Mapped[datetime.date | None]
    last_date: Mapped[datetime.date | None]
    venue: Mapped[str | None]
    notes: Mapped[str | None]
    client_email: Mapped[str | None]
    status: Mapped[EventStatus] = mapped_column(index=True)

    modes: Mapped[list[str]]
    default_mode: Mapped[CaptureMode]
    countdown_s: Mapped[int]
    still_settings: Mapped[dict[str, Any]]
    video_settings: Mapped[dict[str, Any]]

    design_id: Mapped[str | None]
    single_photo_design_id: Mapped[str | None]
    accent_color: Mapped[str | None]
    logo_asset_id: Mapped[UUID | None]
    print_composition: Mapped[dict[str, Any] | None]
    single_photo_composition: Mapped[dict[str, Any] | None]
    video_composition: Mapped[dict[str, Any] | None]

    print_size: Mapped[PrintSize]
    print_copies: Mapped[int]
    print_settings: Mapped[dict[str, Any]]

    share_channels: Mapped[list[str]]
    consent_text: Mapped[str]
    email_subject: Mapped[str | None]
    email_message: Mapped[str | None]
    survey_id: Mapped[UUID | None]

    drop_off_lock: Mapped[bool]
    language: Mapped[str]
    opening_hours: Mapped[dict[str, Any] | None]

    auto_approve: Mapped[bool]
    gallery_enabled: Mapped[bool]
    gallery_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    virtual_enabled: Mapped[bool]
    virtual_slug: Mapped[str] = mapped_column(unique=True, default=generate_token)

    operator_ids: Mapped[list[str]]
    # Every operator who was ever assigned: their booth data is accepted after unassignment.
    authorized_operator_ids: Mapped[list[str]] = mapped_column(default=list)

    @property
    def title(self) -> str:
        return self.printed_title or self.name


class EventRow(SyncedRow):
    """A synced row that belongs to one event."""

    __abstract__ = True

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)


class BoothSession(EventRow):
    """One guest visit."""

    __tablename__ = "booth_sessions"

    source: Mapped[GuestSource]
