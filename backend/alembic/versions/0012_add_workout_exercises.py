"""Add the exercises of a strength workout."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("workout_entries", sa.Column("exercises", postgresql.JSONB(), nullable=True))


def downgrade() -> None:
    op.drop_column("workout_entries", "exercises")
