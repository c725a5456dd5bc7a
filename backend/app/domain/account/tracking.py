"""What the user has chosen to track. A hidden topic keeps its records."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Tracking:
    """Whether each topic is shown. The cycle's switch is the profile's `cycle_tracking`."""

    meals: bool = True
    calories: bool = True
    """Every kcal and macronutrient figure, a workout's too. It is false while `meals` is."""
    weight: bool = True
    """Includes body measurements and the goal weight."""
    workouts: bool = True
    water: bool = True
    mood: bool = True
    sleep: bool = True
    steps: bool = True
    fasting: bool = True
