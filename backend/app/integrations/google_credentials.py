"""OAuth access tokens of a Google service account."""

import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from app.integrations.service_requests import convert_request_errors

ASSERTION_LIFETIME_SECONDS = 300
RENEWAL_MARGIN_SECONDS = 60
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"


class _KeyFile(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class ServiceAccountCredentials:
    def __init__(self, key_path: Path, scope: str, http_client: httpx.AsyncClient) -> None:
        self._key_file = _KeyFile.model_validate_json(key_path.read_bytes())
        self._key = jwt.Key.load(self._key_file.private_key.get_secret_value(), "RS256")
        self._scope = scope
        self._http_client = http_client
        self._access_token = ""
        self._renewal_time = 0.0

    async def get_authorization_header(self) -> dict[str, str]:
        if time.time() >= self._renewal_time:
            token = await self._request_token()
            self._access_token = token.access_token
            self._renewal_time = time.time() + token.expires_in - RENEWAL_MARGIN_SECONDS
        return {"Authorization": f"Bearer {self._access_token}"}

    async def _request_token(self) -> _TokenResponse:
        issued_at = int(time.time())
        claims = {
            "iss": self._key_file.client_email,
            "aud": self._key_file.token_uri,
            "scope": self._scope,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {"grant_type": JWT_BEARER_GRANT, "assertion": jwt.encode(claims, self._key, "RS256")}
        with convert_request_errors("Google's token endpoint"):
            response = await self._http_client.post(self._key_file.token_uri, data=form)
            return _TokenResponse.model_validate_json(response.raise_for_status().content)
