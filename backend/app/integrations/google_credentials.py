"""OAuth access tokens of a Google service account."""

import asyncio
from functools import partial
from pathlib import Path

from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from app.domain.errors import AppError, ErrorCode
from app.integrations.http_client import DEFAULT_TIMEOUT_SECONDS


class ServiceAccountCredentials:
    """Reads only `key_path`: default credentials and the metadata server are never consulted."""

    def __init__(self, key_path: Path, scope: str) -> None:
        self._credentials = Credentials.from_service_account_file(key_path, scopes=[scope])

    async def get_authorization_header(self) -> dict[str, str]:
        """Raise `AppError(SERVICE_UNAVAILABLE)` if Google issues no access token."""
        if self._credentials.token_state != TokenState.FRESH:
            await asyncio.to_thread(self._refresh_token)
        return {"Authorization": f"Bearer {self._credentials.token}"}

    def _refresh_token(self) -> None:
        try:
            self._credentials.refresh(partial(Request(), timeout=DEFAULT_TIMEOUT_SECONDS))
        # google-auth raises TypeError or ValueError for a body that is not a JSON object.
        except (GoogleAuthError, TypeError, ValueError) as error:
            message = f"Google's token endpoint returned no access token: {type(error).__name__}."
            raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
