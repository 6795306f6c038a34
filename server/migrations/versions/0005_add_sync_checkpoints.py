"""Add the tables that recover changes after a restore."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "sync_checkpoints",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("stamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_checkpoints_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "installation_id", name=op.f("pk_sync_checkpoints")),
    )
    op.create_table(
        "lost_deletions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_lost_deletions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_lost_deletions")),
    )


def downgrade() -> None:
    op.drop_table("lost_deletions")
    op.drop_table("sync_checkpoints")
