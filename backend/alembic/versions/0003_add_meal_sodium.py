"""Add sodium to meals, and allow their fiber to be unknown."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("meal_entries", sa.Column("sodium_mg", sa.Double(), nullable=True))
    op.alter_column("meal_entries", "fiber_g", nullable=True)


def downgrade() -> None:
    op.execute("UPDATE meal_entries SET fiber_g = 0 WHERE fiber_g IS NULL")
    op.alter_column("meal_entries", "fiber_g", nullable=False)
    op.drop_column("meal_entries", "sodium_mg")
