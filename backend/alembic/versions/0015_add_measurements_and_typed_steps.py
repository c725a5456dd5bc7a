"""Add body measurements, and mark typed steps that a device's reading may exceed."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "measurements",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("waist_cm", sa.Double()),
        sa.Column("hips_cm", sa.Double()),
        sa.Column("body_fat_percent", sa.Double()),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid()),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index("ix_measurements_user_id_date", "measurements", ["user_id", "date"])
    op.create_index("ix_measurements_user_id_revision", "measurements", ["user_id", "revision"])
    op.add_column("health_days", sa.Column("is_step_minimum", sa.Boolean()))


def downgrade() -> None:
    op.drop_column("health_days", "is_step_minimum")
    op.drop_table("measurements")
