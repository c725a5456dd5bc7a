"""Restores the settings in Haru's export, and its other rows that are not synced records.

Only the tables and the settings that are listed here, or that a `PATCH` accepts, are read. An
export therefore grants no tier, consent, identity or AI allowance.
"""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Column, ColumnDefault, Table, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from app.db.base import Base
from app.domain.limits import MIN_AGE_YEARS
from app.models.cycle import CyclePause
from app.models.food_corrections import FoodCorrection
from app.models.profiles import Profile
from app.models.users import DatedTargets, User
from app.schemas.account import AccountPatch
from app.schemas.patch import Patch
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import find_profile
from app.services.context import UserContext
from app.services.imports.haru_rows import parse_columns

Row = dict[str, Any]

UNSYNCED_ROW_SCHEMAS: dict[str, type[Patch] | None] = {
    User.__tablename__: AccountPatch,
    Profile.__tablename__: ProfilePatch,
    DatedTargets.__tablename__: ProfilePatch,
    CyclePause.__tablename__: None,
    FoodCorrection.__tablename__: None,
}
"""The restorable tables, each with the schema that bounds its columns."""
ACKNOWLEDGEMENT_NAMES = {"fasting_note_accepted"}


def parse_unsynced_row(table_name: str, row: Row) -> Row:
    """Return the restorable columns of `row`, or raise `ValueError`."""
    columns = parse_columns(Base.metadata.tables[table_name], row)
    if schema := UNSYNCED_ROW_SCHEMAS[table_name]:
        settings = schema.model_validate(columns).get_changes()
        columns = settings if table_name == User.__tablename__ else columns | settings
    return {name: value for name, value in columns.items() if name not in ACKNOWLEDGEMENT_NAMES}


async def restore_unsynced_rows(
    context: UserContext, rows_by_table: Mapping[str, Sequence[Row]]
) -> dict[str, list[str]]:
    """Return the names of the restored settings and the keys of the added rows, by table name."""
    user_row = next(iter(rows_by_table[User.__tablename__]), {})
    profile_row = next(iter(rows_by_table[Profile.__tablename__]), {})
    restored_keys = {User.__tablename__: _restore_settings(context, context.user, user_row)}
    if profile := await find_profile(context):
        settings = {
            name: profile_row[name] for name in ProfilePatch.model_fields & profile_row.keys()
        }
        restored_keys[Profile.__tablename__] = _restore_settings(context, profile, settings)
    elif profile_row and context.today.year - profile_row["birth_year"] >= MIN_AGE_YEARS:
        profile = Profile(user_id=context.user.id, **profile_row)
        context.session.add(profile)

    own_targets_start = await _get_own_targets_start(context)
    is_paused = profile is not None and profile.cycle_predictions_paused
    new_rows_by_table = {
        DatedTargets.__tablename__: [
            row
            for row in rows_by_table[DatedTargets.__tablename__]
            if row["effective_date"] < own_targets_start
        ],
        CyclePause.__tablename__: [
            row for row in rows_by_table[CyclePause.__tablename__] if row["end_date"] or is_paused
        ],
        FoodCorrection.__tablename__: list(rows_by_table[FoodCorrection.__tablename__]),
    }
    for table_name, rows in new_rows_by_table.items():
        if rows:
            restored_keys[table_name] = await _add_rows(context, table_name, rows)
    return restored_keys


async def remove_unsynced_rows(
    context: UserContext, restored_keys: Mapping[str, Sequence[str]]
) -> None:
    """Undo `restore_unsynced_rows`, except for the settings that the user has chosen since."""
    setting_owners = {
        User.__tablename__: context.user,
        Profile.__tablename__: await find_profile(context),
    }
    for table_name, keys in restored_keys.items():
        table = Base.metadata.tables[table_name]
        if table_name in setting_owners:
            for name in set(keys) - context.user.setting_versions.keys():
                setattr(setting_owners[table_name], name, _get_default(table.c[name]))
        else:
            key_column = _get_key_column(table)
            typed_keys = map(TypeAdapter(key_column.type.python_type).validate_python, keys)
            await context.session.execute(
                delete(table).where(table.c.user_id == context.user.id, key_column.in_(typed_keys))
            )


def _restore_settings(context: UserContext, owner: User | Profile, settings: Row) -> list[str]:
    """Change the settings that still have their default, and that the user has never chosen."""
    table = Base.metadata.tables[owner.__tablename__]
    names = [
        name
        for name, value in settings.items()
        if name not in context.user.setting_versions
        and getattr(owner, name) == _get_default(table.c[name]) != value
    ]
    for name in names:
        setattr(owner, name, settings[name])
    return names


def _get_default(column: Column[Any]) -> object:
    return column.default.arg if isinstance(column.default, ColumnDefault) else None


async def _get_own_targets_start(context: UserContext) -> date:
    """An imported target from this date on would replace one that the user chose."""
    query = select(func.min(DatedTargets.effective_date)).filter_by(user_id=context.user.id)
    return await context.session.scalar(query) or date.max


async def _add_rows(context: UserContext, table_name: str, rows: Sequence[Row]) -> list[str]:
    table = Base.metadata.tables[table_name]
    statement = insert(table).on_conflict_do_nothing().returning(_get_key_column(table))
    keys = await context.session.scalars(
        statement, [row | {"user_id": context.user.id} for row in rows]
    )
    return [str(key) for key in keys]


def _get_key_column(table: Table) -> Column[Any]:
    """Return the primary-key column after `user_id`."""
    return list(table.primary_key)[-1]
