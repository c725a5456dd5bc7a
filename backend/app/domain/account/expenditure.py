"""Estimates daily energy expenditure from logged intake and the rate of weight change."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import fmean, median_high

from app.domain.stats.weight_rate import fit_weight_rate

KCAL_PER_KG = 7700
WINDOW_DAYS = 28
MIN_COMPLETE_DAY_COUNT = 14
MIN_COMPLETE_DAY_SHARE = 0.75
"""Below it, the low-intake days may be a diet, such as 5:2, and not partial logs."""
MIN_WEIGH_IN_COUNT = 7
MAX_STANDARD_ERROR_KCAL = 350
MIN_COMPLETE_DAY_KCAL = 800
MIN_SHARE_OF_USUAL_KCAL = 0.5
MIN_SHARE_WITH_MISSING_MEAL = 0.9


@dataclass(frozen=True)
class IntakeDay:
    date: date
    kcal: float
    main_meal_count: int
    """How many of breakfast, lunch and dinner have an entry."""


@dataclass(frozen=True)
class Expenditure:
    kcal: float
    standard_error_kcal: float
    """From the scatter of the weigh-ins alone."""
    span_days: int


def estimate_expenditure(
    intake_days: Sequence[IntakeDay], weights_kg: Mapping[date, float], today: date
) -> Expenditure | None:
    """Use the `WINDOW_DAYS` before `today`. Return None if the data is too sparse or too noisy."""
    start_date = today - timedelta(WINDOW_DAYS)
    recent_kg = {day: kg for day, kg in weights_kg.items() if start_date <= day <= today}
    rate = fit_weight_rate(recent_kg, today)
    if rate is None or len(recent_kg) < MIN_WEIGH_IN_COUNT:
        return None
    # Only the intake between the first and the last weigh-in explains the rate.
    first_date, last_date = min(recent_kg), max(recent_kg)
    logged_days = [day for day in intake_days if first_date <= day.date < last_date]
    days = _select_complete_days(logged_days)
    min_day_count = max(MIN_COMPLETE_DAY_COUNT, len(logged_days) * MIN_COMPLETE_DAY_SHARE)
    standard_error_kcal = rate.standard_error * KCAL_PER_KG
    if len(days) < min_day_count or standard_error_kcal > MAX_STANDARD_ERROR_KCAL:
        return None
    kcal = fmean(day.kcal for day in days) - rate.kg_per_day * KCAL_PER_KG
    return Expenditure(kcal, standard_error_kcal, span_days=(last_date - first_date).days)


def _select_complete_days(days: Sequence[IntakeDay]) -> list[IntakeDay]:
    """Drop the days far below the usual intake, and those below it that also lack a usual meal."""
    candidates = [day for day in days if day.kcal >= MIN_COMPLETE_DAY_KCAL]
    if not candidates:
        return []
    usual_meal_count = median_high(day.main_meal_count for day in candidates)
    usual_kcal = median_high(
        day.kcal for day in candidates if day.main_meal_count >= usual_meal_count
    )

    def is_complete(day: IntakeDay) -> bool:
        has_usual_meals = day.main_meal_count >= usual_meal_count
        min_share = MIN_SHARE_OF_USUAL_KCAL if has_usual_meals else MIN_SHARE_WITH_MISSING_MEAL
        return day.kcal >= usual_kcal * min_share

    return list(filter(is_complete, candidates))
