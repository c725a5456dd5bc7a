"""Store health readings per device, and add columns to fasts, cycle days and profiles."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("health_days", sa.Column("device_id", sa.Uuid()))
    # An existing reading's id is derived from the user's id, which therefore is its device id.
    op.execute("UPDATE health_days SET device_id = user_id")
    op.alter_column("health_days", "device_id", nullable=False)

    op.add_column("fast_sessions", sa.Column("displaced_by_id", sa.Uuid()))
    op.execute(
        """
        UPDATE fast_sessions SET state = 'completed'
        WHERE state = 'broken'
          AND date_trunc('minute', end_at) - date_trunc('minute', start_at)
              >= make_interval(hours => split_part(plan, ':', 1)::int)
        """
    )
    op.add_column("cycle_entries", sa.Column("is_period_start", sa.Boolean()))
    op.add_column("profiles", sa.Column("goal_weight_set_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("profiles", "goal_weight_set_at")
    op.drop_column("cycle_entries", "is_period_start")
    op.drop_column("fast_sessions", "displaced_by_id")
    op.drop_column("health_days", "device_id")
