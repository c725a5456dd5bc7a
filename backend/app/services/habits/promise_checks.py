"""Checks, backfills and rest days of a promise."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from app.domain.billing.tiers import Feature
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.promises import (
    BACKFILL_DAY_COUNT,
    Mission,
    is_backfill_expired,
    is_mission_expired,
)
from app.domain.habits.streaks import Check, count_streak
from app.domain.local_time import get_local_datetime
from app.domain.stats.periods import ONE_DAY, StatsPeriod, get_period_range
from app.domain.sync.records import Collection, derive_daily_id
from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.promises import PromiseCheckWrite
from app.services.context import UserContext, lock_user
from app.services.habits.promise_streaks import (
    build_history,
    load_checks_around,
    recount_streaks,
    select_settled_checks,
)
from app.services.habits.promises import list_schedules
from app.services.sync.records import (
    delete_record,
    find_record,
    get_record,
    save_record,
)


async def save_promise_check(
    context: UserContext, record_id: UUID, write: PromiseCheckWrite
) -> PromiseCheck:
    if record_id != derive_daily_id(write.promise_id, Collection.PROMISE_CHECKS, write.date):
        message = f"id {record_id} is not derived from promiseId and date."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="id")
    # A device east of the account's time zone can be one date ahead.
    if write.date > context.calendar_date + ONE_DAY:
        raise AppError(ErrorCode.DATE_IN_FUTURE, f"date {write.date} is in the future.")

    await lock_user(context.session, context.user.id)
    promise = await get_record(context, DailyPromise, write.promise_id)
    if write.done_at:
        _reject_late_check(context, promise, write.date, write.done_at)
    elif write.is_rest:
        await _reject_late_rest_day(context, record_id, write)
    stored_checks = await load_checks_around(context, promise.id, write.date)
    history = build_history(context, list_schedules(context, promise), stored_checks.values())
    streak = 0
    if write.done_at or write.is_rest:
        checks = {**history.checks, write.date: Check(write.is_rest, streak=0)}
        streak = count_streak(replace(history, checks=checks), write.date)
    values = write.model_dump() | {"streak": streak}
    check = await save_record(context, PromiseCheck, record_id, values)
    stored_checks[check.date] = check
    await recount_streaks(context, history.schedules, stored_checks, check.date + ONE_DAY)
    return check


async def delete_promise_check(
    context: UserContext, record_id: UUID, updated_at: datetime | None
) -> PromiseCheck:
    check = await delete_record(context, PromiseCheck, record_id, updated_at)
    promise = await get_record(context, DailyPromise, check.promise_id)
    stored_checks = await load_checks_around(context, promise.id, check.date)
    await recount_streaks(context, list_schedules(context, promise), stored_checks, check.date)
    return check


async def list_month_checks(
    context: UserContext, promise_id: UUID, day: date
) -> Sequence[PromiseCheck]:
    """Return the checks in the month of `day`, except those outside the tier's history window."""
    promise = await get_record(context, DailyPromise, promise_id)
    month = get_period_range(StatsPeriod.MONTH, day, context.user.effective_first_weekday)
    query = select_settled_checks(context).where(
        PromiseCheck.promise_id == promise.id, PromiseCheck.date.between(*month)
    )
    checks = await context.session.scalars(query.order_by(PromiseCheck.date))
    return [check for check in checks if not context.is_date_locked(check.date)]


def has_active_mission(context: UserContext, promise: DailyPromise) -> bool:
    has_mission = promise.alarm and promise.mission != Mission.NONE
    return has_mission and context.has_feature(Feature.MISSION_ALARMS)


def _reject_late_check(
    context: UserContext, promise: DailyPromise, day: date, done_at: datetime
) -> None:
    """`done_at` counts, not the arrival, so an offline check still syncs."""
    checked_at = get_local_datetime(done_at, context.user.timezone)
    if is_backfill_expired(day, checked_at):
        message = f"date {day} is more than {BACKFILL_DAY_COUNT} days before the check."
        raise AppError(ErrorCode.BACKFILL_EXPIRED, message)
    if has_active_mission(context, promise) and is_mission_expired(day, checked_at):
        message = f"doneAt is after date {day}, and the promise has a mission."
        raise AppError(ErrorCode.MISSION_EXPIRED, message)


async def _reject_late_rest_day(
    context: UserContext, record_id: UUID, write: PromiseCheckWrite
) -> None:
    """A date with a stored check is exempt, because a restored version has a new `updated_at`."""
    is_expired = is_backfill_expired(
        write.date, get_local_datetime(write.updated_at, context.user.timezone)
    )
    if is_expired and await find_record(context, PromiseCheck, record_id) is None:
        message = f"date {write.date} is more than {BACKFILL_DAY_COUNT} days before updatedAt."
        raise AppError(ErrorCode.BACKFILL_EXPIRED, message)
