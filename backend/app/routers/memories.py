from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import Context, DeletionVersion
from app.schemas.memories import MemoryRead
from app.services.chat import memories

router = APIRouter(prefix="/memories", tags=["memories"])


@router.delete("/{id}")
async def delete_memory(context: Context, id: UUID, version: DeletionVersion = None) -> MemoryRead:
    return MemoryRead.model_validate(await memories.delete_memory(context, id, version))
