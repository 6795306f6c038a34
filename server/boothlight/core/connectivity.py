from redis import RedisError
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from boothlight.core.redis_client import get_redis


def require_postgresql(engine: Engine) -> None:
    try:
        engine.connect().close()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL; check DATABASE_URL: {cause}") from None


def require_redis() -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        raise SystemExit(f"Cannot reach Redis; check REDIS_URL: {error}") from None
