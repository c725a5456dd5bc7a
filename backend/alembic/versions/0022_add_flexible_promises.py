"""Add promises without a time, weekly targets and rest days."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column(
        "promises", sa.Column("is_any_time", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("promises", sa.Column("times_per_week", sa.Integer()))
    op.add_column(
        "promise_checks", sa.Column("is_rest", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("promise_checks", "is_rest")
    op.drop_column("promises", "times_per_week")
    op.drop_column("promises", "is_any_time")
