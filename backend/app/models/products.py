from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base

# Literal SQL, because a bound parameter would hide the partial indexes from a prepared statement.
IS_POPULAR = text("scan_count >= 10")
IS_NOT_POPULAR = text("scan_count < 10")


class Product(Base):
    """A packaged food that the operator loaded. Its nutrition is per 100 g or 100 ml."""

    __tablename__ = "products"
    __table_args__ = (
        Index(
            "ix_products_popular_terms",
            "search_terms",
            postgresql_using="gin",
            postgresql_where=IS_POPULAR,
        ),
        Index(
            "ix_products_other_terms",
            "search_terms",
            postgresql_using="gin",
            postgresql_where=IS_NOT_POPULAR,
        ),
    )

    barcode: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    brand: Mapped[str | None]
    serving_grams: Mapped[float | None]
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    sugar_g: Mapped[float | None]
    fiber_g: Mapped[float | None]
    sodium_mg: Mapped[float | None]
    scan_count: Mapped[int]
    """How many people scanned it with Open Food Facts in a year."""
    search_terms: Mapped[list[str]] = mapped_column(ARRAY(Text))
