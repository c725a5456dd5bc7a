"""What all entries share, and the entries that need nothing more: water and weight."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Date, bindparam, select, union_all

from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_date, reject_future_instant
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.schemas.entries import EntryWrite, WaterWrite, WeightWrite
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.stats.day_totals import build_counted_filter
from app.services.sync.record_sets import build_record_set, select_live_rows
from app.services.sync.records import save_record

LATEST_WEIGHT_QUERY = (
    select(WeightEntry.kg)
    .where(build_counted_filter(WeightEntry))
    .order_by(WeightEntry.at.desc())
    .limit(1)
)
_DAY_ENTRIES_QUERY = union_all(
    *(
        select_live_rows(model).where(model.local_date == bindparam("day", type_=Date))
        for model in (MealEntry, WorkoutEntry, WaterEntry, WeightEntry, FastSession)
    )
)


def build_entry_values(context: UserContext, write: EntryWrite, at: datetime) -> dict[str, Any]:
    """Return the column values of an entry that happened at `at`."""
    reject_future_instant(at, context.now)
    return write.model_dump() | {"local_date": get_local_date(at, write.timezone)}


async def save_water(context: UserContext, entry_id: UUID, write: WaterWrite) -> WaterEntry:
    values = build_entry_values(context, write, write.at)
    return await save_record(context, WaterEntry, entry_id, values)


async def save_weight(context: UserContext, entry_id: UUID, write: WeightWrite) -> WeightEntry:
    values = build_entry_values(context, write, write.at)
    return await save_record(context, WeightEntry, entry_id, values)


async def find_latest_weight_kg(context: UserContext) -> float | None:
    return await context.session.scalar(LATEST_WEIGHT_QUERY, {"user_id": context.user.id})


async def list_day_entries(context: UserContext, day: date) -> RecordSet:
    if context.is_date_locked(day):
        raise AppError(ErrorCode.HISTORY_LOCKED, f"{day} is outside the tier's history window.")
    parameters = {"user_id": context.user.id, "day": day}
    return build_record_set(await context.session.execute(_DAY_ENTRIES_QUERY, parameters))
