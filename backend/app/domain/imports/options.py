"""The user's answers about what a file does not state."""

from dataclasses import dataclass
from enum import StrEnum, auto


class ImportWeightUnit(StrEnum):
    KG = auto()
    LB = auto()


class ImportDistanceUnit(StrEnum):
    KM = auto()
    MI = auto()


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()
    YMD = auto()
    """For a two-digit year, as in 27.01.05."""


@dataclass(frozen=True)
class ImportOptions:
    """A unit or a date order that the file itself determines takes precedence."""

    weight_unit: ImportWeightUnit | None = None
    date_order: DateOrder | None = None
    distance_unit: ImportDistanceUnit | None = None
