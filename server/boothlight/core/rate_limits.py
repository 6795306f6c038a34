import logging
from functools import cache

from fastapi import Request
from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from boothlight.core.errors import RateLimitError
from boothlight.core.redis_client import get_redis
from boothlight.core.settings import get_settings

logger = logging.getLogger(__name__)


@cache
def get_limiter() -> FixedWindowRateLimiter:
    pool = get_redis().connection_pool
    return FixedWindowRateLimiter(RedisStorage(get_settings().redis_url, connection_pool=pool))


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def enforce_rate_limit(limit: str, action: str, *identifiers: str) -> None:
    """Count one `action` against a `limit` such as "10/minute". Allows it if Redis is down."""
    try:
        is_allowed = get_limiter().hit(parse(limit), action, *identifiers)
    except RedisError:
        logger.warning("Rate limit for action=%s was skipped: Redis is unreachable", action)
        return
    if not is_allowed:
        raise RateLimitError(f"The {action} limit of {limit} was exceeded.")
