"""Add a switch for each topic that a user can hide."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

COLUMN_NAMES = [
    "meal_tracking",
    "calorie_tracking",
    "weight_tracking",
    "workout_tracking",
    "water_tracking",
    "mood_tracking",
    "sleep_tracking",
    "step_tracking",
    "fasting_tracking",
]


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column("users", sa.Column(name, sa.Boolean(), nullable=False, server_default="true"))


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("users", name)
