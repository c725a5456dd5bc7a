"""`PushSender` for the Firebase Cloud Messaging HTTP v1 API."""

import json

import httpx
from pydantic import BaseModel, FilePath
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.domain.errors import AppError, ErrorCode
from app.integrations.google_credentials import ServiceAccountCredentials
from app.integrations.push.sender import PushMessage, PushOutcome, PushRejectedError
from app.integrations.service_requests import (
    CamelCasePayload,
    convert_request_errors,
    read_retry_after,
)

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "messages"
FINAL_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.FORBIDDEN, httpx.codes.NOT_FOUND)


class FcmSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="FCM_")

    project_id: str
    service_account_path: FilePath
    base_url: str = "https://fcm.googleapis.com"


class _SentMessage(BaseModel):
    name: str


class _ErrorDetail(CamelCasePayload):
    error_code: str | None = None


class _Error(BaseModel):
    details: list[_ErrorDetail] = []


class _ErrorBody(BaseModel):
    error: _Error


class FcmSender:
    def __init__(self, settings: FcmSettings, http_client: httpx.AsyncClient) -> None:
        self._url = f"{settings.base_url}/v1/projects/{settings.project_id}/messages:send"
        self._http_client = http_client
        self._credentials = ServiceAccountCredentials(
            settings.service_account_path, MESSAGING_SCOPE
        )

    async def send_push(self, token: str, message: PushMessage) -> PushOutcome:
        headers = await self._credentials.get_authorization_header()
        body = {"message": _encode_message(token, message)}
        with convert_request_errors("FCM"):
            response = await self._http_client.post(self._url, headers=headers, json=body)
            if _is_token_unregistered(response):
                return PushOutcome.TOKEN_UNREGISTERED
            if not response.is_success:
                raise _convert_error_response(response)
            _SentMessage.model_validate_json(response.content)
        return PushOutcome.ACCEPTED


def _encode_message(token: str, message: PushMessage) -> dict[str, object]:
    """Return a data message with the keys from which expo-notifications builds a notification."""
    return {
        "token": token,
        "android": {"priority": "HIGH", "ttl": f"{int(message.time_to_live.total_seconds())}s"},
        "data": {
            "title": message.title,
            "message": message.body,
            "channelId": ANDROID_CHANNEL_ID,
            "tag": message.collapse_id,
            "body": json.dumps(dict(message.data)),
        },
    }


def _is_token_unregistered(response: httpx.Response) -> bool:
    if response.status_code != httpx.codes.NOT_FOUND:
        return False
    details = _ErrorBody.model_validate_json(response.content).error.details
    return any(detail.error_code == "UNREGISTERED" for detail in details)


def _convert_error_response(response: httpx.Response) -> PushRejectedError | AppError:
    description = f"FCM answered HTTP {response.status_code}."
    if response.status_code in FINAL_STATUSES:
        return PushRejectedError(description)
    return AppError(ErrorCode.SERVICE_UNAVAILABLE, description, **read_retry_after(response))
