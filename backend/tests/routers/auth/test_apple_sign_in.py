import pytest

from tests.fakes.apple_id_server import AppleIdServer
from tests.fakes.malformed_responses import MALFORMED_RESPONSES, replace_responses


@pytest.fixture
def apple():
    return AppleIdServer()


@pytest.fixture
async def apple_identity_verifier(apple, tmp_path):
    async with apple.connect_client(tmp_path) as client:
        yield client


@pytest.fixture
def sign_in(anonymous_client):
    async def sign_in(credential):
        return (await anonymous_client.post("/auth/apple", json=credential)).json()

    return sign_in


async def delete_account(client, session):
    return await client.delete("/account", headers={"Authorization": f"Bearer {session['token']}"})


async def test_first_sign_in_creates_an_account_with_the_device_settings(apple, sign_in):
    account = (await sign_in(apple.issue_credential() | {"locale": "ko"}))["account"]

    assert (account["email"], account["locale"]) == ("mina@example.com", "ko")


async def test_subject_reaches_its_account_after_an_address_change(apple, sign_in):
    first = await sign_in(apple.issue_credential())

    second = await sign_in(apple.issue_credential(email="new@example.com"))

    assert second["account"]["id"] == first["account"]["id"]


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_verified_address_joins_its_account(apple, sign_in, create_client, email_verified):
    existing = await create_client("mina@example.com")
    credential = apple.issue_credential(email="Mina@Example.com", email_verified=email_verified)

    assert (await sign_in(credential))["account"]["id"] == str(existing.user_id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
async def test_unverified_address_joins_no_account(apple, sign_in, create_client, email_verified):
    existing = await create_client("mina@example.com")
    credential = apple.issue_credential(email_verified=email_verified)

    assert (await sign_in(credential))["account"]["id"] != str(existing.user_id)


async def test_subjects_without_an_address_get_separate_accounts(apple, sign_in):
    first = await sign_in(apple.issue_credential(sub="first", email=None))

    second = await sign_in(apple.issue_credential(sub="second", email=None))

    assert second["account"]["id"] != first["account"]["id"]


@pytest.mark.parametrize(
    "claims",
    [
        {"signer": "forger"},
        {"aud": "com.other.app"},
        {"iss": "https://other.test"},
        {"exp": 1},
        {"nonce": "other"},
        {"nonce": None},
    ],
)
async def test_invalid_identity_token_is_rejected(apple, sign_in, claims):
    assert (await sign_in(apple.issue_credential(**claims)))["code"] == "apple_token_invalid"


async def test_malformed_identity_token_is_rejected(apple, sign_in):
    credential = apple.issue_credential() | {"identityToken": "not-a-jwt"}

    assert (await sign_in(credential))["code"] == "apple_token_invalid"


async def test_replayed_credential_is_rejected(apple, sign_in):
    credential = apple.issue_credential()
    await sign_in(credential)

    assert (await sign_in(credential))["code"] == "apple_token_invalid"


async def test_authorization_code_of_another_subject_is_rejected(apple, sign_in):
    other_code = apple.issue_credential(sub="other")["authorizationCode"]
    credential = apple.issue_credential() | {"authorizationCode": other_code}

    assert (await sign_in(credential))["code"] == "apple_token_invalid"


async def test_outage_is_not_reported_as_an_invalid_token(apple, sign_in):
    apple.is_available = False

    assert (await sign_in(apple.issue_credential()))["code"] == "service_unavailable"


async def test_rejected_server_key_is_not_reported_as_an_invalid_token(apple, sign_in):
    apple.is_client_enabled = False

    assert (await sign_in(apple.issue_credential()))["code"] == "service_unavailable"


async def test_account_deletion_revokes_the_refresh_token(apple, sign_in, anonymous_client):
    credential = apple.issue_credential()

    await delete_account(anonymous_client, await sign_in(credential))

    assert apple.revoked_tokens == [f"refresh-{credential['authorizationCode']}"]


async def test_outage_does_not_block_account_deletion(apple, sign_in, anonymous_client):
    session = await sign_in(apple.issue_credential())
    apple.is_available = False

    assert (await delete_account(anonymous_client, session)).status_code == 204


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
@pytest.mark.parametrize("apple_response", MALFORMED_RESPONSES)
async def test_malformed_response_is_retryable(apple, sign_in, path, apple_response):
    replace_responses(apple.app, path, apple_response)

    assert (await sign_in(apple.issue_credential()))["code"] == "service_unavailable"
