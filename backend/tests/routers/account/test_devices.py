import pytest

from app.services.account.devices import list_devices
from tests.coach_steps import register_device


@pytest.fixture
def list_tokens(open_context):
    async def list_tokens(client):
        async with open_context(client.user_id) as context:
            return [device.token for device in await list_devices(context)]

    return list_tokens


async def test_new_token_replaces_the_sessions_old_one(client, list_tokens):
    await register_device(client, "old")

    await register_device(client, "new")

    assert await list_tokens(client) == ["new"]


async def test_token_follows_the_signed_in_account(client, create_client, list_tokens):
    next_user = await create_client()
    await register_device(client, "phone")

    await register_device(next_user, "phone")

    assert (await list_tokens(client), await list_tokens(next_user)) == ([], ["phone"])


async def test_sign_out_deletes_the_token(client, list_tokens):
    (await register_device(client)).raise_for_status()

    await client.post("/auth/sign-out")

    assert await list_tokens(client) == []


async def test_token_of_an_expired_session_is_not_used(client, clock, list_tokens):
    (await register_device(client)).raise_for_status()

    clock.advance_time(days=91)

    assert await list_tokens(client) == []


@pytest.mark.parametrize("token", ["", "a/b", "a b", "a" * 1025])
async def test_malformed_token_is_rejected(client, token):
    response = await register_device(client, token)

    assert response.json()["code"] == "validation_failed"
