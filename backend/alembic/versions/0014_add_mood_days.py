"""Add one record of mood, symptoms and a note per day."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    moods = ("awful", "low", "okay", "good", "great")
    op.create_table(
        "mood_days",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid()),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("mood", sa.Enum(*moods, name="mood", native_enum=False, length=32)),
        sa.Column("symptoms", postgresql.JSONB(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index("ix_mood_days_user_id_date", "mood_days", ["user_id", "date"])
    op.create_index("ix_mood_days_user_id_revision", "mood_days", ["user_id", "revision"])


def downgrade() -> None:
    op.drop_table("mood_days")
