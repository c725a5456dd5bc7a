"""Finds `haru.json` in an upload, and reads its rows without loading the whole document."""

import re
import zlib
from codecs import BOM_UTF8
from collections.abc import Iterator
from io import BytesIO
from pathlib import PurePosixPath
from typing import IO, Any
from zipfile import BadZipFile, ZipFile, ZipInfo

import ijson

from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.limits import MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_BYTES

DOCUMENT_NAME = "haru.json"
DOCUMENT_START = re.compile(rb'(\xef\xbb\xbf)?\s*\{\s*"(exportedAt|tables)"')
ENCRYPTION_FLAG = 0x1
ARCHIVE_ERRORS = (BadZipFile, EOFError, NotImplementedError, OSError, ValueError, zlib.error)
DEPTH_CHANGES = {"start_map": 1, "start_array": 1, "end_map": -1, "end_array": -1}
TABLE_NAME_DEPTH = 2
ROW_DEPTH = 4
MAX_DEPTH = 20
MAX_EVENTS_PER_ROW = 100_000


def is_haru_export(content: bytes) -> bool:
    if DOCUMENT_START.match(content):
        return True
    try:
        return _find_document(ZipFile(BytesIO(content))) is not None
    except ARCHIVE_ERRORS:
        return False


def read_export_rows(content: bytes) -> Iterator[tuple[str, dict[str, Any]]]:
    """Yield the table name and the row for each row of `tables`."""
    try:
        with _open_document(content) as document:
            if document.read(len(BOM_UTF8)) != BOM_UTF8:
                document.seek(0)
            for row_index, row in enumerate(_parse_rows(document)):
                if row_index == MAX_IMPORT_ROWS:
                    message = f"{DOCUMENT_NAME} has more than {MAX_IMPORT_ROWS} rows."
                    raise ImportFileError(FileErrorReason.TOO_LARGE, message)
                yield row
    except (ijson.JSONError, *ARCHIVE_ERRORS) as error:
        message = f"{DOCUMENT_NAME} is not complete, valid JSON."
        raise ImportFileError(FileErrorReason.DAMAGED, message) from error


def _find_document(archive: ZipFile) -> ZipInfo | None:
    for member in archive.infolist():
        if PurePosixPath(member.filename).name == DOCUMENT_NAME:
            return member
    return None


def _open_document(content: bytes) -> IO[bytes]:
    if DOCUMENT_START.match(content):
        return BytesIO(content)
    archive = ZipFile(BytesIO(content))
    member = _find_document(archive)
    if member is None:
        raise ImportFileError(FileErrorReason.UNKNOWN_FORMAT, f"The ZIP has no {DOCUMENT_NAME}.")
    if member.flag_bits & ENCRYPTION_FLAG:
        raise ImportFileError(FileErrorReason.ENCRYPTED, f"{DOCUMENT_NAME} is encrypted.")
    if member.file_size > MAX_IMPORT_UNPACKED_BYTES:
        message = f"{DOCUMENT_NAME} exceeds {MAX_IMPORT_UNPACKED_BYTES} bytes."
        raise ImportFileError(FileErrorReason.TOO_LARGE, message)
    return archive.open(member)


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
