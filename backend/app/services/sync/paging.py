"""Keyset pagination of a user's records, newest first."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from app.services.context import UserContext
from app.services.sync.records import RecordT, get_record, select_records


@dataclass(frozen=True)
class RowPage(Generic[RecordT]):
    rows: Sequence[RecordT]
    next_cursor: UUID | None


async def read_row_page(
    context: UserContext,
    model: type[RecordT],
    *,
    sort_column: InstrumentedAttribute[Any],
    page_size: int,
    cursor: UUID | None,
    filters: Sequence[ColumnElement[bool]] = (),
) -> RowPage[RecordT]:
    """Return up to `page_size` rows in descending order of `sort_column`, then of id.

    `cursor` is the id of the previous page's last row. It remains valid if that row is deleted.
    """
    query = select_records(context, model).where(*filters)
    if cursor:
        last_row = await get_record(context, model, cursor)
        last_sort_key = (getattr(last_row, sort_column.key), last_row.id)
        query = query.where(tuple_(sort_column, model.id) < last_sort_key)
    query = query.order_by(sort_column.desc(), model.id.desc()).limit(page_size + 1)
    rows = (await context.session.scalars(query)).all()
    has_next_page = len(rows) > page_size
    return RowPage(rows[:page_size], rows[page_size - 1].id if has_next_page else None)
