"""Recognises an upload and streams its records."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from app.domain.imports.archive import UploadedFile, build_encoding_error, list_files
from app.domain.imports.date_orders import assign_date_orders
from app.domain.imports.days import merge_days
from app.domain.imports.errors import FileErrorReason, ImportFileError, SkipReason
from app.domain.imports.keys import KeyGenerator
from app.domain.imports.layouts import Layout, LineResults, ReadContext
from app.domain.imports.options import ImportOptions
from app.domain.imports.records import ImportSource, ParsedRow, SkippedRow
from app.domain.imports.sources import (
    clue,
    cronometer,
    drip,
    hevy,
    lose_it,
    myfitnesspal,
    strong,
    withings,
)
from app.domain.imports.table import Table, check_total_size, list_table_candidates
from app.domain.imports.validation import is_record_in_range

LAYOUTS = (
    *strong.LAYOUTS,
    *hevy.LAYOUTS,
    *cronometer.LAYOUTS,
    *lose_it.LAYOUTS,
    *drip.LAYOUTS,
    *withings.LAYOUTS,
    *myfitnesspal.LAYOUTS,
)
"""The first match applies, so layouts with more specific columns come first."""


@dataclass(frozen=True)
class ParsedImport:
    source: ImportSource
    """That of the first recognised file. Every recognised file of an archive is read."""
    rows: Iterator[ParsedRow | SkippedRow]


@dataclass(frozen=True)
class FileResults:
    source: ImportSource
    file_name: str
    results: LineResults


def open_import(content: bytes, file_name: str, options: ImportOptions) -> ParsedImport:
    """Raise `ImportFileError` for an upload that cannot be read or that needs an option."""
    files = list_files(content, file_name)
    tables: list[tuple[Layout, Table]] = []
    json_results: list[FileResults] = []
    for file in files:
        head = file.read_head()
        if clue.is_export(head):
            json_results.append(FileResults(ImportSource.CLUE, file.name, clue.read_file(file)))
        elif match := _match_layout(file, head):
            tables.append(match)
    if not tables and not json_results:
        raise _build_unrecognized_error(files)

    check_total_size([table for _, table in tables])
    assign_date_orders(tables, options.date_order)
    context = ReadContext(options, [table.header for _, table in tables])
    file_results = [
        FileResults(layout.source, table.file.name, layout.read_table(table, context))
        for layout, table in tables
    ] + json_results
    return ParsedImport(file_results[0].source, _stream_rows(file_results))


def _match_layout(file: UploadedFile, head: str) -> tuple[Layout, Table] | None:
    for table in list_table_candidates(file, head):
        for layout in LAYOUTS:
            header = layout.translate_header(table.header)
            if header.has_columns(*layout.columns) and layout.accepts_header(header):
                return layout, replace(table, header=header)
    return None


def _build_unrecognized_error(files: list[UploadedFile]) -> ImportFileError:
    for file in files:
        head = file.read_head()
        is_text = all(character >= " " or character in "\0\t\r\n" for character in head)
        if is_text and "\N{REPLACEMENT CHARACTER}" in head and not head.startswith("%PDF"):
            return build_encoding_error(file)
    return ImportFileError(FileErrorReason.UNKNOWN_FORMAT, "No file matches a supported export.")


def _stream_rows(files: list[FileResults]) -> Iterator[ParsedRow | SkippedRow]:
    keys = KeyGenerator()
    for file in files:
        keys.start_file()
        for line, result in merge_days(_skip_out_of_range(file.results)):
            if isinstance(result, SkipReason):
                yield SkippedRow(file.file_name, line, result)
            elif key := keys.generate_key(file.source, result):
                yield ParsedRow(file.file_name, line, key, result)
            else:
                yield SkippedRow(file.file_name, line, SkipReason.DUPLICATE)


def _skip_out_of_range(results: LineResults) -> LineResults:
    for line, result in results:
        is_valid = isinstance(result, SkipReason) or is_record_in_range(result)
        yield line, result if is_valid else SkipReason.OUT_OF_RANGE
