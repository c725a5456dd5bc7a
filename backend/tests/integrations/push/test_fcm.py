import pytest

from app.domain.errors import AppError
from app.integrations.push.sender import PushOutcome, PushRejectedError
from tests.fakes.fcm_server import FcmServer, build_rejection


@pytest.fixture
def server():
    return FcmServer()


@pytest.fixture
async def sender(server, tmp_path):
    async with server.connect_sender(tmp_path) as sender:
        yield sender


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


async def test_server_error_is_not_retried_at_once(sender, server, message):
    server.responses = [build_rejection(503, "UNAVAILABLE")]

    with pytest.raises(AppError, match="503"):
        await sender.send_push("abc:123", message)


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
        (404, '{"error": {"status": "NOT_FOUND"}}'),
    ],
)
async def test_client_error_is_final(sender, server, message, response):
    server.responses = [response]

    with pytest.raises(PushRejectedError, match="FCM"):
        await sender.send_push("abc:123", message)


@pytest.mark.parametrize("response", [(404, "<html>"), (200, "<html>")])
async def test_unreadable_response_is_a_failure(sender, server, message, response):
    server.responses = [response]

    with pytest.raises(AppError, match="FCM"):
        await sender.send_push("abc:123", message)
