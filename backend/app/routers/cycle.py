from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.domain.limits import MAX_YEAR, MIN_YEAR
from app.models.cycle import CycleEntry
from app.routers.dependencies import Context, DeletionVersion, ReadOnlyContext
from app.schemas.cycle import CycleDayRead, CycleDayWrite, CyclePredictionRead
from app.services.habits import cycle
from app.services.sync.records import delete_record

router = APIRouter(tags=["cycle"])


@router.get("/cycle/prediction")
async def get_cycle_prediction(context: ReadOnlyContext) -> CyclePredictionRead | None:
    """Null until a period is logged."""
    prediction = await cycle.find_prediction(context)
    return CyclePredictionRead.model_validate(prediction) if prediction else None


@router.get("/entries/cycle-days")
async def list_cycle_days(
    context: ReadOnlyContext, year: Annotated[int, Query(ge=MIN_YEAR, le=MAX_YEAR)]
) -> list[CycleDayRead]:
    return [CycleDayRead.model_validate(day) for day in await cycle.list_cycle_days(context, year)]


@router.put("/entries/cycle-days/{id}")
async def save_cycle_day(context: Context, id: UUID, body: CycleDayWrite) -> CycleDayRead:
    """The stored id is derived from the user and `date`, whatever `id` the path has."""
    return CycleDayRead.model_validate(await cycle.save_cycle_day(context, body))


@router.delete("/entries/cycle-days/{id}")
async def delete_cycle_day(
    context: Context, id: UUID, version: DeletionVersion = None
) -> CycleDayRead:
    return CycleDayRead.model_validate(await delete_record(context, CycleEntry, id, version))
