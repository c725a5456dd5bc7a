from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.habits.promises import Schedule, change_schedule, is_promise_due, is_streak_unbroken
from app.domain.habits.streaks import Check, PromiseHistory, count_streak, get_week_progress
from tests.contract import load_contract_cases

CONTRACT = load_contract_cases("promise-schedules")
STREAK_CASES = load_contract_cases("promise-streaks")["cases"]
FIRST_DATE = date(2027, 1, 1)

dates = st.dates(FIRST_DATE, date(2027, 1, 31))
weekdays = st.integers(1, 7)
schedules = st.builds(
    Schedule, st.lists(weekdays, unique=True), dates, st.booleans(), st.none() | st.integers(1, 6)
)


def parse_schedule(fields):
    start_date = date.fromisoformat(fields["startDate"])
    return Schedule(fields["repeatDays"], start_date, fields["active"], fields.get("timesPerWeek"))


def build_history(case):
    history = [parse_schedule(case["schedule"])]
    for change in case["changes"]:
        change_date = date.fromisoformat(change["date"])
        history = change_schedule(history, parse_schedule(change["schedule"]), change_date)
    return history


def replay_checks(history, is_rest_by_date, first_weekday):
    """Store each check with its streak, oldest first."""
    checks = {}
    promise_history = PromiseHistory(history, checks, first_weekday)
    for day, is_rest in sorted(is_rest_by_date.items()):
        checks[day] = Check(is_rest, streak=0)
        checks[day] = Check(is_rest, count_streak(promise_history, day))
    return promise_history


def replay_case(case):
    is_rest_by_date = {
        date.fromisoformat(day): day in case["restDates"]
        for day in case["doneDates"] + case["restDates"]
    }
    return replay_checks(build_history(case), is_rest_by_date, case["firstWeekday"])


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


@pytest.mark.parametrize("case", STREAK_CASES, ids=lambda case: case["name"])
def test_streak_matches_the_contract(case):
    assert count_streak(replay_case(case), date.fromisoformat(case["date"])) == case["streak"]


@pytest.mark.parametrize(
    "case", [case for case in STREAK_CASES if case["weekProgress"]], ids=lambda case: case["name"]
)
def test_week_progress_matches_the_contract(case):
    progress = get_week_progress(replay_case(case), date.fromisoformat(case["date"]))

    assert progress == (case["weekProgress"]["doneCount"], case["weekProgress"]["targetCount"])


@given(schedules, schedules, dates, st.dictionaries(dates, st.booleans()), weekdays)
def test_change_of_schedule_never_alters_a_past_streak(
    first_schedule, schedule, change_date, is_rest_by_date, first_weekday
):
    past_checks = {day: is_rest for day, is_rest in is_rest_by_date.items() if day < change_date}
    expected = replay_checks([first_schedule], past_checks, first_weekday).checks

    history = change_schedule([first_schedule], schedule, change_date)

    assert replay_checks(history, past_checks, first_weekday).checks == expected
