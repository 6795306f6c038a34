from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.settings import build_public_url
from boothlight.core.tokens import generate_token
from boothlight.events.models import EventRow


class SlideshowLink(EventRow):
    """An event's link for a TV. Deleting it switches the link off.

    Its token is not the gallery's, because every guest who scanned the QR code has that one.
    """

    __tablename__ = "slideshow_links"

    token: Mapped[str] = mapped_column(unique=True, default=generate_token)

    @property
    def page_url(self) -> str:
        return build_public_url(f"/tv/{self.token}")
