"""Add the day start, the period reminder and the fertile window's visibility."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("day_start_history", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    for name in ("period_reminder", "fertile_window_hidden"):
        op.add_column(
            "users", sa.Column(name, sa.Boolean(), server_default="false", nullable=False)
        )


def downgrade() -> None:
    for name in ("fertile_window_hidden", "period_reminder", "day_start_history"):
        op.drop_column("users", name)
