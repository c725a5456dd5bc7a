"""Lose It: food and exercise logs, weights and daily totals."""

from collections.abc import Callable, Iterator, Mapping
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
from app.domain.imports.sources.diaries import (
    MealColumns,
    build_workout,
    parse_meal,
    read_workout_kcal,
)
from app.domain.imports.sources.weights import read_weight_kg, resolve_body_weight_unit
from app.domain.imports.table import Row, Table, require_value
from app.domain.imports.units import GRAMS_BY_UNIT, MINUTES_BY_UNIT, ML_BY_UNIT, STEPS_BY_UNIT
from app.domain.imports.validation import MAX_DAILY_WATER_ML
from app.domain.units import round_half_up

MEAL_COLUMNS = MealColumns(date="Date", meal="Meal", name="Name")
TOTAL_COLUMNS = ("Date", "Value", "Last Updated")
MAX_DAILY_FLUID_OUNCES = 240
"""About 7 litres. A file whose median is above it is in millilitres."""


def _check_not_deleted(row: Row) -> None:
    if row.read_flag("Deleted"):
        raise RowError(SkipReason.DELETED)


def _parse_food(row: Row) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    unit = row.read_keyword("Units")
    grams = None
    if unit in GRAMS_BY_UNIT:
        grams = row.read_quantity("Quantity", GRAMS_BY_UNIT, unit, limits.MAX_ITEM_GRAMS)
    yield parse_meal(row, MEAL_COLUMNS, grams)


def _parse_exercise(row: Row) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    unit = row.read_keyword("Units")
    yield build_workout(
        row.read_date_time("Date"),
        row.read_name("Name"),
        row.read_quantity("Quantity", MINUTES_BY_UNIT, unit) if unit in MINUTES_BY_UNIT else None,
        read_workout_kcal(row, "Calories"),
    )


def _read_weights(table: Table, context: ReadContext) -> LineResults:
    unit = resolve_body_weight_unit(table, context.options.weight_unit)
    return parse_rows(table, partial(_parse_weight, unit=unit))


def _parse_weight(row: Row, unit: ImportWeightUnit) -> Iterator[ImportedRecord]:
    _check_not_deleted(row)
    date, time = row.read_date_time("Date")
    yield ImportedWeight(date, time, require_value(read_weight_kg(row, "Weight", unit)))


def _read_water(table: Table, _: ReadContext) -> LineResults:
    totals = list(table.read_numbers("Value", MAX_DAILY_WATER_ML))
    is_metric = bool(totals) and median(totals) > MAX_DAILY_FLUID_OUNCES
    return parse_rows(table, partial(_parse_water, unit="ml" if is_metric else "floz"))


def _parse_water(row: Row, unit: str) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    yield ImportedWater(date, _require_total(row, ML_BY_UNIT, unit, MAX_DAILY_WATER_ML))


def _parse_steps(row: Row) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    steps = _require_total(row, STEPS_BY_UNIT, "steps", limits.MAX_DAILY_STEPS)
    yield ImportedSteps(date, round_half_up(steps))


def _parse_sleep(row: Row) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("Date")
    yield ImportedSleep(date, round_half_up(_require_total(row, MINUTES_BY_UNIT, "hours")))


def _require_total(
    row: Row, factors_by_unit: Mapping[str, float], unit: str, max_grouped: float = 0
) -> float:
    """A total of zero is a day without data."""
    return require_value(row.read_quantity("Value", factors_by_unit, unit, max_grouped) or None)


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
