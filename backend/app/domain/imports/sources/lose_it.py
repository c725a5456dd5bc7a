"""Lose It: food and exercise logs, weights and daily totals."""

from collections.abc import Callable, Iterator
from functools import partial
from statistics import median

from app.domain import limits
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import Header, build_label_key
from app.domain.imports.layouts import (
    Layout,
    LineResults,
    ReadContext,
    build_row_reader,
    parse_rows,
)
from app.domain.imports.options import DateOrder, ImportWeightUnit
from app.domain.imports.records import (
    ImportedRecord,
    ImportedSleep,
    ImportedSteps,
    ImportedWater,
    ImportedWeight,
    ImportSource,
)
from app.domain.imports.sources.diaries import MealColumns, build_workout, parse_meal
from app.domain.imports.sources.weights import require_weight_kg, resolve_body_weight_unit
from app.domain.imports.table import Row, Table
from app.domain.imports.validation import MAX_DAILY_WATER_ML
from app.domain.units import ML_PER_FLUID_OUNCE, round_half_up

MEAL_COLUMNS = MealColumns(date="Date", meal="Meal", name="Name")
TOTAL_COLUMNS = ("Date", "Value", "Last Updated")
MINUTES_BY_UNIT = {"minute": 1, "minutes": 1, "hour": 60, "hours": 60}
MAX_DAILY_FLUID_OUNCES = 240
"""About 7 litres. A file whose median is above it is in millilitres."""


def _check_not_deleted(row: Row) -> None:
    if row.read_flag("Deleted"):
        raise RowError(SkipReason.DELETED)


def _parse_food(row: Row) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    is_weighed = row.read_keyword("Units") in ("gram", "grams")
    grams = row.read_number("Quantity", limits.MAX_ITEM_GRAMS) if is_weighed else None
    yield parse_meal(row, MEAL_COLUMNS, grams)


def _parse_exercise(row: Row) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    minutes_per_unit = MINUTES_BY_UNIT.get(row.read_keyword("Units"), 0)
    yield build_workout(
        row.read_date_time("Date"),
        row.read_name("Name"),
        (row.read_number("Quantity") or 0) * minutes_per_unit,
        row.read_number("Calories", limits.MAX_WORKOUT_KCAL),
    )


def _read_weights(table: Table, context: ReadContext) -> LineResults:
    unit = resolve_body_weight_unit(table, context.options.weight_unit)
    return parse_rows(table, partial(_parse_weight, unit=unit))


def _parse_weight(row: Row, unit: ImportWeightUnit) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    date, time = row.read_date_time("Date")
    yield ImportedWeight(date, time, require_weight_kg(row, "Weight", unit))


def _read_water(table: Table, _: ReadContext) -> LineResults:
    totals = list(table.read_numbers("Value", MAX_DAILY_WATER_ML))
    is_metric = bool(totals) and median(totals) > MAX_DAILY_FLUID_OUNCES
    return parse_rows(
        table, partial(_parse_water, ml_per_unit=1 if is_metric else ML_PER_FLUID_OUNCE)
    )


def _parse_water(row: Row, ml_per_unit: float) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    yield ImportedWater(date, _require_total(row, MAX_DAILY_WATER_ML) * ml_per_unit)


def _parse_steps(row: Row) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    yield ImportedSteps(date, round_half_up(_require_total(row, limits.MAX_DAILY_STEPS)))


def _parse_sleep(row: Row) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    yield ImportedSleep(date, round_half_up(_require_total(row) * 60))


def _require_total(row: Row, max_grouped: float = 0) -> float:
    total = row.read_number("Value", max_grouped)
    if not total:
        raise RowError(SkipReason.MISSING_VALUE)
    return total


def _build_name_check(word: str) -> Callable[[Header], bool]:
    """The daily totals have identical columns, and differ only in the file name."""
    return lambda header: word in build_label_key(header.file_name)


def _is_exercise_log(header: Header) -> bool:
    """A table with nutrients lists foods, even if its meal column is named `Type`."""
    return not header.has_columns("Fat (g)")


_build_layout = partial(Layout, ImportSource.LOSE_IT, default_date_order=DateOrder.MDY)
LAYOUTS = (
    _build_layout(("Date", "Name", "Meal", "Units", "Calories"), build_row_reader(_parse_food)),
    _build_layout(
        ("Date", "Name", "Type", "Quantity", "Units", "Calories"),
        build_row_reader(_parse_exercise),
        _is_exercise_log,
    ),
    _build_layout(("Date", "Weight", "Last Updated"), _read_weights),
    _build_layout(TOTAL_COLUMNS, _read_water, _build_name_check("water")),
    _build_layout(TOTAL_COLUMNS, build_row_reader(_parse_steps), _build_name_check("steps")),
    _build_layout(TOTAL_COLUMNS, build_row_reader(_parse_sleep), _build_name_check("sleep")),
)
