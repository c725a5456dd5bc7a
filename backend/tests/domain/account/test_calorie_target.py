from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.account.calorie_target import (
    BodyMeasurements,
    CalorieBasis,
    CalorieProposal,
    compute_maintenance_kcal,
    propose_calorie_target,
)
from app.domain.preferences import ActivityLevel, Sex

# Resting energy is 1,730 kcal, and maintenance 2,076 kcal.
BODY = BodyMeasurements(
    sex=Sex.MALE,
    age_years=40,
    height_cm=180,
    weight_kg=80,
    goal_weight_kg=80,
    activity_level=ActivityLevel.SEDENTARY,
)
ANY_BODY = st.builds(
    BodyMeasurements,
    age_years=st.integers(18, 127),
    height_cm=st.floats(100, 250),
    weight_kg=st.floats(25, 150),
    goal_weight_kg=st.floats(25, 300),
)


def propose_for(**changes):
    return propose_calorie_target(replace(BODY, **changes))


@pytest.mark.parametrize(
    ("sex", "expected"), [(Sex.MALE, 2076), (Sex.FEMALE, 1876.8), (Sex.UNSTATED, 1976.4)]
)
def test_maintenance_follows_mifflin_st_jeor(sex, expected):
    assert compute_maintenance_kcal(replace(BODY, sex=sex)) == pytest.approx(expected)


def test_goal_at_the_current_weight_gives_maintenance():
    assert propose_for() == CalorieProposal(2080, CalorieBasis.MAINTENANCE)


def test_deficit_is_20_percent_of_a_low_maintenance():
    assert propose_for(goal_weight_kg=70) == CalorieProposal(1670, CalorieBasis.DEFICIT)


def test_deficit_is_500_kcal_of_a_high_maintenance():
    assert propose_for(goal_weight_kg=70, activity_level=ActivityLevel.HIGH).calorie_target == 2490


def test_higher_goal_weight_gives_a_surplus():
    assert propose_for(goal_weight_kg=85) == CalorieProposal(2380, CalorieBasis.SURPLUS)


def test_underweight_goal_gives_no_deficit():
    assert propose_for(goal_weight_kg=59) == CalorieProposal(2080, CalorieBasis.UNDERWEIGHT_GOAL)


@pytest.mark.parametrize(("sex", "expected"), [(Sex.FEMALE, 1200), (Sex.MALE, 1500)])
def test_target_stops_at_the_minimum(sex, expected):
    proposal = propose_for(sex=sex, height_cm=150, weight_kg=55, goal_weight_kg=48)

    assert proposal == CalorieProposal(expected, CalorieBasis.MINIMUM)


def test_target_stops_at_the_largest_value_that_settings_accepts():
    proposal = propose_for(weight_kg=300, goal_weight_kg=300, activity_level=ActivityLevel.HIGH)

    assert proposal.calorie_target == 6000


@given(ANY_BODY)
def test_deficit_never_exceeds_either_limit(body):
    maintenance_kcal = compute_maintenance_kcal(body)

    deficit_kcal = maintenance_kcal - propose_calorie_target(body).calorie_target

    assert deficit_kcal <= min(500, maintenance_kcal * 0.2) + 1e-6
