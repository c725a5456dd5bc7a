"""Why a file is rejected, and why a row is skipped."""

from enum import StrEnum, auto


class FileErrorReason(StrEnum):
    UNKNOWN_FORMAT = auto()
    ENCRYPTED = auto()
    TOO_LARGE = auto()
    DAMAGED = auto()
    UNREADABLE_ENCODING = auto()
    WEIGHT_UNIT_REQUIRED = auto()
    DISTANCE_UNIT_REQUIRED = auto()
    DATE_ORDER_REQUIRED = auto()


class ImportFileError(Exception):
    """`example` is the ambiguous cell of a reason that requires an option."""

    def __init__(self, reason: FileErrorReason, message: str, example: str = "") -> None:
        # Passing all of them lets pickle rebuild the error when it crosses a process boundary.
        super().__init__(reason, message, example)
        self.reason = reason
        self.message = message
        self.example = example

    def __str__(self) -> str:
        return self.message


class SkipReason(StrEnum):
    INVALID_DATE = auto()
    INVALID_NUMBER = auto()
    UNIT_MISMATCH = auto()
    """A cell states a unit that its column cannot have."""
    MISSING_VALUE = auto()
    OUT_OF_RANGE = auto()
    MALFORMED_ROW = auto()
    DELETED = auto()
    """The source exports rows that its user deleted."""
    UNSUPPORTED = auto()
    """The row holds something that Haru does not track."""
    DUPLICATE = auto()
    """The upload already contained this record."""
    FUTURE_DATE = auto()
    CONFLICT = auto()
    """The record cannot coexist with a stored one, such as a fast that overlaps it."""
    QUOTA_EXCEEDED = auto()


class RowError(Exception):
    """Skips one row."""

    def __init__(self, reason: SkipReason) -> None:
        super().__init__(reason)
        self.reason = reason
