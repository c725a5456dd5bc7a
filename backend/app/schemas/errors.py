from collections.abc import Sequence

from pydantic_core import ErrorDetails

from app.domain.errors import AppError, ErrorCode, ErrorParameters
from app.schemas.base import Schema


class ErrorRead(Schema):
    code: ErrorCode
    message: str
    parameters: ErrorParameters


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> AppError:
    """Describe the first of pydantic's `errors`, without echoing the rejected value."""
    location = errors[0]["loc"]
    field_names = [part for part in location if isinstance(part, str)]
    return AppError(
        ErrorCode.VALIDATION_FAILED,
        f"{'.'.join(map(str, location))}: {errors[0]['msg']}",
        field=field_names[-1] if field_names else "",
    )
