"""Store the first weekday that is set on the user's phone."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("users", sa.Column("first_weekday", sa.Integer()))


def downgrade() -> None:
    op.drop_column("users", "first_weekday")
