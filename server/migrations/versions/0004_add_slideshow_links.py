"""Add the TV links of events."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "slideshow_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_slideshow_links_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_slideshow_links_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slideshow_links")),
        sa.UniqueConstraint("token", name=op.f("uq_slideshow_links_token")),
    )
    op.create_index(
        op.f("ix_slideshow_links_account_id_server_updated_at"),
        "slideshow_links",
        ["account_id", "server_updated_at"],
    )
    op.create_index(op.f("ix_slideshow_links_event_id"), "slideshow_links", ["event_id"])


def downgrade() -> None:
    op.drop_table("slideshow_links")
