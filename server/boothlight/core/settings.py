from functools import cache
from pathlib import Path

from pydantic import AnyUrl, Field, ValidationError, field_validator
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    database_url: str
    redis_url: str
    smtp_url: AnyUrl
    media_root: Path
    public_base_url: str
    secret_key: str = Field(min_length=32)
    mail_from: str
    support_email: str | None = None
    community_url: str | None = None
    payment_gateway: str | None = None

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def build_public_url(path: str) -> str:
    return get_settings().public_base_url + path
