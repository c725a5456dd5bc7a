"""OpenID Connect identity tokens, which Apple issues for a sign-in and Google for a push."""

import asyncio
from collections.abc import Sequence
from typing import Any

import jwt

from app.domain.errors import AppError, ErrorCode
from app.integrations.http_client import DEFAULT_TIMEOUT_SECONDS

CLOCK_SKEW_SECONDS = 30


class _KeyClient(jwt.PyJWKClient):
    def fetch_data(self) -> object:
        """Report a malformed key set as the issuer's outage, not as an invalid token."""
        try:
            return super().fetch_data()
        except (jwt.PyJWTError, OSError, ValueError) as error:
            raise jwt.PyJWKClientConnectionError(f"{self.uri} returned no key set.") from error


class IdentityTokenDecoder:
    def __init__(self, keys_url: str, issuer: str, audience: str, error_code: ErrorCode) -> None:
        self._key_client = _KeyClient(keys_url, timeout=DEFAULT_TIMEOUT_SECONDS)
        self._issuer = issuer
        self._audience = audience
        self._error_code = error_code

    async def decode_token(
        self, token: str, required_claims: Sequence[str] = ("exp", "sub")
    ) -> dict[str, Any]:
        """Return the claims of a valid `token`, or raise `AppError(error_code)`."""
        try:
            # PyJWKClient blocks while it refreshes its cache of the issuer's keys.
            key = await asyncio.to_thread(self._key_client.get_signing_key_from_jwt, token)
            return jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                issuer=self._issuer,
                audience=self._audience,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": list(required_claims)},
            )
        except jwt.PyJWKClientConnectionError as error:
            message = f"The signing keys of {self._issuer} are unreachable."
            raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        except jwt.PyJWTError as error:
            message = f"The identity token is invalid: {type(error).__name__}."
            raise AppError(self._error_code, message) from error
