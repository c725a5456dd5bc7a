"""Add `cycle_hidden`. It is true for users who have cycle days and have tracking off."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.add_column(
        "profiles", sa.Column("cycle_hidden", sa.Boolean(), server_default="false", nullable=False)
    )
    op.execute(
        "UPDATE profiles SET cycle_hidden = true"
        " WHERE NOT cycle_tracking AND user_id IN (SELECT user_id FROM cycle_entries)"
    )


def downgrade() -> None:
    op.drop_column("profiles", "cycle_hidden")
