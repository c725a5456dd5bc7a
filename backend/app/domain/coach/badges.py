"""The badges. Each counts dates; none reads calories, body weight or the length of a fast."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from app.domain.stats.periods import ONE_DAY


class BadgeName(StrEnum):
    FIRST_DAY = auto()
    WEEK_STREAK = auto()
    MONTH_STREAK = auto()
    HUNDRED_DAYS = auto()
    MEAL_MONTH = auto()
    WATER_WEEK = auto()
    TEN_WORKOUTS = auto()
    FIFTY_WORKOUTS = auto()
    NEW_BEST = auto()
    MOOD_FORTNIGHT = auto()
    SLEEP_FORTNIGHT = auto()
    HUNDRED_PROMISES = auto()


class BadgeMetric(StrEnum):
    LOGGED_DAYS = auto()
    CONSECUTIVE_LOGGED_DAYS = auto()
    DAYS_WITH_A_MEAL_LOGGED = auto()
    DAYS_AT_WATER_TARGET = auto()
    WORKOUT_DAYS = auto()
    STRENGTH_BESTS = auto()
    DAYS_WITH_MOOD_LOGGED = auto()
    NIGHTS_WITH_SLEEP_LOGGED = auto()
    KEPT_PROMISES = auto()


@dataclass(frozen=True)
class BadgeRule:
    metric: BadgeMetric
    target: int


BADGE_RULES = {
    BadgeName.FIRST_DAY: BadgeRule(BadgeMetric.LOGGED_DAYS, 1),
    BadgeName.WEEK_STREAK: BadgeRule(BadgeMetric.CONSECUTIVE_LOGGED_DAYS, 7),
    BadgeName.MONTH_STREAK: BadgeRule(BadgeMetric.CONSECUTIVE_LOGGED_DAYS, 30),
    BadgeName.HUNDRED_DAYS: BadgeRule(BadgeMetric.LOGGED_DAYS, 100),
    BadgeName.MEAL_MONTH: BadgeRule(BadgeMetric.DAYS_WITH_A_MEAL_LOGGED, 30),
    BadgeName.WATER_WEEK: BadgeRule(BadgeMetric.DAYS_AT_WATER_TARGET, 7),
    BadgeName.TEN_WORKOUTS: BadgeRule(BadgeMetric.WORKOUT_DAYS, 10),
    BadgeName.FIFTY_WORKOUTS: BadgeRule(BadgeMetric.WORKOUT_DAYS, 50),
    BadgeName.NEW_BEST: BadgeRule(BadgeMetric.STRENGTH_BESTS, 1),
    BadgeName.MOOD_FORTNIGHT: BadgeRule(BadgeMetric.DAYS_WITH_MOOD_LOGGED, 14),
    BadgeName.SLEEP_FORTNIGHT: BadgeRule(BadgeMetric.NIGHTS_WITH_SLEEP_LOGGED, 14),
    BadgeName.HUNDRED_PROMISES: BadgeRule(BadgeMetric.KEPT_PROMISES, 100),
}


def select_counted_dates(rule: BadgeRule, sorted_dates: Sequence[date]) -> Sequence[date]:
    """Return up to `rule.target` dates. If it is that many, the last one earned the badge."""
    if rule.metric == BadgeMetric.CONSECUTIVE_LOGGED_DAYS:
        return _find_longest_streak(sorted_dates, max_length=rule.target)
    return sorted_dates[: rule.target]


def _find_longest_streak(sorted_dates: Iterable[date], max_length: int) -> list[date]:
    """Stop at the first streak that reaches `max_length`."""
    longest_streak: list[date] = []
    streak: list[date] = []
    for day in sorted_dates:
        streak = [*streak, day] if streak and day - streak[-1] == ONE_DAY else [day]
        longest_streak = max(longest_streak, streak, key=len)
        if len(longest_streak) == max_length:
            break
    return longest_streak
