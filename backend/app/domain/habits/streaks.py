"""Streaks of a promise. The app has the same rules; see contract/promise-streaks.json."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil
from typing import NamedTuple

from app.domain.habits.promises import Schedules, get_schedule, is_promise_due, is_streak_unbroken
from app.domain.stats.periods import (
    ONE_DAY,
    ONE_WEEK,
    DateRange,
    StatsPeriod,
    get_period_range,
    list_dates,
)
from app.domain.sync.retention import RETAINED_DAY_COUNT, get_retention_start


class Check(NamedTuple):
    """A date that was done, or that is a rest day."""

    is_rest: bool
    streak: int
    """The streak as of this date."""


class WeekProgress(NamedTuple):
    done_count: int
    target_count: int

    @property
    def is_reached(self) -> bool:
        return self.done_count >= self.target_count


@dataclass(frozen=True)
class PromiseHistory:
    schedules: Schedules
    checks: Mapping[date, Check]
    first_weekday: int


def is_weekly(schedules: Schedules, day: date) -> bool:
    return get_schedule(schedules, day).times_per_week is not None


def count_streak(history: PromiseHistory, day: date) -> int:
    """Return the streak as of `day`: in weeks if the schedule is weekly, and otherwise in days.

    It reads the stored streak of one earlier check. A pending day or week does not end a streak.
    """
    if is_weekly(history.schedules, day):
        return _count_earlier_weeks(history, day) + _is_week_kept(history, day)
    check = history.checks.get(day)
    return _count_earlier_days(history, day) + (check is not None and not check.is_rest)


def get_week_progress(history: PromiseHistory, day: date) -> WeekProgress:
    """Return the progress as of `day`. The target is prorated for rest days and inactive dates."""
    elapsed_dates = _list_week_dates_until(history, day)
    checks = [history.checks[item] for item in elapsed_dates if item in history.checks]
    rest_dates = {
        item for item in elapsed_dates if item in history.checks and history.checks[item].is_rest
    }
    excused_count = sum(
        item in rest_dates or not is_promise_due(history.schedules, item) for item in elapsed_dates
    )
    times_per_week = _get_times_per_week(history, day)
    target_count = ceil(times_per_week * (ONE_WEEK.days - excused_count) / ONE_WEEK.days)
    return WeekProgress(len(checks) - len(rest_dates), target_count)


def count_kept_dates(history: PromiseHistory, dates: Sequence[date]) -> tuple[int, int]:
    """Return the done count and the due count of `dates`.

    A rest day is not due, and a date of a weekly promise is a share of its weekly target.
    """
    rest_dates = {day for day, check in history.checks.items() if check.is_rest}
    due_dates = {day for day in dates if is_promise_due(history.schedules, day)} - rest_dates
    done_count = len(due_dates & history.checks.keys())
    weekly_total = sum(_get_times_per_week(history, day) for day in due_dates)
    return done_count, max(done_count, ceil(weekly_total / ONE_WEEK.days))


def _get_times_per_week(history: PromiseHistory, day: date) -> int:
    return get_schedule(history.schedules, day).times_per_week or ONE_WEEK.days


def _count_earlier_days(history: PromiseHistory, day: date) -> int:
    last_date = _find_last_check_date(history, before=day)
    if last_date is None or is_weekly(history.schedules, last_date):
        return 0
    is_unbroken = is_streak_unbroken(history.schedules, last_date, day)
    return history.checks[last_date].streak if is_unbroken else 0


def _count_earlier_weeks(history: PromiseHistory, day: date) -> int:
    week_start = _get_week_start(history, day)
    last_date = _find_last_check_date(history, before=week_start)
    if last_date is None or not is_weekly(history.schedules, last_date):
        return 0
    last_week_start = _get_week_start(history, last_date)
    if last_week_start < get_retention_start(day):
        return 0
    week_end = week_start - ONE_DAY
    while week_end >= last_week_start:
        if not (
            _is_week_kept(history, week_end) or get_week_progress(history, week_end).is_reached
        ):
            return 0
        week_end -= ONE_WEEK
    return history.checks[last_date].streak


def _is_week_kept(history: PromiseHistory, day: date) -> bool:
    """A check that reached the target of its own date keeps the week, whatever changes later."""
    progresses = (
        get_week_progress(history, item)
        for item in _list_week_dates_until(history, day)
        if item in history.checks and is_weekly(history.schedules, item)
    )
    return any(progress.done_count > 0 and progress.is_reached for progress in progresses)


def _find_last_check_date(history: PromiseHistory, before: date) -> date | None:
    dates = (before - timedelta(offset) for offset in range(1, RETAINED_DAY_COUNT))
    return next((item for item in dates if item in history.checks), None)


def _get_week_start(history: PromiseHistory, day: date) -> date:
    return get_period_range(StatsPeriod.WEEK, day, history.first_weekday).start


def _list_week_dates_until(history: PromiseHistory, day: date) -> list[date]:
    return list_dates(DateRange(_get_week_start(history, day), day))
