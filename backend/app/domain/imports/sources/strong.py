"""Strong: strong.csv in its comma, semicolon and 2017 layouts."""

import re
from dataclasses import dataclass

from app.domain import limits
from app.domain.imports.dates import parse_duration_seconds
from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.imports.headers import Header
from app.domain.imports.layouts import Layout, LineResults, ReadContext
from app.domain.imports.options import ImportDistanceUnit, ImportWeightUnit
from app.domain.imports.records import ImportSource
from app.domain.imports.sources.strength import (
    MAX_WORKOUT_SECONDS,
    SetLayout,
    SetRow,
    read_workouts,
)
from app.domain.imports.sources.weights import (
    build_weight_unit_error,
    find_weight_column,
    read_weight_kg,
)
from app.domain.imports.table import Row, Table
from app.domain.imports.units import (
    KM_BY_UNIT,
    REPS_BY_UNIT,
    SECONDS_BY_UNIT,
    WEIGHT_UNITS_BY_LABEL,
)

COMMA_LAYOUT_COLUMNS = (
    *("Date", "Workout Name", "Duration", "Exercise Name", "Set Order"),
    *("Weight", "Reps", "Distance", "Seconds"),
)
DISTANCE_UNITS_BY_COLUMN = {
    **{f"Distance ({unit})": unit for unit in KM_BY_UNIT},
    **{unit: unit for unit in KM_BY_UNIT},
}
WHOLE_NUMBER = re.compile(r"\d+([.,]0+)?")
MAX_DISTANCE_METERS = limits.MAX_WORKOUT_DISTANCE_KM * 1000


@dataclass(frozen=True)
class SetParser:
    """A row's `Weight Unit` or `Distance Unit` takes precedence over these units."""

    weight_column: str
    weight_unit: ImportWeightUnit | None
    distance_column: str
    distance_unit: str

    def parse_set(self, row: Row) -> SetRow | None:
        set_order = row.read_keyword("Set Order")
        # A set has a number or a letter. "Rest Timer" and "Note" rows have a word.
        if len(set_order) > 1 and set_order.isalpha():
            return None
        weight_unit = WEIGHT_UNITS_BY_LABEL.get(row.read_keyword("Weight Unit"), self.weight_unit)
        return SetRow(
            exercise_name=row.read_name("Exercise Name"),
            reps=row.read_quantity("Reps", REPS_BY_UNIT, "reps"),
            seconds=row.read_quantity("Seconds", SECONDS_BY_UNIT, "s", MAX_WORKOUT_SECONDS),
            load_kg=read_weight_kg(row, self.weight_column, weight_unit),
            distance_km=self._read_distance_km(row),
            is_warm_up=set_order == "w",
        )

    def _read_distance_km(self, row: Row) -> float | None:
        row_unit = row.read_keyword("Distance Unit")
        unit = row_unit if row_unit in KM_BY_UNIT else self.distance_unit
        max_grouped = MAX_DISTANCE_METERS if KM_BY_UNIT[unit] < 1 else 0
        return row.read_quantity(self.distance_column, KM_BY_UNIT, unit, max_grouped) or None


def _read_table(table: Table, context: ReadContext) -> LineResults:
    parser = SetParser(
        *_resolve_weight_column(table, context.options.weight_unit),
        *_resolve_distance_column(table, context.options.distance_unit),
    )
    return read_workouts(
        table, SetLayout("Date", "Workout Name", _read_duration_seconds, parser.parse_set)
    )


def _resolve_weight_column(
    table: Table, answer: ImportWeightUnit | None
) -> tuple[str, ImportWeightUnit | None]:
    column, stated_unit = find_weight_column(table.header)
    unit = stated_unit or answer
    is_unit_known = unit or table.header.has_columns("Weight Unit")
    if not is_unit_known and (example := next(table.read_numbers(column), None)):
        raise build_weight_unit_error(table, example)
    return column, unit


def _resolve_distance_column(table: Table, answer: ImportDistanceUnit | None) -> tuple[str, str]:
    """Return the column and its unit, which in Strong is independent of the weight unit."""
    if column := table.header.find_column(*DISTANCE_UNITS_BY_COLUMN):
        return column, DISTANCE_UNITS_BY_COLUMN[column]
    is_unit_known = answer or table.header.has_columns("Distance Unit")
    if not is_unit_known and (example := next(table.read_numbers("Distance"), None)):
        message = f"{table.file.name} needs distanceUnit to read the distance {example:g}."
        raise ImportFileError(FileErrorReason.DISTANCE_UNIT_REQUIRED, message, f"{example:g}")
    return "Distance", answer or ImportDistanceUnit.KM


def _read_duration_seconds(row: Row) -> float | None:
    text = row.read_text("Duration") or row.read_text("Workout Duration")
    return parse_duration_seconds(text) or row.read_number("Duration (sec)", MAX_WORKOUT_SECONDS)


def _translate_header(header: Header) -> Header:
    """Name the columns of a translated comma layout by their position."""
    names = header.names[: len(COMMA_LAYOUT_COLUMNS)]
    label_count = sum(name.strip()[:1].isalpha() for name in names)
    is_translated = label_count == len(COMMA_LAYOUT_COLUMNS) and not header.has_columns("Set Order")
    if is_translated and _is_comma_layout_row(header.first_row):
        return header.rename_leading_columns(*COMMA_LAYOUT_COLUMNS)
    return header


def _is_comma_layout_row(cells: list[str]) -> bool:
    values = dict(zip(COMMA_LAYOUT_COLUMNS, map(str.strip, cells), strict=False))
    duration = values.get("Duration", "")
    return (
        duration[:1].isdigit()
        and parse_duration_seconds(duration) is not None
        and values.get("Exercise Name", "")[:1].isalpha()
        and values.get("Set Order") in ("1", "W")
        and WHOLE_NUMBER.fullmatch(values.get("Reps", "")) is not None
    )


LAYOUTS = (
    Layout(
        ImportSource.STRONG,
        ("Date", "Exercise Name", "Set Order", "Reps"),
        _read_table,
        translate_header=_translate_header,
    ),
)
