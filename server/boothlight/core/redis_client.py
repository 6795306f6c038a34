from functools import cache

from redis import Redis

from boothlight.core.settings import get_settings


@cache
def get_redis() -> Redis:
    return Redis.from_url(get_settings().redis_url, socket_connect_timeout=2, socket_timeout=2)
