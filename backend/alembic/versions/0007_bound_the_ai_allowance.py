"""Keep a day's AI count across a change of time zone and a recreated account."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("ai_usage", sa.Column("resets_at", sa.DateTime(timezone=True), nullable=True))
    op.create_table(
        "retained_ai_usage",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_retained_ai_usage")),
    )


def downgrade() -> None:
    op.drop_table("retained_ai_usage")
    op.drop_column("ai_usage", "resets_at")
