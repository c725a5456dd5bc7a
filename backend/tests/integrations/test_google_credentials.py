import asyncio

import pytest
from fastapi import FastAPI, HTTPException

from app.domain.errors import AppError
from app.integrations import google_credentials
from app.integrations.google_credentials import ServiceAccountCredentials
from dev.loopback import serve_on_loopback
from tests.fakes.signing_keys import write_service_account_key

CLIENT_EMAIL = "api@haru.test"


class TokenServer:
    """Issues "token-1", "token-2" and so on."""

    def __init__(self):
        self.token_count = 0
        self.lifetime_seconds = 3599
        self.delay_seconds = 0
        self.is_key_revoked = False
        self.app = FastAPI()
        self.app.post("/token")(self._issue_access_token)

    async def _issue_access_token(self):
        await asyncio.sleep(self.delay_seconds)
        if self.is_key_revoked:
            raise HTTPException(400)
        self.token_count += 1
        return {"access_token": f"token-{self.token_count}", "expires_in": self.lifetime_seconds}


@pytest.fixture
def server():
    return TokenServer()


@pytest.fixture
async def credentials(server, tmp_path):
    async with serve_on_loopback(server.app) as url:
        key_path = write_service_account_key(tmp_path, CLIENT_EMAIL, f"{url}/token")
        yield ServiceAccountCredentials(key_path, "test-scope")


async def test_fresh_token_is_reused(credentials):
    await credentials.get_authorization_header()

    assert await credentials.get_authorization_header() == {"Authorization": "Bearer token-1"}


async def test_token_is_renewed_before_it_expires(credentials, server):
    server.lifetime_seconds = 60
    await credentials.get_authorization_header()

    assert await credentials.get_authorization_header() == {"Authorization": "Bearer token-2"}


async def test_rejected_grant_is_service_unavailable(credentials, server):
    server.is_key_revoked = True

    with pytest.raises(AppError) as raised:
        await credentials.get_authorization_header()

    assert raised.value.code == "service_unavailable"


async def test_token_request_has_a_timeout(credentials, server, monkeypatch):
    monkeypatch.setattr(google_credentials, "DEFAULT_TIMEOUT_SECONDS", 0.05)
    server.delay_seconds = 0.5

    with pytest.raises(AppError, match="TransportError"):
        await credentials.get_authorization_header()
