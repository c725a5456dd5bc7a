"""Cronometer: servings, biometrics and exercises."""

from collections.abc import Iterator, Mapping
from contextlib import suppress

from app.domain import limits
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import build_label_key
from app.domain.imports.layouts import Layout, build_row_reader
from app.domain.imports.numbers import parse_number
from app.domain.imports.records import (
    ImportedMeasurement,
    ImportedRecord,
    ImportedSleep,
    ImportedWeight,
    ImportSource,
)
from app.domain.imports.sources.diaries import MealColumns, build_workout, parse_meal
from app.domain.imports.sources.weights import KG_PER_UNIT, UNITS_BY_LABEL
from app.domain.imports.table import Row
from app.domain.text import normalize_text
from app.domain.units import CM_PER_INCH, round_half_up

MEAL_COLUMNS = MealColumns(
    date="Day", meal="Group", name="Food Name", kcal="Energy (kcal)", carbs="Carbs (g)"
)
KG_BY_UNIT = {label: KG_PER_UNIT[unit] for label, unit in UNITS_BY_LABEL.items()}
CM_BY_UNIT = {"cm": 1, "in": CM_PER_INCH, "inches": CM_PER_INCH}
MINUTES_BY_UNIT = {"hours": 60, "h": 60, "minutes": 1, "min": 1}


def _parse_serving(row: Row) -> Iterator[ImportedRecord]:
    yield parse_meal(row, MEAL_COLUMNS, _read_grams(row))


def _read_grams(row: Row) -> float | None:
    amount, _, unit = normalize_text(row.read_text("Amount")).rpartition(" ")
    if unit == "g":
        with suppress(RowError):
            return parse_number(amount, row.table.number_format, limits.MAX_ITEM_GRAMS)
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
            yield ImportedMeasurement(date, body_fat_percent=row.require_number("Amount"))
        case "sleep":
            yield ImportedSleep(date, round_half_up(_convert_amount(row, MINUTES_BY_UNIT)))


def _convert_amount(row: Row, factors_by_unit: Mapping[str, float]) -> float:
    factor = factors_by_unit.get(row.read_keyword("Unit"))
    if factor is None:
        raise RowError(SkipReason.UNSUPPORTED)
    return row.require_number("Amount") * factor


def _parse_exercise(row: Row) -> Iterator[ImportedRecord]:
    if not row.read_keyword("Exercise").startswith("activeenergybalance"):
        yield build_workout(
            row.read_date_time("Day"),
            row.read_name("Exercise"),
            row.read_number("Minutes", limits.MAX_WORKOUT_MINUTES),
            row.read_number("Calories Burned", limits.MAX_WORKOUT_KCAL),
        )


LAYOUTS = tuple(
    Layout(ImportSource.CRONOMETER, columns, build_row_reader(parse_row))
    for columns, parse_row in (
        (("Day", "Food Name", "Energy (kcal)"), _parse_serving),
        (("Day", "Metric", "Unit", "Amount"), _parse_biometric),
        (("Day", "Exercise", "Minutes", "Calories Burned"), _parse_exercise),
    )
)
