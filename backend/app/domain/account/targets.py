"""Daily targets."""

from dataclasses import dataclass

from app.domain.units import round_half_up


@dataclass(frozen=True)
class Targets:
    calorie_target: int = 2000
    water_target_glasses: int = 8
    glass_ml: int = 250

    @property
    def protein_g(self) -> int:
        return self._compute_macro_grams(energy_share=0.2, kcal_per_gram=4)

    @property
    def carbs_g(self) -> int:
        return self._compute_macro_grams(energy_share=0.5, kcal_per_gram=4)

    @property
    def fat_g(self) -> int:
        return self._compute_macro_grams(energy_share=0.3, kcal_per_gram=9)

    def _compute_macro_grams(self, energy_share: float, kcal_per_gram: int) -> int:
        return round_half_up(self.calorie_target * energy_share / kcal_per_gram)
