"""Logic common to all entry types, and the writes of water and weight entries."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import reject_future_instant
from app.models.entries import WaterEntry, WeightEntry
from app.models.synced import SyncedRecord
from app.schemas.entries import EntryWrite, WaterWrite, WeightWrite
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.health_samples.ledger import replace_imported_duplicate
from app.services.prebuilt_queries import execute_for_user, prebuild_record_query
from app.services.sync.collections import COLLECTIONS
from app.services.sync.record_sets import collect_records
from app.services.sync.records import save_record, select_records

LATEST_WEIGHT_QUERY = (
    prebuild_record_query(WeightEntry)
    .with_only_columns(WeightEntry.kg)
    .where(~WeightEntry.is_draft)
    .order_by(WeightEntry.at.desc())
    .limit(1)
)


def build_entry_values(context: UserContext, write: EntryWrite, at: datetime) -> dict[str, Any]:
    """Return the column values of an entry that happened at `at`."""
    reject_future_instant(at, context.now)
    return write.model_dump() | {"local_date": context.get_diary_date(at, write.timezone)}


async def save_water(context: UserContext, entry_id: UUID, write: WaterWrite) -> WaterEntry:
    values = build_entry_values(context, write, write.at)
    return await save_record(context, WaterEntry, entry_id, values)


async def save_weight(context: UserContext, entry_id: UUID, write: WeightWrite) -> WeightEntry:
    values = build_entry_values(context, write, write.at)
    weight = await save_record(context, WeightEntry, entry_id, values)
    await replace_imported_duplicate(context, weight)
    return weight


async def find_latest_weight_kg(context: UserContext) -> float | None:
    return (await execute_for_user(context, LATEST_WEIGHT_QUERY)).scalar()


async def list_day_entries(context: UserContext, day: date) -> RecordSet:
    if context.is_date_locked(day):
        raise AppError(ErrorCode.HISTORY_LOCKED, f"{day} is outside the tier's history window.")
    records: list[SyncedRecord] = []
    for definition in COLLECTIONS.values():
        if definition.is_day_entry:
            query = select_records(context, definition.model)
            records += await context.session.scalars(
                query.where(definition.get_date_column() == day)
            )
    return collect_records(records)
