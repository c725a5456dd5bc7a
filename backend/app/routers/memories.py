from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import Context, DeletionVersion
from app.schemas.memories import MemoryRead, MemoryWrite
from app.services.chat import memories

router = APIRouter(prefix="/memories", tags=["memories"])


@router.put("/{id}")
async def save_memory(context: Context, id: UUID, body: MemoryWrite) -> MemoryRead:
    return MemoryRead.model_validate(await memories.save_memory(context, id, body))


@router.delete("/{id}")
async def delete_memory(context: Context, id: UUID, version: DeletionVersion = None) -> MemoryRead:
    return MemoryRead.model_validate(await memories.delete_memory(context, id, version))
