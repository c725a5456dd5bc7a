"""Add the user's display name and the coach's tone."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column("users", sa.Column("display_name", sa.Text(), nullable=True))
    tone = sa.Enum("warm", "energetic", "plain", name="coachtone", native_enum=False, length=32)
    op.add_column("users", sa.Column("coach_tone", tone, server_default="warm", nullable=False))


def downgrade() -> None:
    op.drop_column("users", "coach_tone")
    op.drop_column("users", "display_name")
