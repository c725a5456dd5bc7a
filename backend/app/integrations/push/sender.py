"""The push interface, and the retry policy that its adapters share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol

import httpx
from tenacity import retry, retry_if_exception_type, stop_after_attempt, wait_random_exponential

MAX_REQUEST_ATTEMPTS = 3
BASE_BACKOFF_SECONDS = 0.5


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: Mapping[str, str]
    """Identifies the screen that the app opens."""
    collapse_id: str
    """A push replaces a delivered one with the same id."""
    time_to_live: timedelta


class PushOutcome(Enum):
    ACCEPTED = auto()
    TOKEN_UNREGISTERED = auto()


class PushSender(Protocol):
    async def send_push(self, token: str, message: PushMessage) -> PushOutcome:
        """Raises `AppError` with `SERVICE_UNAVAILABLE` for any other result."""


@retry(
    retry=retry_if_exception_type((httpx.TransportError, httpx.HTTPStatusError)),
    stop=stop_after_attempt(MAX_REQUEST_ATTEMPTS),
    wait=wait_random_exponential(BASE_BACKOFF_SECONDS),
    reraise=True,
)
async def post_with_retries(
    http_client: httpx.AsyncClient, url: str, headers: Mapping[str, str], body: object
) -> httpx.Response:
    """Retry transport errors and 5xx. A 429 needs a longer delay, so it is returned."""
    response = await http_client.post(url, headers=headers, json=body)
    if response.is_server_error:
        response.raise_for_status()
    return response
