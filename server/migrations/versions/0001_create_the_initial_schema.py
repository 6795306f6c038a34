"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=True),
        sa.Column("logo_asset_id", sa.Uuid(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("exit_pin", sa.Text(), nullable=True),
        sa.Column("payment_instructions", sa.Text(), nullable=True),
        sa.Column("change_clock", sa.BigInteger(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_accounts_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_index(
        op.f("ix_accounts_account_id_server_updated_at"),
        "accounts",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "applied_operations",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("result_entity_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_applied_operations_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "designs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("orientation", sa.Text(), nullable=False),
        sa.Column("accent_color", sa.Text(), nullable=False),
        sa.Column("layers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_slots", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_designs_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_designs")),
    )
    op.create_index(
        op.f("ix_designs_account_id_server_updated_at"),
        "designs",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("printed_title", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("client_email", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("modes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("default_mode", sa.Text(), nullable=False),
        sa.Column("countdown_s", sa.Integer(), nullable=False),
        sa.Column(
            "still_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "video_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("design_id", sa.Text(), nullable=True),
        sa.Column("single_photo_design_id", sa.Text(), nullable=True),
        sa.Column("accent_color", sa.Text(), nullable=True),
        sa.Column("logo_asset_id", sa.Uuid(), nullable=True),
        sa.Column(
            "print_composition",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "single_photo_composition",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "video_composition",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("print_size", sa.Text(), nullable=False),
        sa.Column("print_copies", sa.Integer(), nullable=False),
        sa.Column(
            "print_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("share_channels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("consent_text", sa.Text(), nullable=False),
        sa.Column("email_subject", sa.Text(), nullable=True),
        sa.Column("email_message", sa.Text(), nullable=True),
        sa.Column("survey_id", sa.Uuid(), nullable=True),
        sa.Column("drop_off_lock", sa.Boolean(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "opening_hours",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("auto_approve", sa.Boolean(), nullable=False),
        sa.Column("gallery_enabled", sa.Boolean(), nullable=False),
        sa.Column("gallery_token", sa.Text(), nullable=False),
        sa.Column("virtual_enabled", sa.Boolean(), nullable=False),
        sa.Column("virtual_slug", sa.Text(), nullable=False),
        sa.Column("operator_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "authorized_operator_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_events_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("gallery_token", name=op.f("uq_events_gallery_token")),
        sa.UniqueConstraint("virtual_slug", name=op.f("uq_events_virtual_slug")),
    )
    op.create_index(
        op.f("ix_events_account_id_server_updated_at"),
        "events",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_events_status"), "events", ["status"], unique=False)
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_inquiries_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
    )
    op.create_index(
        op.f("ix_inquiries_account_id_server_updated_at"),
        "inquiries",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_outgoing_emails_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_account_id"), "outgoing_emails", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        "outgoing_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "portfolios",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("preview_token", sa.Text(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("about", sa.Text(), nullable=False),
        sa.Column("services", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("featured_capture_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("service_area", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("contact_form_enabled", sa.Boolean(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_portfolios_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolios")),
        sa.UniqueConstraint("slug", name=op.f("uq_portfolios_slug")),
    )
    op.create_index(
        op.f("ix_portfolios_account_id_server_updated_at"),
        "portfolios",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=True),
        sa.Column("client_email", sa.Text(), nullable=True),
        sa.Column("event_name", sa.Text(), nullable=True),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("terms", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("deposit_pct", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_name", sa.Text(), nullable=True),
        sa.Column("accepted_terms", sa.Text(), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("card_paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("booked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booked_event_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_proposals_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
        sa.UniqueConstraint("public_token", name=op.f("uq_proposals_public_token")),
    )
    op.create_index(
        op.f("ix_proposals_account_id_server_updated_at"),
        "proposals",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_proposals_status_expires_at"), "proposals", ["status", "expires_at"], unique=False
    )
    op.create_table(
        "soundtracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("duration_s", sa.Double(), nullable=True),
        sa.Column("beats_per_minute", sa.Double(), nullable=True),
        sa.Column("first_beat_s", sa.Double(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_soundtracks_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_soundtracks")),
    )
    op.create_index(
        op.f("ix_soundtracks_account_id_server_updated_at"),
        "soundtracks",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_support_requests_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_requests")),
    )
    op.create_index(
        op.f("ix_support_requests_account_id_server_updated_at"),
        "support_requests",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "surveys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_surveys_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_surveys")),
    )
    op.create_index(
        op.f("ix_surveys_account_id_server_updated_at"),
        "surveys",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("invited_email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("password_token_hash", sa.Text(), nullable=True),
        sa.Column("password_token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_users_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("password_token_hash", name=op.f("uq_users_password_token_hash")),
    )
    op.create_index(
        op.f("ix_users_account_id_server_updated_at"),
        "users",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "video_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("soundtrack_id", sa.Text(), nullable=False),
        sa.Column("speed_ramps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("overlay_design_id", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_video_templates_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video_templates")),
    )
    op.create_index(
        op.f("ix_video_templates_account_id_server_updated_at"),
        "video_templates",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "booth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_booth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_booth_sessions_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booth_sessions")),
    )
    op.create_index(
        op.f("ix_booth_sessions_account_id_server_updated_at"),
        "booth_sessions",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booth_sessions_event_id"), "booth_sessions", ["event_id"], unique=False
    )
    op.create_table(
        "booth_statuses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("device_label", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity", sa.Text(), nullable=False),
        sa.Column("battery_percent", sa.Integer(), nullable=True),
        sa.Column("is_charging", sa.Boolean(), nullable=False),
        sa.Column("free_bytes", sa.BigInteger(), nullable=False),
        sa.Column("printer_state", sa.Text(), nullable=True),
        sa.Column("sheets_left", sa.Integer(), nullable=True),
        sa.Column("unsent_count", sa.Integer(), nullable=False),
        sa.Column("active_alerts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_booth_statuses_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_booth_statuses_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booth_statuses")),
    )
    op.create_index(
        op.f("ix_booth_statuses_account_id_server_updated_at"),
        "booth_statuses",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booth_statuses_event_id"), "booth_statuses", ["event_id"], unique=False
    )
    op.create_index(
        op.f("ix_booth_statuses_last_seen_at"), "booth_statuses", ["last_seen_at"], unique=False
    )
    op.create_table(
        "captures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("guest_token", sa.Uuid(), nullable=False),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("duration_s", sa.Double(), nullable=True),
        sa.Column("frame_rate", sa.Double(), nullable=True),
        sa.Column("media_path", sa.Text(), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=True),
        sa.Column("thumbnail_path", sa.Text(), nullable=True),
        sa.Column(
            "render_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("render_status", sa.Text(), nullable=True),
        sa.Column("render_progress", sa.Double(), nullable=False),
        sa.Column("render_error", sa.Text(), nullable=True),
        sa.Column("render_id", sa.Uuid(), nullable=True),
        sa.Column("render_attempt_count", sa.Integer(), nullable=False),
        sa.Column("render_queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("render_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rendered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("upload_path", sa.Text(), nullable=True),
        sa.Column("md5", sa.Text(), nullable=True),
        sa.Column("content_type", sa.Text(), nullable=True),
        sa.Column("byte_size", sa.BigInteger(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_captures_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_captures_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_captures")),
        sa.UniqueConstraint("guest_token", name=op.f("uq_captures_guest_token")),
    )
    op.create_index(
        op.f("ix_captures_account_id_server_updated_at"),
        "captures",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_captures_event_id"), "captures", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_captures_event_id_created_at_id"),
        "captures",
        ["event_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_captures_missing_thumbnail",
        "captures",
        ["id"],
        unique=False,
        postgresql_where=sa.text("media_path IS NOT NULL AND thumbnail_path IS NULL"),
    )
    op.create_index(
        "ix_captures_published",
        "captures",
        ["event_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("approved AND deleted_at IS NULL AND media_path IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_captures_render_due_at"),
        "captures",
        ["render_due_at"],
        unique=False,
        postgresql_where=sa.text("render_due_at IS NOT NULL"),
    )
    op.create_table(
        "checkouts",
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["proposals.id"],
            name=op.f("fk_checkouts_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("reference", name=op.f("pk_checkouts")),
    )
    op.create_index(op.f("ix_checkouts_proposal_id"), "checkouts", ["proposal_id"], unique=False)
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("consent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consent_text", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_contacts_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_contacts_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("event_id", "email", name=op.f("uq_contacts_event_id_email")),
        sa.UniqueConstraint("event_id", "phone", name=op.f("uq_contacts_event_id_phone")),
    )
    op.create_index(
        op.f("ix_contacts_account_id_server_updated_at"),
        "contacts",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_contacts_event_id"), "contacts", ["event_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("refresh_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_devices_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_devices_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_devices_account_id_server_updated_at"),
        "devices",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "recaps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_recaps_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_recaps_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recaps")),
        sa.UniqueConstraint("token", name=op.f("uq_recaps_token")),
    )
    op.create_index(
        op.f("ix_recaps_account_id_server_updated_at"),
        "recaps",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_recaps_event_id"), "recaps", ["event_id"], unique=False)
    op.create_table(
        "recorded_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_recorded_payments_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["proposals.id"],
            name=op.f("fk_recorded_payments_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recorded_payments")),
    )
    op.create_index(
        op.f("ix_recorded_payments_account_id_server_updated_at"),
        "recorded_payments",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_recorded_payments_proposal_id"), "recorded_payments", ["proposal_id"], unique=False
    )
    op.create_table(
        "survey_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_survey_responses_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_survey_responses_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["survey_id"],
            ["surveys.id"],
            name=op.f("fk_survey_responses_survey_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_survey_responses")),
    )
    op.create_index(
        op.f("ix_survey_responses_account_id_server_updated_at"),
        "survey_responses",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_survey_responses_event_id"), "survey_responses", ["event_id"], unique=False
    )
    op.create_index(
        op.f("ix_survey_responses_survey_id"), "survey_responses", ["survey_id"], unique=False
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("capture_id", sa.Uuid(), nullable=True),
        sa.Column("shot_index", sa.Integer(), nullable=True),
        sa.Column("access_token", sa.Text(), nullable=False),
        sa.Column("upload_path", sa.Text(), nullable=True),
        sa.Column("md5", sa.Text(), nullable=True),
        sa.Column("content_type", sa.Text(), nullable=True),
        sa.Column("byte_size", sa.BigInteger(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_assets_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_assets_capture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_assets_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
        sa.UniqueConstraint("access_token", name=op.f("uq_assets_access_token")),
    )
    op.create_index(
        op.f("ix_assets_account_id_server_updated_at"),
        "assets",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_assets_capture_id"), "assets", ["capture_id"], unique=False)
    op.create_index(op.f("ix_assets_event_id"), "assets", ["event_id"], unique=False)
    op.create_table(
        "print_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("copies", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_print_jobs_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["capture_id"],
            ["captures.id"],
            name=op.f("fk_print_jobs_capture_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_print_jobs_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_print_jobs")),
    )
    op.create_index(
        op.f("ix_print_jobs_account_id_server_updated_at"),
        "print_jobs",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_print_jobs_capture_id"), "print_jobs", ["capture_id"], unique=False)
    op.create_index(op.f("ix_print_jobs_event_id"), "print_jobs", ["event_id"], unique=False)
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=True),
        sa.Column("has_consent", sa.Boolean(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_updated_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_shares_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_shares_capture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_shares_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
    )
    op.create_index(
        op.f("ix_shares_account_id_server_updated_at"),
        "shares",
        ["account_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_shares_capture_id"), "shares", ["capture_id"], unique=False)
    op.create_index(op.f("ix_shares_event_id"), "shares", ["event_id"], unique=False)
    op.create_index(op.f("ix_shares_next_attempt_at"), "shares", ["next_attempt_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_shares_next_attempt_at"), table_name="shares")
    op.drop_index(op.f("ix_shares_event_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_capture_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_account_id_server_updated_at"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(op.f("ix_print_jobs_event_id"), table_name="print_jobs")
    op.drop_index(op.f("ix_print_jobs_capture_id"), table_name="print_jobs")
    op.drop_index(op.f("ix_print_jobs_account_id_server_updated_at"), table_name="print_jobs")
    op.drop_table("print_jobs")
    op.drop_index(op.f("ix_assets_event_id"), table_name="assets")
    op.drop_index(op.f("ix_assets_capture_id"), table_name="assets")
    op.drop_index(op.f("ix_assets_account_id_server_updated_at"), table_name="assets")
    op.drop_table("assets")
    op.drop_index(op.f("ix_survey_responses_survey_id"), table_name="survey_responses")
    op.drop_index(op.f("ix_survey_responses_event_id"), table_name="survey_responses")
    op.drop_index(
        op.f("ix_survey_responses_account_id_server_updated_at"), table_name="survey_responses"
    )
    op.drop_table("survey_responses")
    op.drop_index(op.f("ix_recorded_payments_proposal_id"), table_name="recorded_payments")
    op.drop_index(
        op.f("ix_recorded_payments_account_id_server_updated_at"), table_name="recorded_payments"
    )
    op.drop_table("recorded_payments")
    op.drop_index(op.f("ix_recaps_event_id"), table_name="recaps")
    op.drop_index(op.f("ix_recaps_account_id_server_updated_at"), table_name="recaps")
    op.drop_table("recaps")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_account_id_server_updated_at"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_contacts_event_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_account_id_server_updated_at"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_checkouts_proposal_id"), table_name="checkouts")
    op.drop_table("checkouts")
    op.drop_index(
        op.f("ix_captures_render_due_at"),
        table_name="captures",
        postgresql_where=sa.text("render_due_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_captures_published",
        table_name="captures",
        postgresql_where=sa.text("approved AND deleted_at IS NULL AND media_path IS NOT NULL"),
    )
    op.drop_index(
        "ix_captures_missing_thumbnail",
        table_name="captures",
        postgresql_where=sa.text("media_path IS NOT NULL AND thumbnail_path IS NULL"),
    )
    op.drop_index(op.f("ix_captures_event_id_created_at_id"), table_name="captures")
    op.drop_index(op.f("ix_captures_event_id"), table_name="captures")
    op.drop_index(op.f("ix_captures_account_id_server_updated_at"), table_name="captures")
    op.drop_table("captures")
    op.drop_index(op.f("ix_booth_statuses_last_seen_at"), table_name="booth_statuses")
    op.drop_index(op.f("ix_booth_statuses_event_id"), table_name="booth_statuses")
    op.drop_index(
        op.f("ix_booth_statuses_account_id_server_updated_at"), table_name="booth_statuses"
    )
    op.drop_table("booth_statuses")
    op.drop_index(op.f("ix_booth_sessions_event_id"), table_name="booth_sessions")
    op.drop_index(
        op.f("ix_booth_sessions_account_id_server_updated_at"), table_name="booth_sessions"
    )
    op.drop_table("booth_sessions")
    op.drop_index(
        op.f("ix_video_templates_account_id_server_updated_at"), table_name="video_templates"
    )
    op.drop_table("video_templates")
    op.drop_index(op.f("ix_users_account_id_server_updated_at"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_surveys_account_id_server_updated_at"), table_name="surveys")
    op.drop_table("surveys")
    op.drop_index(
        op.f("ix_support_requests_account_id_server_updated_at"), table_name="support_requests"
    )
    op.drop_table("support_requests")
    op.drop_index(op.f("ix_soundtracks_account_id_server_updated_at"), table_name="soundtracks")
    op.drop_table("soundtracks")
    op.drop_index(op.f("ix_proposals_status_expires_at"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_account_id_server_updated_at"), table_name="proposals")
    op.drop_table("proposals")
    op.drop_index(op.f("ix_portfolios_account_id_server_updated_at"), table_name="portfolios")
    op.drop_table("portfolios")
    op.drop_index(op.f("ix_outgoing_emails_next_attempt_at"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_account_id"), table_name="outgoing_emails")
    op.drop_table("outgoing_emails")
    op.drop_index(op.f("ix_inquiries_account_id_server_updated_at"), table_name="inquiries")
    op.drop_table("inquiries")
    op.drop_index(op.f("ix_events_status"), table_name="events")
    op.drop_index(op.f("ix_events_account_id_server_updated_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_designs_account_id_server_updated_at"), table_name="designs")
    op.drop_table("designs")
    op.drop_table("applied_operations")
    op.drop_index(op.f("ix_accounts_account_id_server_updated_at"), table_name="accounts")
    op.drop_table("accounts")
