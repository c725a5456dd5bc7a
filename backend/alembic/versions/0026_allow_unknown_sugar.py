"""Allow a meal's sugar to be unknown."""

from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.alter_column("meal_entries", "sugar_g", nullable=True)


def downgrade() -> None:
    op.execute("UPDATE meal_entries SET sugar_g = 0 WHERE sugar_g IS NULL")
    op.alter_column("meal_entries", "sugar_g", nullable=False)
