"""Store the tier that a subscription changes to at its next renewal."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

TABLE_NAMES = ("subscriptions", "users")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        tier = sa.Enum("basic", "pro", "promax", name="tier", native_enum=False, length=32)
        op.add_column(table_name, sa.Column("scheduled_tier", tier, nullable=True))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "scheduled_tier")
