"""Which goals to propose, and at which level."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum, auto

from app.domain.account.tracking import Tracking
from app.domain.goals.goals import GoalMetric
from app.domain.preferences import ActivityLevel, BodyType, Preference

MIN_MET_DAYS_FOR_HARDER = 6
MAX_MET_DAYS_FOR_EASIER = 3


class GoalKind(StrEnum):
    WATER = auto()
    WORKOUT = auto()
    STEPS = auto()
    MEALS = auto()
    PROTEIN = auto()
    SUGAR = auto()
    BEDTIME = auto()
    SLEEP = auto()
    LAST_MEAL = auto()
    FASTING = auto()


class GoalAdjustment(StrEnum):
    """How a proposal differs from the same goal in the previous week."""

    HARDER = auto()
    SAME = auto()
    EASIER = auto()


@dataclass(frozen=True)
class GoalDefinition:
    """A level is a target, or minutes after midnight for a manual goal that names a time."""

    metric: GoalMetric
    default_level: int
    levels: tuple[int, ...]
    """Ordered from easiest to hardest."""


GOAL_DEFINITIONS = {
    GoalKind.WATER: GoalDefinition(GoalMetric.WATER_GLASSES, 8, (4, 5, 6, 7, 8, 9, 10)),
    GoalKind.WORKOUT: GoalDefinition(GoalMetric.WORKOUT_MINUTES, 20, (10, 15, 20, 30, 40, 50, 60)),
    GoalKind.STEPS: GoalDefinition(GoalMetric.STEP_COUNT, 7000, tuple(range(3000, 13_000, 1000))),
    GoalKind.MEALS: GoalDefinition(GoalMetric.MEAL_COUNT, 3, (2, 3)),
    GoalKind.PROTEIN: GoalDefinition(GoalMetric.PROTEIN_GRAMS, 100, tuple(range(40, 170, 10))),
    GoalKind.SUGAR: GoalDefinition(GoalMetric.SUGAR_GRAMS, 50, (80, 70, 60, 50, 40, 30)),
    GoalKind.BEDTIME: GoalDefinition(GoalMetric.MANUAL, 1380, (1410, 1380, 1350, 1320)),
    GoalKind.SLEEP: GoalDefinition(GoalMetric.SLEEP_MINUTES, 420, (390, 420, 450, 480)),
    GoalKind.LAST_MEAL: GoalDefinition(GoalMetric.MANUAL, 1260, (1320, 1290, 1260, 1230, 1200)),
    GoalKind.FASTING: GoalDefinition(GoalMetric.FASTING_HOURS, 12, (12, 14, 16)),
}

KINDS_BY_MEASURABLE_METRIC: dict[GoalMetric, GoalKind] = {
    definition.metric: kind
    for kind, definition in GOAL_DEFINITIONS.items()
    if definition.metric != GoalMetric.MANUAL
}

# Ordered by priority, for a user with more preferences than `MAX_GOALS_PER_SET`.
KINDS_BY_PREFERENCE = {
    Preference.DRINK_MORE_WATER: GoalKind.WATER,
    Preference.MOVE_MORE: GoalKind.WORKOUT,
    Preference.EAT_LESS_SUGAR: GoalKind.SUGAR,
    Preference.SLEEP_EARLIER: GoalKind.BEDTIME,
    Preference.TRY_FASTING: GoalKind.FASTING,
}

DEFAULT_KINDS_BY_BODY_TYPE = {
    BodyType.SLIM: [GoalKind.MEALS, GoalKind.WATER],
    BodyType.AVERAGE: [GoalKind.WATER, GoalKind.WORKOUT],
    BodyType.ATHLETIC: [GoalKind.WORKOUT, GoalKind.BEDTIME],
    BodyType.FULL: [GoalKind.WORKOUT, GoalKind.MEALS],
}
FALLBACK_KINDS = [GoalKind.SLEEP, GoalKind.STEPS, GoalKind.WATER, GoalKind.MEALS, GoalKind.BEDTIME]
"""For a user who hides every default kind. The first allowed one is proposed."""

WORKOUT_MINUTES_BY_ACTIVITY_LEVEL = {
    ActivityLevel.SEDENTARY: 15,
    ActivityLevel.LIGHT: 20,
    ActivityLevel.MODERATE: 30,
    ActivityLevel.HIGH: 40,
}


def is_kind_tracked(kind: GoalKind, tracking: Tracking) -> bool:
    """A bedtime goal is checked in by hand, so that every user has at least one kind."""
    return {
        GoalKind.WATER: tracking.water,
        GoalKind.WORKOUT: tracking.workouts,
        GoalKind.STEPS: tracking.steps,
        GoalKind.MEALS: tracking.meals,
        GoalKind.PROTEIN: tracking.calories,
        GoalKind.SUGAR: tracking.calories,
        GoalKind.BEDTIME: True,
        GoalKind.SLEEP: tracking.sleep,
        GoalKind.LAST_MEAL: tracking.fasting,
        GoalKind.FASTING: tracking.fasting,
    }[kind]


def is_metric_tracked(metric: GoalMetric, tracking: Tracking) -> bool:
    kind = KINDS_BY_MEASURABLE_METRIC.get(metric)
    return kind is None or is_kind_tracked(kind, tracking)


def find_allowed_kind(
    kind: GoalKind, *, is_restriction_safe: bool, has_fasting_timer: bool
) -> GoalKind | None:
    """Return `kind`, its replacement for a tier without the timer, or None if it is unsafe."""
    if kind in (GoalKind.FASTING, GoalKind.LAST_MEAL) and not is_restriction_safe:
        return None
    return GoalKind.LAST_MEAL if kind == GoalKind.FASTING and not has_fasting_timer else kind


def list_preferred_kinds(preferences: Collection[str]) -> list[GoalKind]:
    return [kind for preference, kind in KINDS_BY_PREFERENCE.items() if preference in preferences]


def choose_workout_minutes(
    activity_level: ActivityLevel | None, body_type: BodyType | None
) -> float:
    minutes = WORKOUT_MINUTES_BY_ACTIVITY_LEVEL[activity_level or ActivityLevel.LIGHT]
    if body_type == BodyType.ATHLETIC:
        return _find_next_level(GOAL_DEFINITIONS[GoalKind.WORKOUT].levels, minutes)
    return minutes


def adjust_level(kind: GoalKind, level: float, met_day_count: int) -> tuple[float, GoalAdjustment]:
    """Move `level` one step according to the week's result, clamped to the kind's levels."""
    levels = GOAL_DEFINITIONS[kind].levels
    harder_level = _find_next_level(levels, level)
    easier_level = _find_next_level(levels[::-1], level)
    if met_day_count >= MIN_MET_DAYS_FOR_HARDER and harder_level != level:
        return harder_level, GoalAdjustment.HARDER
    if met_day_count <= MAX_MET_DAYS_FOR_EASIER and easier_level != level:
        return easier_level, GoalAdjustment.EASIER
    return level, GoalAdjustment.SAME


def _find_next_level(levels: tuple[int, ...], level: float) -> float:
    """Return the first of `levels` that follows `level` in their order, or else `level`."""
    direction = 1 if levels[0] < levels[-1] else -1
    return next((other for other in levels if (other - level) * direction > 0), level)
