"""Validates the rows of Haru's export. The row schemas derive from the tables."""

import re
from datetime import date, datetime
from functools import cache
from typing import Annotated, Any, get_args

from pydantic import BaseModel, ConfigDict, Field, create_model
from pydantic.alias_generators import to_camel
from pydantic_core import from_json, to_json
from sqlalchemy import Column, DefaultClause, Table
from sqlalchemy.dialects.postgresql import JSONB

from app.domain.limits import MAX_BODY_BYTES, MAX_NAME_LENGTH
from app.domain.sync.records import Collection
from app.schemas.base import BoundedDate, BoundedInstant, RecordWrite
from app.schemas.cycle import CycleDayWrite
from app.schemas.entries import MealWrite, WaterWrite, WeightWrite, WorkoutWrite
from app.schemas.fasts import FastWrite
from app.schemas.goals import GoalWrite
from app.schemas.health_days import HealthDayWrite
from app.schemas.measurements import MeasurementWrite
from app.schemas.memories import MemoryWrite
from app.schemas.mood_days import MoodDayWrite
from app.schemas.promises import PromiseWrite
from app.schemas.record_set import RecordSet
from app.schemas.saved_foods import SavedFoodWrite
from app.services.account.account_export import is_column_exported

MAX_INTEGER = 2**31 - 1
ESCAPED_NUL = re.compile(rb"(?<!\\)(\\\\)*\\u0000")
FIELD_TYPES: dict[type, Any] = {
    date: BoundedDate,
    datetime: BoundedInstant,
    float: Annotated[float, Field(ge=0, le=MAX_INTEGER)],
    int: Annotated[int, Field(ge=0, le=MAX_INTEGER)],
}
WRITE_SCHEMAS: dict[Collection, type[RecordWrite]] = {
    Collection.MEALS: MealWrite,
    Collection.WORKOUTS: WorkoutWrite,
    Collection.WATER: WaterWrite,
    Collection.WEIGHTS: WeightWrite,
    Collection.FASTS: FastWrite,
    Collection.CYCLE_DAYS: CycleDayWrite,
    Collection.MOOD_DAYS: MoodDayWrite,
    Collection.MEASUREMENTS: MeasurementWrite,
    Collection.PROMISES: PromiseWrite,
    Collection.GOALS: GoalWrite,
    Collection.MEMORIES: MemoryWrite,
    Collection.SAVED_FOODS: SavedFoodWrite,
    Collection.HEALTH_DAYS: HealthDayWrite,
}
"""The collections whose form has bounds beyond the types of their columns."""
READ_SCHEMAS: dict[str, type[BaseModel]] = {
    to_camel(name): get_args(field.annotation)[0] for name, field in RecordSet.model_fields.items()
}


def parse_columns(table: Table, row: dict[str, Any]) -> dict[str, Any]:
    """Return `row` by column name, or raise `ValueError`.

    A column that an older release did not export gets its default, as in a migration.
    """
    columns = dict(_build_row_schema(table).model_validate(row))
    columns_json = to_json(columns)
    if len(columns_json) > MAX_BODY_BYTES or ESCAPED_NUL.search(columns_json):
        raise ValueError(f"A row of {table.name} exceeds MAX_BODY_BYTES or contains NUL.")
    return columns


def check_record(collection: Collection, columns: dict[str, Any]) -> None:
    """Raise `ValueError` unless a form accepts the record and every route can return it."""
    if write_schema := WRITE_SCHEMAS.get(collection):
        write_schema.model_validate(columns, by_alias=False, by_name=True)
    stored_row = columns | {"deleted_at": None}
    READ_SCHEMAS[collection].model_validate(stored_row, by_alias=False, by_name=True)


@cache
def _build_row_schema(table: Table) -> type[BaseModel]:
    fields: dict[str, Any] = {
        column.name: (_get_field_type(column), _get_default(column))
        for column in table.c
        if is_column_exported(column)
    }
    config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False, validate_default=True)
    return create_model(table.name, __config__=config, **fields)


def _get_field_type(column: Column[Any]) -> object:
    if isinstance(column.type, JSONB):
        return Any
    python_type = column.type.python_type
    if python_type is str and column.primary_key:
        return Annotated[str, Field(max_length=MAX_NAME_LENGTH)]
    field_type = FIELD_TYPES.get(python_type, python_type)
    return field_type | None if column.nullable else field_type


def _get_default(column: Column[Any]) -> object:
    if not isinstance(column.server_default, DefaultClause):
        return None
    literal = str(column.server_default.arg)
    return from_json(literal) if isinstance(column.type, JSONB) else literal
