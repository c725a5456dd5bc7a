"""Restores the rows of Haru's export that are not synced records.

Only the tables in `ROW_PARSERS` are read, so an export grants no identity, purchase or AI use.
"""

from collections.abc import Callable, Mapping
from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Column, Table, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from app.db.base import Base, JsonObject
from app.models.badges import ClaimedBadge
from app.models.cycle import CyclePause
from app.models.food_corrections import FoodCorrection
from app.models.profiles import Profile
from app.models.users import DatedTargets, User
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import find_profile
from app.services.context import UserContext
from app.services.imports.settings import (
    parse_account_settings,
    parse_profile,
    reset_settings,
    restore_settings,
)


def _parse_targets(columns: JsonObject) -> JsonObject:
    return columns | ProfilePatch.model_validate(columns).get_changes()


ROW_PARSERS: dict[str, Callable[[JsonObject], JsonObject]] = {
    User.__tablename__: parse_account_settings,
    Profile.__tablename__: parse_profile,
    DatedTargets.__tablename__: _parse_targets,
    CyclePause.__tablename__: dict,
    ClaimedBadge.__tablename__: dict,
    FoodCorrection.__tablename__: dict,
}
"""By table name. A parser returns the restorable columns of a row, or raises `ValueError`."""
SETTING_TABLE_NAMES = {User.__tablename__, Profile.__tablename__}


async def restore_unsynced_rows(
    context: UserContext, rows_by_table: Mapping[str, list[JsonObject]]
) -> dict[str, list[str]]:
    """Return the names of the restored settings and the keys of the added rows, by table name."""
    restored_keys = await restore_settings(
        context,
        account_settings=next(iter(rows_by_table[User.__tablename__]), {}),
        profile_columns=next(iter(rows_by_table[Profile.__tablename__]), {}),
    )
    for table_name in rows_by_table.keys() - SETTING_TABLE_NAMES:
        if rows := await _drop_conflicting_rows(context, table_name, rows_by_table[table_name]):
            table = Base.metadata.tables[table_name]
            added_keys = await context.session.scalars(
                insert(table).on_conflict_do_nothing().returning(_get_key_column(table)),
                [row | {"user_id": context.user.id} for row in rows],
            )
            restored_keys[table_name] = [str(key) for key in added_keys]
    return restored_keys


async def remove_unsynced_rows(context: UserContext, restored_keys: dict[str, list[str]]) -> None:
    await reset_settings(context, restored_keys)
    for table_name in restored_keys.keys() - SETTING_TABLE_NAMES:
        table = Base.metadata.tables[table_name]
        key_column = _get_key_column(table)
        parse_key = TypeAdapter(key_column.type.python_type).validate_python
        is_restored = key_column.in_([parse_key(key) for key in restored_keys[table_name]])
        await context.session.execute(
            delete(table).where(table.c.user_id == context.user.id, is_restored)
        )


async def _drop_conflicting_rows(
    context: UserContext, table_name: str, rows: list[JsonObject]
) -> list[JsonObject]:
    if table_name == DatedTargets.__tablename__:
        # A later row would replace the targets that the user chose in this account.
        query = select(func.min(DatedTargets.effective_date)).filter_by(user_id=context.user.id)
        first_own_date = await context.session.scalar(query) or date.max
        return [row for row in rows if row["effective_date"] < first_own_date]
    if table_name == CyclePause.__tablename__:
        profile = await find_profile(context)
        is_paused = profile is not None and profile.cycle_predictions_paused
        return [row for row in rows if row["end_date"] or is_paused]
    return rows


def _get_key_column(table: Table) -> Column[Any]:
    """Return the primary-key column after `user_id`."""
    return list(table.primary_key)[-1]
