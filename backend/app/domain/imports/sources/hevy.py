"""Hevy: workout_data.csv and measurement_data.csv."""

import datetime as dt
from collections.abc import Iterator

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
from app.domain.units import CM_PER_INCH, KG_PER_POUND, KM_PER_MILE


def _read_metric(row: Row, metric_column: str, imperial_column: str, factor: float) -> float | None:
    imperial_value = row.read_number(imperial_column)
    return imperial_value * factor if imperial_value else row.read_number(metric_column) or None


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
        reps=row.read_number("reps"),
        seconds=row.read_number("duration_seconds", MAX_WORKOUT_SECONDS),
        load_kg=_read_metric(row, "weight_kg", "weight_lbs", KG_PER_POUND),
        distance_km=_read_metric(row, "distance_km", "distance_miles", KM_PER_MILE),
        is_warm_up=row.read_keyword("set_type") == "warmup",
    )


def _parse_measurements(row: Row) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("date")
    if kg := _read_metric(row, "weight_kg", "weight_lbs", KG_PER_POUND):
        yield ImportedWeight(date, time, kg)
    waist = _read_metric(row, "waist_cm", "waist_in", CM_PER_INCH)
    hips = _read_metric(row, "hips_cm", "hips_in", CM_PER_INCH)
    body_fat = row.read_number("fat_percent") or None
    if waist or hips or body_fat:
        yield ImportedMeasurement(date, waist, hips, body_fat)


LAYOUTS = (
    Layout(ImportSource.HEVY, ("start_time", "exercise_title", "reps"), _read_workouts),
    Layout(ImportSource.HEVY, ("date", "fat_percent"), build_row_reader(_parse_measurements)),
)
