import pytest

from app.domain.account.cautions import find_calorie_target_caution, find_goal_weight_caution
from tests.contract import load_contract_cases

CASES = load_contract_cases("cautions")


@pytest.mark.parametrize("case", CASES["calorieTargets"], ids=str)
def test_calorie_target_caution_matches_the_contract(case):
    assert find_calorie_target_caution(case["calorieTarget"], case["sex"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["goalWeights"], ids=str)
def test_goal_weight_caution_matches_the_contract(case):
    assert find_goal_weight_caution(case["goalWeightKg"], case["heightCm"]) == case["expected"]
