"""Fasting sessions. A user's fasts never overlap, so at most one is active."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from app.domain.billing.tiers import Feature
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.fasting import MAX_CLOCK_SKEW, compute_fast_state, truncate_to_minute
from app.domain.local_time import reject_future_instant
from app.models.fasts import FastSession
from app.schemas.fasts import FastWrite
from app.schemas.pages import RecordPage
from app.services.context import UserContext, lock_user
from app.services.sync.paging import read_row_page
from app.services.sync.record_sets import collect_records
from app.services.sync.records import (
    find_record,
    save_record,
    select_records,
    update_derived_columns,
    update_record,
)

FAST_PAGE_SIZE = 20


async def find_active_fast(context: UserContext) -> FastSession | None:
    query = select_records(context, FastSession).where(FastSession.end_at.is_(None))
    return await context.session.scalar(query)


async def save_fast(context: UserContext, fast_id: UUID, write: FastWrite) -> FastSession:
    """Start, end, edit or restore a fast."""
    await lock_user(context.session, context.user.id)
    stored_fast = await find_record(context, FastSession, fast_id)
    # A replay skips the checks, which it could fail after a downgrade or a later fast.
    if stored_fast and stored_fast.updated_at >= write.updated_at:
        return stored_fast

    _check_tier(context, stored_fast, write)
    reject_future_instant(write.end_at or write.start_at, context.now, MAX_CLOCK_SKEW)
    await _resolve_overlaps(context, fast_id, write)

    values = write.model_dump() | {
        "state": compute_fast_state(write.plan, write.start_at, write.end_at),
        "local_date": context.get_diary_date(write.end_at, write.timezone)
        if write.end_at
        else None,
        "displaced_by_id": None,
    }
    fast = await save_record(context, FastSession, fast_id, values)
    await _restore_displaced_fast(context, fast_id)
    return fast


async def delete_fast(context: UserContext, fast_id: UUID, version: datetime | None) -> FastSession:
    """Once the user deletes a displaced fast, it is no longer restored."""
    changes = {"deleted_at": context.now, "displaced_by_id": None}
    fast = await update_record(context, FastSession, fast_id, changes, version)
    await _restore_displaced_fast(context, fast_id)
    return fast


async def read_fast_page(
    context: UserContext, started_before: datetime | None, cursor: UUID | None
) -> RecordPage:
    context.require_feature(Feature.FULL_HISTORY)
    page = await read_row_page(
        context,
        FastSession,
        sort_column=FastSession.start_at,
        page_size=FAST_PAGE_SIZE,
        cursor=cursor,
        filters=[FastSession.start_at < started_before] if started_before else [],
    )
    return RecordPage(records=collect_records(page.rows), next_cursor=page.next_cursor)


def _check_tier(context: UserContext, stored_fast: FastSession | None, write: FastWrite) -> None:
    """An existing fast can be changed on every tier, unless its start moves past the expiry."""
    if stored_fast is None:
        # The client sets `updated_at`, so `start_at` must be within the subscription too.
        context.require_feature(Feature.FASTING, max(write.updated_at, write.start_at))
    elif write.start_at > stored_fast.start_at:
        context.require_feature(Feature.FASTING, write.start_at)


async def _resolve_overlaps(context: UserContext, fast_id: UUID, write: FastWrite) -> None:
    """Reject an overlap, except that of two active fasts the earlier one displaces the later."""
    overlapping_fasts = await _list_overlapping_fasts(context, fast_id, write)
    for other in overlapping_fasts:
        are_both_active = other.end_at is None and write.end_at is None
        if not (are_both_active and write.start_at < other.start_at):
            raise AppError(ErrorCode.FAST_OVERLAPS, f"Fast {fast_id} overlaps fast {other.id}.")
    for other in overlapping_fasts:
        await _set_displacement(context, other, displaced_by_id=fast_id)


async def _restore_displaced_fast(context: UserContext, displacing_id: UUID) -> None:
    """Restore a fast that `displacing_id` displaced, once it overlaps none.

    A device that was offline sends the start of a finished fast before its end.
    """
    query = (
        select_records(context, FastSession, include_deleted=True)
        .where(FastSession.displaced_by_id == displacing_id)
        .order_by(FastSession.start_at)
    )
    for fast in (await context.session.scalars(query)).all():
        if not await _list_overlapping_fasts(context, fast.id, fast):
            await _set_displacement(context, fast, displaced_by_id=None)


async def _set_displacement(
    context: UserContext, fast: FastSession, displaced_by_id: UUID | None
) -> None:
    """The version stays, so that a queued write of the fast still applies."""
    deleted_at = context.now if displaced_by_id else None
    changes = {"displaced_by_id": displaced_by_id, "deleted_at": deleted_at}
    await update_derived_columns(context, fast, changes)


async def _list_overlapping_fasts(
    context: UserContext, fast_id: UUID, times: FastWrite | FastSession
) -> list[FastSession]:
    start_at = truncate_to_minute(times.start_at)
    end_at = truncate_to_minute(times.end_at) if times.end_at else None
    # Stored fasts are disjoint, so the latest three decide: this one, the active one and another.
    candidates = await _list_fasts(context, started_before=end_at, limit=3)
    return [
        fast
        for fast in candidates
        if fast.id != fast_id
        and (fast.end_at is None or truncate_to_minute(fast.end_at) > start_at)
    ]


async def _list_fasts(
    context: UserContext, started_before: datetime | None, limit: int
) -> Sequence[FastSession]:
    query = select_records(context, FastSession).order_by(FastSession.start_at.desc()).limit(limit)
    if started_before:
        query = query.where(FastSession.start_at < started_before)
    return (await context.session.scalars(query)).all()
