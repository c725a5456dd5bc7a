"""Allow a profile without the answers that only the calorie target and the weight goal need."""

from alembic import op

revision = "0020"
down_revision = "0019"

DOWNGRADE_VALUES = {
    "height_cm": 170,
    "start_weight_kg": 70,
    "goal_weight_kg": 70,
    "body_type": "average",
    "activity_level": "light",
}


def upgrade() -> None:
    for name in DOWNGRADE_VALUES:
        op.alter_column("profiles", name, nullable=True)


def downgrade() -> None:
    for name, value in DOWNGRADE_VALUES.items():
        op.execute(f"UPDATE profiles SET {name} = '{value}' WHERE {name} IS NULL")
        op.alter_column("profiles", name, nullable=False)
