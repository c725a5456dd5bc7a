"""Sample rows for every user-owned table, derived from the metadata."""

from datetime import UTC, date, datetime
from enum import Enum
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from app.db.base import Base

USER_OWNED_TABLES = [table for table in Base.metadata.sorted_tables if "user_id" in table.c]
SAMPLE_VALUES = {
    bool: True,
    bytes: b"sample",
    date: date(2027, 1, 1),
    datetime: datetime(2027, 1, 1, tzinfo=UTC),
    float: 1.5,
    int: 1,
}


def build_sample_value(column, user_id):
    if isinstance(column.type, JSONB):
        return []
    python_type = column.type.python_type
    if python_type is UUID:
        # One value for every id satisfies any foreign key between the sample rows.
        return user_id
    if issubclass(python_type, Enum):
        return next(iter(python_type))
    return uuid4().hex if python_type is str else SAMPLE_VALUES[python_type]


async def insert_sample_rows(app, user_id):
    async with app.state.runtime.session_factory.begin() as session:
        for table in USER_OWNED_TABLES:
            columns = [column for column in table.c if not column.nullable]
            values = {column.name: build_sample_value(column, user_id) for column in columns}
            await session.execute(insert(table).values(values).on_conflict_do_nothing())


async def list_tables_with_rows(app, user_id):
    async with app.state.runtime.session_factory() as session:
        return [
            table
            for table in USER_OWNED_TABLES
            if await session.scalar(select(func.count()).where(table.c.user_id == user_id))
        ]
