from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

ADDRESS_CHARACTER = r'[^\s@<>()\[\],;:"\\.\x00-\x1f]'
DOTTED_NAME = rf"{ADDRESS_CHARACTER}+(\.{ADDRESS_CHARACTER}+)*"
MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 80


def check_email_length(address: str) -> str:
    """Lower-casing can lengthen `address` after `max_length` passed, and a pull validates again."""
    if len(address) > MAX_EMAIL_LENGTH:
        raise ValueError(f"address exceeds the limit of {MAX_EMAIL_LENGTH} characters")
    return address


EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=MAX_EMAIL_LENGTH,
        pattern=rf"^{DOTTED_NAME}@{DOTTED_NAME}\.{ADDRESS_CHARACTER}{{2,}}$",
    ),
    AfterValidator(check_email_length),
]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20_000)]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class CamelModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class SyncedRowPublic(CamelModel):
    id: UUID
    account_id: UUID
    created_at: datetime
    updated_at: datetime
    server_updated_at: Annotated[str, BeforeValidator(str)]
