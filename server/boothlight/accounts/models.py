from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow


class Account(SyncedRow):
    """A business. Its `account_id` equals its `id`."""

    __tablename__ = "accounts"

    owner_user_id: Mapped[UUID]
    # None until Business Setup is complete.
    business_name: Mapped[str | None]
    logo_asset_id: Mapped[UUID | None]
    country: Mapped[str] = mapped_column(default="US")
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    exit_pin: Mapped[str | None]
    # Tells a client how to pay outside the payment gateway.
    payment_instructions: Mapped[str | None]
    # The highest `server_updated_at` among the account's committed rows.
    change_clock: Mapped[int] = mapped_column(BigInteger, default=0)
