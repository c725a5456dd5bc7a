from datetime import date, time, timedelta

import pytest

from app.domain.account.tracking import Tracking
from app.domain.coach.occasions import CoachState, GoalStatus, choose_occasion
from app.domain.stats.day_totals import DayTotals

TODAY = date(2027, 1, 10)
MORNING = time(9)
EVENING = time(19)


def build_coach_state(glasses=(8, 8), sleep_min=None, **fields):
    """`glasses` has one metric per day and ends with today's."""
    days = [
        DayTotals(
            TODAY - timedelta(len(glasses) - 1 - index),
            glasses=count,
            sleep_min=sleep_min,
            is_logged=bool(count),
        )
        for index, count in enumerate(glasses)
    ]
    return CoachState(days, water_target_glasses=8, **fields)


def build_goal(metric, is_met=False):
    return GoalStatus("Goal", metric, target=16, value=5, is_met=is_met)


def choose_topic(local_time, coach_state, last_dates=None, is_coached=True):
    occasion = choose_occasion(local_time, coach_state, last_dates or {}, is_coached=is_coached)
    return occasion and occasion.topic


@pytest.mark.parametrize(
    ("local_time", "fields", "expected_topic"),
    [
        (MORNING, {"goal_day": 4}, "goals_halfway"),
        (EVENING, {"goal_day": 7, "glasses": (8, 3)}, "recap_due"),
        (EVENING, {"goal_day": 10}, "recap_due"),
        (MORNING, {"sleep_min": 359}, "short_sleep"),
        (MORNING, {"glasses": (8, None, None, None)}, "inactivity"),
        (MORNING, {"streak_through_yesterday": 7}, "streak_milestone"),
        (MORNING, {"follow_up_facts": ["Knee aches"]}, "memory_follow_up"),
        (EVENING, {"overdue_promise_titles": ["Stretch"]}, "promise_overdue"),
        (EVENING, {"goals": [build_goal("workout_minutes")]}, "goal_unmet"),
        (EVENING, {"glasses": (8, None)}, "nothing_logged"),
        (EVENING, {"glasses": (8, 3)}, "low_water"),
    ],
)
def test_occasion_follows_from_the_coach_state(local_time, fields, expected_topic):
    assert choose_topic(local_time, build_coach_state(**fields)) == expected_topic


@pytest.mark.parametrize(
    ("local_time", "fields"),
    [
        (MORNING, {"goal_day": 8, "sleep_min": 360, "streak_through_yesterday": 8}),
        (MORNING, {"glasses": (8, None, None, None, None)}),
        (MORNING, {"goal_day": 7}),
        (EVENING, {"glasses": (8, 4)}),
        (EVENING, {"glasses": (8, None, None)}),
        (EVENING, {"goals": [build_goal("workout_minutes", is_met=True)]}),
        (EVENING, {"goals": [build_goal("fasting_hours"), build_goal("sugar_grams")]}),
    ],
)
def test_there_is_no_occasion(local_time, fields):
    assert choose_topic(local_time, build_coach_state(**fields)) is None


@pytest.mark.parametrize(("days_ago", "expected_topic"), [(1, None), (2, "low_water")])
def test_topic_is_not_used_on_consecutive_days(days_ago, expected_topic):
    last_dates = {"low_water": TODAY - timedelta(days_ago)}

    assert choose_topic(EVENING, build_coach_state((1, 1)), last_dates) == expected_topic


def test_caring_note_needs_coaching():
    assert choose_topic(MORNING, build_coach_state(sleep_min=300), is_coached=False) is None


def test_last_message_of_day_7_is_reserved_for_the_recap():
    coach_state = build_coach_state((8, 3), goal_day=7, message_count=1)

    assert choose_topic(time(17), coach_state) is None


@pytest.mark.parametrize(("days_ago", "expected_topic"), [(6, None), (7, "low_mood")])
def test_low_mood_is_repeated_only_after_a_week(days_ago, expected_topic):
    coach_state = build_coach_state(low_mood_day_count=4)

    topic = choose_topic(MORNING, coach_state, {"low_mood": TODAY - timedelta(days_ago)})

    assert topic == expected_topic


@pytest.mark.parametrize(
    ("hidden_topic", "local_time", "fields"),
    [
        ("sleep", MORNING, {"sleep_min": 359}),
        ("mood", MORNING, {"low_mood_day_count": 3}),
        ("water", EVENING, {"glasses": (8, 3)}),
        ("workouts", EVENING, {"goals": [build_goal("workout_minutes")]}),
    ],
)
def test_hidden_topic_is_no_occasion(hidden_topic, local_time, fields):
    coach_state = build_coach_state(tracking=Tracking(**{hidden_topic: False}), **fields)

    assert choose_topic(local_time, coach_state) is None
