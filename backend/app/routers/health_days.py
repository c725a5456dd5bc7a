from uuid import UUID

from fastapi import APIRouter

from app.models.health_days import HealthDaily
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.health_days import HealthDayRead, HealthDayWrite
from app.services.entries import health_days
from app.services.sync.records import delete_record

router = APIRouter(tags=["health days"])


@router.put("/health-days/{id}")
async def save_health_day(context: Context, id: UUID, body: HealthDayWrite) -> HealthDayRead:
    """A date has one record, so the stored id is always the one derived from `date`."""
    return HealthDayRead.model_validate(await health_days.save_health_day(context, body))


@router.delete("/health-days", status_code=204)
async def delete_all_health_days(context: Context) -> None:
    await health_days.delete_all_health_days(context)


@router.delete("/health-days/{id}")
async def delete_health_day(
    context: Context, id: UUID, version: DeletionVersion = None
) -> HealthDayRead:
    return HealthDayRead.model_validate(await delete_record(context, HealthDaily, id, version))
