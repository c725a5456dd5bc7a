"""The change feed that keeps a device's local copy current."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Date, bindparam, union_all

from app.domain.sync.retention import RETAINED_CYCLE_DAY_COUNT, get_retention_start
from app.models.entries import WeightEntry
from app.schemas.record_set import RecordSet
from app.schemas.sync import SyncPage
from app.services.account.account import read_account
from app.services.context import UserContext
from app.services.habits.cycle import list_cycle_years
from app.services.prebuilt_queries import execute_for_user
from app.services.sync.collections import (
    COLLECTIONS,
    MODELS_BY_COLLECTION,
    AllRows,
    CollectionDefinition,
    NewestRows,
    RowsInHistoryWindow,
    RowsLiveInHistoryWindow,
)
from app.services.sync.conflicts import list_overwritten_records
from app.services.sync.record_sets import (
    TaggedSelect,
    build_record_set,
    select_live_rows,
    select_tagged_rows,
)

SYNC_PAGE_SIZE = 500
MAX_CURSOR_LAG = 1_000_000

_WINDOW_START = bindparam("window_start", type_=Date)


def _select_snapshot_rows(definition: CollectionDefinition) -> TaggedSelect:
    rows = select_live_rows(definition.model)
    match definition.snapshot_rule:
        case AllRows():
            return rows
        case RowsLiveInHistoryWindow():
            deleted_at = definition.model.deleted_at
            was_live = deleted_at.is_(None) | (deleted_at >= _WINDOW_START)
            return select_tagged_rows(definition.model).where(was_live)
        case RowsInHistoryWindow():
            date_column = definition.get_date_column()
            return rows.where((date_column >= _WINDOW_START) | date_column.is_(None))
        case NewestRows(sort_column, row_count):
            return rows.order_by(sort_column.desc()).limit(row_count)


def _build_snapshot_query() -> CompoundSelect[str, int, object]:
    # The app needs the latest weight to compute a workout's kcal, however old it is.
    last_weight_before_window = (
        select_live_rows(WeightEntry)
        .where(WeightEntry.local_date < _WINDOW_START, ~WeightEntry.is_draft)
        .order_by(WeightEntry.at.desc())
        .limit(1)
    )
    return union_all(*map(_select_snapshot_rows, COLLECTIONS.values()), last_weight_before_window)


def _build_changes_query() -> CompoundSelect[str, int, object]:
    selects = (
        select_tagged_rows(model)
        .where(model.revision > bindparam("cursor"))
        .order_by(model.revision)
        .limit(SYNC_PAGE_SIZE)
        for model in MODELS_BY_COLLECTION.values()
    )
    return union_all(*selects).order_by("revision").limit(SYNC_PAGE_SIZE)


_SNAPSHOT_QUERY = _build_snapshot_query()
_CHANGES_QUERY = _build_changes_query()


async def pull_changes(
    context: UserContext, cursor: int | None, session_id: UUID | None = None
) -> SyncPage:
    """Return the records written after revision `cursor`, oldest first.

    A device without a cursor gets a snapshot. So does one whose cursor is from before an import,
    ahead of the server, or more than `MAX_CURSOR_LAG` behind it, as after a restore from a backup.
    """
    oldest_cursor = max(context.user.snapshot_revision, context.user.revision - MAX_CURSOR_LAG)
    if not cursor or not oldest_cursor <= cursor <= context.user.revision:
        return await _read_snapshot(context)
    rows = (await execute_for_user(context, _CHANGES_QUERY, cursor=cursor)).all()
    next_cursor = rows[-1].revision if len(rows) == SYNC_PAGE_SIZE else context.user.revision
    return SyncPage(
        records=build_record_set(rows),
        overwritten_records=await list_overwritten_records(
            context, session_id, after_revision=cursor, until_revision=next_cursor
        ),
        account=await read_account(context),
        cursor=next_cursor,
        has_more=len(rows) == SYNC_PAGE_SIZE,
        is_snapshot=False,
    )


async def _read_snapshot(context: UserContext) -> SyncPage:
    window_start = get_retention_start(context.today)
    rows = await execute_for_user(context, _SNAPSHOT_QUERY, window_start=window_start)
    records = build_record_set(rows)
    return SyncPage(
        records=records,
        account=await read_account(context),
        # The user's revision was read before the rows, so a write in between is pulled again.
        cursor=context.user.revision,
        has_more=False,
        is_snapshot=True,
        omitted_cycle_years=await _list_omitted_cycle_years(context, records),
    )


async def _list_omitted_cycle_years(context: UserContext, records: RecordSet) -> list[int]:
    if len(records.cycle_days) < RETAINED_CYCLE_DAY_COUNT:
        return []
    return await list_cycle_years(context, before=min(day.date for day in records.cycle_days))
