from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import Context, DeletionVersion, ReadOnlyContext
from app.schemas.base import BoundedInstant
from app.schemas.fasts import FastRead, FastWrite
from app.schemas.pages import RecordPage
from app.services.habits import fasts

router = APIRouter(tags=["fasts"])


@router.get("/entries/fasts")
async def list_fasts(
    context: ReadOnlyContext, before: BoundedInstant | None = None, cursor: UUID | None = None
) -> RecordPage:
    """List the fasts that started before `before`."""
    return await fasts.read_fast_page(context, before, cursor)


@router.put("/entries/fasts/{id}")
async def save_fast(context: Context, id: UUID, body: FastWrite) -> FastRead:
    return FastRead.model_validate(await fasts.save_fast(context, id, body))


@router.delete("/entries/fasts/{id}")
async def delete_fast(context: Context, id: UUID, version: DeletionVersion = None) -> FastRead:
    return FastRead.model_validate(await fasts.delete_fast(context, id, version))
