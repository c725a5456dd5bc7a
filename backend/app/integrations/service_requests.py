from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from app.domain.errors import AppError, ErrorCode


class CamelCasePayload(BaseModel):
    """The fields that an adapter reads from an external service's JSON."""

    model_config = ConfigDict(alias_generator=to_camel)


@contextmanager
def convert_request_errors(service_name: str) -> Iterator[None]:
    """Raise `SERVICE_UNAVAILABLE` for a transport error, an error status or an unreadable body."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        message = f"{service_name} answered HTTP {error.response.status_code}."
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
    except (httpx.RequestError, ValidationError) as error:
        message = f"{service_name} returned no readable response: {type(error).__name__}."
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message) from error


def read_retry_after(response: httpx.Response) -> dict[str, int]:
    """Return the `Retry-After` header as an `AppError` parameter, if it is a number of seconds."""
    retry_after = response.headers.get("Retry-After", "")
    return {"retryAfterSeconds": int(retry_after)} if retry_after.isdecimal() else {}
