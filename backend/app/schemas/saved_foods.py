"""The user's own foods, named meals and recipes."""

from typing import Annotated

from pydantic import Field

from app.domain import limits
from app.domain.foods.labels import LabelBasis
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.saved_foods import (
    MAX_BATCH_GRAMS,
    MAX_INGREDIENT_KCAL,
    MAX_SERVING_COUNT,
    SavedFoodKind,
)
from app.schemas.base import Name, RecordRead, RecordWrite, Schema
from app.schemas.entries import (
    BoundedNutrients,
    MealItem,
    MealItemRead,
    NutrientFields,
)

IngredientGrams = Annotated[float, Field(ge=0, le=limits.MAX_ITEM_GRAMS)]


class FoodLabelRead(NutrientFields):
    basis: LabelBasis
    serving_grams: float | None = None
    serving_name: str | None = None
    """Such as "1 bar"."""
    kcal: float

    def get_basis_grams(self) -> float | None:
        return 100 if self.basis == LabelBasis.PER_100G else self.serving_grams

    def get_nutrition(self) -> Nutrition:
        return Nutrition(**self.model_dump(include=set(Nutrition._fields), exclude_none=True))


class FoodLabel(BoundedNutrients, FoodLabelRead):
    serving_grams: float | None = Field(
        default=None, ge=limits.MIN_ITEM_GRAMS, le=limits.MAX_ITEM_GRAMS
    )
    serving_name: Name | None = None
    kcal: float = Field(ge=0, le=limits.MAX_MEAL_KCAL)


class Ingredient(MealItem):
    """An item of a whole batch, which can exceed the bounds of one meal."""

    kcal: float = Field(ge=0, le=MAX_INGREDIENT_KCAL)
    protein_g: IngredientGrams = 0
    carbs_g: IngredientGrams = 0
    fat_g: IngredientGrams = 0
    sugar_g: IngredientGrams | None = None


class SavedFoodFields(Schema):
    kind: SavedFoodKind
    name: str
    brand: str | None = None
    barcode: str | None = None
    serving_count: float | None = None
    """A recipe has this, `cookedGrams` or both."""
    cooked_grams: float | None = None


class SavedFoodWrite(RecordWrite, SavedFoodFields):
    name: Name
    brand: Name | None = None
    barcode: str | None = Field(default=None, pattern=r"^[0-9]{6,14}$")
    label: FoodLabel | None = None
    """Required for the kind `food`."""
    items: list[Ingredient] = Field(default=[], max_length=limits.MAX_MEAL_ITEMS)
    """Required for the kinds `meal` and `recipe`."""
    serving_count: float | None = Field(default=None, ge=1, le=MAX_SERVING_COUNT)
    cooked_grams: float | None = Field(default=None, ge=1, le=MAX_BATCH_GRAMS)


class SavedFoodRead(RecordRead, SavedFoodFields):
    label: FoodLabelRead | None
    items: list[MealItemRead]
