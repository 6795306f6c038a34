from uuid import UUID

from fastapi import APIRouter, Request

from boothlight.accounts.models import Account
from boothlight.accounts.schemas import AccountPublic
from boothlight.auth import passwords, service
from boothlight.auth.dependencies import CurrentCaller, CurrentOwner
from boothlight.auth.models import User
from boothlight.auth.schemas import (
    LoginRequest,
    PasswordChange,
    PasswordResetRequest,
    Profile,
    RefreshRequest,
    RegisterRequest,
    TokenPair,
    UserPublic,
)
from boothlight.core.database import DatabaseSession
from boothlight.core.rate_limits import enforce_rate_limit, get_client_address
from boothlight.core.settings import get_settings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_owner(body: RegisterRequest, request: Request, session: DatabaseSession) -> TokenPair:
    enforce_rate_limit("60/minute", "registration", get_client_address(request))
    return service.register_owner(session, body)


@router.post("/login")
def sign_in(body: LoginRequest, request: Request, session: DatabaseSession) -> TokenPair:
    enforce_rate_limit("120/minute", "sign-in", get_client_address(request))
    enforce_rate_limit("10/minute", "sign-in", body.email)
    return service.sign_in(session, body)


@router.post("/refresh")
def refresh_session(body: RefreshRequest, session: DatabaseSession) -> TokenPair:
    return service.refresh_session(session, body.refresh_token)


@router.post("/logout", status_code=204)
def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    service.sign_out(session, body.refresh_token)


@router.delete("/devices/{device_id}", status_code=204)
def sign_out_device(device_id: UUID, caller: CurrentOwner, session: DatabaseSession) -> None:
    service.sign_out_device(session, caller, device_id)


@router.post("/password", status_code=204)
def change_password(body: PasswordChange, caller: CurrentCaller, session: DatabaseSession) -> None:
    passwords.change_password(session, caller, body)


@router.post("/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest, request: Request, session: DatabaseSession
) -> None:
    enforce_rate_limit("60/minute", "password reset", get_client_address(request))
    enforce_rate_limit("3/minute", "password reset", body.email)
    passwords.send_reset_link(session, body.email)


@router.get("/profile")
def get_profile(caller: CurrentCaller, session: DatabaseSession) -> Profile:
    return Profile(
        user=UserPublic.model_validate(session.get_one(User, caller.user_id)),
        account=AccountPublic.model_validate(session.get_one(Account, caller.account_id)),
        device_id=caller.device_id,
        public_base_url=get_settings().public_base_url,
        community_url=get_settings().community_url,
    )
