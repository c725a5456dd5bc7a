import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.domain.stats.weight_trend import WeightGoal, compute_trend

seeded = settings(derandomize=True, database=None, deadline=None)
daily_weight = st.none() | st.floats(min_value=25, max_value=300)
daily_weights = st.lists(daily_weight, max_size=40)
one_week = st.lists(daily_weight, min_size=7, max_size=7)


def test_trend_averages_only_logged_days():
    assert compute_trend([66, None, 64]) == [66, 66, 65]


def test_trend_ends_seven_days_after_the_last_weight():
    assert compute_trend([65] + [None] * 7) == [65] * 7 + [None]


@seeded
@given(daily_weights, one_week.filter(any))
def test_trend_lies_between_the_extremes_of_its_window(earlier_days, week):
    logged_kg = [kg for kg in week if kg]

    trend_kg = compute_trend(earlier_days + week)[-1]

    assert min(logged_kg) - 1e-9 <= trend_kg <= max(logged_kg) + 1e-9


@seeded
@given(daily_weights, one_week)
def test_days_before_the_window_do_not_affect_the_trend(earlier_days, week):
    assert compute_trend(earlier_days + week)[-1] == compute_trend(week)[-1]


@seeded
@given(daily_weights, daily_weights)
def test_later_days_do_not_change_earlier_points(days, later_days):
    assert compute_trend(days + later_days)[: len(days)] == compute_trend(days)


@seeded
@given(one_week.filter(any))
def test_order_within_the_window_does_not_affect_the_trend(week):
    assert compute_trend(week[::-1])[-1] == pytest.approx(compute_trend(week)[-1])


@pytest.mark.parametrize(
    ("start_kg", "goal_kg", "current_kg", "expected"),
    [
        (68, 64, 65, ("loss", 1, 0.75)),
        (68, 64, 69, ("loss", 5, 0)),
        (68, 64, 63, ("loss", 0, 1)),
        (50, 54, 51, ("gain", 3, 0.25)),
        (50, 54, 55, ("gain", 0, 1)),
        (60, 60, 60.8, ("maintenance", 0, 1)),
        (60, 60, 58, ("maintenance", 2, 0)),
    ],
)
def test_goal_progress(start_kg, goal_kg, current_kg, expected):
    goal = WeightGoal(start_kg, goal_kg, current_kg)

    assert (goal.direction, goal.remaining_kg, goal.progress) == expected
