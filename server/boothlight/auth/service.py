from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.accounts.queries import select_public
from boothlight.auth.credentials import decode_device_id, encode_access_token, password_context
from boothlight.auth.models import Device, User
from boothlight.auth.schemas import DeviceCreate, LoginRequest, RegisterRequest, TokenPair
from boothlight.core.caller import Caller
from boothlight.core.change_tracking import lock_account, lock_and_refresh
from boothlight.core.clock import get_current_time
from boothlight.core.errors import ConflictError, NotFoundError, UnauthorizedError
from boothlight.core.tokens import generate_token, hash_token

REFRESH_TOKEN_LIFETIME = timedelta(days=180)


def create_device_session(session: Session, user: User, description: DeviceCreate) -> TokenPair:
    lock_account(session, user.account_id)
    previous_device = session.scalar(
        select(Device)
        .where(Device.user_id == user.id, Device.installation_id == description.installation_id)
        .order_by(Device.created_at.desc())
        .limit(1)
    )
    if previous_device and not previous_device.deleted_at:
        previous_device.mark_deleted()

    refresh_token = generate_token()
    device = Device(
        id=uuid4(),
        account_id=user.account_id,
        user_id=user.id,
        refresh_token_hash=hash_token(refresh_token),
        refresh_expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        installation_id=description.installation_id,
        kind=description.kind,
        # A label that the owner chose survives signing in again.
        label=previous_device.label if previous_device else description.label,
    )
    session.add(device)
    access_token = encode_access_token(user.id, device.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def save_user(session: Session, user: User) -> None:
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("email is already registered.", "email_taken") from error


def register_owner(session: Session, request: RegisterRequest) -> TokenPair:
    account_id, user_id = uuid4(), uuid4()
    user = User(
        id=user_id,
        account_id=account_id,
        role="owner",
        name=request.name,
        email=request.email,
        password_hash=password_context.hash(request.password),
    )
    session.add(Account(id=account_id, account_id=account_id, owner_user_id=user_id))
    session.flush()
    save_user(session, user)
    return create_device_session(session, user, request.device)


def verify_and_lock(session: Session, user: User | None, password: str) -> bool:
    """Return whether `password` is current; if so, the account is locked and it cannot change."""
    password_hash = user.password_hash if user else None
    # With no hash, passlib verifies a dummy one, so timing does not reveal registered emails.
    if not password_context.verify(password, password_hash) or user is None:
        return False
    # Verification is slow and runs unlocked, so a reset may have committed in the meantime.
    lock_and_refresh(session, user)
    return user.password_hash == password_hash


def sign_in(session: Session, request: LoginRequest) -> TokenPair:
    user = session.scalar(select_public(User).where(User.email == request.email))
    is_valid = verify_and_lock(session, user, request.password)
    if user is None or not is_valid:
        raise UnauthorizedError("email or password is incorrect.", "invalid_credentials")
    return create_device_session(session, user, request.device)


def refresh_session(session: Session, refresh_token: str) -> TokenPair:
    """Extend the token instead of rotating it, so a lost response cannot sign a booth out."""
    now = get_current_time()
    device = session.scalar(
        update(Device)
        .where(Device.refresh_token_hash == hash_token(refresh_token))
        .where(Device.refresh_expires_at > now)
        .values(refresh_expires_at=now + REFRESH_TOKEN_LIFETIME)
        .returning(Device)
    )
    if device is None:
        raise UnauthorizedError("refreshToken is invalid or has expired.")
    access_token = encode_access_token(device.user_id, device.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def sign_out(session: Session, refresh_token: str) -> None:
    query = select(Device).where(Device.refresh_token_hash == hash_token(refresh_token))
    if device := session.scalar(query):
        lock_and_refresh(session, device)
        device.mark_deleted()


def sign_out_device(session: Session, caller: Caller, device_id: UUID) -> None:
    lock_account(session, caller.account_id)
    device = session.scalar(Device.select_active(caller.account_id).where(Device.id == device_id))
    if device is None:
        raise NotFoundError(f"device_id={device_id} does not exist.")
    device.mark_deleted()


def revoke_sessions(session: Session, user: User, except_device_id: UUID | None = None) -> None:
    query = Device.select_active(user.account_id).where(Device.user_id == user.id)
    for device in session.scalars(query):
        if device.id != except_device_id:
            device.mark_deleted()


def resolve_caller(session: Session, access_token: str) -> Caller:
    device_id = decode_device_id(access_token)
    user = session.scalar(
        select_public(User)
        .join(Device, Device.user_id == User.id)
        .where(Device.id == device_id, Device.deleted_at.is_(None))
    )
    if user is None:
        raise UnauthorizedError(f"The session of device_id={device_id} has been revoked.")
    return Caller(user.id, user.account_id, device_id, user.role)
