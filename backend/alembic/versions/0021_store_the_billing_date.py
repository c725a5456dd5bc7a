"""Store a subscription's billing date apart from the end of its access."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("subscriptions", sa.Column("period_ends_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("tier_period_ends_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("users", "tier_period_ends_at")
    op.drop_column("subscriptions", "period_ends_at")
