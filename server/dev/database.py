from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from boothlight.core.connectivity import require_postgresql
from boothlight.core.database import get_engine
from dev import SERVER_DIRECTORY


def get_alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


def prepare_database(*, should_reset: bool) -> None:
    """Create the database of DATABASE_URL if it is absent, and migrate it."""
    url = get_engine().url
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    require_postgresql(engine)
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if should_reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(get_alembic_config(), "head")
