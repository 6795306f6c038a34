from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from PIL import ImageColor
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.assets.models import Asset

# Above this WCAG relative luminance, black text has more contrast than white text.
BLACK_TEXT_LUMINANCE = 0.179


def get_relative_luminance(color: str) -> float:
    red, green, blue = (
        channel / 255 / 12.92 if channel <= 10 else ((channel / 255 + 0.055) / 1.055) ** 2.4
        for channel in ImageColor.getrgb(color)[:3]
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


@dataclass(frozen=True)
class Branding:
    """The name, logo and colour of a public page or an email."""

    business_name: str = "Boothlight"
    logo_url: str | None = None
    accent_color: str = "#1A6FE0"

    @property
    def accent_text_color(self) -> str:
        is_light = get_relative_luminance(self.accent_color) > BLACK_TEXT_LUMINANCE
        return "#000000" if is_light else "#FFFFFF"


class BrandingOverrides(Protocol):
    """A record with its own logo and colour, such as an event. None keeps the default."""

    @property
    def logo_asset_id(self) -> UUID | None: ...

    @property
    def accent_color(self) -> str | None: ...


def load_branding(
    session: Session, account_id: UUID, overrides: BrandingOverrides | None = None
) -> Branding:
    account = session.get_one(Account, account_id)
    logo_asset_id = (overrides.logo_asset_id if overrides else None) or account.logo_asset_id
    logo = session.get(Asset, logo_asset_id) if logo_asset_id else None
    return Branding(
        business_name=account.business_name or Branding.business_name,
        logo_url=logo.remote_url if logo and not logo.deleted_at else None,
        accent_color=(overrides.accent_color if overrides else None) or Branding.accent_color,
    )
