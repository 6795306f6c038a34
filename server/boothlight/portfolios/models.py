from datetime import date
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow
from boothlight.core.settings import build_public_url
from boothlight.core.tokens import generate_token

PortfolioTheme = Literal["editorial", "midnight", "confetti"]
InquiryStatus = Literal["new", "proposed", "dismissed"]


class Portfolio(SyncedRow):
    """An account has at most one, which `ensure_portfolio` creates."""

    __tablename__ = "portfolios"
    personal_fields = ("contact_email", "contact_phone")

    slug: Mapped[str] = mapped_column(unique=True)
    published: Mapped[bool] = mapped_column(default=False)
    preview_token: Mapped[str] = mapped_column(default=generate_token)

    theme: Mapped[PortfolioTheme]
    headline: Mapped[str]
    about: Mapped[str]
    services: Mapped[list[str]]
    featured_capture_ids: Mapped[list[str]]
    service_area: Mapped[str | None]
    contact_email: Mapped[str | None]
    contact_phone: Mapped[str | None]
    contact_form_enabled: Mapped[bool]

    @property
    def page_path(self) -> str:
        return f"/s/{self.slug}"

    @property
    def page_url(self) -> str:
        return build_public_url(self.page_path)

    @property
    def preview_url(self) -> str:
        return f"{self.page_url}?preview={self.preview_token}"


class Inquiry(SyncedRow):
    """A message from the portfolio's contact form."""

    __tablename__ = "inquiries"
    personal_fields = ("name", "email", "venue", "message")

    name: Mapped[str | None]
    email: Mapped[str | None]
    event_date: Mapped[date | None]
    venue: Mapped[str | None]
    message: Mapped[str | None]
    status: Mapped[InquiryStatus] = mapped_column(default="new")
