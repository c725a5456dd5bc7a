"""What the user achieved on a day, as English phrases for the model. Hidden topics are omitted."""

from collections.abc import Sequence

from app.domain.account.tracking import Tracking
from app.domain.coach.badges import BADGE_RULES, BadgeMetric, BadgeName
from app.domain.preferences import Units
from app.domain.stats.day_totals import DayTotals
from app.domain.strength.sets import ASSISTED_EXERCISE_IDS
from app.domain.units import convert_load
from app.services.account.targets import load_target_history
from app.services.badges.badges import list_badges
from app.services.context import UserContext
from app.services.strength.bests import NewBest, list_bests_on_date

MAX_ACHIEVEMENT_COUNT = 4
PROTEIN_STREAK_DAYS = 3
OMITTED_BADGES = {BadgeName.FIRST_DAY, BadgeName.NEW_BEST}
"""A first entry does not justify a message, and a best has a phrase of its own."""


async def list_achievements(context: UserContext, days: Sequence[DayTotals]) -> list[str]:
    """Describe the last of `days`, which must number more than PROTEIN_STREAK_DAYS."""
    day = days[-1].date
    tracking = context.user.tracking
    bests = await list_bests_on_date(context, day) if tracking.workouts else []
    achievements = [_describe_best(best, context.user.units) for best in bests]
    for badge in await list_badges(context):
        metric = BADGE_RULES[badge.name].metric
        is_new = badge.earned_on == day and badge.name not in OMITTED_BADGES
        if is_new and _is_metric_tracked(metric, tracking):
            achievements.append(f"earned the badge for {metric.replace('_', ' ')}: {badge.target}")
    if tracking.calories and await _is_protein_streak_new(context, days):
        achievements.append(f"reached their protein target {PROTEIN_STREAK_DAYS} days in a row")
    return achievements[:MAX_ACHIEVEMENT_COUNT]


def _describe_best(best: NewBest, units: Units) -> str:
    values = best.exercise_set
    amount = f"{values.reps} reps" if values.reps else f"{values.seconds} seconds"
    if values.load_kg:
        load, unit = convert_load(values.load_kg, units)
        amount += f" with {load:g} {unit}"
        if best.exercise_id in ASSISTED_EXERCISE_IDS:
            amount += " of assistance"
    return f"set a personal best in {best.exercise_name}: {amount}"


def _is_metric_tracked(metric: BadgeMetric, tracking: Tracking) -> bool:
    return {
        BadgeMetric.DAYS_WITH_A_MEAL_LOGGED: tracking.meals,
        BadgeMetric.DAYS_AT_WATER_TARGET: tracking.water,
        BadgeMetric.WORKOUT_DAYS: tracking.workouts,
        BadgeMetric.DAYS_WITH_MOOD_LOGGED: tracking.mood,
        BadgeMetric.NIGHTS_WITH_SLEEP_LOGGED: tracking.sleep,
    }.get(metric, True)


async def _is_protein_streak_new(context: UserContext, days: Sequence[DayTotals]) -> bool:
    """Whether the streak is exactly PROTEIN_STREAK_DAYS long. Only a user-set target counts."""
    history = await load_target_history(context, days[-1].date)

    def is_target_met(totals: DayTotals) -> bool:
        target_g = history.get_targets(totals.date).protein_target_g
        return target_g is not None and (totals.protein_g or 0) >= target_g

    day_before, *streak_days = days[-PROTEIN_STREAK_DAYS - 1 :]
    return all(map(is_target_met, streak_days)) and not is_target_met(day_before)
