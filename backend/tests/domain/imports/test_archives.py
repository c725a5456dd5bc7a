from zipfile import ZIP_BZIP2, ZIP_STORED

import pytest

from app.domain import limits
from tests.domain.imports import samples
from tests.domain.imports.samples import build_zip, read_error, read_parsed_rows

MEALS = samples.MYFITNESSPAL_NUTRITION
CENTRAL_DIRECTORY_SIGNATURE = b"PK\x01\x02"
FLAGS_OFFSET = 8
UNPACKED_SIZE_OFFSET = 24


def overwrite_entry_field(archive, offset, value):
    start = archive.index(CENTRAL_DIRECTORY_SIGNATURE) + offset
    return archive[:start] + value + archive[start + len(value) :]


def test_nested_file_is_read_and_unrelated_files_are_ignored():
    archive = build_zip(
        {
            "Export/2027/Nutrition.CSV": MEALS,
            "__MACOSX/Export/2027/._Nutrition.CSV": MEALS,
            "Export/photo.jpg": b"\xff\xd8\xff",
            "Export/contacts.csv": "Name,City\nRené,Nîmes\n".encode("cp1252"),
            "Export/profile.json": '{"name": "Sam"}',
        }
    )

    assert [row.file for row in read_parsed_rows(archive)] == ["Nutrition.CSV"] * 2


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"Name,City\nSam,Leeds\n",
        b'{"version": 1, "meals": []}',
        b"\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01",
        build_zip({}),
        build_zip({"xl/workbook.xml": "<workbook/>"}),
        build_zip({"a.csv": MEALS}, ZIP_BZIP2),
    ],
    ids=["empty", "csv", "json", "jpeg", "empty_zip", "xlsx", "bzip2"],
)
def test_unknown_file_is_rejected(content):
    assert read_error(content).reason == "unknown_format"


def test_encrypted_archive_is_rejected():
    archive = build_zip({"measurements.json": samples.CLUE_MEASUREMENTS})

    assert read_error(overwrite_entry_field(archive, FLAGS_OFFSET, b"\x01")).reason == "encrypted"


def test_oversized_upload_is_rejected():
    assert read_error(bytes(limits.MAX_IMPORT_BYTES + 1)).reason == "too_large"


def test_oversized_archive_is_rejected_before_it_is_unpacked():
    size = (limits.MAX_IMPORT_UNPACKED_BYTES + 1).to_bytes(4, "little")
    archive = overwrite_entry_field(build_zip({"a.csv": MEALS}), UNPACKED_SIZE_OFFSET, size)

    assert read_error(archive).reason == "too_large"


def test_row_limit_applies_to_all_files_together(monkeypatch):
    monkeypatch.setattr(limits, "MAX_IMPORT_ROWS", 3)

    assert read_error(build_zip({"a.csv": MEALS, "b.csv": MEALS})).reason == "too_large"


@pytest.mark.parametrize(
    "content",
    [
        build_zip({"a.csv": MEALS})[:-30],
        build_zip({"a.csv": MEALS}, ZIP_STORED).replace(b"Lunch", b"Lurch"),
        MEALS.replace("Lunch", '"Lunch'),
        MEALS + "x" * 200_000,
    ],
    ids=["truncated_zip", "checksum", "unclosed_quote", "long_line"],
)
def test_damaged_file_is_rejected(content):
    assert read_error(content).reason == "damaged"
