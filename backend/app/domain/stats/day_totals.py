"""The metrics of one local date."""

import datetime
from typing import NamedTuple


class DayTotals(NamedTuple):
    """A metric is None, not 0, when the date has no record of its type."""

    date: datetime.date
    meal_count: int | None = None
    kcal_in: int | None = None
    protein_g: float | None = None
    carbs_g: float | None = None
    fat_g: float | None = None
    sugar_g: float | None = None
    workout_count: int | None = None
    kcal_out: int | None = None
    workout_min: int | None = None
    glasses: int | None = None
    weight_kg: float | None = None
    fasting_hours: float | None = None
    steps: int | None = None
    sleep_min: int | None = None
    is_logged: bool = False
    """Whether the date has a record that the user made, or lies inside a fast."""
