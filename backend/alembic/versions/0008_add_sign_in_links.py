"""Give each sign-in mail's link a token of its own."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "sign_in_links",
        sa.Column(
            "email",
            sa.Text(),
            sa.ForeignKey("sign_in_codes.email", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("sign_in_links")
