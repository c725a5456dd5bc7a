"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "es", "ko", "ja", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column(
            "units",
            sa.Enum("metric", "imperial", name="units", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("ai_consent_version", sa.Integer(), nullable=True),
        sa.Column("ai_consent_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("coach_notifications", sa.Boolean(), nullable=False),
        sa.Column("report_notifications", sa.Boolean(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("basic", "pro", "promax", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tier_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trial_active", sa.Boolean(), nullable=False),
        sa.Column(
            "previous_tier",
            sa.Enum("basic", "pro", "promax", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("previous_tier_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "ai_reservations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_reservations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_ai_reservations")),
    )
    op.create_table(
        "ai_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_ai_usage")),
    )
    op.create_table(
        "apple_identities",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_apple_identities")),
    )
    op.create_index(
        op.f("ix_apple_identities_user_id"), "apple_identities", ["user_id"], unique=False
    )
    op.create_table(
        "coach_jobs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "morning_message",
                "evening_message",
                "report",
                name="jobkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "write_pending",
                "push_pending",
                "finished",
                name="jobstate",
                native_enum=False,
                length=32,
            ),
            server_default="write_pending",
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "recap_due",
                "goals_halfway",
                "promise_overdue",
                "goal_unmet",
                "nothing_logged",
                "low_water",
                "short_sleep",
                "inactivity",
                "streak_milestone",
                "memory_follow_up",
                name="topic",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "notified_session_ids",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", "kind", name=op.f("pk_coach_jobs")),
    )
    op.create_index(
        op.f("ix_coach_jobs_due_at"),
        "coach_jobs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'finished'"),
    )
    op.create_table(
        "cycle_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "flow",
            sa.Enum(
                "spotting", "light", "medium", "heavy", name="flow", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_cycle_excluded", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cycle_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_cycle_entries")),
    )
    op.create_index(
        op.f("ix_cycle_entries_user_id_date"), "cycle_entries", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_cycle_entries_user_id_revision"),
        "cycle_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "cycle_pauses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cycle_pauses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "start_date", name=op.f("pk_cycle_pauses")),
    )
    op.create_table(
        "dated_targets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("calorie_target", sa.Integer(), nullable=False),
        sa.Column("water_target_glasses", sa.Integer(), nullable=False),
        sa.Column("glass_ml", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_dated_targets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "effective_date", name=op.f("pk_dated_targets")),
    )
    op.create_table(
        "fast_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "12:12",
                "14:10",
                "16:8",
                "18:6",
                "20:4",
                name="fastplan",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active", "completed", "broken", name="faststate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fast_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_fast_sessions")),
    )
    op.create_index(
        op.f("ix_fast_sessions_user_id_local_date"),
        "fast_sessions",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_fast_sessions_user_id_revision"),
        "fast_sessions",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_fast_sessions_user_id_start_at"),
        "fast_sessions",
        ["user_id", "start_at"],
        unique=False,
    )
    op.create_index(
        "uq_fast_sessions_active",
        "fast_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("end_at IS NULL AND deleted_at IS NULL"),
    )
    op.create_table(
        "food_corrections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("meal_id", sa.Uuid(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_food_corrections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "name_key", name=op.f("pk_food_corrections")),
    )
    op.create_table(
        "goal_check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("goal_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("met", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goal_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goal_check_ins")),
    )
    op.create_index(
        op.f("ix_goal_check_ins_user_id_date"), "goal_check_ins", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_goal_check_ins_user_id_revision"),
        "goal_check_ins",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "water_glasses",
                "workout_minutes",
                "step_count",
                "meal_count",
                "sugar_grams",
                "sleep_minutes",
                "fasting_hours",
                "manual",
                name="goalmetric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Double(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active", "recap_due", "closed", name="goalstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "met_days", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goals")),
    )
    op.create_index(
        op.f("ix_goals_user_id_revision"), "goals", ["user_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_goals_user_id_set_id"), "goals", ["user_id", "set_id"], unique=False)
    op.create_index(
        op.f("ix_goals_user_id_start_date"), "goals", ["user_id", "start_date"], unique=False
    )
    op.create_index(op.f("ix_goals_user_id_state"), "goals", ["user_id", "state"], unique=False)
    op.create_table(
        "health_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("steps", sa.Integer(), nullable=True),
        sa.Column("sleep_min", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_health_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_health_days")),
    )
    op.create_index(
        op.f("ix_health_days_user_id_date"), "health_days", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_health_days_user_id_revision"),
        "health_days",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "meal_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("eaten_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "meal_type",
            sa.Enum(
                "breakfast",
                "lunch",
                "dinner",
                "snack",
                name="mealtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("sugar_g", sa.Double(), nullable=False),
        sa.Column("fiber_g", sa.Double(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("chat", "photo", "form", name="entrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meal_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_meal_entries")),
    )
    op.create_index(
        op.f("ix_meal_entries_user_id_local_date"),
        "meal_entries",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_meal_entries_user_id_revision"),
        "meal_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "memories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fact", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_memories")),
    )
    op.create_index(
        op.f("ix_memories_user_id_created_at"), "memories", ["user_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_memories_user_id_revision"), "memories", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "message_flags",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_message_flags_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "message_id", name=op.f("pk_message_flags")),
    )
    op.create_table(
        "messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "user",
                "assistant",
                "coach_proactive",
                name="messagerole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cards", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("suggestions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("actions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_user_id_created_at"), "messages", ["user_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_messages_user_id_revision"), "messages", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_photos")),
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sex",
            sa.Enum("female", "male", "unstated", name="sex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("start_weight_kg", sa.Double(), nullable=False),
        sa.Column("goal_weight_kg", sa.Double(), nullable=False),
        sa.Column(
            "body_type",
            sa.Enum(
                "slim", "average", "athletic", "full", name="bodytype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "activity_level",
            sa.Enum(
                "sedentary",
                "light",
                "moderate",
                "high",
                name="activitylevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("preferences", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cycle_tracking", sa.Boolean(), nullable=False),
        sa.Column("cycle_predictions_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "fasting_plan",
            sa.Enum(
                "12:12",
                "14:10",
                "16:8",
                "18:6",
                "20:4",
                name="fastplan",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("fasting_start_time", sa.Text(), nullable=True),
        sa.Column("fasting_note_accepted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "promise_checks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("promise_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("streak", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_promise_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_promise_checks")),
    )
    op.create_index(
        op.f("ix_promise_checks_user_id_date"), "promise_checks", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_promise_checks_user_id_promise_id_date"),
        "promise_checks",
        ["user_id", "promise_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_promise_checks_user_id_revision"),
        "promise_checks",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "promises",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("repeat_days", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("alarm", sa.Boolean(), nullable=False),
        sa.Column(
            "mission",
            sa.Enum(
                "none", "phrase", "math", "photo", name="mission", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("goal_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_promises_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_promises")),
    )
    op.create_index(
        op.f("ix_promises_user_id_revision"), "promises", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("suggestion", sa.Text(), nullable=False),
        sa.Column("figures", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_user_id_date"), "reports", ["user_id", "date"], unique=False)
    op.create_index(
        op.f("ix_reports_user_id_revision"), "reports", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("basic", "pro", "promax", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_store_id", sa.Text(), nullable=True),
        sa.Column("queried_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "store_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_store_id"),
        "subscriptions",
        ["replaced_store_id"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_user_sessions")),
    )
    op.create_table(
        "water_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("glasses", sa.Integer(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("chat", "photo", "form", name="entrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_water_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_water_entries")),
    )
    op.create_index(
        op.f("ix_water_entries_user_id_local_date"),
        "water_entries",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_water_entries_user_id_revision"),
        "water_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "weight_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kg", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("chat", "photo", "form", name="entrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weight_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_weight_entries")),
    )
    op.create_index(
        op.f("ix_weight_entries_user_id_at"), "weight_entries", ["user_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_weight_entries_user_id_local_date"),
        "weight_entries",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_weight_entries_user_id_revision"),
        "weight_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "workout_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity", sa.Text(), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("is_duration_estimated", sa.Boolean(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=True),
        sa.Column("sets", sa.Integer(), nullable=True),
        sa.Column("reps", sa.Integer(), nullable=True),
        sa.Column("met", sa.Double(), nullable=False),
        sa.Column("body_weight_kg", sa.Double(), nullable=False),
        sa.Column("kcal_burned", sa.Integer(), nullable=False),
        sa.Column("is_kcal_computed", sa.Boolean(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("chat", "photo", "form", name="entrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workout_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_workout_entries")),
    )
    op.create_index(
        op.f("ix_workout_entries_user_id_local_date"),
        "workout_entries",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workout_entries_user_id_revision"),
        "workout_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["user_sessions.user_id", "user_sessions.id"],
            name=op.f("fk_devices_user_id_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_user_id_session_id"), "devices", ["user_id", "session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_devices_user_id_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_workout_entries_user_id_revision"), table_name="workout_entries")
    op.drop_index(op.f("ix_workout_entries_user_id_local_date"), table_name="workout_entries")
    op.drop_table("workout_entries")
    op.drop_index(op.f("ix_weight_entries_user_id_revision"), table_name="weight_entries")
    op.drop_index(op.f("ix_weight_entries_user_id_local_date"), table_name="weight_entries")
    op.drop_index(op.f("ix_weight_entries_user_id_at"), table_name="weight_entries")
    op.drop_table("weight_entries")
    op.drop_index(op.f("ix_water_entries_user_id_revision"), table_name="water_entries")
    op.drop_index(op.f("ix_water_entries_user_id_local_date"), table_name="water_entries")
    op.drop_table("water_entries")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_replaced_store_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_reports_user_id_revision"), table_name="reports")
    op.drop_index(op.f("ix_reports_user_id_date"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_promises_user_id_revision"), table_name="promises")
    op.drop_table("promises")
    op.drop_index(op.f("ix_promise_checks_user_id_revision"), table_name="promise_checks")
    op.drop_index(op.f("ix_promise_checks_user_id_promise_id_date"), table_name="promise_checks")
    op.drop_index(op.f("ix_promise_checks_user_id_date"), table_name="promise_checks")
    op.drop_table("promise_checks")
    op.drop_table("profiles")
    op.drop_table("photos")
    op.drop_index(op.f("ix_messages_user_id_revision"), table_name="messages")
    op.drop_index(op.f("ix_messages_user_id_created_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("message_flags")
    op.drop_index(op.f("ix_memories_user_id_revision"), table_name="memories")
    op.drop_index(op.f("ix_memories_user_id_created_at"), table_name="memories")
    op.drop_table("memories")
    op.drop_index(op.f("ix_meal_entries_user_id_revision"), table_name="meal_entries")
    op.drop_index(op.f("ix_meal_entries_user_id_local_date"), table_name="meal_entries")
    op.drop_table("meal_entries")
    op.drop_index(op.f("ix_health_days_user_id_revision"), table_name="health_days")
    op.drop_index(op.f("ix_health_days_user_id_date"), table_name="health_days")
    op.drop_table("health_days")
    op.drop_index(op.f("ix_goals_user_id_state"), table_name="goals")
    op.drop_index(op.f("ix_goals_user_id_start_date"), table_name="goals")
    op.drop_index(op.f("ix_goals_user_id_set_id"), table_name="goals")
    op.drop_index(op.f("ix_goals_user_id_revision"), table_name="goals")
    op.drop_table("goals")
    op.drop_index(op.f("ix_goal_check_ins_user_id_revision"), table_name="goal_check_ins")
    op.drop_index(op.f("ix_goal_check_ins_user_id_date"), table_name="goal_check_ins")
    op.drop_table("goal_check_ins")
    op.drop_table("food_corrections")
    op.drop_index(
        "uq_fast_sessions_active",
        table_name="fast_sessions",
        postgresql_where=sa.text("end_at IS NULL AND deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_fast_sessions_user_id_start_at"), table_name="fast_sessions")
    op.drop_index(op.f("ix_fast_sessions_user_id_revision"), table_name="fast_sessions")
    op.drop_index(op.f("ix_fast_sessions_user_id_local_date"), table_name="fast_sessions")
    op.drop_table("fast_sessions")
    op.drop_table("dated_targets")
    op.drop_table("cycle_pauses")
    op.drop_index(op.f("ix_cycle_entries_user_id_revision"), table_name="cycle_entries")
    op.drop_index(op.f("ix_cycle_entries_user_id_date"), table_name="cycle_entries")
    op.drop_table("cycle_entries")
    op.drop_index(
        op.f("ix_coach_jobs_due_at"),
        table_name="coach_jobs",
        postgresql_where=sa.text("state <> 'finished'"),
    )
    op.drop_table("coach_jobs")
    op.drop_index(op.f("ix_apple_identities_user_id"), table_name="apple_identities")
    op.drop_table("apple_identities")
    op.drop_table("ai_usage")
    op.drop_table("ai_reservations")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_windows")
