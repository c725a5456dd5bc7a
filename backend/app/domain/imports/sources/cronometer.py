"""Cronometer: servings, biometrics and exercises."""

from collections.abc import Iterator, Mapping
from contextlib import suppress

from app.domain import limits
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import build_label_key
from app.domain.imports.layouts import Layout, build_row_reader
from app.domain.imports.records import (
    ImportedMeasurement,
    ImportedRecord,
    ImportedSleep,
    ImportedWeight,
    ImportSource,
)
from app.domain.imports.sources.diaries import (
    MealColumns,
    build_workout,
    parse_meal,
    read_workout_kcal,
    read_workout_minutes,
)
from app.domain.imports.table import Row, require_value
from app.domain.imports.units import (
    CM_BY_UNIT,
    GRAMS_BY_UNIT,
    KG_BY_UNIT,
    MINUTES_BY_UNIT,
    PERCENT_BY_UNIT,
)
from app.domain.text import normalize_text
from app.domain.units import round_half_up

MEAL_COLUMNS = MealColumns(
    date="Day", meal="Group", name="Food Name", kcal="Energy (kcal)", carbs="Carbs (g)"
)


def _parse_serving(row: Row) -> Iterator[ImportedRecord]:
    yield parse_meal(row, MEAL_COLUMNS, _read_grams(row))


def _read_grams(row: Row) -> float | None:
    """`Amount` can also be a serving, such as "1 medium", which is no reason to skip the row."""
    with suppress(RowError):
        return row.read_quantity("Amount", GRAMS_BY_UNIT, None, limits.MAX_ITEM_GRAMS)
    return None


def _parse_biometric(row: Row) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("Day")
    # A device's name can follow the metric: "Weight (Google Fit)".
    match build_label_key(normalize_text(row.read_text("Metric")).partition("(")[0]):
        case "weight":
            yield ImportedWeight(date, time, _convert_amount(row, KG_BY_UNIT))
        case "waist" | "waistsize":
            yield ImportedMeasurement(date, waist_cm=_convert_amount(row, CM_BY_UNIT))
        case "hips" | "hipsize":
            yield ImportedMeasurement(date, hips_cm=_convert_amount(row, CM_BY_UNIT))
        case "bodyfat":
            percent = require_value(row.read_quantity("Amount", PERCENT_BY_UNIT, "%"))
            yield ImportedMeasurement(date, body_fat_percent=percent)
        case "sleep":
            yield ImportedSleep(date, round_half_up(_convert_amount(row, MINUTES_BY_UNIT)))


def _convert_amount(row: Row, factors_by_unit: Mapping[str, float]) -> float:
    unit = row.read_keyword("Unit")
    if unit not in factors_by_unit:
        raise RowError(SkipReason.UNSUPPORTED)
    return require_value(row.read_quantity("Amount", factors_by_unit, unit))


def _parse_exercise(row: Row) -> Iterator[ImportedRecord]:
    if not row.read_keyword("Exercise").startswith("activeenergybalance"):
        yield build_workout(
            row.read_date_time("Day"),
            row.read_name("Exercise"),
            read_workout_minutes(row, "Minutes"),
            read_workout_kcal(row, "Calories Burned"),
        )


LAYOUTS = tuple(
    Layout(ImportSource.CRONOMETER, columns, build_row_reader(parse_row))
    for columns, parse_row in (
        (("Day", "Food Name", "Energy (kcal)"), _parse_serving),
        (("Day", "Metric", "Unit", "Amount"), _parse_biometric),
        (("Day", "Exercise", "Minutes", "Calories Burned"), _parse_exercise),
    )
)
