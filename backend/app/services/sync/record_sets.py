"""Reads from several collections in one statement, and so from one database snapshot."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from sqlalchemy import Select, func, literal, select

from app.db.base import Base
from app.models.synced import SyncedRecord
from app.schemas.record_set import RecordSet
from app.services.prebuilt_queries import USER_ID
from app.services.sync.collections import COLLECTIONS_BY_MODEL

TaggedSelect = Select[str, int, Any]


def select_tagged_rows(model: type[SyncedRecord]) -> TaggedSelect:
    """Select `(collection, revision, record)` for `execute_for_user`, deleted rows included.

    All models give the same columns, so the selects can be joined by `union_all`.
    """
    table = Base.metadata.tables[model.__tablename__]
    return select(
        literal(COLLECTIONS_BY_MODEL[model].value).label("collection"),
        table.c.revision,
        func.to_json(table.table_valued()).label("record"),
    ).where(table.c.user_id == USER_ID)


def select_live_rows(model: type[SyncedRecord]) -> TaggedSelect:
    return select_tagged_rows(model).where(model.deleted_at.is_(None))


def build_record_set(tagged_rows: Iterable[Any]) -> RecordSet:
    """Group the result rows of `select_tagged_rows` by collection."""
    return _group_records((row.collection, row.record) for row in tagged_rows)


def collect_records(records: Iterable[SyncedRecord]) -> RecordSet:
    """Group model instances by collection."""
    return _group_records((COLLECTIONS_BY_MODEL[type(record)], record) for record in records)


def _group_records(pairs: Iterable[tuple[str, object]]) -> RecordSet:
    records_by_collection = defaultdict(list)
    for collection, record in pairs:
        records_by_collection[collection].append(record)
    return RecordSet.model_validate(dict(records_by_collection))
