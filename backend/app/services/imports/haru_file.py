"""Finds `haru.json` in an upload, and reads its rows without loading the whole document."""

import re
from codecs import BOM_UTF8
from collections.abc import Iterator
from typing import IO, Any

import ijson

from app.domain.imports.archive import ZIP_ERRORS, ZIP_SIGNATURES, UploadedFile, list_files
from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.limits import MAX_IMPORT_ROWS

DOCUMENT_NAME = "haru.json"
DOCUMENT_START = re.compile(rb'(\xef\xbb\xbf)?\s*\{\s*"(exportedAt|tables)"')
DEPTH_CHANGES = {"start_map": 1, "start_array": 1, "end_map": -1, "end_array": -1}
TABLE_NAME_DEPTH = 2
ROW_DEPTH = 4
MAX_DEPTH = 20
MAX_EVENTS_PER_ROW = 100_000


def find_document(content: bytes, file_name: str) -> UploadedFile | None:
    """Raise `ImportFileError` for an archive that cannot be read."""
    files = list_files(content, file_name)
    if not content.startswith(ZIP_SIGNATURES):
        return files[0] if DOCUMENT_START.match(content) else None
    return next((file for file in files if file.name == DOCUMENT_NAME), None)


def read_export_rows(file: UploadedFile) -> Iterator[tuple[str, dict[str, Any]]]:
    """Yield the table name and the row for each row of `tables`."""
    try:
        with file.open_binary() as document:
            if document.read(len(BOM_UTF8)) != BOM_UTF8:
                document.seek(0)
            for row_index, row in enumerate(_parse_rows(document)):
                if row_index == MAX_IMPORT_ROWS:
                    message = f"{DOCUMENT_NAME} has more than {MAX_IMPORT_ROWS} rows."
                    raise ImportFileError(FileErrorReason.TOO_LARGE, message)
                yield row
    except (ijson.JSONError, *ZIP_ERRORS) as error:
        message = f"{DOCUMENT_NAME} is not complete, valid JSON."
        raise ImportFileError(FileErrorReason.DAMAGED, message) from error


def _parse_rows(document: IO[bytes]) -> Iterator[tuple[str, dict[str, Any]]]:
    """The document is `{"tables": {name: [row, ...]}}`, in which only rows reach `ROW_DEPTH`."""
    events = ijson.basic_parse(document, use_float=True)
    depth = 0
    table_name = ""
    for event, value in events:
        if event == "map_key" and depth == TABLE_NAME_DEPTH:
            table_name = value
        elif event == "start_map" and depth + 1 == ROW_DEPTH:
            yield table_name, _build_row(events)
        else:
            depth += DEPTH_CHANGES.get(event, 0)


def _build_row(events: Iterator[tuple[str, Any]]) -> dict[str, Any]:
    """Consume the events after an object's `start_map`, up to its end."""
    builder = ijson.ObjectBuilder()
    builder.event("start_map", None)
    depth = 1
    for event_index, (event, value) in enumerate(events):
        builder.event(event, value)
        depth += DEPTH_CHANGES.get(event, 0)
        if depth == 0:
            break
        if depth > MAX_DEPTH or event_index > MAX_EVENTS_PER_ROW:
            raise ValueError("A row exceeds MAX_DEPTH or MAX_EVENTS_PER_ROW.")
    row: dict[str, Any] = builder.value
    return row
