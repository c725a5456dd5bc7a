"""The stored streaks of a promise's checks.

Each check stores the streak as of its date. A new check therefore reads only the recent ones, and a
device that holds only recent checks still knows a streak of any length.
"""

from collections.abc import Iterable, Mapping
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import Select, or_

from app.domain.habits.promises import Schedules
from app.domain.habits.streaks import Check, PromiseHistory, count_streak
from app.domain.sync.retention import get_retention_start
from app.models.promises import PromiseCheck
from app.services.context import UserContext
from app.services.sync.records import select_records, update_derived_columns


def select_settled_checks(context: UserContext) -> Select[PromiseCheck]:
    """Select the checks that are done or are rest days."""
    return select_records(context, PromiseCheck).where(
        or_(PromiseCheck.done_at.is_not(None), PromiseCheck.is_rest)
    )


async def load_checks_around(
    context: UserContext, promise_id: UUID, day: date
) -> dict[date, PromiseCheck]:
    """Return the checks that the streak of `day` depends on, and those that depend on it."""
    query = select_settled_checks(context).where(
        PromiseCheck.promise_id == promise_id, PromiseCheck.date >= get_retention_start(day)
    )
    return {check.date: check for check in await context.session.scalars(query)}


def build_history(
    context: UserContext, schedules: Schedules, checks: Iterable[PromiseCheck]
) -> PromiseHistory:
    checks_by_date = {
        check.date: Check(check.is_rest, check.streak)
        for check in checks
        if (check.done_at or check.is_rest) and not check.deleted_at
    }
    return PromiseHistory(schedules, checks_by_date, context.user.effective_first_weekday)


async def recount_streaks(
    context: UserContext, schedules: Schedules, stored: Mapping[date, PromiseCheck], start: date
) -> None:
    """Correct the streaks of the `stored` checks that are dated `start` or later."""
    history = build_history(context, schedules, stored.values())
    checks = dict(history.checks)
    for day in sorted(item for item in checks if item >= start):
        streak = count_streak(replace(history, checks=checks), day)
        if streak != checks[day].streak:
            checks[day] = checks[day]._replace(streak=streak)
            await update_derived_columns(context, stored[day], {"streak": streak})
