from uuid import UUID

from app.models.cycle import CycleEntry
from app.schemas.cycle import CycleDayWrite
from app.services.context import UserContext
from app.services.records import save_record


async def save_cycle_day(context: UserContext, record_id: UUID, write: CycleDayWrite) -> CycleEntry:
    return await save_record(context, CycleEntry, record_id, write.model_dump())
