"""Selects the staged records that are new to an account, for a preview and for an import."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field, replace
from datetime import date
from typing import Any

from pydantic_core import from_json
from sqlalchemy import case, exists, null, select

from app.domain.imports.errors import SkipReason
from app.domain.limits import MAX_IMPORT_ROWS
from app.domain.sync.records import Collection
from app.models.imports import ImportedRecordVersion
from app.schemas.imports import ImportPreview, SkippedRowRead
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.imports.conflicts import ConflictRule, load_conflict_rule
from app.services.imports.staging import RecordBatch, StagedImport, StagedRecord
from app.services.sync.collections import COLLECTIONS
from app.services.sync.quotas import get_date_quota

SAMPLES_PER_COLLECTION = 3
ROWS_PER_FETCH = 2000


@dataclass
class _CollectionState:
    """What the account holds of one collection, including the records selected so far."""

    conflict_rule: ConflictRule | None
    occupied_ids: set[int] = field(default_factory=set)
    counts_by_date: Counter[date | None] = field(default_factory=Counter)
    live_count: int = 0


class RecordSelector:
    def __init__(self, context: UserContext, staged: StagedImport) -> None:
        self._context = context
        self._staged = staged
        self._states: dict[Collection, _CollectionState] = {}
        self._counts: Counter[Collection] = Counter()
        self._existing_count = 0
        self._dates: set[date] = set()
        self._samples: defaultdict[Collection, list[dict[str, Any]]] = defaultdict(list)

    async def select_new_records(self, batch: RecordBatch) -> RecordBatch:
        collection = batch.collection
        if collection not in self._states:
            self._states[collection] = await _load_state(self._context, collection)
        state = self._states[collection]
        new_records = []
        for record in batch.records:
            if record.id in state.occupied_ids or record.legacy_id in state.occupied_ids:
                self._existing_count += 1
            elif _exceeds_quota(collection, state, record):
                self._staged.skip_log.add_row(record.file, record.line, SkipReason.QUOTA_EXCEEDED)
            elif state.conflict_rule and not state.conflict_rule.accept_record(record.columns_json):
                self._staged.skip_log.add_row(record.file, record.line, SkipReason.CONFLICT)
            else:
                self._count_record(collection, state, record)
                new_records.append(record)
        return replace(batch, records=new_records)

    def build_preview(self) -> ImportPreview:
        skip_log = self._staged.skip_log
        return ImportPreview(
            source=self._staged.source,
            counts={name: self._counts[name] for name in Collection if name in self._counts},
            existing_count=self._existing_count,
            first_date=min(self._dates, default=None),
            last_date=max(self._dates, default=None),
            samples=RecordSet.model_validate(dict(self._samples)),
            skipped_counts=skip_log.counts,
            skipped_rows=[SkippedRowRead.model_validate(row) for row in skip_log.rows],
        )

    def _count_record(
        self, collection: Collection, state: _CollectionState, record: StagedRecord
    ) -> None:
        state.occupied_ids.add(record.id)
        state.counts_by_date[record.date] += 1
        state.live_count += 1
        self._counts[collection] += 1
        if record.date:
            self._dates.add(record.date)
        if self._counts[collection] <= SAMPLES_PER_COLLECTION:
            self._samples[collection].append(from_json(record.columns_json) | {"deleted_at": None})


def _exceeds_quota(collection: Collection, state: _CollectionState, record: StagedRecord) -> bool:
    definition = COLLECTIONS[collection]
    if definition.max_live_count is not None and state.live_count >= definition.max_live_count:
        return True
    # An import bypasses the daily limit that bounds a collection without a quota.
    limit = get_date_quota(record.date) if definition.has_quota else MAX_IMPORT_ROWS
    return state.counts_by_date[record.date] >= limit


async def _load_state(context: UserContext, collection: Collection) -> _CollectionState:
    """Read the collection once, so that the cost is linear whatever the planner's statistics are.

    A deleted record frees its id, unless it came from an import that has not been undone.
    """
    definition = COLLECTIONS[collection]
    model = definition.model
    is_live = model.deleted_at.is_(None)
    is_imported = exists().where(
        ImportedRecordVersion.user_id == context.user.id,
        ImportedRecordVersion.collection == collection,
        ImportedRecordVersion.record_id == model.id,
    )
    query = select(
        model.id,
        null() if definition.date_column is None else definition.date_column,
        is_live,
        case((is_live, False), else_=is_imported),
    ).where(model.user_id == context.user.id)

    state = _CollectionState(await load_conflict_rule(context, collection))
    result = await context.session.stream(query)
    async for rows in result.partitions(ROWS_PER_FETCH):
        for record_id, day, is_record_live, was_deleted_after_import in rows:
            state.counts_by_date[day] += 1
            state.live_count += is_record_live
            if is_record_live or was_deleted_after_import:
                state.occupied_ids.add(record_id.int)
    return state
