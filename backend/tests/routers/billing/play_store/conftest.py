import pytest

from app.domain.billing.subscriptions import Store
from app.integrations.purchases.play_store import PlayStoreSettings, PlayStoreVerifier
from dev.loopback import serve_on_loopback
from tests.fakes.play_server import (
    CLIENT_EMAIL,
    PlayServer,
)
from tests.fakes.signing_keys import sign_identity_token, write_service_account_key
from tests.routers.billing.play_store.push_requests import (
    NOTIFICATION_PATH,
    PUSH_CLAIMS,
    build_push_body,
)


@pytest.fixture
def store():
    return PlayServer()


@pytest.fixture
async def purchase_verifiers(store, store_http_client, tmp_path):
    async with serve_on_loopback(store.app) as url:
        key_path = write_service_account_key(tmp_path, CLIENT_EMAIL, f"{url}/token")
        settings = PlayStoreSettings(
            service_account_path=key_path,
            push_service_account_email=PUSH_CLAIMS["email"],
            push_audience=PUSH_CLAIMS["aud"],
            base_url=url,
            push_keys_url=f"{url}/certs",
        )
        yield {Store.PLAY_STORE: PlayStoreVerifier(settings, store_http_client)}


@pytest.fixture
def send_notification(anonymous_client):
    async def send_notification(token, kind="subscriptionNotification", **claims):
        headers = {"Authorization": f"Bearer {sign_identity_token(**PUSH_CLAIMS | claims)}"}
        body = build_push_body({kind: {"purchaseToken": token}})
        return await anonymous_client.post(NOTIFICATION_PATH, json=body, headers=headers)

    return send_notification
