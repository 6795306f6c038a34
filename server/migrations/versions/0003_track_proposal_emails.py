"""Track the outcome of a proposal's latest email."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("proposals", sa.Column("tracked_email_id", sa.Uuid(), nullable=True))
    op.add_column("proposals", sa.Column("email_error", sa.Text(), nullable=True))
    op.create_index(op.f("ix_proposals_tracked_email_id"), "proposals", ["tracked_email_id"])


def downgrade() -> None:
    op.drop_column("proposals", "email_error")
    op.drop_column("proposals", "tracked_email_id")
