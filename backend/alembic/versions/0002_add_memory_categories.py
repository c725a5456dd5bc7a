"""Add memory categories, and facts without a source message.

An existing fact can be an allergy in any wording and language, so all become `unclassified`,
which is pinned.
"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "memories",
        sa.Column("category", sa.String(32), server_default="unclassified", nullable=False),
    )
    op.add_column(
        "memories",
        sa.Column("is_superseded", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.alter_column("memories", "source_message_id", nullable=True)


def downgrade() -> None:
    op.execute("UPDATE memories SET source_message_id = id WHERE source_message_id IS NULL")
    op.alter_column("memories", "source_message_id", nullable=False)
    op.drop_column("memories", "is_superseded")
    op.drop_column("memories", "category")
