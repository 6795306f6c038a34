import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from boothlight.core.schemas import (
    CamelModel,
    EmailAddress,
    HexColor,
    LongText,
    Name,
    ShortText,
    SyncedRowPublic,
)
from boothlight.designs.schemas import Composition, DesignId
from boothlight.events.models import CaptureMode, EventStatus, GuestSource, PrintSize, ShareChannel
from boothlight.events.print_settings import PrintSettings
from boothlight.events.still_settings import StillSettings
from boothlight.events.video_settings import VideoSettings

TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningHours(CamelModel):
    opens_at: TimeOfDay
    closes_at: TimeOfDay


class EventUpdate(CamelModel):
    name: Name
    printed_title: Name | None = None
    date: datetime.date | None = None
    last_date: datetime.date | None = None
    venue: ShortText | None = None
    notes: LongText | None = None
    client_email: EmailAddress | None = None
    status: EventStatus = "draft"

    modes: list[CaptureMode] = Field(default=["photo"], min_length=1, max_length=12)
    default_mode: CaptureMode = "photo"
    countdown_s: int = Field(default=3, ge=3, le=10)
    still_settings: StillSettings = Field(default_factory=StillSettings)
    video_settings: VideoSettings = Field(default_factory=VideoSettings)

    design_id: DesignId | None = None
    single_photo_design_id: DesignId | None = None
    accent_color: HexColor | None = None
    logo_asset_id: UUID | None = None
    print_composition: Composition | None = None
    single_photo_composition: Composition | None = None
    video_composition: Composition | None = None

    print_size: PrintSize = "2x6"
    print_copies: int = Field(default=1, ge=1, le=4)
    print_settings: PrintSettings = Field(default_factory=PrintSettings)

    share_channels: list[ShareChannel] = Field(
        default=["qr", "email", "sms", "nearby"], max_length=5
    )
    consent_text: LongText = Field(default="", description="Empty selects the standard wording.")
    email_subject: ShortText | None = None
    email_message: LongText | None = None
    survey_id: UUID | None = None

    drop_off_lock: bool = False
    language: Literal["en", "es", "fr", "de"] = "en"
    opening_hours: OpeningHours | None = None

    auto_approve: bool = True
    gallery_enabled: bool = True
    virtual_enabled: bool = False
    operator_ids: list[UUID] = Field(default=[], max_length=100)


class EventPublic(EventUpdate, SyncedRowPublic):
    gallery_token: str
    virtual_slug: str


class BoothSessionCreate(CamelModel):
    event_id: UUID
    source: GuestSource = "booth"


class BoothSessionPublic(BoothSessionCreate, SyncedRowPublic):
    pass
