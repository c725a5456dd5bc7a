import pytest

from tests.routers.billing.play_store.push_requests import NOTIFICATION_PATH, build_push_body


@pytest.mark.parametrize(
    "claims", [{"signer": "forger"}, {"aud": "other"}, {"email": "other@haru.test"}, {"exp": 1}]
)
async def test_push_with_an_invalid_token_is_rejected(send_notification, claims):
    assert (await send_notification("token", **claims)).status_code == 401


async def test_push_without_a_token_is_rejected(anonymous_client):
    response = await anonymous_client.post(NOTIFICATION_PATH, json=build_push_body({}))

    assert response.status_code == 401


async def test_test_notification_is_accepted(send_notification):
    assert (await send_notification(None, kind="testNotification")).status_code == 204
