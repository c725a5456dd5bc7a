"""How a source describes each of its CSV files."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from typing import TypeVar

from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import Header
from app.domain.imports.options import DateOrder, ImportOptions
from app.domain.imports.records import ImportedRecord, ImportSource
from app.domain.imports.table import Row, Table

ValueT = TypeVar("ValueT")

LineResults = Iterator[tuple[int, ImportedRecord | SkipReason]]
"""Line numbers, each with a record or the reason that the line is skipped."""


@dataclass(frozen=True)
class ReadContext:
    options: ImportOptions
    headers: list[Header]
    """Of every recognised file in the upload."""


@dataclass(frozen=True)
class Layout:
    source: ImportSource
    columns: tuple[str, ...]
    """The required columns. The first has the date."""
    read_table: Callable[[Table, ReadContext], LineResults]
    """Raises `ImportFileError` for a missing unit when called, before the first row is consumed."""
    accepts_header: Callable[[Header], bool] = lambda _: True
    translate_header: Callable[[Header], Header] = lambda header: header
    default_date_order: DateOrder | None = None


def parse_line(
    line: int, value: ValueT, parse_value: Callable[[ValueT], Iterable[ImportedRecord]]
) -> LineResults:
    """A line for which `parse_value` returns no record is skipped as unsupported."""
    try:
        records = list(parse_value(value))
    except RowError as error:
        yield line, error.reason
        return
    if not records:
        yield line, SkipReason.UNSUPPORTED
    for record in records:
        yield line, record


def parse_rows(table: Table, parse_row: Callable[[Row], Iterable[ImportedRecord]]) -> LineResults:
    def parse_checked_row(row: Row) -> Iterable[ImportedRecord]:
        row.check_cell_count()
        return parse_row(row)

    for row in table.read_rows():
        yield from parse_line(row.line, row, parse_checked_row)


def build_row_reader(
    parse_row: Callable[[Row], Iterable[ImportedRecord]],
) -> Callable[[Table, ReadContext], LineResults]:
    """Build the `read_table` of a layout whose rows need no context."""
    return lambda table, _: parse_rows(table, parse_row)
