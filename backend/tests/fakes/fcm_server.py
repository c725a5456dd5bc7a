import json
from contextlib import asynccontextmanager
from typing import Annotated

import jwt
from fastapi import FastAPI, Form, Header, Response

from app.integrations.http_client import create_http_client
from app.integrations.push.fcm import FcmSender, FcmSettings
from dev.loopback import serve_on_loopback
from tests.fakes.signing_keys import get_rsa_key, write_service_account_key

CLIENT_EMAIL = "api@haru.test"


class FcmServer:
    """Records messages, and answers with the queued `(status, body)` pairs, then with 200."""

    def __init__(self):
        self.responses = []
        self.response_headers = {}
        self.messages = []
        self.app = FastAPI()
        self.app.post("/token")(self._issue_access_token)
        self.app.post("/v1/projects/haru/messages:send")(self._send_message)

    @asynccontextmanager
    async def connect_sender(self, key_directory):
        """Serve on loopback, and yield the production adapter."""
        async with serve_on_loopback(self.app) as url, create_http_client() as http_client:
            key_path = write_service_account_key(key_directory, CLIENT_EMAIL, f"{url}/token")
            settings = FcmSettings(project_id="haru", service_account_path=key_path, base_url=url)
            yield FcmSender(settings, http_client)

    async def _issue_access_token(self, assertion: Annotated[str, Form()]):
        key = jwt.Key.load(get_rsa_key(CLIENT_EMAIL).public_key(), "RS256")
        claims = jwt.decode(assertion, key, options={"verify_aud": False})
        return {"access_token": claims["scope"], "expires_in": 3599}

    async def _send_message(self, body: dict, authorization: Annotated[str, Header()]):
        if authorization != "Bearer https://www.googleapis.com/auth/firebase.messaging":
            return Response(status_code=401)
        self.messages.append(body["message"])
        status, content = self.responses.pop(0) if self.responses else (200, '{"name": "1"}')
        return Response(content, status, self.response_headers)


def build_rejection(status, error_code):
    return status, json.dumps({"error": {"details": [{"errorCode": error_code}]}})
