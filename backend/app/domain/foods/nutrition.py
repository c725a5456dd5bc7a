"""Arithmetic on the nutrition of an amount of food."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

MAX_DENSITY_RATIO = 1.2
DENSITY_TOLERANCE_KCAL_PER_100G = 10


class Nutrition(NamedTuple):
    """None means unknown. Only the catalog and labels give fiber and sodium."""

    kcal: float = 0
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    sugar_g: float | None = None
    fiber_g: float | None = None
    sodium_mg: float | None = None

    def get_known_values(self) -> dict[str, float]:
        return {field: value for field, value in self._asdict().items() if value is not None}

    def scale_by(self, factor: float) -> "Nutrition":
        values = self.get_known_values()
        return Nutrition(**{field: value * factor for field, value in values.items()})

    def round_to(self, digit_count: int) -> "Nutrition":
        values = self.get_known_values()
        return Nutrition(**{field: round(value, digit_count) for field, value in values.items()})


@dataclass(frozen=True)
class StatedNutrition:
    """Values that the user wrote or that a label shows."""

    kcal: float | None = None
    protein_g: float | None = None
    carbs_g: float | None = None
    fat_g: float | None = None
    sugar_g: float | None = None
    fiber_g: float | None = None
    sodium_mg: float | None = None
    basis_grams: float | None = None
    """The weight that the values describe, such as a label's 100 g. None means all of the food."""

    def compute_values(self, grams: float | None) -> dict[str, float]:
        """Return the stated fields of `Nutrition`, for `grams` of the food."""
        factor = grams / self.basis_grams if grams and self.basis_grams else 1
        values = {field: getattr(self, field) for field in Nutrition._fields}
        return {field: value * factor for field, value in values.items() if value is not None}


def sum_nutrition(parts: Iterable[Nutrition]) -> Nutrition:
    """A field of the sum is unknown only if it is unknown in every part."""
    totals: defaultdict[str, float] = defaultdict(float)
    for part in parts:
        for field, value in part.get_known_values().items():
            totals[field] += value
    return Nutrition(**totals)


def is_density_plausible(catalog_kcal_per_100g: float, estimated_kcal_per_100g: float) -> bool:
    """Return whether two energy densities can describe the same food.

    The absolute tolerance covers drinks and vegetables, whose ratios are unstable.
    """
    lower, higher = sorted((catalog_kcal_per_100g, estimated_kcal_per_100g))
    return higher <= max(lower * MAX_DENSITY_RATIO, lower + DENSITY_TOLERANCE_KCAL_PER_100G)
