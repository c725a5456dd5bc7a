"""Combines the rows that describe the same day."""

import datetime as dt

from app.domain.habits.cycle import Flow
from app.domain.imports.errors import SkipReason
from app.domain.imports.layouts import LineResults
from app.domain.imports.records import (
    ImportedCycleDay,
    ImportedDay,
    ImportedMeasurement,
    ImportedSymptoms,
)


def merge_days(results: LineResults) -> LineResults:
    """Pass entries through, then yield one `ImportedDay` per type and date."""
    days: dict[tuple[type, dt.date], tuple[int, ImportedDay]] = {}
    for line, result in results:
        if not isinstance(result, ImportedDay):
            yield line, result
            continue
        _, day = days.setdefault((type(result), result.date), (line, result))
        if day is not result and not _merge_into(day, result):
            yield line, SkipReason.DUPLICATE
    yield from days.values()


def _merge_into(day: ImportedDay, other: ImportedDay) -> bool:
    """Return False for a daily total, which cannot be combined with a second one."""
    match day, other:
        case ImportedMeasurement() as first, ImportedMeasurement() as second:
            first.waist_cm = first.waist_cm or second.waist_cm
            first.hips_cm = first.hips_cm or second.hips_cm
            first.body_fat_percent = first.body_fat_percent or second.body_fat_percent
        case ImportedCycleDay() as cycle_day, ImportedCycleDay(flow=flow):
            cycle_day.flow = max(cycle_day.flow, flow, key=list(Flow).index)
        case ImportedSymptoms() as symptom_day, ImportedSymptoms(symptoms=symptoms):
            symptom_day.symptoms = list(dict.fromkeys(symptom_day.symptoms + symptoms))
        case _:
            return False
    return True
