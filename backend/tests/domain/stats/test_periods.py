from datetime import date

import pytest

from app.domain.stats.periods import StatsPeriod, get_period_range
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("periods"))
def test_period_range_matches_contract(case):
    day = date.fromisoformat(case["date"])

    start, end = get_period_range(StatsPeriod(case["period"]), day, case["firstWeekday"])

    assert (start.isoformat(), end.isoformat()) == (case["start"], case["end"])
