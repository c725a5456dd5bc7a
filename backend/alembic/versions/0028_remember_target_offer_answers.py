"""Store the date on which the user last answered an offer of a calorie target."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("profiles", sa.Column("target_offer_answered_on", sa.Date()))


def downgrade() -> None:
    op.drop_column("profiles", "target_offer_answered_on")
