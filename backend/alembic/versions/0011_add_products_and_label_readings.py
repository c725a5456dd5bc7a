"""Add packaged products, and the stored results of reading a label."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("serving_grams", sa.Double(), nullable=True),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("sugar_g", sa.Double(), nullable=True),
        sa.Column("fiber_g", sa.Double(), nullable=True),
        sa.Column("sodium_mg", sa.Double(), nullable=True),
        sa.Column("scan_count", sa.Integer(), nullable=False),
        sa.Column("search_terms", ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("barcode", name=op.f("pk_products")),
    )
    for name, condition in (
        ("ix_products_popular_terms", "scan_count >= 10"),
        ("ix_products_other_terms", "scan_count < 10"),
    ):
        op.create_index(
            name,
            "products",
            ["search_terms"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
        )
    op.create_table(
        "label_readings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_label_readings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "client_id", name=op.f("pk_label_readings")),
    )


def downgrade() -> None:
    op.drop_table("label_readings")
    op.drop_table("products")
