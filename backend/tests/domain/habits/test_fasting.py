from datetime import datetime

import pytest

from app.domain.habits.fasting import FastPlan, compute_fast_state
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("fast-states"), ids=lambda case: case["name"])
def test_fast_state_matches_the_contract(case):
    start_at = datetime.fromisoformat(case["startAt"])
    end_at = case["endAt"] and datetime.fromisoformat(case["endAt"])

    assert compute_fast_state(FastPlan(case["plan"]), start_at, end_at) == case["expected"]
