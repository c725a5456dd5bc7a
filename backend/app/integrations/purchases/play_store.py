"""`PurchaseVerifier` for the Google Play Developer API and its Pub/Sub push notifications."""

import base64
import re

import httpx
from pydantic import FilePath
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.domain.billing.subscriptions import SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.google_credentials import ServiceAccountCredentials
from app.integrations.identity_tokens import IdentityTokenDecoder
from app.integrations.purchases.play_payloads import PlayNotification, PlaySubscription
from app.integrations.service_requests import convert_request_errors

SERVICE_NAME = "Google Play"
GOOGLE_ISSUER = "https://accounts.google.com"
PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]{0,4095}", re.ASCII)
"""The token becomes a URL path segment, so it must fit in a URL and not change the path."""
UNKNOWN_TOKEN_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)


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
            (await self._http_client.post(url, json={}, headers=headers)).raise_for_status()

    async def _fetch_state(self, purchase_token: str) -> SubscriptionState | None:
        if not PURCHASE_TOKEN.fullmatch(purchase_token):
            return None
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_token}"
        headers = await self._credentials.get_authorization_header()
        with convert_request_errors(SERVICE_NAME):
            response = await self._http_client.get(url, headers=headers)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                return None
            subscription = PlaySubscription.model_validate_json(response.raise_for_status().content)
        return subscription.build_state(purchase_token)
