from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_microseconds(instant: datetime) -> int:
    return round(instant.timestamp() * 1_000_000)
