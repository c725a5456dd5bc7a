import json

import pytest

from tests.api_client import ApiClient
from tests.fakes.apple_id_server import ISSUER, AppleIdServer
from tests.fakes.signing_keys import sign_identity_token

RELAY_ADDRESS = "x1@privaterelay.appleid.com"


@pytest.fixture
def apple():
    return AppleIdServer()


@pytest.fixture
async def apple_identity_verifier(apple, tmp_path):
    async with apple.connect_client(tmp_path) as client:
        yield client


@pytest.fixture
def sign_in(app, clock, apple):
    async def sign_in(**claims):
        client = ApiClient(app, clock)
        session = (await client.post("/auth/apple", json=apple.issue_credential(**claims))).json()
        client.set_session(session["token"], session["account"]["id"])
        return client

    return sign_in


@pytest.fixture
def send_notification(anonymous_client):
    async def send_notification(event_type, **claims):
        events = json.dumps({"type": event_type, "sub": "001.mina"})
        default_claims = {"iss": ISSUER, "aud": "app.haru.mobile", "events": events}
        body = {"payload": sign_identity_token(**default_claims | claims)}
        return await anonymous_client.post("/auth/apple/notifications", json=body)

    return send_notification


async def get_error_code(client):
    return (await client.get("/account")).json().get("code")


async def test_revoked_consent_ends_every_session(sign_in, send_notification):
    clients = [await sign_in(), await sign_in()]

    await send_notification("consent-revoked")

    assert [await get_error_code(client) for client in clients] == ["unauthenticated"] * 2


async def test_sign_in_after_a_revoked_consent_reaches_the_same_account(sign_in, send_notification):
    client = await sign_in(email=None)

    await send_notification("consent-revoked")

    assert (await sign_in(email=None)).user_id == client.user_id


@pytest.mark.parametrize("event_type", ["account-deleted", "account-delete"])
@pytest.mark.parametrize("email", [None, RELAY_ADDRESS])
async def test_account_without_another_sign_in_is_deleted(
    sign_in, send_notification, event_type, email
):
    client = await sign_in(email=email)

    await send_notification(event_type)

    assert await get_error_code(client) == "account_deleted"


async def test_account_with_its_own_mailbox_is_only_signed_out(sign_in, send_notification):
    client = await sign_in(email="mina@example.com")

    await send_notification("account-deleted")

    assert await get_error_code(client) == "unauthenticated"


async def test_event_can_be_an_object(sign_in, send_notification):
    client = await sign_in()

    await send_notification(None, events={"type": "consent-revoked", "sub": "001.mina"})

    assert await get_error_code(client) == "unauthenticated"


async def test_other_event_keeps_the_session(sign_in, send_notification):
    client = await sign_in()

    response = await send_notification("email-disabled")

    assert (response.status_code, await get_error_code(client)) == (200, None)


async def test_unknown_subject_is_accepted(send_notification):
    assert (await send_notification("account-deleted")).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [{"signer": "forger"}, {"aud": "other"}, {"exp": 1}, {"events": None}, {"events": "["}],
)
async def test_invalid_notification_changes_nothing(sign_in, send_notification, claims):
    client = await sign_in(email=None)

    response = await send_notification("account-deleted", **claims)

    assert (response.status_code, await get_error_code(client)) == (400, None)
