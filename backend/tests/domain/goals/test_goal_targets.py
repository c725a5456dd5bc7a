from datetime import date, timedelta

import pytest

from app.domain.goals.goals import GoalMetric, is_target_reached
from app.domain.stats.day_totals import DayTotals
from tests.contract import load_contract_cases

TODAY = date(2027, 1, 10)


@pytest.mark.parametrize("case", load_contract_cases("goal-targets"))
def test_target_result_matches_the_contract(case):
    day = TODAY - timedelta(days=1) if case["isFinished"] else TODAY
    totals = DayTotals(day, glasses=case["value"], protein_g=case["value"], sugar_g=case["value"])

    is_reached = is_target_reached(GoalMetric(case["metric"]), case["target"], totals, TODAY)

    assert is_reached is case["expected"]
