"""The tier after a renewal, an expiry or a change of plan."""

import pytest

from tests.billing_requests import deliver_purchase, get_entitlement, get_tier
from tests.fakes.play_server import (
    build_line_item,
)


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
