from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from boothlight.accounts.schemas import AccountPublic
from boothlight.auth.models import DeviceKind
from boothlight.core.caller import Role
from boothlight.core.schemas import CamelModel, EmailAddress, Name, SyncedRowPublic

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]


class DeviceCreate(CamelModel):
    installation_id: UUID = Field(default_factory=uuid4)
    label: Name = "Unnamed device"
    kind: DeviceKind = "phone"


class LoginRequest(CamelModel):
    email: EmailAddress
    password: str = Field(max_length=200)
    device: DeviceCreate = Field(default_factory=DeviceCreate)


class RegisterRequest(LoginRequest):
    name: Name
    password: NewPassword


class RefreshRequest(CamelModel):
    refresh_token: str = Field(max_length=200)


class TokenPair(CamelModel):
    access_token: str
    refresh_token: str


class UserPublic(SyncedRowPublic):
    role: Role
    name: str
    email: str


class DevicePublic(SyncedRowPublic):
    user_id: UUID
    label: str
    kind: DeviceKind
    last_sync_at: datetime | None


class Profile(CamelModel):
    user: UserPublic
    account: AccountPublic
    device_id: UUID
    public_base_url: str
    community_url: str | None
