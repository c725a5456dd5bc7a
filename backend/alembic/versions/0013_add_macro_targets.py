"""Add protein and fat targets in grams."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("dated_targets", sa.Column("protein_target_g", sa.Integer(), nullable=True))
    op.add_column("dated_targets", sa.Column("fat_target_g", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("dated_targets", "fat_target_g")
    op.drop_column("dated_targets", "protein_target_g")
