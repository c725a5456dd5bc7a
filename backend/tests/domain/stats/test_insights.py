from datetime import date

import pytest

from app.domain.account.targets import Targets
from app.domain.account.tracking import Tracking
from app.domain.stats.day_totals import DayTotals
from app.domain.stats.insights import (
    Insight,
    choose_day_insight,
    choose_habit_insight,
    choose_weight_insight,
)
from app.domain.stats.weight_trend import WeightGoal

YESTERDAY = date(2027, 1, 9)
TODAY = date(2027, 1, 10)
LOSS_GOAL = WeightGoal(start_kg=68, goal_kg=64, current_kg=66)


@pytest.mark.parametrize(
    ("metrics", "expected"),
    [
        ({"meal_count": 3, "protein_g": 110}, Insight("protein_target_met", {"grams": 110})),
        ({"glasses": 8}, Insight("water_target_met", {"count": 8})),
        (
            {"workout_count": 1, "workout_min": 30, "kcal_out": 280},
            Insight("workout_logged", {"minutes": 30, "kcal": 280}),
        ),
        ({"glasses": 5}, Insight("water_remaining", {"count": 3})),
    ],
)
def test_day_insight(metrics, expected):
    day = DayTotals(TODAY, is_logged=True, **metrics)

    assert choose_day_insight(day, Targets(), TODAY, Tracking()) == expected


def test_unlogged_day_has_no_insight():
    assert choose_day_insight(DayTotals(TODAY, steps=8000), Targets(), TODAY, Tracking()) is None


def test_past_day_does_not_report_remaining_water():
    insight = choose_day_insight(
        DayTotals(YESTERDAY, glasses=5, is_logged=True), Targets(), TODAY, Tracking()
    )

    assert insight == Insight("day_logged")


@pytest.mark.parametrize(
    ("metrics", "expected_code"),
    [
        ({"workout_count": 1}, "workout_days"),
        ({"glasses": 8}, "water_target_days"),
        ({"meal_count": 3, "kcal_in": 1850}, "calorie_target_days"),
        ({"meal_count": 1, "kcal_in": 900}, "logged_days"),
    ],
)
def test_habit_insight(metrics, expected_code):
    days = [DayTotals(day, is_logged=True, **metrics) for day in (YESTERDAY, TODAY)]

    insight = choose_habit_insight(days, {YESTERDAY: Targets(), TODAY: Targets()}, Tracking())

    assert insight == Insight(expected_code, {"count": 2})


def test_weight_change_toward_the_goal_is_reported():
    assert choose_weight_insight(LOSS_GOAL, -0.5) == Insight("weight_toward_goal", {"kg": 0.5})


def test_weight_change_away_from_the_goal_is_not_reported():
    assert choose_weight_insight(LOSS_GOAL, 0.5) is None


def test_weight_loss_beyond_the_goal_is_not_reported():
    assert choose_weight_insight(WeightGoal(68, 64, current_kg=62), -0.5) is None


def test_day_insight_omits_hidden_topics():
    day = DayTotals(TODAY, protein_g=300, workout_min=30, kcal_out=280, is_logged=True)

    insight = choose_day_insight(day, Targets(), TODAY, Tracking(calories=False, water=False))

    assert insight == Insight("day_logged")


def test_habit_insight_omits_hidden_topics():
    days = [DayTotals(day, glasses=20, is_logged=True) for day in (YESTERDAY, TODAY)]
    targets = {YESTERDAY: Targets(), TODAY: Targets()}

    assert choose_habit_insight(days, targets, Tracking(water=False)).code == "logged_days"
