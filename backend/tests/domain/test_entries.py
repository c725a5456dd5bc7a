from datetime import time

import pytest

from app.domain.entries import infer_meal_type
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("meal-types"))
def test_meal_type_matches_the_contract(case):
    assert infer_meal_type(time(case["hour"])) == case["expected"]
