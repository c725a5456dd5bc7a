"""The rejections that the API reports. The app translates the code; the message is technical."""

from enum import StrEnum, auto

ErrorParameters = dict[str, str | int | float]


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    AI_LIMIT_REACHED = auto()
    APPLE_TOKEN_INVALID = auto()
    BACKFILL_EXPIRED = auto()
    BODY_TOO_LARGE = auto()
    CHAT_IN_PROGRESS = auto()
    CONSENT_REQUIRED = auto()
    DATE_IN_FUTURE = auto()
    EXPORT_IN_PROGRESS = auto()
    FAST_NOT_ACTIVE = auto()
    FAST_OVERLAPS = auto()
    GOALS_ALREADY_ACTIVE = auto()
    HISTORY_LOCKED = auto()
    IMPORT_DAMAGED = auto()
    IMPORT_DATE_ORDER_REQUIRED = auto()
    IMPORT_DISTANCE_UNIT_REQUIRED = auto()
    IMPORT_ENCRYPTED = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_UNKNOWN_FORMAT = auto()
    IMPORT_UNREADABLE_ENCODING = auto()
    IMPORT_WEIGHT_UNIT_REQUIRED = auto()
    INTERNAL_ERROR = auto()
    LABEL_UNREADABLE = auto()
    MEMORY_FULL = auto()
    MISSION_EXPIRED = auto()
    MODEL_ANSWER_INVALID = auto()
    MODEL_BUSY = auto()
    MODEL_PHOTO_REJECTED = auto()
    MODEL_REQUEST_REJECTED = auto()
    MODEL_UNAVAILABLE = auto()
    NOT_FOUND = auto()
    PERIOD_START_REQUIRED = auto()
    PHOTO_INVALID = auto()
    PHOTO_TOO_LARGE = auto()
    PURCHASE_INVALID = auto()
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = auto()
    QUOTA_EXCEEDED = auto()
    RATE_LIMITED = auto()
    RECAP_NOT_DUE = auto()
    REQUEST_TIMEOUT = auto()
    SERVICE_UNAVAILABLE = auto()
    SIGN_IN_CODE_EXHAUSTED = auto()
    SIGN_IN_CODE_INVALID = auto()
    SIGN_IN_MAIL_ALREADY_SENT = auto()
    TIER_REQUIRED = auto()
    UNAUTHENTICATED = auto()
    VALIDATION_FAILED = auto()


class AppError(Exception):
    def __init__(self, code: ErrorCode, message: str, **parameters: str | int | float) -> None:
        # Passing both lets pickle rebuild the error when it crosses a process boundary.
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.parameters: ErrorParameters = parameters

    def __str__(self) -> str:
        return self.message
