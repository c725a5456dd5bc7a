"""The identity of records across exports."""

from hashlib import blake2b

from app.domain.imports.records import (
    ImportedMeal,
    ImportedRecord,
    ImportedWeight,
    ImportedWorkout,
    ImportSource,
)
from app.domain.text import normalize_text


class KeyGenerator:
    """Generates the keys of one upload. Stored ids derive from them, so they must not change.

    A key has no amount in it: the last day of an export is often incomplete, and a corrected
    amount or another answer about the unit must not create a second record.
    """

    def __init__(self) -> None:
        self._earlier_counts: dict[bytes, int] = {}
        self._file_counts: dict[bytes, int] = {}

    def start_file(self) -> None:
        for identity, count in self._file_counts.items():
            self._earlier_counts[identity] = max(count, self._earlier_counts.get(identity, 0))
        self._file_counts = {}

    def generate_key(self, source: ImportSource, record: ImportedRecord) -> str | None:
        """Return None if an earlier file of the upload had the record."""
        identity = _compute_digest(f"{source}|{record.date}|{_format_identity(record)}".encode())
        occurrence = self._file_counts[identity] = self._file_counts.get(identity, 0) + 1
        if occurrence <= self._earlier_counts.get(identity, 0):
            return None
        return _compute_digest(b"%b|%d" % (identity, occurrence)).hex()


def _compute_digest(value: bytes) -> bytes:
    return blake2b(value, digest_size=16).digest()


def _format_identity(record: ImportedRecord) -> str:
    if isinstance(record, ImportedMeal):
        # The time of a meal is an optional column, which only some exports of an account have.
        return f"{record.kind}|{record.meal_type}|{normalize_text(record.name)}"
    if not isinstance(record, ImportedWorkout | ImportedWeight):
        return record.kind
    # A spreadsheet drops seconds, and adds midnight to a date.
    minute = record.time.hour * 60 + record.time.minute if record.time else 0
    if isinstance(record, ImportedWeight):
        return f"{record.kind}|{minute}"
    is_identified_by_start = record.time is not None and record.exercises is not None
    name = "" if is_identified_by_start else normalize_text(record.name)
    return f"{record.kind}|{minute}|{name}"
