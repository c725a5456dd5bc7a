import json
from typing import Annotated

import jwt
import pytest
from fastapi import FastAPI, Form, Header, Response

from app.domain.errors import AppError
from app.integrations.http_client import create_http_client
from app.integrations.push.fcm import FcmSender, FcmSettings
from app.integrations.push.sender import PushOutcome
from dev.loopback import serve_on_loopback
from tests.fakes.signing_keys import get_rsa_key, write_service_account_key

CLIENT_EMAIL = "api@haru.test"


class FcmServer:
    """Records messages, and answers with the queued `(status, body)` pairs, then with 200."""

    def __init__(self):
        self.responses = []
        self.messages = []
        self.app = FastAPI()
        self.app.post("/token")(self._issue_access_token)
        self.app.post("/v1/projects/haru/messages:send")(self._send_message)

    async def _issue_access_token(self, assertion: Annotated[str, Form()]):
        key = jwt.Key.load(get_rsa_key(CLIENT_EMAIL).public_key(), "RS256")
        claims = jwt.decode(assertion, key, options={"verify_aud": False})
        return {"access_token": claims["scope"], "expires_in": 3599}

    async def _send_message(self, body: dict, authorization: Annotated[str, Header()]):
        if authorization != "Bearer https://www.googleapis.com/auth/firebase.messaging":
            return Response(status_code=401)
        self.messages.append(body["message"])
        status, content = self.responses.pop(0) if self.responses else (200, '{"name": "1"}')
        return Response(content, status)


def build_rejection(status, error_code):
    return status, json.dumps({"error": {"details": [{"errorCode": error_code}]}})


@pytest.fixture
def server():
    return FcmServer()


@pytest.fixture
async def sender(server, tmp_path):
    async with serve_on_loopback(server.app) as url, create_http_client() as http_client:
        key_path = write_service_account_key(tmp_path, CLIENT_EMAIL, f"{url}/token")
        settings = FcmSettings(project_id="haru", service_account_path=key_path, base_url=url)
        yield FcmSender(settings, http_client)


async def test_request_is_a_high_priority_data_message(sender, server, message):
    assert await sender.send_push("abc:123", message) == PushOutcome.ACCEPTED

    assert server.messages == [
        {
            "token": "abc:123",
            "android": {"priority": "HIGH", "ttl": "3600s"},
            "data": {
                "title": "Haru",
                "message": message.body,
                "channelId": "messages",
                "tag": "report.2027-01-10",
                "body": '{"kind": "report", "reportId": "1"}',
            },
        }
    ]


async def test_server_error_is_retried(sender, server, message):
    server.responses = [build_rejection(503, "UNAVAILABLE"), build_rejection(500, "INTERNAL")]

    assert await sender.send_push("abc:123", message) == PushOutcome.ACCEPTED


async def test_rate_limit_is_not_retried_at_once(sender, server, message):
    server.responses = [build_rejection(429, "QUOTA_EXCEEDED")]

    with pytest.raises(AppError, match="429"):
        await sender.send_push("abc:123", message)


async def test_unregistered_token_is_reported(sender, server, message):
    server.responses = [build_rejection(404, "UNREGISTERED")]

    assert await sender.send_push("abc:123", message) == PushOutcome.TOKEN_UNREGISTERED


@pytest.mark.parametrize(
    "response",
    [
        build_rejection(400, "INVALID_ARGUMENT"),
        build_rejection(403, "SENDER_ID_MISMATCH"),
        build_rejection(503, "UNAVAILABLE"),
        (404, '{"error": {"status": "NOT_FOUND"}}'),
        (404, "<html>"),
        (200, "<html>"),
    ],
)
async def test_other_response_is_a_failure(sender, server, message, response):
    server.responses = [response] * 3

    with pytest.raises(AppError, match="FCM"):
        await sender.send_push("abc:123", message)
