"""User scoping for a query that is built once, which saves about 40% of its CPU time.

Use it only on the path of entry writes, sync, stats, badges or chat.
Other queries start with `select_records`.
"""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import Executable, Result, Row, Select, Uuid, bindparam, select

from app.models.synced import SyncedRecord, UserOwnedRow
from app.services.context import UserContext

RecordT = TypeVar("RecordT", bound=SyncedRecord)
RowT = TypeVar("RowT", bound=UserOwnedRow)

USER_ID = bindparam("user_id", type_=Uuid())


def prebuild_user_query(model: type[RowT]) -> Select[RowT]:
    """Start a query over the rows of the user that `execute_for_user` binds."""
    return select(model).where(model.user_id == USER_ID)


def prebuild_record_query(model: type[RecordT]) -> Select[RecordT]:
    """Like `prebuild_user_query`, without the deleted records."""
    return prebuild_user_query(model).where(model.deleted_at.is_(None))


async def execute_for_user(
    context: UserContext, statement: Executable, **parameters: object
) -> Result[*tuple[Any, ...]]:
    return await context.session.execute(statement, {**parameters, USER_ID.key: context.user.id})


async def fetch_user_rows(
    context: UserContext, query: Executable, **parameters: object
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return plain rows instead of records. Bypassing the ORM saves a sixth of the CPU time."""
    if context.session.autoflush:
        await context.session.flush()
    connection = await context.session.connection()
    return (await connection.execute(query, {**parameters, USER_ID.key: context.user.id})).all()
