"""How a source describes each of its CSV files."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass

from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import Header
from app.domain.imports.options import DateOrder, ImportOptions
from app.domain.imports.records import ImportedRecord, ImportSource
from app.domain.imports.table import Row, Table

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


def parse_rows(table: Table, parse_row: Callable[[Row], Iterable[ImportedRecord]]) -> LineResults:
    """A row for which `parse_row` returns no record is skipped as unsupported."""
    for row in table.read_rows():
        try:
            row.check_cell_count()
            records = list(parse_row(row))
        except RowError as error:
            yield row.line, error.reason
            continue
        if not records:
            yield row.line, SkipReason.UNSUPPORTED
        for record in records:
            yield row.line, record


def build_row_reader(
    parse_row: Callable[[Row], Iterable[ImportedRecord]],
) -> Callable[[Table, ReadContext], LineResults]:
    """Build the `read_table` of a layout whose rows need no context."""
    return lambda table, _: parse_rows(table, parse_row)
