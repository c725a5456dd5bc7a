"""The files of an upload: the entries of a ZIP archive, or the upload itself."""

import io
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import PurePosixPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from app.domain import limits
from app.domain.imports.errors import FileErrorReason, ImportFileError

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
ZIP_ERRORS = (BadZipFile, EOFError, NotImplementedError, OverflowError, ValueError, zlib.error)
ENCRYPTED_FLAG = 0x1
DATA_SUFFIXES = {".csv", ".tsv", ".txt", ".json", ".cluedata"}
MAX_DATA_FILES = 250
HEAD_LENGTH = 32 * 1024


@dataclass(frozen=True)
class UploadedFile:
    name: str
    byte_count: int
    open_binary: Callable[[], IO[bytes]]

    @contextmanager
    def open_text(self, errors: str = "strict") -> Iterator[IO[str]]:
        """Decode UTF-8, with or without a byte order mark."""
        try:
            with self.open_binary() as stream:
                yield io.TextIOWrapper(stream, "utf-8-sig", errors, newline="")
        except UnicodeError as error:
            raise build_encoding_error(self) from error
        except ZIP_ERRORS as error:
            message = f"{self.name} cannot be unpacked: {error}"
            raise ImportFileError(FileErrorReason.DAMAGED, message) from error

    def read_head(self) -> str:
        """Tolerate any encoding, so that an unrelated file cannot fail an archive."""
        with self.open_text(errors="replace") as stream:
            return stream.read(HEAD_LENGTH)


def build_encoding_error(file: UploadedFile) -> ImportFileError:
    message = f"{file.name} is not encoded as UTF-8."
    return ImportFileError(FileErrorReason.UNREADABLE_ENCODING, message)


def list_files(content: bytes, file_name: str) -> list[UploadedFile]:
    if len(content) > limits.MAX_IMPORT_BYTES:
        message = f"The upload exceeds {limits.MAX_IMPORT_BYTES} bytes."
        raise ImportFileError(FileErrorReason.TOO_LARGE, message)
    if not content.startswith(ZIP_SIGNATURES):
        return [UploadedFile(file_name, len(content), partial(io.BytesIO, content))]

    try:
        archive = ZipFile(io.BytesIO(content))
    except ZIP_ERRORS as error:
        message = f"The ZIP archive is damaged: {error}"
        raise ImportFileError(FileErrorReason.DAMAGED, message) from error
    if sum(entry.file_size for entry in archive.infolist()) > limits.MAX_IMPORT_UNPACKED_BYTES:
        message = f"The archive unpacks to more than {limits.MAX_IMPORT_UNPACKED_BYTES} bytes."
        raise ImportFileError(FileErrorReason.TOO_LARGE, message)

    entries = sorted(filter(_is_data_file, archive.infolist()), key=lambda entry: entry.filename)
    if len(entries) > MAX_DATA_FILES:
        message = f"The archive has more than {MAX_DATA_FILES} data files."
        raise ImportFileError(FileErrorReason.TOO_LARGE, message)
    for entry in entries:
        _check_readable(entry)
    return [
        UploadedFile(_parse_path(entry).name, entry.file_size, partial(archive.open, entry))
        for entry in entries
    ]


def _parse_path(entry: ZipInfo) -> PurePosixPath:
    return PurePosixPath(entry.filename.replace("\\", "/"))


def _is_data_file(entry: ZipInfo) -> bool:
    path = _parse_path(entry)
    is_macos_metadata = "__MACOSX" in path.parts or path.name.startswith("._")
    return path.suffix.lower() in DATA_SUFFIXES and not is_macos_metadata


def _check_readable(entry: ZipInfo) -> None:
    if entry.flag_bits & ENCRYPTED_FLAG:
        raise ImportFileError(FileErrorReason.ENCRYPTED, f"{entry.filename} is encrypted.")
    # zipfile does not bound the output of a bzip2 or LZMA block.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        message = f"{entry.filename} uses the unsupported compression {entry.compress_type}."
        raise ImportFileError(FileErrorReason.UNKNOWN_FORMAT, message)
