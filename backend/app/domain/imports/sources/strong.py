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
    UNITS_BY_LABEL,
    build_weight_unit_error,
    find_weight_column,
    read_weight_kg,
)
from app.domain.imports.table import Row, Table
from app.domain.units import KM_PER_MILE

COMMA_LAYOUT_COLUMNS = (
    *("Date", "Workout Name", "Duration", "Exercise Name", "Set Order"),
    *("Weight", "Reps", "Distance", "Seconds"),
)
KM_BY_UNIT = {
    **dict.fromkeys(("km", "kilometers"), 1.0),
    **dict.fromkeys(("m", "meters"), 0.001),
    **dict.fromkeys(("mi", "miles"), KM_PER_MILE),
}
KM_BY_COLUMN = {**{f"Distance ({unit})": km for unit, km in KM_BY_UNIT.items()}, **KM_BY_UNIT}
WHOLE_NUMBER = re.compile(r"\d+([.,]0+)?")
MAX_DISTANCE_METERS = limits.MAX_WORKOUT_DISTANCE_KM * 1000


@dataclass(frozen=True)
class SetParser:
    """A row's `Weight Unit` or `Distance Unit` takes precedence over these units."""

    weight_column: str
    weight_unit: ImportWeightUnit | None
    distance_column: str
    km_per_unit: float

    def parse_set(self, row: Row) -> SetRow | None:
        set_order = row.read_keyword("Set Order")
        # A set has a number or a letter. "Rest Timer" and "Note" rows have a word.
        if len(set_order) > 1 and set_order.isalpha():
            return None
        weight_unit = UNITS_BY_LABEL.get(row.read_keyword("Weight Unit"), self.weight_unit)
        return SetRow(
            exercise_name=row.read_name("Exercise Name"),
            reps=row.read_number("Reps"),
            seconds=row.read_number("Seconds", MAX_WORKOUT_SECONDS),
            load_kg=read_weight_kg(row, self.weight_column, weight_unit),
            distance_km=self._read_distance_km(row),
            is_warm_up=set_order == "w",
        )

    def _read_distance_km(self, row: Row) -> float | None:
        km_per_unit = KM_BY_UNIT.get(row.read_keyword("Distance Unit"), self.km_per_unit)
        max_grouped = MAX_DISTANCE_METERS if km_per_unit < 1 else 0
        distance = row.read_number(self.distance_column, max_grouped)
        return distance * km_per_unit if distance else None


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


def _resolve_distance_column(table: Table, answer: ImportDistanceUnit | None) -> tuple[str, float]:
    """Return the column and its kilometres per unit. Strong sets it apart from the weight unit."""
    if column := table.header.find_column(*KM_BY_COLUMN):
        return column, KM_BY_COLUMN[column]
    is_unit_known = answer or table.header.has_columns("Distance Unit")
    if not is_unit_known and (example := next(table.read_numbers("Distance"), None)):
        message = f"{table.file.name} needs distanceUnit to read the distance {example:g}."
        raise ImportFileError(FileErrorReason.DISTANCE_UNIT_REQUIRED, message, f"{example:g}")
    return "Distance", KM_BY_UNIT[answer or ImportDistanceUnit.KM]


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
