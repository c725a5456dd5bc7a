"""The parts of a question about stored data."""

from enum import StrEnum, auto

from app.domain.account.tracking import Tracking


class QueryMetric(StrEnum):
    KCAL = auto()
    PROTEIN = auto()
    CARBS = auto()
    FAT = auto()
    SUGAR = auto()
    MEALS = auto()
    WORKOUTS = auto()
    WORKOUT_MINUTES = auto()
    KCAL_BURNED = auto()
    DISTANCE = auto()
    BEST_SET = auto()
    VOLUME = auto()
    WATER = auto()
    WEIGHT = auto()
    FASTING_HOURS = auto()
    STEPS = auto()
    SLEEP = auto()
    MOOD = auto()
    WAIST = auto()
    HIPS = auto()
    BODY_FAT = auto()
    LOGGED_DAYS = auto()
    ENTRIES = auto()
    TOP_FOODS = auto()
    LEFT_TODAY = auto()
    STREAK = auto()
    WEIGHT_GOAL = auto()
    GOALS = auto()
    PROMISES = auto()
    ACTIVE_FAST = auto()
    CYCLE = auto()


class Aggregation(StrEnum):
    TOTAL = auto()
    MEAN = auto()
    CHANGE = auto()
    MAX = auto()
    MIN = auto()
    LAST = auto()


class QueryTopic(StrEnum):
    """Selects a card's icon and colour."""

    MEALS = auto()
    WORKOUTS = auto()
    WATER = auto()
    WEIGHT = auto()
    FASTING = auto()
    STEPS = auto()
    SLEEP = auto()
    MOOD = auto()
    MEASUREMENTS = auto()
    DIARY = auto()
    STREAK = auto()
    GOALS = auto()
    PROMISES = auto()
    CYCLE = auto()


CALORIE_METRICS = (
    QueryMetric.KCAL,
    QueryMetric.PROTEIN,
    QueryMetric.CARBS,
    QueryMetric.FAT,
    QueryMetric.SUGAR,
    QueryMetric.KCAL_BURNED,
    QueryMetric.LEFT_TODAY,
)


def is_query_hidden(metric: QueryMetric, topic: QueryTopic, tracking: Tracking) -> bool:
    if metric in CALORIE_METRICS and not tracking.calories:
        return True
    tracked_topic = QueryTopic.WEIGHT if topic == QueryTopic.MEASUREMENTS else topic
    return tracked_topic in tracking.list_hidden_topics()


class Measure(StrEnum):
    """What a value measures. Values are metric, and a duration is in minutes."""

    KCAL = auto()
    GRAMS = auto()
    DURATION = auto()
    DISTANCE = auto()
    WEIGHT = auto()
    LOAD = auto()
    REPS = auto()
    SECONDS = auto()
    LENGTH = auto()
    PERCENT = auto()
    GLASSES = auto()
    STEPS = auto()
    MEALS = auto()
    WORKOUTS = auto()
    DAYS = auto()
    WEEKS = auto()
    TIMES = auto()
    ENTRIES = auto()
