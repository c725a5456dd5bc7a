import pytest

from tests.billing_requests import deliver_purchase, get_tier
from tests.fakes.play_server import (
    build_error_response,
    build_line_item,
)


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


async def test_token_too_long_for_a_url_is_invalid(client):
    response = await deliver_purchase(client, "play_store", "a" * 100_000)

    assert response.json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("status_code", [400, 409])
async def test_concurrently_acknowledged_purchase_is_delivered(client, store, status_code):
    store.set_subscription("token", client.user_id)
    store.acknowledgement_response = build_error_response(status_code, "concurrentUpdate")

    assert (await deliver_purchase(client, "play_store", "token")).status_code == 200
