from uuid import UUID

from app.models.health_days import HealthDaily
from app.schemas.health_days import HealthDayWrite
from app.services.context import UserContext
from app.services.records import save_record


async def save_health_day(
    context: UserContext, record_id: UUID, write: HealthDayWrite
) -> HealthDaily:
    return await save_record(context, HealthDaily, record_id, write.model_dump())
