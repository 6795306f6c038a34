"""Add the hashes of purged accounts' guest links."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "purged_guest_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_purged_guest_links")),
    )


def downgrade() -> None:
    op.drop_table("purged_guest_links")
