"""What the user has chosen to track. A hidden topic keeps its records."""

from dataclasses import asdict, dataclass
from enum import StrEnum, auto

from app.domain.account.redaction import (
    BODY_WEIGHT_FIGURE_PATTERN,
    CALORIE_TERM_PATTERN,
    MASS_FIGURE_PATTERN,
    remove_sentences,
)


@dataclass(frozen=True)
class Tracking:
    """Whether each topic is shown. The cycle's switch is in the profile."""

    meals: bool = True
    calories: bool = True
    """Every kcal and macronutrient value, a workout's too. It is false while `meals` is."""
    weight: bool = True
    """Includes body measurements and the goal weight."""
    workouts: bool = True
    water: bool = True
    mood: bool = True
    sleep: bool = True
    steps: bool = True
    fasting: bool = True

    def list_hidden_topics(self) -> list[str]:
        return [topic for topic, is_shown in asdict(self).items() if not is_shown]

    def redact_text(self, text: str, *, is_partial: bool = False) -> str:
        """Return the model's `text` as this user may see it. The result can be empty."""
        patterns = [] if self.calories else [CALORIE_TERM_PATTERN]
        if not self.weight:
            patterns.append(BODY_WEIGHT_FIGURE_PATTERN if self.workouts else MASS_FIGURE_PATTERN)
        return remove_sentences(text, patterns, is_partial=is_partial) if patterns else text


class TrackingPreset(StrEnum):
    """The choices that onboarding offers."""

    EVERYTHING = auto()
    HABITS = auto()
    WELLBEING = auto()


TRACKING_BY_PRESET = {
    TrackingPreset.EVERYTHING: Tracking(),
    TrackingPreset.HABITS: Tracking(calories=False, weight=False, fasting=False),
    TrackingPreset.WELLBEING: Tracking(
        meals=False,
        calories=False,
        weight=False,
        workouts=False,
        water=False,
        steps=False,
        fasting=False,
    ),
}
