from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.habits.promises import Schedule, change_schedule, is_promise_due, is_streak_unbroken
from tests.contract import load_contract_cases

CONTRACT = load_contract_cases("promise-schedules")
FIRST_DATE = date(2027, 1, 1)

dates = st.dates(FIRST_DATE, date(2027, 1, 31))
schedules = st.builds(Schedule, st.lists(st.integers(1, 7), unique=True), dates, st.booleans())


def parse_schedule(fields):
    return Schedule(fields["repeatDays"], date.fromisoformat(fields["startDate"]), fields["active"])


def build_history(case):
    history = [parse_schedule(case["schedule"])]
    for change in case["changes"]:
        change_date = date.fromisoformat(change["date"])
        history = change_schedule(history, parse_schedule(change["schedule"]), change_date)
    return history


def list_due_dates_before(history, end_date):
    days = (FIRST_DATE + timedelta(offset) for offset in range((end_date - FIRST_DATE).days))
    return [day for day in days if is_promise_due(history, day)]


@pytest.mark.parametrize("case", CONTRACT["dueCases"], ids=lambda case: case["name"])
def test_date_follows_the_schedule_that_applied_on_it(case):
    history = build_history(case)

    due_dates = [
        day for day in CONTRACT["dates"] if is_promise_due(history, date.fromisoformat(day))
    ]

    assert due_dates == case["dueDates"]


@pytest.mark.parametrize("case", CONTRACT["streakCases"], ids=lambda case: case["name"])
def test_streak_breaks_only_on_a_missed_due_date(case):
    last_done_date = date.fromisoformat(case["lastDoneDate"])
    day = date.fromisoformat(case["date"])

    assert is_streak_unbroken(build_history(case), last_done_date, day) == case["isUnbroken"]


@given(schedules, st.lists(st.tuples(schedules, dates), min_size=1))
def test_change_of_schedule_never_alters_a_past_day(first_schedule, changes):
    history = [first_schedule]
    for schedule, change_date in changes:
        expected = list_due_dates_before(history, change_date)

        history = change_schedule(history, schedule, change_date)

        assert list_due_dates_before(history, change_date) == expected
