import hashlib
from contextlib import asynccontextmanager
from uuid import uuid4

import jwt
from fastapi import FastAPI, HTTPException, Request
from fastapi.responses import JSONResponse

from app.integrations.apple_identity import AppleIdClient, AppleSignInSettings
from app.integrations.http_client import create_http_client
from dev.loopback import serve_on_loopback
from tests.fakes.signing_keys import (
    build_issuer_key_set,
    encode_private_key,
    generate_ec_key,
    sign_identity_token,
)

ISSUER = "https://appleid.apple.com"
TEAM_ID = "TESTTEAM01"


class AppleIdServer:
    """The key, token and revocation endpoints of Sign in with Apple."""

    def __init__(self):
        self.client_key = generate_ec_key()
        self.is_available = True
        self.is_client_enabled = True
        self.revoked_tokens = []
        self._identity_tokens_by_code = {}
        self.app = FastAPI()
        self.app.get("/auth/keys")(self._get_keys)
        self.app.post("/auth/token")(self._exchange_code)
        self.app.post("/auth/revoke")(self._revoke_token)

    @asynccontextmanager
    async def connect_client(self, key_directory):
        """Serve on loopback, and yield the production adapter."""
        key_path = key_directory / "key.p8"
        key_path.write_text(encode_private_key(self.client_key))
        async with serve_on_loopback(self.app) as url, create_http_client() as http_client:
            settings = AppleSignInSettings(
                team_id=TEAM_ID, key_id="test-key", private_key_path=key_path, base_url=url
            )
            yield AppleIdClient(settings, http_client)

    def issue_credential(self, **claims):
        """Return the request body that the app builds after Apple's sheet."""
        nonce, code = uuid4().hex, uuid4().hex
        default_claims = {
            "iss": ISSUER,
            "aud": "app.haru.mobile",
            "sub": "001.mina",
            "email": "mina@example.com",
            "email_verified": True,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        }
        identity_token = sign_identity_token(**default_claims | claims)
        self._identity_tokens_by_code[code] = identity_token
        return {"identityToken": identity_token, "authorizationCode": code, "nonce": nonce}

    def _check_availability(self):
        if not self.is_available:
            raise HTTPException(503)

    async def _get_keys(self):
        self._check_availability()
        return build_issuer_key_set()

    async def _read_client_form(self, request):
        self._check_availability()
        form = await request.form()
        key = jwt.Key.load(self.client_key.public_key(), "ES256")
        jwt.decode(
            form["client_secret"], key, audience=ISSUER, issuer=TEAM_ID, subject=form["client_id"]
        )
        return form

    async def _exchange_code(self, request: Request):
        code = (await self._read_client_form(request))["code"]
        if not self.is_client_enabled:
            return JSONResponse({"error": "invalid_client"}, status_code=400)
        identity_token = self._identity_tokens_by_code.pop(code, None)
        if identity_token is None:
            return JSONResponse({"error": "invalid_grant"}, status_code=400)
        return {"id_token": identity_token, "refresh_token": f"refresh-{code}"}

    async def _revoke_token(self, request: Request):
        self.revoked_tokens.append((await self._read_client_form(request))["token"])
