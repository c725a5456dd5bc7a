"""Hevy: workout_data.csv and measurement_data.csv."""

import datetime as dt
from collections.abc import Iterator, Mapping

from app.domain.imports.layouts import Layout, LineResults, ReadContext, build_row_reader
from app.domain.imports.records import (
    ImportedMeasurement,
    ImportedRecord,
    ImportedWeight,
    ImportSource,
)
from app.domain.imports.sources.strength import (
    MAX_WORKOUT_SECONDS,
    SetLayout,
    SetRow,
    read_workouts,
)
from app.domain.imports.table import Row, Table
from app.domain.imports.units import (
    CM_BY_UNIT,
    KG_BY_UNIT,
    KM_BY_UNIT,
    PERCENT_BY_UNIT,
    REPS_BY_UNIT,
    SECONDS_BY_UNIT,
)


def _read_unit_column(
    row: Row, prefix: str, factors_by_unit: Mapping[str, float], *units: str
) -> float | None:
    """Read the first non-zero column of those named `prefix` and a unit, such as `weight_kg`."""
    values = (row.read_quantity(f"{prefix}_{unit}", factors_by_unit, unit) for unit in units)
    return next(filter(None, values), None)


def _read_workouts(table: Table, _: ReadContext) -> LineResults:
    return read_workouts(
        table, SetLayout("start_time", "title", _read_duration_seconds, _parse_set)
    )


def _read_duration_seconds(row: Row) -> float | None:
    start_date, start_time = row.read_date_time("start_time")
    end_date, end_time = row.read_date_time("end_time")
    if start_time is None or end_time is None:
        return None
    start = dt.datetime.combine(start_date, start_time)
    return (dt.datetime.combine(end_date, end_time) - start).total_seconds()


def _parse_set(row: Row) -> SetRow:
    return SetRow(
        exercise_name=row.read_name("exercise_title"),
        reps=row.read_quantity("reps", REPS_BY_UNIT, "reps"),
        seconds=row.read_quantity("duration_seconds", SECONDS_BY_UNIT, "s", MAX_WORKOUT_SECONDS),
        load_kg=_read_unit_column(row, "weight", KG_BY_UNIT, "lbs", "kg"),
        distance_km=_read_unit_column(row, "distance", KM_BY_UNIT, "miles", "km"),
        is_warm_up=row.read_keyword("set_type") == "warmup",
    )


def _parse_measurements(row: Row) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("date")
    if kg := _read_unit_column(row, "weight", KG_BY_UNIT, "lbs", "kg"):
        yield ImportedWeight(date, time, kg)
    waist = _read_unit_column(row, "waist", CM_BY_UNIT, "in", "cm")
    hips = _read_unit_column(row, "hips", CM_BY_UNIT, "in", "cm")
    body_fat = row.read_quantity("fat_percent", PERCENT_BY_UNIT, "%") or None
    if waist or hips or body_fat:
        yield ImportedMeasurement(date, waist, hips, body_fat)


LAYOUTS = (
    Layout(ImportSource.HEVY, ("start_time", "exercise_title", "reps"), _read_workouts),
    Layout(ImportSource.HEVY, ("date", "fat_percent"), build_row_reader(_parse_measurements)),
)
