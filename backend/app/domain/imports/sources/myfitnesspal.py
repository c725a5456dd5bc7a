"""MyFitnessPal: the nutrition, measurement and exercise summaries."""

from collections.abc import Iterator
from functools import partial

from app.domain import limits
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.layouts import (
    Layout,
    LineResults,
    ReadContext,
    build_row_reader,
    parse_rows,
)
from app.domain.imports.options import ImportWeightUnit
from app.domain.imports.records import (
    ImportedExercise,
    ImportedMeasurement,
    ImportedRecord,
    ImportedSteps,
    ImportedWeight,
    ImportedWorkout,
    ImportSource,
)
from app.domain.imports.sources.diaries import (
    MealColumns,
    build_workout,
    parse_meal,
    read_workout_kcal,
    read_workout_minutes,
    round_minutes,
)
from app.domain.imports.sources.strength import build_set
from app.domain.imports.sources.weights import (
    find_weight_column,
    has_exercise_columns,
    read_weight_kg,
    resolve_body_weight_unit,
)
from app.domain.imports.table import Row, Table
from app.domain.imports.units import CM_BY_UNIT, PERCENT_BY_UNIT, REPS_BY_UNIT, STEPS_BY_UNIT
from app.domain.units import round_half_up

MEAL_COLUMNS = MealColumns(date="Date", meal="Meal", name="Meal", sugar="Sugar", fiber="Fiber")
EXERCISE_COLUMNS = ("Date", "Exercise", "Exercise Calories", "Exercise Minutes")


def _read_measurements(table: Table, context: ReadContext) -> LineResults:
    exercise_headers = (item for item in context.headers if item.has_columns(*EXERCISE_COLUMNS))
    hint = next((find_weight_column(header)[1] for header in exercise_headers), None)
    unit = resolve_body_weight_unit(table, context.options.weight_unit, hint)
    return parse_rows(table, partial(_parse_measurements, unit=unit))


def _parse_measurements(row: Row, unit: ImportWeightUnit) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("Date")
    kg = read_weight_kg(row, "Weight", unit)
    girth_unit = "in" if unit is ImportWeightUnit.LB else "cm"
    waist = row.read_quantity("Waist", CM_BY_UNIT, girth_unit) or None
    hips = row.read_quantity("Hips", CM_BY_UNIT, girth_unit) or None
    body_fat = row.read_quantity("Body Fat %", PERCENT_BY_UNIT, "%") or None
    if kg:
        yield ImportedWeight(date, time, kg)
    if waist or hips or body_fat:
        yield ImportedMeasurement(date, waist, hips, body_fat)
    elif not kg:
        raise RowError(SkipReason.MISSING_VALUE)


def _parse_exercise(row: Row) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("Date")
    name = row.read_name("Exercise")
    if row.read_keyword("Exercise").endswith("calorieadjustment"):
        if steps := row.read_quantity("Steps", STEPS_BY_UNIT, "steps", limits.MAX_DAILY_STEPS):
            yield ImportedSteps(date, round_half_up(steps))
        return

    minutes = read_workout_minutes(row, "Exercise Minutes")
    kcal = read_workout_kcal(row, "Exercise Calories")
    reps = row.read_quantity("Reps Per Set", REPS_BY_UNIT, "reps")
    if not reps:
        yield build_workout((date, time), name, minutes, kcal)
        return

    set_count = round_half_up(row.read_number("Sets") or 1)
    if not 1 <= set_count <= limits.MAX_WORKOUT_SETS:
        raise RowError(SkipReason.OUT_OF_RANGE)
    column, unit = find_weight_column(row.table.header)
    load_kg = read_weight_kg(row, column, unit) if unit else None
    sets = [build_set(reps, None, load_kg)] * set_count
    yield ImportedWorkout(
        date,
        time,
        name,
        duration_min=round_minutes(minutes),
        kcal_burned=round_half_up(abs(kcal)) if kcal else None,
        exercises=[ImportedExercise(name, sets)],
    )


LAYOUTS = (
    Layout(
        ImportSource.MYFITNESSPAL,
        ("Date", "Meal", "Calories"),
        build_row_reader(lambda row: [parse_meal(row, MEAL_COLUMNS)]),
    ),
    Layout(ImportSource.MYFITNESSPAL, EXERCISE_COLUMNS, build_row_reader(_parse_exercise)),
    Layout(
        ImportSource.MYFITNESSPAL,
        ("Date", "Weight"),
        _read_measurements,
        accepts_header=lambda header: not has_exercise_columns(header),
    ),
)
