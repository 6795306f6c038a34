from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from boothlight.core.schemas import CamelModel, LongText, Name, SyncedRowPublic

get_time_zone_names = cache(available_timezones)


def validate_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise ValueError(f"{value!r} is not an IANA time zone")
    return value


def validate_currency(value: str) -> str:
    if not is_currency(value):
        raise ValueError(f"{value!r} is not an ISO 4217 currency")
    return value


class AccountUpdate(CamelModel):
    business_name: Name | None = None
    logo_asset_id: UUID | None = None
    country: str = Field(pattern=r"^[A-Z]{2}$")
    currency: Annotated[str, AfterValidator(validate_currency)]
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    exit_pin: str | None = Field(None, pattern=r"^\$2[aby]\$\d\d\$[./A-Za-z0-9]{53}$")
    payment_instructions: LongText | None = None


class AccountPublic(AccountUpdate, SyncedRowPublic):
    owner_user_id: UUID
