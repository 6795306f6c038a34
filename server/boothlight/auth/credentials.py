from datetime import timedelta
from uuid import UUID

import jwt
from passlib.context import CryptContext

from boothlight.core.clock import get_current_time
from boothlight.core.errors import UnauthorizedError
from boothlight.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"

# bcrypt_sha256 hashes the whole password; plain bcrypt ignores bytes after the 72nd.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key, JWT_ALGORITHM)


def encode_access_token(user_id: UUID, device_id: UUID) -> str:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    claims = {"sub": str(user_id), "sid": str(device_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(), JWT_ALGORITHM)


def decode_device_id(access_token: str) -> UUID:
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(),
            [JWT_ALGORITHM],
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or has expired.") from error
    return UUID(claims["sid"])
