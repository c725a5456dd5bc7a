"""Erases the content of deleted records once they can no longer be restored.

A tombstone keeps its ids and dates, by which a device that was offline removes its copy.
"""

from datetime import date, datetime
from enum import Enum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    ColumnElement,
    Select,
    Table,
    delete,
    exists,
    null,
    or_,
    select,
    union,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.base import Base
from app.db.engine import SessionFactory
from app.domain.sync.retention import RESTORE_PERIOD
from app.models.entries import MealEntry
from app.models.food_corrections import FoodCorrection
from app.models.messages import Message
from app.models.photos import Photo
from app.services.context import UserContext, lock_user
from app.services.sync.card_erasure import erase_record_values, erase_removed_facts
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import update_derived_columns

KEPT_COLUMN_NAMES = {"figures", "is_superseded", "revision", "role", "time", "timezone"}
"""Besides ids and dates: the columns that a tombstone's readers need.

`figures` is a report's, and no route deletes a report.
"""

_TABLES = [Base.metadata.tables[model.__tablename__] for model in MODELS_BY_COLLECTION.values()]
_TABLES_WITH_PHOTOS = [table for table in _TABLES if "photo_id" in table.c]


async def erase_deleted_records(session_factory: SessionFactory, now: datetime) -> None:
    cutoff = now - RESTORE_PERIOD
    async with session_factory() as session:
        photo_keys = (await session.execute(_select_expired_photo_keys(cutoff))).all()
    # Photos go first: the erasure removes the references by which they are found.
    for user_id, photo_id in photo_keys:
        async with session_factory.begin() as session:
            await _delete_photo(session, user_id, photo_id, now)
    for table in _TABLES:
        async with session_factory.begin() as session:
            await _erase_rows(session, table, cutoff)
    async with session_factory.begin() as session:
        await _delete_food_corrections(session, cutoff)
    await erase_removed_facts(session_factory, cutoff, now)
    await erase_record_values(session_factory, cutoff, now)


def _select_expired_photo_keys(cutoff: datetime) -> Select[UUID, UUID]:
    """Select the photos of expired records, except those that another entry still shows."""
    references = union(
        *(
            select(table.c.user_id, table.c.photo_id).where(
                table.c.deleted_at <= cutoff, table.c.photo_id.is_not(None)
            )
            for table in _TABLES_WITH_PHOTOS
        )
    ).subquery()
    usages = (
        exists().where(
            table.c.user_id == references.c.user_id,
            table.c.photo_id == references.c.photo_id,
            or_(table.c.deleted_at.is_(None), table.c.deleted_at > cutoff),
        )
        for table in _TABLES_WITH_PHOTOS
        if table.name != Message.__tablename__
    )
    return select(references.c.user_id, references.c.photo_id).where(~or_(*usages))


async def _delete_photo(
    session: AsyncSession, user_id: UUID, photo_id: UUID, now: datetime
) -> None:
    """Also removes the photo from the message that it was sent with, which has the same id."""
    context = UserContext(session, await lock_user(session, user_id), now)
    await session.execute(delete(Photo).filter_by(user_id=user_id, id=photo_id))
    if message := await session.get(Message, (user_id, photo_id)):
        await update_derived_columns(context, message, {"photo_id": None})


async def _erase_rows(session: AsyncSession, table: Table, cutoff: datetime) -> None:
    blank_values = {column: _get_blank_value(column) for column in table.c if _is_content(column)}
    has_content: ColumnElement[bool] = or_(
        *(column.is_distinct_from(value) for column, value in blank_values.items())
    )
    await session.execute(
        update(table).where(table.c.deleted_at <= cutoff, has_content).values(blank_values)
    )


async def _delete_food_corrections(session: AsyncSession, cutoff: datetime) -> None:
    await session.execute(
        delete(FoodCorrection).where(
            FoodCorrection.user_id == MealEntry.user_id,
            FoodCorrection.meal_id == MealEntry.id,
            MealEntry.deleted_at <= cutoff,
        )
    )


def _is_content(column: Column[Any]) -> bool:
    if column.computed:
        return False
    python_type = column.type.python_type
    is_required_id = python_type is UUID and not column.nullable
    return not (column.name in KEPT_COLUMN_NAMES or is_required_id or issubclass(python_type, date))


def _get_blank_value(column: Column[Any]) -> object:
    python_type = column.type.python_type
    if column.nullable:
        return null()
    if isinstance(column.type, JSONB):
        return []
    return next(iter(python_type)) if issubclass(python_type, Enum) else python_type()
