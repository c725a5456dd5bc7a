"""Keep the past schedules of promises and the past targets of goals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "promises",
        sa.Column("past_schedules", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    op.add_column("promises", sa.Column("alarm_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "goals", sa.Column("past_targets", postgresql.JSONB(), server_default="[]", nullable=False)
    )
    op.add_column(
        "goals", sa.Column("is_provisional", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("goals", "is_provisional")
    op.drop_column("goals", "past_targets")
    op.drop_column("promises", "alarm_changed_at")
    op.drop_column("promises", "past_schedules")
