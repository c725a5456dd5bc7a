from uuid import UUID

from fastapi import APIRouter

from app.models.cycle import CycleEntry
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.cycle import CycleDayRead, CycleDayWrite
from app.services import cycle
from app.services.records import delete_record

router = APIRouter(tags=["cycle"])


@router.put("/entries/cycle-days/{id}")
async def save_cycle_day(context: Context, id: UUID, body: CycleDayWrite) -> CycleDayRead:
    return CycleDayRead.model_validate(await cycle.save_cycle_day(context, id, body))


@router.delete("/entries/cycle-days/{id}")
async def delete_cycle_day(
    context: Context, id: UUID, version: DeletionVersion = None
) -> CycleDayRead:
    return CycleDayRead.model_validate(await delete_record(context, CycleEntry, id, version))
