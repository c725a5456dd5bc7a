from datetime import date, timedelta
from random import Random

import pytest

from app.domain.stats.weight_rate import WeightRate, fit_weight_rate, project_goal_date
from app.domain.stats.weight_trend import WeightGoal

TODAY = date(2027, 1, 10)


def build_weights(ages_in_days, kg_per_day=-0.1):
    return {TODAY - timedelta(age): 70 - kg_per_day * age for age in ages_in_days}


def test_weekly_weigh_ins_give_the_weekly_rate():
    rate = fit_weight_rate(build_weights([21, 14, 7, 0]), TODAY)

    assert rate.kg_per_week == pytest.approx(-0.7)


def test_weigh_ins_before_the_window_are_ignored():
    weights_kg = build_weights([21, 14, 7, 0]) | {TODAY - timedelta(30): 120}

    assert fit_weight_rate(weights_kg, TODAY).kg_per_week == pytest.approx(-0.7)


@pytest.mark.parametrize(
    "ages_in_days",
    [[20, 10, 0], range(14), [28, 21, 14, 7]],
    ids=["too few", "too short a span", "too old"],
)
def test_insufficient_weigh_ins_give_no_rate(ages_in_days):
    assert fit_weight_rate(build_weights(ages_in_days), TODAY) is None


@pytest.mark.parametrize(
    ("goal", "kg_per_day"),
    [
        (WeightGoal(start_kg=75, goal_kg=68, current_kg=70), -0.125),
        (WeightGoal(start_kg=60, goal_kg=66, current_kg=64), 0.125),
        (WeightGoal(start_kg=70, goal_kg=70, current_kg=72), -0.125),
    ],
    ids=["loss", "gain", "return to maintenance"],
)
def test_goal_date_follows_the_rate(goal, kg_per_day):
    assert project_goal_date(goal, WeightRate(kg_per_day, 0.01), TODAY) == date(2027, 1, 26)


@pytest.mark.parametrize(
    ("current_kg", "rate"),
    [
        (70, WeightRate(0.1, 0.01)),
        (70, WeightRate(0, 0)),
        (68.1, WeightRate(-0.005, 0)),
        (80, WeightRate(-0.01, 0)),
        (67, WeightRate(0.1, 0.01)),
    ],
    ids=["moving away", "constant", "too slow", "beyond two years", "reached"],
)
def test_goal_has_no_date(current_kg, rate):
    goal = WeightGoal(start_kg=75, goal_kg=68, current_kg=current_kg)

    assert project_goal_date(goal, rate, TODAY) is None


def test_noise_around_a_constant_weight_rarely_gives_a_date():
    random = Random(1)
    goal = WeightGoal(start_kg=75, goal_kg=68, current_kg=70)
    date_count = 0
    for _ in range(200):
        weights_kg = {TODAY - timedelta(age): random.gauss(70, 0.5) for age in range(30)}
        date_count += project_goal_date(goal, fit_weight_rate(weights_kg, TODAY), TODAY) is not None

    assert date_count <= 2
