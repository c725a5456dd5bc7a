"""Clue: the older *.cluedata and the newer measurements.json."""

import json
import re
from collections.abc import Iterator

from app.domain.entries.mood import Symptom
from app.domain.habits.cycle import Flow
from app.domain.imports.archive import UploadedFile
from app.domain.imports.dates import parse_date_time
from app.domain.imports.errors import FileErrorReason, ImportFileError, RowError, SkipReason
from app.domain.imports.layouts import LineResults, parse_line
from app.domain.imports.records import ImportedCycleDay, ImportedRecord, ImportedSymptoms

MAX_JSON_BYTES = 8 * 1024 * 1024
"""JSON is parsed whole. Ten years of ten measurements a day take about 6 MB."""
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
DAY_LIST = re.compile(r'"data"\s*:\s*\[\s*\{[^{}]{0,2000}"day"\s*:')
MEASUREMENT_KEYS = [re.compile(rf'"{key}"\s*:') for key in ("type", "date", "value", "option")]
FLOWS_BY_OPTION = {**{flow.value: flow for flow in Flow}, "very_heavy": Flow.HEAVY}
SYMPTOM_CATEGORIES = {"pain", "digestion", "energy", "mental", "mind"}
SYMPTOMS_BY_OPTION = {
    **dict.fromkeys(("cramps", "period_cramps"), Symptom.CRAMPS),
    **dict.fromkeys(("headache", "migraine", "migraine_with_aura"), Symptom.HEADACHE),
    **dict.fromkeys(("tender_breasts", "breast_tenderness", "lower_back"), Symptom.SORE),
    **dict.fromkeys(("nauseated", "nauseous", "nausea"), Symptom.NAUSEA),
    **dict.fromkeys(("tired", "exhausted", "low_energy"), Symptom.TIRED),
    **dict.fromkeys(("energetic", "energized", "fully_energized"), Symptom.ENERGETIC),
    "bloated": Symptom.BLOATED,
    "stressed": Symptom.STRESSED,
}


def is_export(head: str) -> bool:
    if head.lstrip().startswith("["):
        return all(key.search(head) for key in MEASUREMENT_KEYS)
    return head.lstrip().startswith("{") and DAY_LIST.search(head) is not None


def read_file(file: UploadedFile) -> LineResults:
    for position, item in enumerate(_load_items(file), start=1):
        yield from parse_line(position, item, _parse_item)


def _load_items(file: UploadedFile) -> list[object]:
    if file.byte_count > MAX_JSON_BYTES:
        message = f"{file.name} exceeds {MAX_JSON_BYTES} bytes."
        raise ImportFileError(FileErrorReason.TOO_LARGE, message)
    with file.open_text() as stream:
        text = stream.read()
    try:
        document = json.loads(text)
    except (ValueError, RecursionError) as error:
        message = f"{file.name} is not valid JSON: {error}"
        raise ImportFileError(FileErrorReason.DAMAGED, message) from error
    items = document.get("data") if isinstance(document, dict) else document
    if not isinstance(items, list):
        raise ImportFileError(FileErrorReason.UNKNOWN_FORMAT, f"{file.name} has no list of days.")
    return items


def _parse_item(item: object) -> Iterator[ImportedRecord]:
    if not isinstance(item, dict):
        raise RowError(SkipReason.MALFORMED_ROW)
    iso_date = ISO_DATE.match(str(item.get("day") or item.get("date")))
    if iso_date is None:
        raise RowError(SkipReason.INVALID_DATE)
    date, _ = parse_date_time(iso_date[0], None)
    categories = item if "day" in item else {str(item.get("type")): item.get("value")}

    symptoms: list[Symptom] = []
    for category, value in categories.items():
        options = _list_options(value)
        if category == "period":
            flows = filter(None, map(FLOWS_BY_OPTION.get, options))
            yield from (ImportedCycleDay(date, flow) for flow in flows)
        elif category == "spotting" and options:
            yield ImportedCycleDay(date, Flow.SPOTTING)
        elif category == "craving" and options:
            symptoms.append(Symptom.CRAVINGS)
        elif category in SYMPTOM_CATEGORIES:
            symptoms.extend(filter(None, map(SYMPTOMS_BY_OPTION.get, options)))
    if symptoms:
        yield ImportedSymptoms(date, list(dict.fromkeys(symptoms)))


def _list_options(value: object) -> list[str]:
    """`value` is a string or an object with `option`, or a list of either."""
    items = value if isinstance(value, list) else [value]
    options = (item.get("option") if isinstance(item, dict) else item for item in items)
    return [option for option in options if isinstance(option, str)]
