from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from boothlight.accounts.schemas import AccountPublic
from boothlight.auth.models import DeviceKind
from boothlight.core.caller import Role
from boothlight.core.schemas import CamelModel, EmailAddress, Name, SyncedRowPublic

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class DeviceCreate(CamelModel):
    installation_id: UUID = Field(default_factory=uuid4)
    label: Name = "Unnamed device"
    kind: DeviceKind = "phone"


class LoginRequest(CamelModel):
    email: EmailAddress
    password: Password
    device: DeviceCreate = Field(default_factory=DeviceCreate)


class RegisterRequest(LoginRequest):
    name: Name
    password: NewPassword


class RefreshRequest(CamelModel):
    refresh_token: str = Field(max_length=200)


class PasswordChange(CamelModel):
    current_password: Password
    new_password: NewPassword
    should_sign_out_other_devices: bool = True


class PasswordResetRequest(CamelModel):
    email: EmailAddress


class TokenPair(CamelModel):
    access_token: str
    refresh_token: str


class UserPublic(SyncedRowPublic):
    role: Role
    name: str
    email: str | None
    invited_email: str | None
    invitation_expires_at: datetime | None


class DeviceUpdate(CamelModel):
    label: Name


class DevicePublic(DeviceUpdate, SyncedRowPublic):
    user_id: UUID
    kind: DeviceKind
    last_sync_at: datetime | None


class Profile(CamelModel):
    user: UserPublic
    account: AccountPublic
    device_id: UUID
    public_base_url: str
    community_url: str | None
