from pydantic import Field

from app.schemas.base import Schema
from app.schemas.products import ProductRead


class PortionRead(Schema):
    label: str
    grams: float


class FoodRead(Schema):
    id: str
    name: str
    # The alias generator would write "100G".
    kcal_per_100g: float = Field(alias="kcalPer100g")
    protein_per_100g: float = Field(alias="proteinPer100g")
    carbs_per_100g: float = Field(alias="carbsPer100g")
    fat_per_100g: float = Field(alias="fatPer100g")
    sugar_per_100g: float | None = Field(alias="sugarPer100g")
    fiber_per_100g: float | None = Field(alias="fiberPer100g")
    sodium_per_100g: float | None = Field(alias="sodiumPer100g")
    """In mg. The other nutrients are in grams, and null means unknown."""
    portions: list[PortionRead]
    """The first is the default."""
    is_approximate: bool
    """The food only resembles the query, so the app offers it as "did you mean"."""
    product: ProductRead | None = None
    """Set for a packaged food, whose data comes from Open Food Facts."""
