from uuid import UUID

from app.models.fasts import FastSession
from app.schemas.fasts import FastWrite
from app.services.context import UserContext
from app.services.records import save_record


async def save_fast(context: UserContext, record_id: UUID, write: FastWrite) -> FastSession:
    return await save_record(context, FastSession, record_id, write.model_dump())
