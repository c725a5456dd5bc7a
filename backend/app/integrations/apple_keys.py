"""The private keys with which the server authenticates to Apple."""

import time

import jwt
from pydantic import FilePath

from app.config import EnvironmentSettings

TOKEN_LIFETIME_SECONDS = 300


class AppleKeySettings(EnvironmentSettings):
    bundle_id: str = "app.haru.mobile"
    key_id: str
    private_key_path: FilePath


class AppleTokenSigner:
    def __init__(self, settings: AppleKeySettings) -> None:
        self._key_id = settings.key_id
        self._key = jwt.Key.load(settings.private_key_path.read_bytes(), "ES256")

    def sign_token(
        self, claims: dict[str, str], lifetime_seconds: int = TOKEN_LIFETIME_SECONDS
    ) -> str:
        issued_at = int(time.time())
        payload = {**claims, "iat": issued_at, "exp": issued_at + lifetime_seconds}
        return jwt.encode(payload, self._key, algorithm="ES256", headers={"kid": self._key_id})
