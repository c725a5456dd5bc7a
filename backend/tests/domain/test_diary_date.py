from datetime import date, datetime, time

import pytest

from app.domain.diary_date import DayStartChange, get_diary_date, resolve_diary_time
from tests.contract import load_contract_cases


def parse_changes(case):
    return [
        DayStartChange(datetime.fromisoformat(change["since"]), change["hour"])
        for change in case["changes"]
    ]


@pytest.mark.parametrize("case", load_contract_cases("diary-dates"))
def test_diary_date_matches_the_contract(case):
    instant = datetime.fromisoformat(case["instant"])
    diary_date = get_diary_date(instant, case["timezone"], parse_changes(case))
    assert diary_date.isoformat() == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("diary-times"))
def test_diary_time_matches_the_contract(case):
    day, wall_time = date.fromisoformat(case["date"]), time.fromisoformat(case["time"])
    instant = resolve_diary_time(day, wall_time, case["timezone"], parse_changes(case))
    assert instant == datetime.fromisoformat(case["expected"])
