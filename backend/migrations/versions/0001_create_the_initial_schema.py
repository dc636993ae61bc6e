"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credentials")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("picture_url", sa.Text(), nullable=True),
        sa.Column("alias_addresses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "violet",
                "cyan",
                "rose",
                "green",
                "amber",
                "slate",
                name="accountcolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column("scopes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "reauth_needed", name="accountstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["credential_id"], ["credentials.id"], name=op.f("fk_accounts_credential_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_accounts_google_subject")),
    )
    op.create_index(op.f("ix_accounts_credential_id"), "accounts", ["credential_id"], unique=False)
    op.create_index(op.f("ix_accounts_user_id"), "accounts", ["user_id"], unique=False)
    op.create_table(
        "backlog_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("count", "clear", "undo", name="runphase", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "done_action",
            sa.Enum("archive", "mark_read", name="doneaction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("review_page_count", sa.Integer(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_backlog_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_backlog_runs")),
    )
    op.create_index(op.f("ix_backlog_runs_user_id"), "backlog_runs", ["user_id"], unique=False)
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "done_action",
            sa.Enum("archive", "mark_read", name="doneaction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "notify_level",
            sa.Enum(
                "top",
                "important",
                "codes_only",
                "off",
                name="notifylevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("auto_calendar", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_preferences")),
    )
    op.create_table(
        "search_queries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "answer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_account_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "follow_up_status",
            sa.Enum(
                "off",
                "scheduled",
                "unchanged",
                "updated",
                name="followupstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_search_queries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_queries")),
    )
    op.create_index(
        op.f("ix_search_queries_created_at"), "search_queries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_search_queries_follow_up_at"),
        "search_queries",
        ["follow_up_at"],
        unique=False,
        postgresql_where=sa.text("follow_up_at NOTNULL"),
    )
    op.create_index(op.f("ix_search_queries_user_id"), "search_queries", ["user_id"], unique=False)
    op.create_table(
        "sign_in_attempts",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_in_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_sign_in_attempts")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_uploads_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_user_id"), "uploads", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "actions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "started", "applied", "undone", name="actionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Text(), nullable=True),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column(
            "data", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_actions_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_actions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_actions")),
    )
    op.create_index(op.f("ix_actions_account_id"), "actions", ["account_id"], unique=False)
    op.create_index(op.f("ix_actions_created_at"), "actions", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_actions_user_id_created_at"), "actions", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "backlog_accounts",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "reauth_needed",
                "unavailable",
                "refused",
                name="accountfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "verified_phase",
            sa.Enum("count", "clear", "undo", name="runphase", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_backlog_accounts_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["backlog_runs.id"],
            name=op.f("fk_backlog_accounts_run_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("run_id", "account_id", name=op.f("pk_backlog_accounts")),
    )
    op.create_index(
        op.f("ix_backlog_accounts_account_id"), "backlog_accounts", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_backlog_accounts_due_at"), "backlog_accounts", ["due_at"], unique=False
    )
    op.create_table(
        "backlog_kept_threads",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_backlog_kept_threads_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "thread_id", name=op.f("pk_backlog_kept_threads")),
    )
    op.create_table(
        "messages",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("labels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("snippet", sa.Text(), nullable=False),
        sa.Column("has_body", sa.Boolean(), nullable=False),
        sa.Column("is_arrival", sa.Boolean(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reply_to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delivered_to", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_addressed_to_user", sa.Boolean(), nullable=False),
        sa.Column("rfc_message_id", sa.Text(), nullable=True),
        sa.Column("references", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attachments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unsubscribe_url", sa.Text(), nullable=True),
        sa.Column("unsubscribe_mailto", sa.Text(), nullable=True),
        sa.Column("is_one_click_unsubscribe", sa.Boolean(), nullable=False),
        sa.Column("is_authenticated", sa.Boolean(), nullable=False),
        sa.Column("model_score", sa.Double(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "login_code",
                "reply_to_you",
                "asks_you",
                "deadline",
                "invite",
                "booking",
                "security_alert",
                "frequent_correspondent",
                "correspondent",
                "starred",
                "gmail_important",
                "sent_to_you",
                "copied",
                "group_message",
                "problem",
                "receipt",
                "automated",
                "mailing_list",
                "promotion",
                "social",
                "unreadable",
                "override",
                "often_opened",
                "often_skipped",
                name="rankreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("login_code", sa.Text(), nullable=True),
        sa.Column("proposed_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("proposed_due_phrase", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_messages_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_account_id_received_at"),
        "messages",
        ["account_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_account_id_sender_address_received_at"),
        "messages",
        ["account_id", "sender_address", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_account_id_thread_id"),
        "messages",
        ["account_id", "thread_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_received_at"),
        "messages",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("login_code NOTNULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "mail",
                "login_code",
                "todo",
                "later",
                "plan",
                "search",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("target", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("login_code", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_try_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("try_count", sa.Integer(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_notifications_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_account_id_thread_id"),
        "notifications",
        ["account_id", "thread_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_expires_at"), "notifications", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_next_try_at"),
        "notifications",
        ["next_try_at"],
        unique=False,
        postgresql_where=sa.text("next_try_at NOTNULL"),
    )
    op.create_table(
        "pending_fetches",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("metadata", "raw", name="messageformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rank", sa.BigInteger(), nullable=False),
        sa.Column("is_arrival", sa.Boolean(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("try_count", sa.Integer(), nullable=False),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_pending_fetches_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "message_id", name=op.f("pk_pending_fetches")),
    )
    op.create_index(
        op.f("ix_pending_fetches_account_id_rank"),
        "pending_fetches",
        ["account_id", "rank"],
        unique=False,
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "added", "dismissed", name="planstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("is_authenticated", sa.Boolean(), nullable=False),
        sa.Column("stated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_certain", sa.Boolean(), nullable=False),
        sa.Column("is_structured", sa.Boolean(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "meeting",
                "meal",
                "appointment",
                "flight",
                "hotel",
                "restaurant",
                "train",
                "bus",
                "car",
                "ticket",
                "other",
                name="plancategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("leg", sa.Text(), nullable=False),
        sa.Column("flight_number", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_time_zone", sa.Text(), nullable=False),
        sa.Column("end_time_zone", sa.Text(), nullable=False),
        sa.Column("start_city", sa.Text(), nullable=True),
        sa.Column("end_city", sa.Text(), nullable=True),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("party_size", sa.Integer(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_location", sa.Text(), nullable=True),
        sa.Column("uid", sa.Text(), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("original_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recurrence", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("organizer_address", sa.Text(), nullable=True),
        sa.Column("organizer_name", sa.Text(), nullable=True),
        sa.Column("attendee_address", sa.Text(), nullable=True),
        sa.Column(
            "response",
            sa.Enum(
                "needs_action",
                "accepted",
                "tentative",
                "declined",
                name="inviteresponse",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("calendar_event_id", sa.Text(), nullable=True),
        sa.Column("owns_event", sa.Boolean(), nullable=False),
        sa.Column(
            "written_fields",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("synced_version", sa.Integer(), nullable=False),
        sa.Column("has_kept_event", sa.Boolean(), nullable=False),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_announcement_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_plans_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(
        op.f("ix_plans_account_id_expires_at"), "plans", ["account_id", "expires_at"], unique=False
    )
    op.create_index(op.f("ix_plans_expires_at"), "plans", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_plans_sync_due_at"),
        "plans",
        ["sync_due_at"],
        unique=False,
        postgresql_where=sa.text("sync_due_at NOTNULL"),
    )
    op.create_table(
        "send_attempts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sending", "unknown", "sent", name="sendstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_send_attempts_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_send_attempts")),
    )
    op.create_table(
        "senders",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("action_count", sa.Integer(), nullable=False),
        sa.Column("muted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score_before_mute", sa.Double(), nullable=True),
        sa.Column("blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("filter_id", sa.Text(), nullable=True),
        sa.Column("has_written_to", sa.Boolean(), nullable=True),
        sa.Column("is_unsubscribe_recipient", sa.Boolean(), nullable=False),
        sa.Column("received_count", sa.Integer(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_senders_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "address", name=op.f("pk_senders")),
    )
    op.create_table(
        "sync_states",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("history_id", sa.Text(), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_backfill_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("connected_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_listing_pending", sa.Boolean(), nullable=False),
        sa.Column("listed_count", sa.Integer(), nullable=False),
        sa.Column("inbox_horizon", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_sync_states_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_sync_states")),
    )
    op.create_index(
        op.f("ix_sync_states_next_backfill_at"), "sync_states", ["next_backfill_at"], unique=False
    )
    op.create_index(
        op.f("ix_sync_states_next_poll_at"), "sync_states", ["next_poll_at"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("model_score", sa.Double(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("is_in_inbox", sa.Boolean(), nullable=False),
        sa.Column("is_unread", sa.Boolean(), nullable=False),
        sa.Column("is_starred", sa.Boolean(), nullable=False),
        sa.Column("is_answered", sa.Boolean(), nullable=False),
        sa.Column("is_discarded", sa.Boolean(), nullable=False),
        sa.Column("has_skipped_inbox", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "new", "done", "later", "todo", name="threadstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reminder_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "priority_override",
            sa.Enum(
                "high", "important", "normal", "low", name="priority", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_threads_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_threads")),
    )
    op.create_index(
        op.f("ix_threads_account_id_snoozed_until"),
        "threads",
        ["account_id", "snoozed_until"],
        unique=False,
        postgresql_where=sa.text("snoozed_until NOTNULL"),
    )
    op.create_index(
        "ix_threads_inbox",
        "threads",
        ["account_id", "received_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_in_inbox"),
    )
    op.create_index(
        op.f("ix_threads_snoozed_until"),
        "threads",
        ["snoozed_until"],
        unique=False,
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.create_table(
        "unsubscriptions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("one_click", "email", name="unsubscribemethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "accepted",
                "refused",
                "unreachable",
                "unconfirmed",
                name="unsubscribeoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_unsubscriptions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "address", name=op.f("pk_unsubscriptions")),
    )
    op.create_table(
        "backlog_threads",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("message_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("listing_index", sa.Integer(), nullable=False),
        sa.Column("signals", sa.Integer(), nullable=False),
        sa.Column(
            "exclusion",
            sa.Enum(
                "starred",
                "scheduled",
                "kept",
                "handled",
                "undecided",
                "rest",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("review_index", sa.Integer(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "login_code",
                "reply_to_you",
                "asks_you",
                "deadline",
                "invite",
                "booking",
                "security_alert",
                "frequent_correspondent",
                "correspondent",
                "starred",
                "gmail_important",
                "sent_to_you",
                "copied",
                "group_message",
                "problem",
                "receipt",
                "automated",
                "mailing_list",
                "promotion",
                "social",
                "unreadable",
                "override",
                "often_opened",
                "often_skipped",
                name="rankreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "decision",
            sa.Enum("keep", "clear", name="reviewdecision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "clear_state",
            sa.Enum(
                "pending",
                "sending",
                "cleared",
                "restored",
                name="clearstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["run_id", "account_id"],
            ["backlog_accounts.run_id", "backlog_accounts.account_id"],
            name=op.f("fk_backlog_threads_run_id_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "run_id", "account_id", "thread_id", name=op.f("pk_backlog_threads")
        ),
    )
    op.create_table(
        "malformed_invites",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "message_id"],
            ["messages.account_id", "messages.id"],
            name=op.f("fk_malformed_invites_account_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "message_id", name=op.f("pk_malformed_invites")),
    )
    op.create_table(
        "message_bodies",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("new_text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "message_id"],
            ["messages.account_id", "messages.id"],
            name=op.f("fk_message_bodies_account_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "message_id", name=op.f("pk_message_bodies")),
    )
    op.create_table(
        "plan_amendments",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("stated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("flight_number", sa.Text(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("new_date", sa.Date(), nullable=True),
        sa.Column("new_time", sa.Time(), nullable=True),
        sa.Column("is_certain", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "message_id"],
            ["messages.account_id", "messages.id"],
            name=op.f("fk_plan_amendments_account_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "message_id", name=op.f("pk_plan_amendments")),
    )
    op.create_index(
        op.f("ix_plan_amendments_account_id_stated_at"),
        "plan_amendments",
        ["account_id", "stated_at"],
        unique=False,
    )
    op.create_table(
        "plan_sources",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "message_id"],
            ["messages.account_id", "messages.id"],
            name=op.f("fk_plan_sources_account_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_sources_plan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "message_id", "plan_id", name=op.f("pk_plan_sources")
        ),
    )
    op.create_index(
        op.f("ix_plan_sources_account_id_thread_id"),
        "plan_sources",
        ["account_id", "thread_id"],
        unique=False,
    )
    op.create_index(op.f("ix_plan_sources_plan_id"), "plan_sources", ["plan_id"], unique=False)
    op.create_table(
        "search_documents",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "message_id"],
            ["messages.account_id", "messages.id"],
            name=op.f("fk_search_documents_account_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "message_id", name=op.f("pk_search_documents")),
        postgresql_with={"toast_tuple_target": 8160},
    )
    op.create_index(
        op.f("ix_search_documents_lexemes"),
        "search_documents",
        ["lexemes"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_search_documents_user_id_received_at"),
        "search_documents",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "thread_summaries",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("message_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "thread_id"],
            ["threads.account_id", "threads.id"],
            name=op.f("fk_thread_summaries_account_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "thread_id", name=op.f("pk_thread_summaries")),
    )
    op.create_table(
        "todos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "due", "done", name="todostatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id", "thread_id"],
            ["threads.account_id", "threads.id"],
            name=op.f("fk_todos_account_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_todos")),
        sa.UniqueConstraint("account_id", "thread_id", name=op.f("uq_todos_account_id_thread_id")),
    )
    op.create_index(
        op.f("ix_todos_due_at"),
        "todos",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_todos_due_at"), table_name="todos", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_table("todos")
    op.drop_table("thread_summaries")
    op.drop_index(op.f("ix_search_documents_user_id_received_at"), table_name="search_documents")
    op.drop_index(
        op.f("ix_search_documents_lexemes"),
        table_name="search_documents",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_table("search_documents")
    op.drop_index(op.f("ix_plan_sources_plan_id"), table_name="plan_sources")
    op.drop_index(op.f("ix_plan_sources_account_id_thread_id"), table_name="plan_sources")
    op.drop_table("plan_sources")
    op.drop_index(op.f("ix_plan_amendments_account_id_stated_at"), table_name="plan_amendments")
    op.drop_table("plan_amendments")
    op.drop_table("message_bodies")
    op.drop_table("malformed_invites")
    op.drop_table("backlog_threads")
    op.drop_table("unsubscriptions")
    op.drop_index(
        op.f("ix_threads_snoozed_until"),
        table_name="threads",
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.drop_index("ix_threads_inbox", table_name="threads", postgresql_where=sa.text("is_in_inbox"))
    op.drop_index(
        op.f("ix_threads_account_id_snoozed_until"),
        table_name="threads",
        postgresql_where=sa.text("snoozed_until NOTNULL"),
    )
    op.drop_table("threads")
    op.drop_index(op.f("ix_sync_states_next_poll_at"), table_name="sync_states")
    op.drop_index(op.f("ix_sync_states_next_backfill_at"), table_name="sync_states")
    op.drop_table("sync_states")
    op.drop_table("senders")
    op.drop_table("send_attempts")
    op.drop_index(
        op.f("ix_plans_sync_due_at"),
        table_name="plans",
        postgresql_where=sa.text("sync_due_at NOTNULL"),
    )
    op.drop_index(op.f("ix_plans_expires_at"), table_name="plans")
    op.drop_index(op.f("ix_plans_account_id_expires_at"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_pending_fetches_account_id_rank"), table_name="pending_fetches")
    op.drop_table("pending_fetches")
    op.drop_index(
        op.f("ix_notifications_next_try_at"),
        table_name="notifications",
        postgresql_where=sa.text("next_try_at NOTNULL"),
    )
    op.drop_index(op.f("ix_notifications_expires_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_account_id_thread_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_messages_received_at"),
        table_name="messages",
        postgresql_where=sa.text("login_code NOTNULL"),
    )
    op.drop_index(op.f("ix_messages_account_id_thread_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_account_id_sender_address_received_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_account_id_received_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("backlog_kept_threads")
    op.drop_index(op.f("ix_backlog_accounts_due_at"), table_name="backlog_accounts")
    op.drop_index(op.f("ix_backlog_accounts_account_id"), table_name="backlog_accounts")
    op.drop_table("backlog_accounts")
    op.drop_index(op.f("ix_actions_user_id_created_at"), table_name="actions")
    op.drop_index(op.f("ix_actions_created_at"), table_name="actions")
    op.drop_index(op.f("ix_actions_account_id"), table_name="actions")
    op.drop_table("actions")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_uploads_user_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_table("sign_in_attempts")
    op.drop_index(op.f("ix_search_queries_user_id"), table_name="search_queries")
    op.drop_index(
        op.f("ix_search_queries_follow_up_at"),
        table_name="search_queries",
        postgresql_where=sa.text("follow_up_at NOTNULL"),
    )
    op.drop_index(op.f("ix_search_queries_created_at"), table_name="search_queries")
    op.drop_table("search_queries")
    op.drop_table("preferences")
    op.drop_index(op.f("ix_backlog_runs_user_id"), table_name="backlog_runs")
    op.drop_table("backlog_runs")
    op.drop_index(op.f("ix_accounts_user_id"), table_name="accounts")
    op.drop_index(op.f("ix_accounts_credential_id"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_table("users")
    op.drop_table("credentials")
