"""drip: drip-data.csv."""

from collections.abc import Iterator

from app.domain import limits
from app.domain.entries.mood import Symptom
from app.domain.habits.cycle import Flow
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.layouts import Layout, build_row_reader
from app.domain.imports.records import (
    ImportedCycleDay,
    ImportedRecord,
    ImportedSymptoms,
    ImportSource,
)
from app.domain.imports.table import Row

FLOWS: dict[float, Flow] = {0: Flow.SPOTTING, 1: Flow.LIGHT, 2: Flow.MEDIUM, 3: Flow.HEAVY}
SYMPTOMS_BY_COLUMN = {
    "pain.cramps": Symptom.CRAMPS,
    "pain.headache": Symptom.HEADACHE,
    "pain.migraine": Symptom.HEADACHE,
    "pain.nausea": Symptom.NAUSEA,
    "pain.backache": Symptom.SORE,
    "pain.tenderBreasts": Symptom.SORE,
    "mood.stressed": Symptom.STRESSED,
    "mood.fatigue": Symptom.TIRED,
    "mood.energetic": Symptom.ENERGETIC,
}


def _parse_day(row: Row) -> Iterator[ImportedRecord]:
    date, _ = row.read_date_time("date")
    flow = _read_flow(row)
    symptoms = [symptom for column, symptom in SYMPTOMS_BY_COLUMN.items() if row.read_flag(column)]
    # drip doubles quotes in unquoted cells too.
    note = row.read_text("note.value").replace('""', '"').replace("\r\n", "\n")
    note = note[: limits.MAX_NOTE_LENGTH]
    if flow:
        yield ImportedCycleDay(date, flow, note or None)
    symptom_note = note if note and not flow else None
    if symptoms or symptom_note:
        yield ImportedSymptoms(date, list(dict.fromkeys(symptoms)), symptom_note)


def _read_flow(row: Row) -> Flow | None:
    """Excluded bleeding is not menstrual."""
    value = row.read_number("bleeding.value")
    if value is None or row.read_flag("bleeding.exclude"):
        return None
    if value not in FLOWS:
        raise RowError(SkipReason.OUT_OF_RANGE)
    return FLOWS[value]


LAYOUTS = (Layout(ImportSource.DRIP, ("date", "bleeding.value"), build_row_reader(_parse_day)),)
