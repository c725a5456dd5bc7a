import asyncio
import base64
import json

import pytest
from structlog.testing import capture_logs

from app.domain.billing.subscriptions import Store
from app.integrations.purchases.play_store import PlayStoreSettings, PlayStoreVerifier
from dev.loopback import serve_on_loopback
from tests.billing_requests import deliver_purchase, get_entitlement, get_tier
from tests.fakes.hanging_requests import HangingRequests
from tests.fakes.malformed_responses import MALFORMED_RESPONSES, replace_responses
from tests.fakes.play_server import (
    CLIENT_EMAIL,
    PURCHASES_PATH,
    PlayServer,
    build_error_response,
    build_line_item,
)
from tests.fakes.signing_keys import sign_identity_token, write_service_account_key

NOTIFICATION_PATH = "/billing/notifications/play-store"
PUSH_CLAIMS = {
    "iss": "https://accounts.google.com",
    "aud": "haru-push",
    "sub": "1",
    "email": "push@haru.test",
    "email_verified": True,
}


def build_push_body(notification):
    return {"message": {"data": base64.b64encode(json.dumps(notification).encode()).decode()}}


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


async def test_trial_grants_the_tier(client, store):
    trial = build_line_item("pro", offerPhase={"freeTrial": {}})
    store.set_subscription("token", client.user_id, lineItems=[trial])

    entitlement = (await deliver_purchase(client, "play_store", "token")).json()["entitlement"]

    assert (entitlement["tier"], entitlement["trialActive"]) == ("pro", True)


async def test_purchase_is_acknowledged_once(client, store, send_notification):
    store.set_subscription("token", client.user_id)

    await send_notification("token")
    await deliver_purchase(client, "play_store", "token")

    assert store.acknowledged_tokens == ["token"]


async def test_access_token_is_reused(client, store):
    store.set_subscription("token", client.user_id)

    await deliver_purchase(client, "play_store", "token")
    await deliver_purchase(client, "play_store", "token")

    assert store.issued_token_count == 1


@pytest.mark.parametrize("proof", ["forged", "token?alias", "other/../token", ".."])
async def test_unknown_or_disguised_token_is_invalid(client, store, proof):
    store.set_subscription("token", buyer_id=None)

    response = await deliver_purchase(client, "play_store", proof)

    assert response.json()["code"] == "purchase_invalid"


async def test_purchase_of_another_account_grants_nothing(client, create_client, store):
    store.set_subscription("token", (await create_client()).user_id)

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert await get_tier(client) == "basic"


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("IN_GRACE_PERIOD", "promax"),
        ("CANCELED", "promax"),
        ("ON_HOLD", "basic"),
        ("PAUSED", "basic"),
        ("EXPIRED", "basic"),
    ],
)
async def test_tier_follows_the_state(client, store, send_notification, state, expected_tier):
    store.set_subscription("token", client.user_id)
    await deliver_purchase(client, "play_store", "token")
    store.set_subscription("token", client.user_id, state)

    await send_notification("token")

    assert await get_tier(client) == expected_tier


async def test_voided_purchase_ends_the_tier(client, store, send_notification):
    store.set_subscription("token", client.user_id)
    await deliver_purchase(client, "play_store", "token")
    store.set_subscription("token", client.user_id, "EXPIRED")

    await send_notification("token", kind="voidedPurchaseNotification")

    assert await get_tier(client) == "basic"


@pytest.mark.parametrize("tokens", [("old", "new"), ("new", "old")])
async def test_replaced_token_grants_nothing_in_any_order(client, store, send_notification, tokens):
    store.set_subscription("old", client.user_id)
    line_items = [build_line_item("pro")]
    store.set_subscription("new", client.user_id, linkedPurchaseToken="old", lineItems=line_items)

    for token in tokens:
        await send_notification(token)

    assert await get_tier(client) == "pro"


async def test_pending_upgrade_keeps_the_current_tier(client, store, send_notification):
    store.set_subscription("old", client.user_id, lineItems=[build_line_item("pro")])
    await send_notification("old")
    unpaid_items = [build_line_item(latestSuccessfulOrderId=None)]
    store.set_subscription(
        "new", client.user_id, "PENDING", linkedPurchaseToken="old", lineItems=unpaid_items
    )

    await send_notification("new")

    assert await get_tier(client) == "pro"


async def test_deferred_downgrade_keeps_the_higher_tier(client, store):
    line_items = [{"productId": "app.haru.pro.monthly"}, build_line_item("promax")]
    store.set_subscription("token", client.user_id, lineItems=line_items)

    await deliver_purchase(client, "play_store", "token")

    assert await get_tier(client) == "promax"


async def test_deferred_downgrade_is_reported_as_scheduled(client, store):
    line_items = [{"productId": "app.haru.pro.monthly"}, build_line_item("promax")]
    store.set_subscription("token", client.user_id, lineItems=line_items)

    account = (await deliver_purchase(client, "play_store", "token")).json()

    assert account["entitlement"]["scheduledTier"] == "pro"


async def test_resubscription_outside_the_app_finds_its_account(client, store, send_notification):
    identifiers = {"obfuscatedExternalAccountId": str(client.user_id)}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    store.set_subscription("token", buyer_id=None, outOfAppPurchaseContext=context)

    await send_notification("token")

    assert await get_tier(client) == "promax"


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


async def test_push_fails_in_a_store_outage_so_that_it_is_sent_again(store, send_notification):
    store.is_available = False

    assert (await send_notification("token")).status_code == 503


@pytest.mark.parametrize("path_prefix", ["/token", "/androidpublisher"])
@pytest.mark.parametrize("store_response", MALFORMED_RESPONSES)
async def test_malformed_store_response_is_retryable(client, store, path_prefix, store_response):
    replace_responses(store.app, path_prefix, store_response)

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_token_too_long_for_a_url_is_invalid(client):
    response = await deliver_purchase(client, "play_store", "a" * 100_000)

    assert response.json()["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    ("state", "overdue_hours", "expected_tier"),
    [
        ("ACTIVE", 23, "promax"),
        ("ACTIVE", 24, "basic"),
        ("IN_GRACE_PERIOD", 23, "promax"),
        ("CANCELED", 0, "basic"),
    ],
)
async def test_renewing_tier_outlasts_its_expiry_by_24_hours(
    client, store, clock, state, overdue_hours, expected_tier
):
    store.set_subscription("token", client.user_id, state)
    await deliver_purchase(client, "play_store", "token")

    clock.advance_time(days=30, hours=overdue_hours)

    assert await get_tier(client) == expected_tier


async def test_billing_date_excludes_the_renewal_leeway(client, store):
    store.set_subscription("token", client.user_id)

    await deliver_purchase(client, "play_store", "token")

    assert (await get_entitlement(client))["periodEndsAt"] == "2027-02-09T12:00:00.000Z"


async def test_renewal_notification_extends_the_tier(client, store, send_notification, clock):
    store.set_subscription("token", client.user_id)
    await deliver_purchase(client, "play_store", "token")
    renewed_items = [build_line_item(expiry_day_offset=60)]
    store.set_subscription("token", client.user_id, lineItems=renewed_items)

    await send_notification("token")
    clock.advance_time(days=59)

    assert await get_tier(client) == "promax"


@pytest.mark.parametrize("status_code", [400, 409])
async def test_concurrently_acknowledged_purchase_is_delivered(client, store, status_code):
    store.set_subscription("token", client.user_id)
    store.acknowledgement_response = build_error_response(status_code, "concurrentUpdate")

    assert (await deliver_purchase(client, "play_store", "token")).status_code == 200


async def test_refused_acknowledgement_is_retryable(client, store):
    store.set_subscription("token", client.user_id)
    refusal = build_error_response(400, "invalidPurchaseState")
    replace_responses(store.app, f"{PURCHASES_PATH}/subscriptions/", refusal)

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_unknown_application_is_an_outage(client, store):
    replace_responses(store.app, PURCHASES_PATH, build_error_response(404, "applicationNotFound"))

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_reason_of_a_rejection_is_logged(client, store):
    replace_responses(store.app, PURCHASES_PATH, build_error_response(401, "permissionDenied"))

    with capture_logs() as logs:
        await deliver_purchase(client, "play_store", "token")

    assert "permissionDenied" in [log.get("reason") for log in logs]


async def test_hanging_store_is_retryable(client, store, store_http_client):
    hanging_requests = HangingRequests(store.app, PURCHASES_PATH)
    store_http_client.timeout = 0.1

    response = await deliver_purchase(client, "play_store", "token")
    hanging_requests.may_answer.set()

    assert response.json()["code"] == "service_unavailable"


@pytest.mark.parametrize("path", ["subscriptionsv2/", "subscriptions/"], ids=["get", "acknowledge"])
async def test_hanging_store_does_not_block_the_users_writes(client, store, path):
    store.set_subscription("token", client.user_id)
    hanging_requests = HangingRequests(store.app, f"{PURCHASES_PATH}/{path}")
    delivery = asyncio.create_task(deliver_purchase(client, "play_store", "token"))
    await hanging_requests.request_received.wait()

    write_response = await client.put_entry("water")
    hanging_requests.may_answer.set()

    assert (write_response.status_code, (await delivery).status_code) == (200, 200)
