import time

import jwt
import pytest

from app.domain.errors import AppError
from app.integrations.push.sender import PushOutcome, PushRejectedError
from tests.fakes.apns_server import PRIVATE_KEY, ApnsServer, build_rejection


def get_provider_token(server):
    return server.headers[0]["authorization"].removeprefix("bearer ")


def count_provider_tokens(server):
    return len({headers["authorization"] for headers in server.headers})


@pytest.fixture
def server():
    return ApnsServer()


@pytest.fixture
async def sender(server, tmp_path):
    async with server.connect_sender(tmp_path) as sender:
        yield sender


async def test_status_200_means_accepted(sender, message):
    assert await sender.send_push("abc123", message) == PushOutcome.ACCEPTED


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        (":path", "/3/device/abc123"),
        ("apns-topic", "app.haru.mobile"),
        ("apns-push-type", "alert"),
        ("apns-collapse-id", "report.2027-01-10"),
    ],
)
async def test_request_has_the_header(sender, server, message, header, expected):
    await sender.send_push("abc123", message)

    assert server.headers[0][header] == expected


async def test_push_expires_after_its_time_to_live(sender, server, message):
    await sender.send_push("abc123", message)

    assert int(server.headers[0]["apns-expiration"]) == pytest.approx(time.time() + 3600, abs=60)


async def test_alert_has_the_title_and_body(sender, server, message):
    await sender.send_push("abc123", message)

    assert server.bodies[0]["aps"]["alert"] == {"title": "Haru", "body": message.body}


async def test_custom_data_is_under_the_body_key(sender, server, message):
    await sender.send_push("abc123", message)

    assert server.bodies[0]["body"] == message.data


async def test_provider_token_is_signed_by_the_team(sender, server, message):
    await sender.send_push("abc123", message)

    token = get_provider_token(server)
    assert jwt.decode(token, jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"))["iss"] == "TEAM"


async def test_provider_token_names_its_key_id(sender, server, message):
    await sender.send_push("abc123", message)

    token = get_provider_token(server)
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(20, 1), (55, 2)])
async def test_provider_token_is_renewed_after_20_and_before_60_minutes(
    sender, server, message, monkeypatch, elapsed_minutes, expected_count
):
    await sender.send_push("abc123", message)
    later = time.time() + elapsed_minutes * 60
    monkeypatch.setattr(time, "time", lambda: later)

    await sender.send_push("abc123", message)

    assert count_provider_tokens(server) == expected_count


async def test_expired_provider_token_is_signed_again(sender, server, message):
    server.responses = [build_rejection(403, "ExpiredProviderToken")]

    assert await sender.send_push("abc123", message) == PushOutcome.ACCEPTED
    assert count_provider_tokens(server) == 2


async def test_bad_device_token_is_final(sender, server, message):
    server.responses = [build_rejection(400, "BadDeviceToken")]

    with pytest.raises(PushRejectedError, match="BadDeviceToken"):
        await sender.send_push("abc123", message)


async def test_closed_connection_is_replaced(sender, server, message):
    server.closes_next_connection = True

    assert await sender.send_push("abc123", message) == PushOutcome.ACCEPTED


async def test_410_means_an_unregistered_token(sender, server, message):
    server.responses = [build_rejection(410, "Unregistered")]

    assert await sender.send_push("abc123", message) == PushOutcome.TOKEN_UNREGISTERED


@pytest.mark.parametrize(
    "response",
    [
        build_rejection(429, "TooManyRequests"),
        build_rejection(500, "InternalServerError"),
        (200, "<html>"),
        (410, "<html>"),
        (400, "[]"),
    ],
)
async def test_other_response_is_a_failure(sender, server, message, response):
    server.responses = [response]

    with pytest.raises(AppError, match="APNs"):
        await sender.send_push("abc123", message)
