"""A food of the catalog and its household portions."""

from dataclasses import dataclass
from typing import NamedTuple

from app.domain.foods.food_states import FoodState
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.preparation import Preparation
from app.domain.preferences import Locale


class Portion(NamedTuple):
    unit: str
    """A key of `PORTION_LABELS`, such as "bowl", or USDA's own text, such as "1 cup, sliced"."""
    grams: float


@dataclass(frozen=True, slots=True, eq=False)
class Food:
    id: str
    names: dict[Locale, list[str]]
    """The display name, then the aliases. A plain USDA food has only its English description."""
    per_100g: Nutrition
    portions: tuple[Portion, ...]
    preparation: Preparation | None
    state: FoodState | None = None
    """Set if the name alone does not say whether the values are for the cooked food."""

    @property
    def default_portion(self) -> Portion:
        return self.portions[0]

    @property
    def weighed_state(self) -> FoodState | None:
        """The `state`, or else cooked unless the values are known to be for the uncooked food."""
        is_uncooked = self.preparation is Preparation.UNCOOKED
        return self.state or (None if is_uncooked else FoodState.COOKED)

    def get_name(self, locale: Locale) -> str:
        return self.names.get(locale, self.names[Locale.EN])[0]

    def find_whole_portion(self, grams: float) -> Portion | None:
        """Return the first portion of which `grams` is a positive whole multiple."""
        portions = (portion for portion in self.portions if 0 < portion.grams <= grams)
        return next((portion for portion in portions if grams % portion.grams == 0), None)

    def compute_nutrition(self, grams: float) -> Nutrition:
        return self.per_100g.scale_by(grams / 100)
