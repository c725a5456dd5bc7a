from uuid import UUID

from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.promises import PromiseCheckWrite, PromiseWrite
from app.services.context import UserContext
from app.services.records import save_record


async def save_promise(context: UserContext, record_id: UUID, write: PromiseWrite) -> DailyPromise:
    return await save_record(context, DailyPromise, record_id, write.model_dump())


async def save_promise_check(
    context: UserContext, record_id: UUID, write: PromiseCheckWrite
) -> PromiseCheck:
    return await save_record(context, PromiseCheck, record_id, write.model_dump())
