"""The rules that apply to both stores."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.domain.billing.tiers import Tier
from app.services.billing.grants import grant_tier
from dev.fakes.purchases import FakeProof
from tests.billing_requests import deliver_purchase, get_tier
from tests.fakes.clock import START_TIME

DELETED_USER_ID = uuid4()


def build_proof(buyer_id, tier="promax", day_count=30):
    proof = FakeProof(
        subscription_id="subscription",
        product_id=f"app.haru.{tier}.monthly",
        buyer_id=buyer_id,
        is_trial=False,
        expires_at=START_TIME + timedelta(days=day_count),
    )
    return proof.model_dump_json()


@pytest.mark.parametrize(("tier", "expected_limit"), [("pro", 60), ("promax", 200)])
async def test_purchase_raises_the_ai_limit(client, tier, expected_limit):
    response = await deliver_purchase(client, "app_store", build_proof(client.user_id, tier))

    assert response.json()["aiUsage"]["limit"] == expected_limit


async def test_purchase_advances_the_revision_for_other_devices(client):
    cursor = (await client.get_json("/sync"))["cursor"]

    await deliver_purchase(client, "app_store", build_proof(client.user_id))

    assert (await client.get_json("/sync"))["cursor"] > cursor


async def test_tier_expires_without_a_notification(client, clock):
    await deliver_purchase(client, "app_store", build_proof(client.user_id, day_count=3))

    clock.advance_time(days=3)

    assert await get_tier(client) == "basic"


async def test_expired_tier_still_applies_to_earlier_instants(client, clock, open_context):
    clock.advance_time(days=4)

    await deliver_purchase(client, "app_store", build_proof(client.user_id, day_count=3))

    async with open_context(client.user_id) as context:
        assert context.tier == "basic"
        assert context.user.get_tier(START_TIME + timedelta(days=2)) == "promax"


async def test_highest_active_tier_applies(client):
    await deliver_purchase(client, "app_store", build_proof(client.user_id, "promax", day_count=3))

    await deliver_purchase(client, "play_store", build_proof(client.user_id, "pro"))

    assert await get_tier(client) == "promax"


async def test_expiry_notification_falls_back_to_another_subscription(client, clock):
    pro_max_proof = build_proof(client.user_id, "promax", day_count=3)
    await deliver_purchase(client, "app_store", pro_max_proof)
    await deliver_purchase(client, "play_store", build_proof(client.user_id, "pro"))
    clock.advance_time(days=3)

    await client.post("/billing/notifications/app-store", json={"signedPayload": pro_max_proof})

    assert await get_tier(client) == "pro"


async def test_earlier_store_query_does_not_overwrite_a_later_one(client, clock):
    await deliver_purchase(client, "app_store", build_proof(client.user_id, "promax"))
    clock.advance_time(seconds=-1)

    await deliver_purchase(client, "app_store", build_proof(client.user_id, "pro"))

    assert await get_tier(client) == "promax"


async def test_subscription_of_a_deleted_account_can_be_restored(client):
    await deliver_purchase(client, "app_store", build_proof(DELETED_USER_ID))

    assert await get_tier(client) == "promax"


async def test_only_one_of_several_accounts_restores_the_same_subscription(create_client):
    clients = [await create_client() for _ in range(3)]
    proof = build_proof(DELETED_USER_ID)

    responses = await asyncio.gather(
        *(deliver_purchase(client, "app_store", proof) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_subscription_moves_to_the_account_that_paid_last(client, create_client):
    await deliver_purchase(client, "app_store", build_proof(client.user_id, "pro"))
    new_buyer = await create_client()

    await deliver_purchase(new_buyer, "app_store", build_proof(new_buyer.user_id, "promax"))

    assert (await get_tier(client), await get_tier(new_buyer)) == ("basic", "promax")


async def test_purchase_needs_a_session(anonymous_client):
    response = await deliver_purchase(anonymous_client, "app_store", build_proof(DELETED_USER_ID))

    assert response.status_code == 401


@pytest.mark.parametrize("proof", ["", "nul\x00", "영수증"])
async def test_proof_must_be_printable_ascii(client, proof):
    assert (await deliver_purchase(client, "app_store", proof)).status_code == 422


async def test_purchase_of_a_lower_tier_keeps_an_operators_grant(app, client):
    await grant_tier(app.state.runtime, client.user_id, Tier.PROMAX, START_TIME.date())

    await deliver_purchase(client, "app_store", build_proof(client.user_id, "pro"))

    assert await get_tier(client) == "promax"
