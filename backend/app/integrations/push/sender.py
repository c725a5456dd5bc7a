"""The push interface."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol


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


class PushRejectedError(Exception):
    """The provider forbids repeating this push. The token may be valid, so it is kept."""


class PushSender(Protocol):
    async def send_push(self, token: str, message: PushMessage) -> PushOutcome:
        """Raises `PushRejectedError`, or `AppError(SERVICE_UNAVAILABLE)` if a retry can succeed.

        The latter has `retryAfterSeconds` if the provider requires a delay.
        """
