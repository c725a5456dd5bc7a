from datetime import date

import pytest

from app.domain.habits.promises import is_streak_unbroken
from tests.contract import load_contract_cases


@pytest.mark.parametrize(
    "case", load_contract_cases("promise-streaks"), ids=lambda case: case["name"]
)
def test_streak_breaks_only_on_a_missed_due_date(case):
    last_done_date = date.fromisoformat(case["lastDoneDate"])
    day = date.fromisoformat(case["date"])

    assert is_streak_unbroken(case["repeatDays"], last_done_date, day) == case["isUnbroken"]
