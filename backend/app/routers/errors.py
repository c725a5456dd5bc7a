"""Turns every failure into the API's one error shape."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.domain.errors import AppError, ErrorCode
from app.schemas.errors import ErrorRead, convert_validation_errors

STATUS_BY_CODE = {
    ErrorCode.APPLE_TOKEN_INVALID: 400,
    ErrorCode.PURCHASE_INVALID: 400,
    ErrorCode.SIGN_IN_CODE_EXHAUSTED: 400,
    ErrorCode.SIGN_IN_CODE_INVALID: 400,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.CONSENT_REQUIRED: 403,
    ErrorCode.HISTORY_LOCKED: 403,
    ErrorCode.TIER_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.REQUEST_TIMEOUT: 408,
    ErrorCode.CHAT_IN_PROGRESS: 409,
    ErrorCode.EXPORT_IN_PROGRESS: 409,
    ErrorCode.FAST_NOT_ACTIVE: 409,
    ErrorCode.FAST_OVERLAPS: 409,
    ErrorCode.GOALS_ALREADY_ACTIVE: 409,
    ErrorCode.MEMORY_FULL: 409,
    ErrorCode.PERIOD_START_REQUIRED: 409,
    ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT: 409,
    ErrorCode.QUOTA_EXCEEDED: 409,
    ErrorCode.RECAP_NOT_DUE: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.IMPORT_TOO_LARGE: 413,
    ErrorCode.PHOTO_TOO_LARGE: 413,
    ErrorCode.IMPORT_ENCRYPTED: 415,
    ErrorCode.IMPORT_UNKNOWN_FORMAT: 415,
    ErrorCode.IMPORT_UNREADABLE_ENCODING: 415,
    ErrorCode.BACKFILL_EXPIRED: 422,
    ErrorCode.DATE_IN_FUTURE: 422,
    ErrorCode.IMPORT_DAMAGED: 422,
    ErrorCode.IMPORT_DATE_ORDER_REQUIRED: 422,
    ErrorCode.IMPORT_DISTANCE_UNIT_REQUIRED: 422,
    ErrorCode.IMPORT_WEIGHT_UNIT_REQUIRED: 422,
    ErrorCode.LABEL_UNREADABLE: 422,
    ErrorCode.MISSION_EXPIRED: 422,
    ErrorCode.PHOTO_INVALID: 422,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.AI_LIMIT_REACHED: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SIGN_IN_MAIL_ALREADY_SENT: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MODEL_ANSWER_INVALID: 502,
    ErrorCode.MODEL_PHOTO_REJECTED: 502,
    ErrorCode.MODEL_REQUEST_REJECTED: 502,
    ErrorCode.MODEL_BUSY: 503,
    ErrorCode.MODEL_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    408: ErrorCode.REQUEST_TIMEOUT,
    413: ErrorCode.BODY_TOO_LARGE,
}
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

logger = structlog.get_logger()


def build_error_response(error: AppError, status_code: int | None = None) -> JSONResponse:
    body = ErrorRead.model_validate(error).model_dump(mode="json")
    retry_after_seconds = error.parameters.get("retryAfterSeconds")
    headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None
    return JSONResponse(body, status_code or STATUS_BY_CODE[error.code], headers)


def log_dependency_failure(request_id: str, error: AppError) -> None:
    """Log only a 5xx message: it describes a dependency, while a 4xx can quote input."""
    if STATUS_BY_CODE[error.code] >= 500:
        logger.warning("dependency_failed", request_id=request_id, reason=error.message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        log_dependency_failure(request.scope["request_id"], error)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return build_error_response(AppError(code, error.detail), error.status_code)

    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        message = f"The database is unavailable: {type(error).__name__}."
        return await handle_app_error(request, AppError(ErrorCode.SERVICE_UNAVAILABLE, message))

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
