"""Add imports, the records that each one wrote, and the revision that requires a snapshot."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("snapshot_revision", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.create_table(
        "imports",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid()),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True)),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("first_date", sa.Date()),
        sa.Column("last_date", sa.Date()),
        sa.Column("restored_keys", postgresql.JSONB()),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "imported_records",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("collection", sa.Text()),
        sa.Column("record_id", sa.Uuid()),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "collection", "record_id"),
    )


def downgrade() -> None:
    op.drop_table("imported_records")
    op.drop_table("imports")
    op.drop_column("users", "snapshot_revision")
