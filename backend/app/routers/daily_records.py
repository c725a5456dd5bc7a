from uuid import UUID

from fastapi import APIRouter

from app.models.measurements import Measurement
from app.models.mood_days import MoodDay
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.measurements import MeasurementRead, MeasurementWrite
from app.schemas.mood_days import MoodDayRead, MoodDayWrite
from app.services.entries.daily_records import save_daily_record
from app.services.sync.records import delete_record

router = APIRouter(tags=["daily records"])


@router.put("/entries/mood-days/{id}")
async def save_mood_day(context: Context, id: UUID, body: MoodDayWrite) -> MoodDayRead:
    """A date has one record, whose id is derived from the user and `date`."""
    return MoodDayRead.model_validate(await save_daily_record(context, MoodDay, body.model_dump()))


@router.delete("/entries/mood-days/{id}")
async def delete_mood_day(
    context: Context, id: UUID, version: DeletionVersion = None
) -> MoodDayRead:
    return MoodDayRead.model_validate(await delete_record(context, MoodDay, id, version))


@router.put("/entries/measurements/{id}")
async def save_measurement(context: Context, id: UUID, body: MeasurementWrite) -> MeasurementRead:
    """A date has one record, whose id is derived from the user and `date`."""
    record = await save_daily_record(context, Measurement, body.model_dump())
    return MeasurementRead.model_validate(record)


@router.delete("/entries/measurements/{id}")
async def delete_measurement(
    context: Context, id: UUID, version: DeletionVersion = None
) -> MeasurementRead:
    return MeasurementRead.model_validate(await delete_record(context, Measurement, id, version))
