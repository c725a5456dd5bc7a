"""Selects the topic of a proactive message, if any applies."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, time
from enum import StrEnum, auto

from app.domain.account.tracking import Tracking
from app.domain.chat.messages import ChipAction
from app.domain.coach.coach_schedule import (
    EVENING_START,
    MAX_MESSAGES_PER_DAY,
    MORNING_END,
    RECAP_INVITATION_TIME,
)
from app.domain.goals.goal_proposals import is_metric_tracked
from app.domain.goals.goals import GOAL_DAY_COUNT, GoalMetric
from app.domain.stats.day_totals import DayTotals

INACTIVITY_DAYS = 3
LOW_MOOD_DAYS = 3
MEMORY_FOLLOW_UP_DAYS = 2
MIN_DAYS_BETWEEN_REPEATS = 2
SHORT_SLEEP_MINUTES = 360
STREAK_MILESTONES = frozenset({3, 7, 14, 30, 50, 100, 200, 300})
REMINDER_METRICS = (GoalMetric.WATER_GLASSES, GoalMetric.WORKOUT_MINUTES, GoalMetric.STEP_COUNT)
"""The coach never urges the user to eat less or to fast longer."""


class Topic(StrEnum):
    RECAP_DUE = auto()
    GOALS_HALFWAY = auto()
    PROMISE_OVERDUE = auto()
    GOAL_UNMET = auto()
    NOTHING_LOGGED = auto()
    LOW_WATER = auto()
    SHORT_SLEEP = auto()
    LOW_MOOD = auto()
    INACTIVITY = auto()
    STREAK_MILESTONE = auto()
    ACHIEVEMENT = auto()
    MEMORY_FOLLOW_UP = auto()


REMINDER_TOPICS = (Topic.GOALS_HALFWAY, Topic.RECAP_DUE)
"""The topics that every tier gets."""
DAYS_BETWEEN_REPEATS_BY_TOPIC = {Topic.LOW_MOOD: 7}
"""The exceptions to MIN_DAYS_BETWEEN_REPEATS."""
HALFWAY_GOAL_DAY = 4
RECAP_GOAL_DAYS = (GOAL_DAY_COUNT, GOAL_DAY_COUNT + 3)

ACTIONS_BY_TOPIC = {
    Topic.RECAP_DUE: [ChipAction.OPEN_GOALS],
    Topic.GOALS_HALFWAY: [ChipAction.OPEN_GOALS],
    Topic.PROMISE_OVERDUE: [ChipAction.OPEN_PROMISES],
    Topic.GOAL_UNMET: [ChipAction.OPEN_GOALS],
    Topic.NOTHING_LOGGED: [ChipAction.OPEN_MEAL_FORM, ChipAction.ADD_GLASS],
    Topic.LOW_WATER: [ChipAction.ADD_GLASS],
    Topic.INACTIVITY: [ChipAction.ADD_GLASS],
}


@dataclass(frozen=True)
class Occasion:
    topic: Topic
    subject: str | None = None
    """The title of a goal or promise, an achievement, or a remembered fact."""
    value: int | None = None
    target: int | None = None


@dataclass(frozen=True)
class GoalStatus:
    """One goal on one date."""

    title: str
    metric: GoalMetric
    target: int
    value: int
    is_met: bool


@dataclass(frozen=True)
class CoachState:
    days: Sequence[DayTotals]
    """The last 7 days, ending with today."""
    water_target_glasses: int
    streak_through_yesterday: int = 0
    goal_day: int = 0
    """0 without an open goal set. It exceeds GOAL_DAY_COUNT while the recap is pending."""
    goals: Sequence[GoalStatus] = ()
    overdue_promise_titles: Sequence[str] = ()
    achievements: Sequence[str] = ()
    """Yesterday's. They are loaded only before MORNING_END."""
    follow_up_facts: Sequence[str] = ()
    low_mood_day_count: int = 0
    message_count: int = 0
    """The coach's messages so far today."""
    tracking: Tracking = field(default_factory=Tracking)

    def list_tracked_goals(self) -> list[GoalStatus]:
        return [goal for goal in self.goals if is_metric_tracked(goal.metric, self.tracking)]


def choose_occasion(
    local_time: time,
    coach_state: CoachState,
    last_dates_by_topic: Mapping[Topic, date],
    *,
    is_coached: bool,
) -> Occasion | None:
    """Return the occasion with the highest priority whose topic was not used recently."""
    is_invitation_ahead = (
        coach_state.goal_day in RECAP_GOAL_DAYS and local_time < RECAP_INVITATION_TIME
    )
    # The day's last message is reserved for the invitation.
    if coach_state.message_count + is_invitation_ahead >= MAX_MESSAGES_PER_DAY:
        return None
    today = coach_state.days[-1].date
    for occasion in _iterate_occasions(local_time, coach_state):
        last_date = last_dates_by_topic.get(occasion.topic, date.min)
        is_allowed = is_coached or occasion.topic in REMINDER_TOPICS
        gap_days = DAYS_BETWEEN_REPEATS_BY_TOPIC.get(occasion.topic, MIN_DAYS_BETWEEN_REPEATS)
        if is_allowed and (today - last_date).days >= gap_days:
            return occasion
    return None


def _iterate_occasions(local_time: time, coach_state: CoachState) -> Iterator[Occasion]:
    if local_time >= RECAP_INVITATION_TIME and coach_state.goal_day in RECAP_GOAL_DAYS:
        yield Occasion(Topic.RECAP_DUE)
    if coach_state.tracking.mood and coach_state.low_mood_day_count >= LOW_MOOD_DAYS:
        yield Occasion(Topic.LOW_MOOD)
    if local_time < MORNING_END:
        yield from _iterate_morning(coach_state)
    for title in coach_state.overdue_promise_titles:
        yield Occasion(Topic.PROMISE_OVERDUE, title)
    if local_time >= EVENING_START:
        yield from _iterate_evening(coach_state)


def _iterate_morning(coach_state: CoachState) -> Iterator[Occasion]:
    if coach_state.goal_day == HALFWAY_GOAL_DAY:
        yield Occasion(Topic.GOALS_HALFWAY)
    sleep_min = coach_state.days[-1].sleep_min
    if coach_state.tracking.sleep and sleep_min and sleep_min < SHORT_SLEEP_MINUTES:
        yield Occasion(Topic.SHORT_SLEEP)
    if _count_days_since_entry(coach_state) == INACTIVITY_DAYS:
        yield Occasion(Topic.INACTIVITY, value=INACTIVITY_DAYS)
    if coach_state.streak_through_yesterday in STREAK_MILESTONES:
        yield Occasion(Topic.STREAK_MILESTONE, value=coach_state.streak_through_yesterday)
    for achievement in coach_state.achievements:
        yield Occasion(Topic.ACHIEVEMENT, achievement)
    for fact in coach_state.follow_up_facts:
        yield Occasion(Topic.MEMORY_FOLLOW_UP, fact)


def _iterate_evening(coach_state: CoachState) -> Iterator[Occasion]:
    for goal in coach_state.list_tracked_goals():
        if goal.metric in REMINDER_METRICS and not goal.is_met and goal.value < goal.target:
            yield Occasion(Topic.GOAL_UNMET, goal.title, goal.value, goal.target)
    if _count_days_since_entry(coach_state) == 1:
        yield Occasion(Topic.NOTHING_LOGGED)
    today = coach_state.days[-1]
    glasses = today.glasses or 0
    tracks_water = coach_state.tracking.water and any(day.glasses for day in coach_state.days)
    if today.is_logged and tracks_water and glasses < coach_state.water_target_glasses / 2:
        yield Occasion(Topic.LOW_WATER, value=glasses, target=coach_state.water_target_glasses)


def _count_days_since_entry(coach_state: CoachState) -> int | None:
    newest_first = enumerate(reversed(coach_state.days))
    return next((days_ago for days_ago, day in newest_first if day.is_logged), None)
