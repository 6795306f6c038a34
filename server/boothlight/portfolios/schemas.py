from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from boothlight.contacts.schemas import E164PhoneNumber
from boothlight.core.schemas import CamelModel, EmailAddress, Name, ShortText, SyncedRowPublic
from boothlight.portfolios.models import InquiryStatus, PortfolioTheme

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 40

Slug = Annotated[
    str,
    StringConstraints(
        min_length=MIN_SLUG_LENGTH, max_length=MAX_SLUG_LENGTH, pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$"
    ),
]
Headline = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Service = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=400)]
BodyText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=4000)]


class PortfolioUpdate(CamelModel):
    theme: PortfolioTheme = "editorial"
    headline: Headline = "Photo booths for weddings, parties and brands"
    about: BodyText = ""
    services: list[Service] = Field(
        default=[], max_length=12, description="The first line of each is its title."
    )
    featured_capture_ids: list[UUID] = Field(default=[], max_length=24)
    service_area: Name | None = None
    contact_email: EmailAddress | None = None
    contact_phone: E164PhoneNumber | None = None
    contact_form_enabled: bool = True


class PortfolioPublic(PortfolioUpdate, SyncedRowPublic):
    slug: str
    published: bool
    page_url: str
    preview_url: str


class PortfolioLink(CamelModel):
    published: bool
    page_url: str


class PortfolioSlugUpdate(CamelModel):
    slug: Slug


class PortfolioPublicationUpdate(CamelModel):
    published: bool


class InquiryCreate(CamelModel):
    name: Name
    email: EmailAddress
    event_date: date | None = None
    venue: ShortText | None = None
    message: BodyText | None = None


class InquiryUpdate(CamelModel):
    status: InquiryStatus


class InquiryPublic(InquiryCreate, InquiryUpdate, SyncedRowPublic):
    pass
