"""Facts about the user, which chat extracts and the user can add, edit and delete."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func

from app.domain.chat.memories import (
    MAX_MEMORY_COUNT,
    MAX_PINNED_FACT_BYTES,
    MemoryCategory,
    build_fact_key,
    compute_relevance,
    count_fact_bytes,
    shorten_fact,
)
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import compute_next_version
from app.models.memories import Memory
from app.schemas.memories import MemoryFields, MemoryWrite, RemovedMemory
from app.services.context import UserContext, lock_user
from app.services.prebuilt_queries import (
    execute_for_user,
    prebuild_record_query,
    prebuild_user_query,
)
from app.services.sync.records import find_record, save_record, update_record

MAX_UNPINNED_PROMPT_BYTES = 1000

_MEMORIES_QUERY = prebuild_record_query(Memory).order_by(Memory.revision.desc())
_LAST_DELETION_QUERY = (
    prebuild_user_query(Memory)
    .with_only_columns(func.max(Memory.revision))
    .where(Memory.deleted_at.is_not(None), ~Memory.is_superseded)
)


@dataclass(frozen=True)
class SavedFact:
    memory: Memory
    is_new: bool
    replaced: RemovedMemory | None


async def list_memories(context: UserContext) -> list[Memory]:
    """Return the user's facts, the last stated one first."""
    return list((await execute_for_user(context, _MEMORIES_QUERY)).scalars())


async def list_prompt_memories(context: UserContext, message_text: str = "") -> list[Memory]:
    """Return every pinned fact, then the others that fit MAX_UNPINNED_PROMPT_BYTES.

    The others are ordered by relevance to `message_text`, then by recency.
    """
    memories = await list_memories(context)
    selected = [memory for memory in memories if memory.category.is_pinned]
    unpinned = [memory for memory in memories if not memory.category.is_pinned]
    unpinned.sort(key=lambda memory: compute_relevance(memory.fact, message_text), reverse=True)
    remaining_bytes = MAX_UNPINNED_PROMPT_BYTES
    for memory in unpinned:
        remaining_bytes -= count_fact_bytes([memory.fact])
        if remaining_bytes < 0:
            break
        selected.append(memory)
    return selected


async def get_last_deletion_revision(context: UserContext) -> int:
    """Return the revision at which the user last deleted a memory, or 0 if they never did."""
    return (await execute_for_user(context, _LAST_DELETION_QUERY)).scalar() or 0


async def save_memory(
    context: UserContext, memory_id: UUID, write: MemoryWrite, source_message_id: UUID | None = None
) -> Memory:
    """Create, edit or restore a fact. At MAX_MEMORY_COUNT, evict the oldest unpinned one."""
    await lock_user(context.session, context.user.id)
    stored = await find_record(context, Memory, memory_id)
    if stored and stored.updated_at >= write.updated_at:
        return stored
    memories = await list_memories(context)
    others = [memory for memory in memories if memory.id != memory_id]
    # Unclassified facts can already exceed the limit, so a write that adds no bytes is accepted.
    max_bytes = max(MAX_PINNED_FACT_BYTES, _count_pinned_bytes(memories))
    if _count_pinned_bytes([*others, write]) > max_bytes:
        message = f"Pinned facts would exceed {MAX_PINNED_FACT_BYTES} bytes."
        raise AppError(ErrorCode.MEMORY_FULL, message)
    if len(others) >= MAX_MEMORY_COUNT:
        await _evict_oldest_memory(context, others)
    values = write.model_dump() | {
        "created_at": stored.created_at if stored else min(write.updated_at, context.now),
        "source_message_id": stored.source_message_id if stored else source_message_id,
        "is_superseded": False,
    }
    return await save_record(context, Memory, memory_id, values)


async def save_fact(
    context: UserContext,
    fact: str,
    source_message_id: UUID,
    replaced_id: UUID | None = None,
    category: MemoryCategory = MemoryCategory.OTHER,
) -> SavedFact:
    """Store a fact that a message states, or refresh the memory that has the same text.

    The fact does not reuse `replaced_id`, so an offline deletion of the old text cannot erase it.
    """
    text = shorten_fact(fact)
    key = build_fact_key(text)
    if not key:
        raise AppError(ErrorCode.VALIDATION_FAILED, "fact has no letter or digit.", field="fact")
    memories = await list_memories(context)
    stored = next((memory for memory in memories if build_fact_key(memory.fact) == key), None)
    if stored and stored.category.is_pinned and not category.is_pinned:
        category = stored.category
    replaced = next((memory for memory in memories if memory.id == replaced_id), None)
    replaced_fields = None
    if replaced and replaced is not stored:
        replaced_fields = RemovedMemory.model_validate(replaced)
        await _supersede_memory(context, replaced.id)
    write = MemoryWrite(
        fact=stored.fact if stored else text,
        category=category,
        updated_at=compute_next_version(context.now, stored.updated_at if stored else None),
    )
    memory = await save_memory(context, stored.id if stored else uuid4(), write, source_message_id)
    return SavedFact(memory, is_new=stored is None, replaced=replaced_fields)


async def delete_memory(
    context: UserContext, memory_id: UUID, updated_at: datetime | None = None
) -> Memory:
    """Erase the fact. The empty row stays as a tombstone, which syncs to other devices."""
    changes = {"deleted_at": context.now, "fact": "", "is_superseded": False}
    return await update_record(context, Memory, memory_id, changes, updated_at)


async def _supersede_memory(context: UserContext, memory_id: UUID) -> Memory:
    """Erase a replaced or evicted fact. Unlike a deletion, this keeps the chat history in use."""
    changes = {"deleted_at": context.now, "fact": "", "is_superseded": True}
    return await update_record(context, Memory, memory_id, changes)


def _count_pinned_bytes(memories: Sequence[Memory | MemoryFields]) -> int:
    return count_fact_bytes(memory.fact for memory in memories if memory.category.is_pinned)


async def _evict_oldest_memory(context: UserContext, memories: Sequence[Memory]) -> None:
    unpinned = [memory for memory in memories if not memory.category.is_pinned]
    if not unpinned:
        raise AppError(ErrorCode.MEMORY_FULL, f"All {len(memories)} facts are pinned.")
    await _supersede_memory(context, unpinned[-1].id)
