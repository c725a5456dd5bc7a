"""Weight columns and their units."""

from statistics import median

from app.domain import limits
from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.imports.headers import Header
from app.domain.imports.options import ImportWeightUnit
from app.domain.imports.table import Row, Table
from app.domain.imports.units import KG_BY_UNIT, WEIGHT_UNITS_BY_LABEL
from app.domain.units import KG_PER_POUND

UNITS_BY_COLUMN = {
    **{f"Weight ({label})": unit for label, unit in WEIGHT_UNITS_BY_LABEL.items()},
    **WEIGHT_UNITS_BY_LABEL,
}
EXERCISE_COLUMNS = ("Exercise", "Exercise Name", "exercise_title", "Set Order", "Reps")


def find_weight_column(header: Header) -> tuple[str, ImportWeightUnit | None]:
    """Return the weight column, and the unit that its name states."""
    column = header.find_column(*UNITS_BY_COLUMN)
    return (column, UNITS_BY_COLUMN[column]) if column else ("Weight", None)


def read_weight_kg(row: Row, column: str, unit: ImportWeightUnit | None) -> float | None:
    """Return None for an empty cell or zero."""
    return row.read_quantity(column, KG_BY_UNIT, unit) or None


def has_exercise_columns(header: Header) -> bool:
    """Whether a weight in the table would be a load, and not a body weight."""
    return header.find_column(*EXERCISE_COLUMNS) is not None


def resolve_body_weight_unit(
    table: Table, answer: ImportWeightUnit | None, hint: ImportWeightUnit | None = None
) -> ImportWeightUnit:
    """Use `answer`, then a median that is a valid body weight in one unit only, then `hint`."""
    if answer:
        return answer
    weights = list(table.read_numbers("Weight"))
    if not weights:
        return hint or ImportWeightUnit.KG
    median_weight = median(weights)
    if median_weight > limits.MAX_WEIGHT_KG:
        return ImportWeightUnit.LB
    if median_weight * KG_PER_POUND < limits.MIN_WEIGHT_KG:
        return ImportWeightUnit.KG
    if hint:
        return hint
    raise build_weight_unit_error(table, weights[0])


def build_weight_unit_error(table: Table, weight: float) -> ImportFileError:
    message = f"{table.file.name} needs weightUnit to read the weight {weight:g}."
    return ImportFileError(FileErrorReason.WEIGHT_UNIT_REQUIRED, message, f"{weight:g}")
