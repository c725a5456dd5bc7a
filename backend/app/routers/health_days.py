from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.models.health_days import HealthDaily
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.health_days import HealthDayRead, HealthDayWrite
from app.services.entries import health_days
from app.services.sync.records import delete_record

router = APIRouter(tags=["health days"])


@router.put("/health-days/{id}")
async def save_health_day(context: Context, id: UUID, body: HealthDayWrite) -> HealthDayRead:
    """The stored id is derived from `deviceId` and `date`, whatever `id` the path has."""
    return HealthDayRead.model_validate(await health_days.save_health_day(context, body))


@router.delete("/health-days", status_code=204)
async def delete_health_days(
    context: Context,
    device_ids: Annotated[list[UUID] | None, Query(alias="deviceId", max_length=10)] = None,
) -> None:
    """Without `deviceId`, the readings of every device are deleted. Typed values stay."""
    await health_days.delete_health_days(context, device_ids)


@router.delete("/health-days/{id}")
async def delete_health_day(
    context: Context, id: UUID, version: DeletionVersion = None
) -> HealthDayRead:
    return HealthDayRead.model_validate(await delete_record(context, HealthDaily, id, version))
