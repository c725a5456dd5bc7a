"""A CSV file as a stream of rows whose cells are read by column name."""

import csv
import datetime as dt
import io
import re
from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import dataclass
from functools import cached_property
from itertools import islice, pairwise
from typing import TypeVar

from app.domain import limits
from app.domain.imports.archive import UploadedFile
from app.domain.imports.dates import parse_date_time, parse_time
from app.domain.imports.errors import FileErrorReason, ImportFileError, RowError, SkipReason
from app.domain.imports.headers import Header, build_label_key
from app.domain.imports.numbers import NumberFormat, detect_number_format, parse_number
from app.domain.imports.options import DateOrder
from app.domain.imports.units import split_unit
from app.domain.text import normalize_text

ValueT = TypeVar("ValueT")

DELIMITERS = ",;\t|"
MAX_ROWS_ABOVE_HEADER = 20
MAX_COLUMNS = 150
MAX_ROW_LENGTH = 100_000
MAX_EMPTY_ROWS = 2**20
"""A spreadsheet can save the empty rows of a whole sheet."""
NUMBER_SAMPLE_ROWS = 200
TRUE_NUMBER = re.compile(r"1([.,]0+)?")
TRUE_WORDS = {"true", "yes", "verdadero", "verdadeiro", "wahr", "vrai", "vero", "waar"}


@dataclass
class Table:
    file: UploadedFile
    delimiter: str
    header_line: int
    header: Header
    date_order: DateOrder | None = None

    def read_rows(self) -> Iterator["Row"]:
        """Start a new pass over the rows below the header, without empty rows."""
        for line, cells in _read_cells(self.file, self.delimiter):
            if line > self.header_line and "".join(cells).strip():
                yield Row(self, line, cells)

    def read_numbers(self, column: str, max_grouped: float = 0) -> Iterator[float]:
        """Yield the valid non-zero values of `column` that state no unit."""
        for row in self.read_rows():
            with suppress(RowError):
                if number := row.read_number(column, max_grouped):
                    yield number

    @cached_property
    def number_format(self) -> NumberFormat:
        rows = islice(self.read_rows(), NUMBER_SAMPLE_ROWS)
        return detect_number_format(cell for row in rows for cell in row.cells[:MAX_COLUMNS])


@dataclass(slots=True)
class Row:
    """A `column` that the header lacks reads as an empty cell."""

    table: Table
    line: int
    cells: list[str]

    def check_cell_count(self) -> None:
        """Reject surplus cells, which show that an unquoted delimiter has shifted the values."""
        if "".join(self.cells[len(self.table.header.names) :]).strip():
            raise RowError(SkipReason.MALFORMED_ROW)

    def read_text(self, column: str) -> str:
        index = self.table.header.get_index(column)
        return self.cells[index].strip() if index is not None and index < len(self.cells) else ""

    def read_name(self, column: str) -> str:
        name = " ".join(self.read_text(column).split())[: limits.MAX_NAME_LENGTH]
        if not name:
            raise RowError(SkipReason.MISSING_VALUE)
        return name

    def read_keyword(self, column: str) -> str:
        return build_label_key(self.read_text(column))

    def read_flag(self, column: str) -> bool:
        text = normalize_text(self.read_text(column))
        return text in TRUE_WORDS or TRUE_NUMBER.fullmatch(text) is not None

    def read_number(self, column: str, max_grouped: float = 0) -> float | None:
        """`max_grouped` is the largest plausible value of a column that reaches the thousands."""
        text = self.read_text(column)
        return parse_number(text, self.table.number_format, max_grouped) if text else None

    def read_quantity(
        self,
        column: str,
        factors_by_unit: Mapping[str, float],
        column_unit: str | None,
        max_grouped: float = 0,
    ) -> float | None:
        """Convert the cell by the factor of its own unit, as in "70 kg", or of `column_unit`."""
        text, cell_unit = split_unit(self.read_text(column))
        amount = parse_number(text, self.table.number_format, max_grouped) if text else None
        if not amount:
            return amount
        unit = require_value(cell_unit or column_unit)
        if unit not in factors_by_unit:
            raise RowError(SkipReason.UNIT_MISMATCH)
        return amount * factors_by_unit[unit]

    def read_date_time(self, column: str) -> tuple[dt.date, dt.time | None]:
        """A `Time` column takes precedence over a time in `column`."""
        date, time = parse_date_time(self.read_text(column), self.table.date_order)
        time_text = self.read_text("Time")
        return date, parse_time(time_text) if time_text else time


def require_value(value: ValueT | None) -> ValueT:
    if value is None:
        raise RowError(SkipReason.MISSING_VALUE)
    return value


def check_total_size(tables: list[Table]) -> None:
    """Read every table once, which also finds damage and encoding errors."""
    rows = (cells for table in tables for _, cells in _read_cells(table.file, table.delimiter))
    data_row_count = -len(tables)
    for row_count, cells in enumerate(rows, start=1):
        data_row_count += any(cells)
        if data_row_count > limits.MAX_IMPORT_ROWS or row_count - data_row_count > MAX_EMPTY_ROWS:
            message = f"The upload has more than {limits.MAX_IMPORT_ROWS} rows."
            raise ImportFileError(FileErrorReason.TOO_LARGE, message)


def list_table_candidates(file: UploadedFile, head: str) -> Iterator[Table]:
    """Yield a table for each delimiter and each leading row of `head` that could be the header."""
    for delimiter in DELIMITERS:
        reader = csv.reader(
            io.StringIO(head, newline=""), delimiter=delimiter, skipinitialspace=True
        )
        rows = ((reader.line_num, cells) for cells in reader if "".join(cells).strip())
        leading_rows = [*islice(rows, MAX_ROWS_ABOVE_HEADER + 1), (0, [])]
        for (line, names), (_, first_row) in pairwise(leading_rows):
            if 2 <= len(names) <= MAX_COLUMNS:
                yield Table(file, delimiter, line, Header(file.name, names, first_row))


def _read_cells(file: UploadedFile, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield each row's first line number and its cells, holding one bounded row at a time."""
    row_line = 1
    row_length = 0

    def read_lines() -> Iterator[str]:
        nonlocal row_length
        with file.open_text() as stream:
            while line := stream.readline(MAX_ROW_LENGTH + 1):
                row_length += len(line)
                if row_length > MAX_ROW_LENGTH:
                    break
                yield line.replace("\0", "")
        if row_length:
            message = f"Line {row_line} of {file.name} has an unclosed quote or is too long."
            raise ImportFileError(FileErrorReason.DAMAGED, message)

    reader = csv.reader(read_lines(), delimiter=delimiter, skipinitialspace=True)
    for cells in reader:
        yield row_line, cells
        row_line, row_length = reader.line_num + 1, 0
