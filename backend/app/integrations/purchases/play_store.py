"""`PurchaseVerifier` for the Google Play Developer API and its Pub/Sub push notifications."""

import base64
import re

import httpx
import structlog
from pydantic import FilePath
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.domain.billing.subscriptions import SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.google_credentials import ServiceAccountCredentials
from app.integrations.identity_tokens import IdentityTokenDecoder
from app.integrations.purchases.play_payloads import PlayError, PlayNotification, PlaySubscription
from app.integrations.service_requests import convert_request_errors

SERVICE_NAME = "Google Play"
GOOGLE_ISSUER = "https://accounts.google.com"
PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]{0,4095}", re.ASCII)
"""The token becomes a URL path segment, so it must fit in a URL and not change the path."""
UNKNOWN_TOKEN_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)
CONCURRENT_UPDATE_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.CONFLICT)
UNKNOWN_APPLICATION_REASON = "applicationNotFound"
"""The package name or the service account's access is wrong, whatever the token."""

logger = structlog.get_logger()


class PlayStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    package_name: str = "app.haru.mobile"
    service_account_path: FilePath
    push_service_account_email: str
    push_audience: str
    base_url: str = "https://androidpublisher.googleapis.com"
    push_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class PlayStoreVerifier:
    def __init__(self, settings: PlayStoreSettings, http_client: httpx.AsyncClient) -> None:
        self._push_sender = settings.push_service_account_email
        self._http_client = http_client
        self._purchases_url = (
            f"{settings.base_url}/androidpublisher/v3"
            f"/applications/{settings.package_name}/purchases"
        )
        self._credentials = ServiceAccountCredentials(
            settings.service_account_path, PUBLISHER_SCOPE
        )
        self._push_decoder = IdentityTokenDecoder(
            keys_url=settings.push_keys_url,
            issuer=GOOGLE_ISSUER,
            audience=settings.push_audience,
            error_code=ErrorCode.UNAUTHENTICATED,
        )

    async def verify_purchase(self, proof: str) -> SubscriptionState:
        state = await self._fetch_state(proof)
        if state is None:
            raise AppError(ErrorCode.PURCHASE_INVALID, "proof names no completed subscription.")
        return state

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> SubscriptionState | None:
        claims = await self._push_decoder.decode_token(bearer_token or "")
        # Google signs a token with any audience for any of its customers.
        if claims.get("email") != self._push_sender or claims.get("email_verified") is not True:
            raise AppError(ErrorCode.UNAUTHENTICATED, "The push is from another service account.")
        try:
            token = PlayNotification.model_validate_json(base64.b64decode(payload)).purchase_token
        except ValueError as error:
            message = "message.data is not a base64-encoded developer notification."
            raise AppError(ErrorCode.VALIDATION_FAILED, message) from error
        return await self._fetch_state(token) if token else None

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Google refunds a purchase that stays unacknowledged for three days."""
        path = f"/subscriptions/{state.product_id}/tokens/{state.store_id}:acknowledge"
        headers = await self._credentials.get_authorization_header()
        with convert_request_errors(SERVICE_NAME):
            url = self._purchases_url + path
            response = await self._http_client.post(url, json={}, headers=headers)
            if response.is_client_error:
                _log_rejection(response)
            # The app's request and Google's notification can acknowledge at the same time.
            if response.status_code in CONCURRENT_UPDATE_STATUSES:
                current_state = await self._fetch_state(state.store_id)
                if current_state and not current_state.needs_acknowledgement:
                    return
            response.raise_for_status()

    async def _fetch_state(self, purchase_token: str) -> SubscriptionState | None:
        if not PURCHASE_TOKEN.fullmatch(purchase_token):
            return None
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_token}"
        headers = await self._credentials.get_authorization_header()
        with convert_request_errors(SERVICE_NAME):
            response = await self._http_client.get(url, headers=headers)
            if response.is_client_error:
                _log_rejection(response)
            if _is_token_unknown(response):
                return None
            subscription = PlaySubscription.model_validate_json(response.raise_for_status().content)
        return subscription.build_state(purchase_token)


def _read_error_reason(response: httpx.Response) -> str | None:
    return PlayError.model_validate_json(response.content).reason


def _log_rejection(response: httpx.Response) -> None:
    reason = _read_error_reason(response)
    logger.warning("play_request_rejected", status=response.status_code, reason=reason)


def _is_token_unknown(response: httpx.Response) -> bool:
    return (
        response.status_code in UNKNOWN_TOKEN_STATUSES
        and _read_error_reason(response) != UNKNOWN_APPLICATION_REASON
    )
