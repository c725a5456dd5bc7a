"""Arithmetic on the nutrition of an amount of food."""

from collections.abc import Iterable
from typing import NamedTuple

MAX_DENSITY_RATIO = 1.6
DENSITY_TOLERANCE_KCAL_PER_100G = 20


class Nutrition(NamedTuple):
    kcal: float = 0
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    sugar_g: float = 0
    fiber_g: float = 0

    def scale_by(self, factor: float) -> "Nutrition":
        return Nutrition(*(value * factor for value in self))

    def round_to(self, digit_count: int) -> "Nutrition":
        return Nutrition(*(round(value, digit_count) for value in self))


def sum_nutrition(parts: Iterable[Nutrition]) -> Nutrition:
    return Nutrition(*(sum(values) for values in zip(*parts, strict=True)))


def is_density_plausible(catalog_kcal_per_100g: float, estimated_kcal_per_100g: float) -> bool:
    """Return whether two energy densities can describe the same food.

    The absolute tolerance covers drinks and vegetables, whose ratios are unstable.
    """
    lower, higher = sorted((catalog_kcal_per_100g, estimated_kcal_per_100g))
    return higher <= max(lower * MAX_DENSITY_RATIO, lower + DENSITY_TOLERANCE_KCAL_PER_100G)
