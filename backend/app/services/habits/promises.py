"""Daily promises. Forms, chat and goals all save them here.

A change applies from the local date of its `updated_at`, even if it reaches the server later.
"""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from app.domain.billing.tiers import Feature
from app.domain.habits.promises import (
    Mission,
    Schedule,
    Schedules,
    change_schedule,
    compute_default_start_date,
    pause_schedule,
)
from app.domain.local_time import get_local_date, get_local_datetime
from app.domain.sync.records import compute_next_version
from app.models.promises import DailyPromise
from app.schemas.promises import PastSchedule, PromiseRead, PromiseWrite
from app.services.context import UserContext, lock_user
from app.services.habits.promise_streaks import load_checks_around, recount_streaks
from app.services.sync.records import find_record, get_record, save_record

ALARM_FIELDS = ("time", "repeat_days", "start_date", "alarm", "mission", "active")


async def save_promise(context: UserContext, record_id: UUID, write: PromiseWrite) -> DailyPromise:
    """Choosing a mission needs its tier. Keeping the stored one after a downgrade does not."""
    await lock_user(context.session, context.user.id)
    stored = await find_record(context, DailyPromise, record_id)
    stored_mission = stored.mission if stored else Mission.NONE
    if write.mission not in (Mission.NONE, stored_mission):
        context.require_feature(Feature.MISSION_ALARMS, write.updated_at)

    written_at = min(write.updated_at, context.now)
    local_time = get_local_datetime(written_at, context.user.timezone)
    default_start_date = stored.start_date if stored else _choose_start_date(write, local_time)
    values = write.model_dump() | {"start_date": write.start_date or default_start_date}
    values |= {
        "past_schedules": _build_past_schedules(context, stored, values, local_time.date()),
        "alarm_changed_at": _get_alarm_change_time(stored, values, written_at),
    }
    is_target_changed = stored is not None and stored.times_per_week != write.times_per_week
    promise = await save_record(context, DailyPromise, record_id, values)
    if is_target_changed:
        # A check of the change's own date has a streak in the previous unit.
        checks = await load_checks_around(context, promise.id, local_time.date())
        await recount_streaks(context, list_schedules(context, promise), checks, local_time.date())
    return promise


async def update_promise(context: UserContext, record_id: UUID, **changes: object) -> DailyPromise:
    """Apply `changes` to fields of `PromiseWrite`, such as `active=False` for a pause."""
    await lock_user(context.session, context.user.id)
    stored = await get_record(context, DailyPromise, record_id)
    version = compute_next_version(context.now, stored.updated_at)
    fields = PromiseRead.model_validate(stored).model_dump() | changes | {"updated_at": version}
    return await save_promise(context, record_id, PromiseWrite(**fields))


def list_schedules(context: UserContext, promise: DailyPromise) -> Schedules:
    """A deleted promise counts as paused from the date of its deletion."""
    schedules = [
        *(Schedule(**dict(PastSchedule.model_validate(past))) for past in promise.past_schedules),
        Schedule(promise.repeat_days, promise.start_date, promise.active, promise.times_per_week),
    ]
    if promise.deleted_at is None:
        return schedules
    # For an offline deletion, `deleted_at` is the time of its arrival.
    deleted_at = min(promise.updated_at, promise.deleted_at)
    return pause_schedule(schedules, get_local_date(deleted_at, context.user.timezone))


def _choose_start_date(write: PromiseWrite, local_time: datetime) -> date:
    if write.is_any_time or write.times_per_week:
        return local_time.date()
    return compute_default_start_date(local_time, write.time)


def _build_past_schedules(
    context: UserContext, stored: DailyPromise | None, values: dict[str, Any], change_date: date
) -> list[dict[str, Any]]:
    if stored is None:
        return []
    schedule = Schedule(
        values["repeat_days"], values["start_date"], values["active"], values["times_per_week"]
    )
    *past_schedules, _ = change_schedule(list_schedules(context, stored), schedule, change_date)
    return [PastSchedule.model_validate(past).model_dump(mode="json") for past in past_schedules]


def _get_alarm_change_time(
    stored: DailyPromise | None, values: dict[str, Any], written_at: datetime
) -> datetime | None:
    if stored is None or stored.deleted_at:
        return written_at
    is_changed = any(getattr(stored, name) != values[name] for name in ALARM_FIELDS)
    return written_at if is_changed else stored.alarm_changed_at
