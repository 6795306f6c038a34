"""A webhook signature header: `t=<Unix time>,v1=<hex HMAC-SHA256 of "<t>.<body>">`."""

import hmac
import re
from datetime import UTC, datetime

from boothlight.core.errors import UnauthorizedError

HEADER_PATTERN = re.compile(r"t=([0-9]{1,11}),v1=[0-9a-f]{64}")


def build_signature_header(secret: str, body: bytes, timestamp: int) -> str:
    digest = hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256")
    return f"t={timestamp},v1={digest.hex()}"


def verify_signature_header(secret: str, body: bytes, header: str) -> datetime:
    """Return the signed time, or raise UnauthorizedError."""
    match = HEADER_PATTERN.fullmatch(header)
    if match is None:
        raise UnauthorizedError("The signature header is missing or malformed.")
    timestamp = int(match[1])
    if not hmac.compare_digest(header, build_signature_header(secret, body, timestamp)):
        raise UnauthorizedError("The signature does not match the request body.")
    return datetime.fromtimestamp(timestamp, UTC)
