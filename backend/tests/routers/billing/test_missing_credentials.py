import pytest

from tests.billing_requests import deliver_purchase


@pytest.fixture
def apple_identity_verifier():
    return None


@pytest.fixture
def purchase_verifiers():
    return {}


async def test_purchase_is_rejected_with_the_name_of_the_missing_settings(client):
    response = await deliver_purchase(client, "play_store", "token")

    assert response.status_code == 503
    assert "PLAY_STORE_*" in response.json()["message"]


async def test_apple_sign_in_is_rejected_with_the_name_of_the_missing_settings(anonymous_client):
    credential = {"identityToken": "token", "authorizationCode": "code", "nonce": "nonce"}

    response = await anonymous_client.post("/auth/apple", json=credential)

    assert response.status_code == 503
    assert "APPLE_SIGN_IN_*" in response.json()["message"]
