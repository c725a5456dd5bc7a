import pytest

from app.domain.billing.subscriptions import Store
from app.integrations.purchases.app_store import AppStoreSettings, AppStoreVerifier
from dev.loopback import serve_on_loopback
from tests.billing_requests import deliver_purchase, get_entitlement, get_tier
from tests.fakes.app_store_server import (
    APP_APPLE_ID,
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    ISSUER_ID,
    REVOKED,
    AppStoreServer,
    get_epoch_ms,
)
from tests.fakes.hanging_requests import HangingRequests
from tests.fakes.malformed_responses import MALFORMED_RESPONSES, replace_responses
from tests.fakes.signing_keys import encode_private_key


@pytest.fixture
def store():
    return AppStoreServer()


@pytest.fixture
async def purchase_verifiers(store, store_http_client, tmp_path):
    key_path = tmp_path / "key.p8"
    key_path.write_text(encode_private_key(store.api_key))
    async with serve_on_loopback(store.app) as url:
        settings = AppStoreSettings(
            issuer_id=ISSUER_ID,
            key_id="test-key",
            private_key_path=key_path,
            app_apple_id=APP_APPLE_ID,
            production_url=f"{url}/Production",
            sandbox_url=f"{url}/Sandbox",
        )
        yield {Store.APP_STORE: AppStoreVerifier(settings, store_http_client, store.chain.root_der)}


@pytest.fixture
def send_notification(anonymous_client, store):
    async def send_notification(signed_transaction, sender=store, **fields):
        body = {"signedPayload": sender.sign_notification(signed_transaction, **fields)}
        return await anonymous_client.post("/billing/notifications/app-store", json=body)

    return send_notification


async def test_trial_grants_the_tier_until_its_end(client, store):
    proof = store.set_subscription(
        client.user_id, offerDiscountType="FREE_TRIAL", expiresDate=get_epoch_ms(day_offset=3)
    )

    entitlement = (await deliver_purchase(client, "app_store", proof)).json()["entitlement"]

    assert (entitlement["tier"], entitlement["trialActive"]) == ("promax", True)
    assert entitlement["expiresAt"] == "2027-01-13T12:00:00.000Z"


@pytest.mark.parametrize(
    ("product", "auto_renew_status", "expected_tier"),
    [("pro", 1, "pro"), ("pro", 0, None), ("promax", 1, None)],
)
async def test_only_a_renewal_to_another_tier_is_scheduled(
    client, store, product, auto_renew_status, expected_tier
):
    renewal_info = {
        "autoRenewProductId": f"app.haru.{product}.monthly",
        "autoRenewStatus": auto_renew_status,
    }
    proof = store.set_subscription(client.user_id, renewal_info=renewal_info)

    account = (await deliver_purchase(client, "app_store", proof)).json()

    assert account["entitlement"]["scheduledTier"] == expected_tier


async def test_sandbox_purchase_is_checked_with_the_sandbox(client, store):
    proof = store.set_subscription(client.user_id, environment="Sandbox")

    await deliver_purchase(client, "app_store", proof)

    assert await get_tier(client) == "promax"


async def test_forged_purchase_grants_nothing(client, store):
    store.set_subscription(buyer_id=None)
    forged_proof = AppStoreServer().set_subscription(client.user_id)

    response = await deliver_purchase(client, "app_store", forged_proof)

    assert response.json()["code"] == "purchase_invalid"
    assert await get_tier(client) == "basic"


@pytest.mark.parametrize(
    "fields", [{"bundleId": "com.other.app"}, {"productId": "other"}, {"environment": "Xcode"}]
)
async def test_purchase_of_another_app_product_or_environment_is_invalid(client, store, fields):
    proof = store.set_subscription(client.user_id, **fields)

    response = await deliver_purchase(client, "app_store", proof)

    assert response.json()["code"] == "purchase_invalid"


async def test_purchase_of_another_account_grants_nothing(client, create_client, store):
    buyer = await create_client()

    response = await deliver_purchase(client, "app_store", store.set_subscription(buyer.user_id))

    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert await get_tier(client) == "basic"


async def test_purchase_replayed_after_its_refund_grants_nothing(client, store):
    proof = store.set_subscription(client.user_id)
    store.set_subscription(client.user_id, REVOKED, revocationDate=get_epoch_ms(day_offset=0))

    response = await deliver_purchase(client, "app_store", proof)

    assert response.json()["entitlement"]["tier"] == "basic"


async def test_store_outage_is_reported_as_retryable(client, store):
    store.is_available = False

    response = await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))

    assert response.json()["code"] == "service_unavailable"


async def test_renewal_notification_extends_the_tier(client, store, send_notification, clock):
    await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))
    renewal = store.set_subscription(client.user_id, expiresDate=get_epoch_ms(day_offset=60))

    await send_notification(renewal)

    clock.advance_time(days=45)
    assert await get_tier(client) == "promax"


async def test_grace_period_keeps_the_tier_until_its_end(client, store, send_notification, clock):
    clock.advance_time(days=31)
    renewal_info = {"gracePeriodExpiresDate": get_epoch_ms(day_offset=36)}

    await send_notification(store.set_subscription(client.user_id, GRACE_PERIOD, renewal_info))

    assert (await get_entitlement(client))["expiresAt"] == "2027-02-15T12:00:00.000Z"


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED])
async def test_inactive_status_ends_the_tier(client, store, send_notification, status):
    await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))

    await send_notification(store.set_subscription(client.user_id, status))

    assert await get_tier(client) == "basic"


async def test_late_expiry_notification_does_not_undo_a_renewal(client, store, send_notification):
    expiry = store.set_subscription(client.user_id, EXPIRED, expiresDate=get_epoch_ms(-1))
    await send_notification(store.set_subscription(client.user_id))

    await send_notification(expiry)

    assert await get_tier(client) == "promax"


async def test_repeated_notification_changes_nothing(client, store, send_notification):
    transaction = store.set_subscription(client.user_id)
    await send_notification(transaction)
    expected_page = await client.get_json("/sync")

    response = await send_notification(transaction)

    assert response.status_code == 204
    assert await client.get_json("/sync") == expected_page


async def test_forged_notification_is_rejected(client, store, send_notification):
    transaction = store.set_subscription(client.user_id)

    response = await send_notification(transaction, sender=AppStoreServer())

    assert response.status_code == 400


async def test_notification_for_another_app_is_rejected(client, store, send_notification):
    response = await send_notification(store.set_subscription(client.user_id), appAppleId=1)

    assert response.status_code == 400


async def test_sandbox_notification_needs_no_app_apple_id(client, store, send_notification):
    transaction = store.set_subscription(client.user_id, environment="Sandbox")

    await send_notification(transaction, environment="Sandbox", appAppleId=None)

    assert await get_tier(client) == "promax"


async def test_transaction_without_an_expiry_is_invalid(client, store):
    proof = store.set_subscription(client.user_id, expiresDate=None)

    response = await deliver_purchase(client, "app_store", proof)

    assert response.json()["code"] == "purchase_invalid"


async def test_notification_without_a_transaction_is_accepted(send_notification):
    assert (await send_notification(None)).status_code == 204


@pytest.mark.parametrize("store_response", MALFORMED_RESPONSES)
async def test_malformed_store_response_is_retryable(client, store, store_response):
    replace_responses(store.app, "/Production", store_response)

    response = await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))

    assert response.json()["code"] == "service_unavailable"


async def test_hanging_store_is_retryable(client, store, store_http_client):
    hanging_requests = HangingRequests(store.app, "/Production")
    store_http_client.timeout = 0.1

    response = await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))
    hanging_requests.may_answer.set()

    assert response.json()["code"] == "service_unavailable"


async def test_refund_notification_ends_the_tier(client, store, send_notification):
    await deliver_purchase(client, "app_store", store.set_subscription(client.user_id))
    refunded = store.set_subscription(client.user_id, REVOKED, revocationDate=get_epoch_ms(0))

    await send_notification(refunded)

    assert await get_tier(client) == "basic"
