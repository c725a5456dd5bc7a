from dataclasses import replace

import pytest

from app.domain.account.calorie_target import BodyMeasurements
from app.domain.account.expenditure import Expenditure
from app.domain.account.target_offer import build_target_offer
from app.domain.account.targets import Targets
from app.domain.preferences import ActivityLevel, Sex

BODY = BodyMeasurements(Sex.FEMALE, 33, 166, 68, 64, ActivityLevel.LIGHT)


def find_offered_target(expenditure_kcal, targets, standard_error_kcal=0, **body_fields):
    expenditure = Expenditure(expenditure_kcal, standard_error_kcal, span_days=28)
    offer = build_target_offer(expenditure, replace(BODY, **body_fields), targets)
    return offer.offered_target if offer else None


@pytest.mark.parametrize(("goal_weight_kg", "expected"), [(64, 1600), (68, 2000), (72, 2300)])
def test_the_offer_follows_the_goal(goal_weight_kg, expected):
    targets = Targets(expected + 100)

    assert find_offered_target(2000, targets, goal_weight_kg=goal_weight_kg) == expected


@pytest.mark.parametrize(("current", "expected"), [(2200, 2050), (1300, 1450)])
def test_the_target_moves_at_most_150_kcal(current, expected):
    assert find_offered_target(2000, Targets(current)) == expected


def test_a_small_difference_is_not_offered():
    assert find_offered_target(2000, Targets(1640)) is None


def test_a_difference_within_the_standard_error_is_not_offered():
    assert find_offered_target(2000, Targets(1700), standard_error_kcal=120) is None


@pytest.mark.parametrize(
    ("sex", "expenditure_kcal", "minimum"), [(Sex.FEMALE, 1400, 1200), (Sex.MALE, 1600, 1500)]
)
def test_the_offer_stops_at_the_minimum(sex, expenditure_kcal, minimum):
    assert find_offered_target(expenditure_kcal, Targets(minimum + 100), sex=sex) == minimum


def test_a_step_that_stays_below_the_minimum_is_not_offered():
    assert find_offered_target(2000, Targets(900)) is None


def test_an_underweight_goal_gets_no_offer():
    assert find_offered_target(2000, Targets(2200), goal_weight_kg=48) is None


@pytest.mark.parametrize("expenditure_kcal", [1100, 3500])
def test_an_implausible_expenditure_gives_no_offer(expenditure_kcal):
    assert find_offered_target(expenditure_kcal, Targets(1900)) is None


def test_a_target_that_leaves_no_carbohydrate_is_not_offered():
    assert find_offered_target(2000, Targets(1750, protein_target_g=200, fat_target_g=95)) is None
