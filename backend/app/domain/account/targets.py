"""Daily targets. The app has the same rule; see contract/macro-targets.json."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from typing import Any, Self

from app.domain.units import round_half_up

DEFAULT_PROTEIN_PERCENT = 20
DEFAULT_FAT_PERCENT = 30
KCAL_PER_GRAM_PROTEIN = 4
KCAL_PER_GRAM_CARBS = 4
KCAL_PER_GRAM_FAT = 9


@dataclass(frozen=True)
class Targets:
    calorie_target: int = 2000
    water_target_glasses: int = 8
    glass_ml: int = 250
    protein_target_g: int | None = None
    """None follows `calorie_target` at the default percentage, as for `fat_target_g`."""
    fat_target_g: int | None = None

    @property
    def protein_g(self) -> int:
        default_kcal = self._compute_kcal(DEFAULT_PROTEIN_PERCENT)
        return self.protein_target_g or round_half_up(default_kcal / KCAL_PER_GRAM_PROTEIN)

    @property
    def fat_g(self) -> int:
        default_kcal = self._compute_kcal(DEFAULT_FAT_PERCENT)
        return self.fat_target_g or round_half_up(default_kcal / KCAL_PER_GRAM_FAT)

    @property
    def carbs_g(self) -> int:
        """The energy that protein and fat leave, or 0 if they leave none."""
        remaining_percent = (
            100
            - (0 if self.protein_target_g else DEFAULT_PROTEIN_PERCENT)
            - (0 if self.fat_target_g else DEFAULT_FAT_PERCENT)
        )
        remaining_kcal = (
            self._compute_kcal(remaining_percent)
            - (self.protein_target_g or 0) * KCAL_PER_GRAM_PROTEIN
            - (self.fat_target_g or 0) * KCAL_PER_GRAM_FAT
        )
        return max(round_half_up(remaining_kcal / KCAL_PER_GRAM_CARBS), 0)

    def apply_changes(self, changes: Mapping[str, Any]) -> Self:
        return replace(self, **changes)

    def _compute_kcal(self, percent: int) -> float:
        return self.calorie_target * percent / 100
