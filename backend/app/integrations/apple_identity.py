"""The Sign in with Apple interface and its adapter."""

import hashlib
from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol

import httpx
from pydantic import BaseModel, Json, ValidationError
from pydantic_settings import SettingsConfigDict

from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_keys import AppleKeySettings, AppleTokenSigner
from app.integrations.identity_tokens import IdentityTokenDecoder
from app.integrations.service_requests import convert_request_errors

APPLE_ISSUER = "https://appleid.apple.com"
SERVICE_NAME = "Sign in with Apple"


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    verified_email: str | None
    refresh_token: str


class AppleEventType(Enum):
    CONSENT_REVOKED = auto()
    ACCOUNT_DELETED = auto()


EVENT_TYPES_BY_NAME = {
    "consent-revoked": AppleEventType.CONSENT_REVOKED,
    "account-deleted": AppleEventType.ACCOUNT_DELETED,
    # Apple has documented both spellings.
    "account-delete": AppleEventType.ACCOUNT_DELETED,
}


@dataclass(frozen=True)
class AppleEvent:
    type: AppleEventType
    subject: str


class AppleIdentityVerifier(Protocol):
    async def verify_credential(
        self, identity_token: str, authorization_code: str, nonce: str
    ) -> VerifiedIdentity:
        """Raise `AppError` with `APPLE_TOKEN_INVALID` or `SERVICE_UNAVAILABLE` on failure."""

    async def revoke_token(self, refresh_token: str) -> None:
        """Raise `AppError(SERVICE_UNAVAILABLE)` if Apple did not confirm the revocation."""

    async def verify_notification(self, payload: str) -> AppleEvent | None:
        """Raise `AppError` unless Apple signed `payload`. Return None for another event type."""


class AppleSignInSettings(AppleKeySettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_SIGN_IN_")

    team_id: str
    base_url: str = APPLE_ISSUER


class _TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class _ErrorResponse(BaseModel):
    error: str


class _Event(BaseModel):
    type: str
    sub: str


class _NotificationClaims(BaseModel):
    events: _Event | Json[_Event]
    """Apple documents an object, and sends it as a JSON string."""


def _convert_rejection(reason: str) -> AppError:
    if reason == "invalid_grant":
        return AppError(ErrorCode.APPLE_TOKEN_INVALID, "authorizationCode is used or expired.")
    return AppError(ErrorCode.SERVICE_UNAVAILABLE, f"Apple rejected this server: {reason}.")


class AppleIdClient:
    def __init__(self, settings: AppleSignInSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._signer = AppleTokenSigner(settings)
        self._decoder = IdentityTokenDecoder(
            keys_url=f"{settings.base_url}/auth/keys",
            issuer=APPLE_ISSUER,
            audience=settings.bundle_id,
            error_code=ErrorCode.APPLE_TOKEN_INVALID,
        )

    async def verify_credential(
        self, identity_token: str, authorization_code: str, nonce: str
    ) -> VerifiedIdentity:
        claims = await self._decoder.decode_token(identity_token)
        # The app sends Apple only the hash, so a leaked token does not reveal `nonce`.
        if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise AppError(ErrorCode.APPLE_TOKEN_INVALID, "nonce does not match identityToken.")
        # Apple exchanges a code only once, which makes the whole credential single-use.
        tokens = await self._exchange_code(authorization_code)
        if (await self._decoder.decode_token(tokens.id_token))["sub"] != claims["sub"]:
            message = "authorizationCode and identityToken have different subjects."
            raise AppError(ErrorCode.APPLE_TOKEN_INVALID, message)
        email = claims.get("email") if claims.get("email_verified") in (True, "true") else None
        return VerifiedIdentity(
            subject=claims["sub"],
            verified_email=email.lower() if email else None,
            refresh_token=tokens.refresh_token,
        )

    async def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        with convert_request_errors(SERVICE_NAME):
            (await self._post_form("/auth/revoke", form)).raise_for_status()

    async def verify_notification(self, payload: str) -> AppleEvent | None:
        claims = await self._decoder.decode_token(payload, required_claims=["events"])
        try:
            event = _NotificationClaims.model_validate(claims).events
        except ValidationError as error:
            message = "The events claim of payload lacks type or sub."
            raise AppError(ErrorCode.APPLE_TOKEN_INVALID, message) from error
        event_type = EVENT_TYPES_BY_NAME.get(event.type)
        return AppleEvent(event_type, event.sub) if event_type else None

    async def _exchange_code(self, authorization_code: str) -> _TokenResponse:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        with convert_request_errors(SERVICE_NAME):
            response = await self._post_form("/auth/token", form)
            if response.status_code == httpx.codes.BAD_REQUEST:
                reason = _ErrorResponse.model_validate_json(response.content).error
                raise _convert_rejection(reason)
            return _TokenResponse.model_validate_json(response.raise_for_status().content)

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        settings = self._settings
        client_secret = self._signer.sign_token(
            {"iss": settings.team_id, "sub": settings.bundle_id, "aud": APPLE_ISSUER}
        )
        credentials = {"client_id": settings.bundle_id, "client_secret": client_secret}
        return await self._http_client.post(settings.base_url + path, data=form | credentials)
