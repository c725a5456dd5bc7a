"""The records that a chat operation can refer to, and the form service that saves each."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Any, Literal, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import InstrumentedAttribute

from app.domain.sync.records import TYPED_DEVICE_ID, Collection
from app.models.cycle import CycleEntry
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.models.health_days import IS_TYPED_READING, HealthDaily
from app.models.measurements import Measurement
from app.models.mood_days import MoodDay
from app.models.promises import DailyPromise
from app.models.synced import SyncedRecord
from app.schemas.base import RecordRead, RecordWrite
from app.schemas.cycle import CycleDayWrite
from app.schemas.entries import MealWrite, WaterWrite, WeightWrite, WorkoutWrite
from app.schemas.fasts import FastWrite
from app.schemas.health_days import HealthDayWrite
from app.schemas.measurements import MeasurementWrite
from app.schemas.mood_days import MoodDayWrite
from app.schemas.promises import PromiseWrite
from app.services.context import UserContext
from app.services.entries.daily_records import save_daily_record
from app.services.entries.entries import save_water, save_weight
from app.services.entries.health_days import save_health_day
from app.services.entries.meals import save_meal
from app.services.entries.workouts import save_workout
from app.services.habits.cycle import save_cycle_day
from app.services.habits.fasts import save_fast
from app.services.habits.promises import save_promise
from app.services.sync.collections import COLLECTIONS_BY_MODEL
from app.services.sync.record_sets import collect_records

RecordKind = Literal[
    "meal", "workout", "water", "weight", "fast", "period", "mood", "measure", "health", "promise"
]


class TaggedRecord(NamedTuple):
    collection: Collection
    record: RecordRead


@dataclass(frozen=True)
class RecordType:
    kind: RecordKind
    """The model's word for the collection."""
    time_column: InstrumentedAttribute[Any]
    write_schema: type[RecordWrite]
    save_record: Callable[[UserContext, UUID, Any], Awaitable[SyncedRecord]]
    row_filter: ColumnElement[bool] = field(default_factory=true)
    """Matches the rows that chat may refer to."""


def _define_daily_type(
    kind: RecordKind, model: type[MoodDay | Measurement], write_schema: type[RecordWrite]
) -> RecordType:
    return RecordType(
        kind,
        model.date,
        write_schema,
        lambda context, _record_id, write: save_daily_record(context, model, write.model_dump()),
    )


async def _save_typed_reading(
    context: UserContext, _record_id: UUID, write: HealthDayWrite
) -> HealthDaily:
    return await save_health_day(context, write.model_copy(update={"device_id": TYPED_DEVICE_ID}))


RECORD_TYPES = {
    Collection.MEALS: RecordType("meal", MealEntry.eaten_at, MealWrite, save_meal),
    Collection.WORKOUTS: RecordType("workout", WorkoutEntry.at, WorkoutWrite, save_workout),
    Collection.WATER: RecordType("water", WaterEntry.at, WaterWrite, save_water),
    Collection.WEIGHTS: RecordType("weight", WeightEntry.at, WeightWrite, save_weight),
    Collection.FASTS: RecordType("fast", FastSession.start_at, FastWrite, save_fast),
    Collection.CYCLE_DAYS: RecordType(
        "period",
        CycleEntry.date,
        CycleDayWrite,
        lambda context, _record_id, write: save_cycle_day(context, write),
    ),
    Collection.MOOD_DAYS: _define_daily_type("mood", MoodDay, MoodDayWrite),
    Collection.MEASUREMENTS: _define_daily_type("measure", Measurement, MeasurementWrite),
    Collection.HEALTH_DAYS: RecordType(
        "health", HealthDaily.date, HealthDayWrite, _save_typed_reading, IS_TYPED_READING
    ),
    Collection.PROMISES: RecordType("promise", DailyPromise.updated_at, PromiseWrite, save_promise),
}
COLLECTIONS_BY_KIND = {
    record_type.kind: collection for collection, record_type in RECORD_TYPES.items()
}


def tag_record(record: SyncedRecord) -> TaggedRecord:
    """`RecordSet` has the read schema of each collection."""
    collection = COLLECTIONS_BY_MODEL[type(record)]
    [read_record] = getattr(collect_records([record]), to_snake(collection))
    return TaggedRecord(collection, read_record)


async def save_fields(
    context: UserContext, collection: Collection, record_id: UUID, fields: dict[str, Any]
) -> SyncedRecord:
    record_type = RECORD_TYPES[collection]
    write = record_type.write_schema.model_validate(fields)
    return await record_type.save_record(context, record_id, write)
