"""`PushSender` for the Apple Push Notification service."""

import time

import httpx
from pydantic import BaseModel
from pydantic_settings import SettingsConfigDict
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_keys import AppleKeySettings, AppleTokenSigner
from app.integrations.push.sender import PushMessage, PushOutcome, PushRejectedError
from app.integrations.service_requests import convert_request_errors

PROVIDER_TOKEN_LIFETIME_SECONDS = 3600
PROVIDER_TOKEN_RENEWAL_SECONDS = 2400
"""APNs rejects a token that is renewed within 20 minutes, or is older than 60."""
SERVER_ERROR_DELAY_SECONDS = 900
FINAL_REASONS = ("BadDeviceToken", "DeviceTokenNotForTopic", "Forbidden", "PayloadTooLarge")


class ApnsSettings(AppleKeySettings):
    model_config = SettingsConfigDict(env_prefix="APNS_")

    team_id: str
    base_url: str = "https://api.push.apple.com"


class _ErrorBody(BaseModel):
    reason: str


class ApnsSender:
    def __init__(self, settings: ApnsSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._signer = AppleTokenSigner(settings)
        self._renew_provider_token()

    async def send_push(self, token: str, message: PushMessage) -> PushOutcome:
        if time.time() >= self._renewal_time:
            self._renew_provider_token()
        reason = await self._post_notification(token, message)
        if reason == "ExpiredProviderToken":
            self._renew_provider_token()
            reason = await self._post_notification(token, message)
        if reason is None:
            return PushOutcome.ACCEPTED
        # BadDeviceToken is excluded: a wrong APNS_BASE_URL causes it for every valid token.
        if reason in ("Unregistered", "ExpiredToken"):
            return PushOutcome.TOKEN_UNREGISTERED
        description = f"APNs rejected the push: {reason}."
        if reason in FINAL_REASONS:
            raise PushRejectedError(description)
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, description)

    def _renew_provider_token(self) -> None:
        claims = {"iss": self._settings.team_id}
        self._provider_token = self._signer.sign_token(claims, PROVIDER_TOKEN_LIFETIME_SECONDS)
        self._renewal_time = time.time() + PROVIDER_TOKEN_RENEWAL_SECONDS

    async def _post_notification(self, token: str, message: PushMessage) -> str | None:
        """Return the reason of a rejection, or None on success."""
        url = f"{self._settings.base_url}/3/device/{token}"
        headers = {
            "authorization": f"bearer {self._provider_token}",
            "apns-topic": self._settings.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(time.time() + message.time_to_live.total_seconds())),
            "apns-collapse-id": message.collapse_id,
        }
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications reads custom data only from this key.
            "body": dict(message.data),
        }
        with convert_request_errors("APNs"):
            response = await self._post_json(url, headers, payload)
            if response.is_server_error:
                raise AppError(
                    ErrorCode.SERVICE_UNAVAILABLE,
                    f"APNs answered HTTP {response.status_code}.",
                    retryAfterSeconds=SERVER_ERROR_DELAY_SECONDS,
                )
            if response.is_success and not response.content:
                return None
            return _ErrorBody.model_validate_json(response.content).reason

    @retry(
        retry=retry_if_exception_type((httpx.NetworkError, httpx.RemoteProtocolError)),
        stop=stop_after_attempt(2),
        reraise=True,
    )
    async def _post_json(self, url: str, headers: dict[str, str], body: object) -> httpx.Response:
        """APNs closes idle connections, so a broken one is replaced once."""
        return await self._http_client.post(url, headers=headers, json=body)
