"""Link the weights and workouts of a health app to the entries that count them."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("has_health_samples", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_table(
        "health_sample_links",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid()),
        sa.Column("collection", sa.String(32), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("entry_version", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_health_sample_links_user_id_start_at", "health_sample_links", ["user_id", "start_at"]
    )


def downgrade() -> None:
    op.drop_table("health_sample_links")
    op.drop_column("users", "has_health_samples")
