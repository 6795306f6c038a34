from alembic import command

from dev.database import get_alembic_config


def test_migrations_produce_the_schema_of_the_models():
    # `alembic check` raises an error that lists each difference.
    command.check(get_alembic_config())
