from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.domain.limits import MAX_SEARCH_QUERY_LENGTH
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.routers.dependencies import Context, DeletionVersion, ReadOnlyContext
from app.schemas.base import STORABLE_TEXT, BoundedDate
from app.schemas.entries import (
    MealRead,
    MealWrite,
    WaterRead,
    WaterWrite,
    WeightRead,
    WeightWrite,
    WorkoutRead,
    WorkoutWrite,
)
from app.schemas.record_set import RecordSet
from app.schemas.search import SearchPage
from app.services.entries import entries, meals, workouts
from app.services.search import search
from app.services.sync.records import delete_record

router = APIRouter(prefix="/entries", tags=["entries"])


@router.get("")
async def list_day_entries(context: ReadOnlyContext, date: BoundedDate) -> RecordSet:
    return await entries.list_day_entries(context, date)


@router.get("/search")
async def search_entries(
    context: ReadOnlyContext,
    query: Annotated[str, Query(max_length=MAX_SEARCH_QUERY_LENGTH), STORABLE_TEXT],
    cursor: BoundedDate | None = None,
) -> SearchPage:
    """Return the entries and notes that have every word of `query`, newest first."""
    return await search.search_entries(context, query, cursor)


@router.put("/meals/{id}")
async def save_meal(context: Context, id: UUID, body: MealWrite) -> MealRead:
    return MealRead.model_validate(await meals.save_meal(context, id, body))


@router.delete("/meals/{id}")
async def delete_meal(context: Context, id: UUID, version: DeletionVersion = None) -> MealRead:
    return MealRead.model_validate(await delete_record(context, MealEntry, id, version))


@router.put("/workouts/{id}")
async def save_workout(context: Context, id: UUID, body: WorkoutWrite) -> WorkoutRead:
    return WorkoutRead.model_validate(await workouts.save_workout(context, id, body))


@router.delete("/workouts/{id}")
async def delete_workout(
    context: Context, id: UUID, version: DeletionVersion = None
) -> WorkoutRead:
    return WorkoutRead.model_validate(await delete_record(context, WorkoutEntry, id, version))


@router.put("/water/{id}")
async def save_water(context: Context, id: UUID, body: WaterWrite) -> WaterRead:
    return WaterRead.model_validate(await entries.save_water(context, id, body))


@router.delete("/water/{id}")
async def delete_water(context: Context, id: UUID, version: DeletionVersion = None) -> WaterRead:
    return WaterRead.model_validate(await delete_record(context, WaterEntry, id, version))


@router.put("/weights/{id}")
async def save_weight(context: Context, id: UUID, body: WeightWrite) -> WeightRead:
    return WeightRead.model_validate(await entries.save_weight(context, id, body))


@router.delete("/weights/{id}")
async def delete_weight(context: Context, id: UUID, version: DeletionVersion = None) -> WeightRead:
    return WeightRead.model_validate(await delete_record(context, WeightEntry, id, version))
