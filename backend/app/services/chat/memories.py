"""Facts about the user, which chat extracts and the user can delete.

A replaced or evicted fact is overwritten in its row, so `deleted_at` always means that the user
deleted the fact.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func

from app.domain.chat.memories import MAX_FACT_LENGTH, MAX_MEMORY_COUNT, build_fact_key
from app.domain.sync.records import compute_next_version
from app.models.memories import Memory
from app.services.context import UserContext
from app.services.sync.records import save_record, select_records, update_record


async def list_memories(context: UserContext) -> list[Memory]:
    """Return the user's facts, newest first."""
    query = select_records(context, Memory).order_by(Memory.revision.desc())
    return list(await context.session.scalars(query))


async def get_last_deletion_revision(context: UserContext) -> int:
    """Return the revision at which the user last deleted a memory, or 0 if they never did."""
    query = select_records(context, Memory, include_deleted=True).where(
        Memory.deleted_at.is_not(None)
    )
    return await context.session.scalar(query.with_only_columns(func.max(Memory.revision))) or 0


async def save_fact(
    context: UserContext, fact: str, source_message_id: UUID, replaced_id: UUID | None = None
) -> None:
    """Store `fact`, unless it is empty, longer than MAX_FACT_LENGTH or already stored.

    It overwrites the memory with `replaced_id`, or else the oldest one at MAX_MEMORY_COUNT.
    """
    key = build_fact_key(fact)
    if not key or len(fact) > MAX_FACT_LENGTH:
        return
    memories = await list_memories(context)
    if any(build_fact_key(memory.fact) == key for memory in memories):
        return
    replaced = next((memory for memory in memories if memory.id == replaced_id), None)
    if replaced is None and len(memories) >= MAX_MEMORY_COUNT:
        replaced = memories[-1]
    values = {
        "fact": fact,
        "created_at": context.now,
        "source_message_id": source_message_id,
        "updated_at": compute_next_version(context.now, replaced.updated_at if replaced else None),
    }
    await save_record(context, Memory, replaced.id if replaced else uuid4(), values)


async def delete_memory(
    context: UserContext, memory_id: UUID, updated_at: datetime | None
) -> Memory:
    """Erase the fact. The empty row stays as a tombstone, which syncs to other devices."""
    changes = {"deleted_at": context.now, "fact": ""}
    return await update_record(context, Memory, memory_id, changes, updated_at)
