"""The daily checks of a promise.

Each check stores the streak that ends with it. A new check therefore reads only the previous one,
and a device that holds only recent checks still knows a streak of any length.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select

from app.domain.errors import AppError, ErrorCode
from app.domain.habits.promises import is_streak_unbroken
from app.domain.stats.periods import ONE_DAY
from app.domain.sync.records import Collection, derive_daily_id
from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.promises import PromiseCheckWrite
from app.services.context import UserContext, lock_user
from app.services.habits.promises import list_schedules
from app.services.sync.records import (
    delete_record,
    get_record,
    save_record,
    select_records,
    update_derived_columns,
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
    streak = await _count_streak(context, promise, write.date) if write.done_at else 0
    values = write.model_dump() | {"streak": streak}
    check = await save_record(context, PromiseCheck, record_id, values)
    await _recount_later_streaks(context, promise, check.date)
    return check


async def delete_promise_check(
    context: UserContext, record_id: UUID, updated_at: datetime | None
) -> PromiseCheck:
    check = await delete_record(context, PromiseCheck, record_id, updated_at)
    promise = await get_record(context, DailyPromise, check.promise_id)
    await _recount_later_streaks(context, promise, check.date)
    return check


def _select_done_checks(context: UserContext, promise: DailyPromise) -> Select[PromiseCheck]:
    return select_records(context, PromiseCheck).where(
        PromiseCheck.promise_id == promise.id, PromiseCheck.done_at.is_not(None)
    )


async def _count_streak(context: UserContext, promise: DailyPromise, day: date) -> int:
    """Return the streak of a check that is done on `day`."""
    previous = await context.session.scalar(
        _select_done_checks(context, promise)
        .where(PromiseCheck.date < day)
        .order_by(PromiseCheck.date.desc())
        .limit(1)
    )
    if previous and is_streak_unbroken(list_schedules(context, promise), previous.date, day):
        return previous.streak + 1
    return 1


async def _recount_later_streaks(context: UserContext, promise: DailyPromise, day: date) -> None:
    """Correct the checks after `day`, which exist when an offline device syncs late."""
    query = _select_done_checks(context, promise).where(PromiseCheck.date > day)
    for check in await context.session.scalars(query.order_by(PromiseCheck.date)):
        streak = await _count_streak(context, promise, check.date)
        if streak == check.streak:
            return
        await update_derived_columns(context, check, {"streak": streak})
