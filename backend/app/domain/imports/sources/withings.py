"""Withings: weight.csv."""

import re
from collections.abc import Iterator
from functools import partial

from app.domain.imports.headers import Header
from app.domain.imports.layouts import Layout, build_row_reader
from app.domain.imports.options import ImportWeightUnit
from app.domain.imports.records import (
    ImportedMeasurement,
    ImportedRecord,
    ImportedWeight,
    ImportSource,
)
from app.domain.imports.sources.weights import (
    has_exercise_columns,
    read_weight_kg,
)
from app.domain.imports.table import Row, require_value
from app.domain.text import normalize_text

UNIT_SUFFIX = re.compile(r"\( ?(kg|lb)s? ?\)$")


def _translate_header(header: Header, unit: ImportWeightUnit) -> Header:
    """In every language, the date is followed by the weight and the fat mass."""
    suffixes = [UNIT_SUFFIX.search(normalize_text(name)) for name in header.names[:3]]
    has_expected_units = [suffix and suffix[1] for suffix in suffixes] == [None, unit, unit]
    if not has_expected_units or header.has_columns(f"Fat mass ({unit})"):
        return header
    return header.rename_leading_columns("Date", f"Weight ({unit})", f"Fat mass ({unit})")


def _parse_weighing(row: Row, unit: ImportWeightUnit) -> Iterator[ImportedRecord]:
    date, time = row.read_date_time("Date")
    kg = require_value(read_weight_kg(row, f"Weight ({unit})", unit))
    yield ImportedWeight(date, time, kg)
    if fat_kg := read_weight_kg(row, f"Fat mass ({unit})", unit):
        yield ImportedMeasurement(date, body_fat_percent=fat_kg / kg * 100)


LAYOUTS = tuple(
    Layout(
        ImportSource.WITHINGS,
        ("Date", f"Weight ({unit})"),
        build_row_reader(partial(_parse_weighing, unit=unit)),
        accepts_header=lambda header: not has_exercise_columns(header),
        translate_header=partial(_translate_header, unit=unit),
    )
    for unit in ImportWeightUnit
)
