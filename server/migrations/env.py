from alembic import context

from boothlight.core.connectivity import require_postgresql
from boothlight.core.database import Base, get_engine
from boothlight.core.discovery import import_domain_modules

import_domain_modules("models")
require_postgresql(get_engine())

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
