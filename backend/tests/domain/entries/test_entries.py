from datetime import time

import pytest

from app.domain.entries.entries import infer_meal_type, is_weight_outlier
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("meal-types"))
def test_meal_type_matches_the_contract(case):
    assert infer_meal_type(time(case["hour"])) == case["expected"]


@pytest.mark.parametrize(("weight_kg", "expected"), [(65.4, False), (65.5, True), (55.3, True)])
def test_weight_is_an_outlier_only_beyond_5_kg(weight_kg, expected):
    assert is_weight_outlier(weight_kg, previous_weight_kg=60.4) is expected
