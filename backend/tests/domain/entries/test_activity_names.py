import pytest

from app.domain.entries.activity_names import find_contained_name
from tests.contract import load_contract_cases

CONTRACT = load_contract_cases("activity-names")


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
def test_contained_name_matches_the_contract(case):
    assert find_contained_name(case["name"], CONTRACT["knownNames"]) == case["expected"]
