import pytest

from tests.routers.habits.fasts.fast_requests import format_hours_ago, list_states, put_fast


@pytest.mark.parametrize("tier", ["basic", "pro"])
async def test_starting_needs_pro_max(create_client, tier):
    assert (await put_fast(await create_client(tier=tier), start=0))["code"] == "tier_required"


async def test_fast_started_offline_while_entitled_is_accepted(client, expire_subscription):
    await expire_subscription()

    assert (await put_fast(client, start=2, updatedAt=format_hours_ago(2)))["state"] == "active"


async def test_backdated_version_does_not_allow_a_start_after_expiry(client, expire_subscription):
    await expire_subscription()

    response_body = await put_fast(client, start=0, updatedAt=format_hours_ago(2))

    assert response_body["code"] == "tier_required"


async def test_ending_a_fast_cannot_move_its_start_past_expiry(client, expire_subscription):
    fast = await put_fast(client, start=16)
    await expire_subscription()

    response_body = await put_fast(client, start=0.5, end=0, fast_id=fast["id"])

    assert response_body["code"] == "tier_required"


async def test_active_fast_can_be_ended_after_a_downgrade(client, expire_subscription):
    fast = await put_fast(client, start=16)
    await expire_subscription()

    assert (await put_fast(client, start=16, end=0, fast_id=fast["id"]))["state"] == "completed"


async def test_ended_fast_cannot_be_restarted_after_a_downgrade(client, expire_subscription):
    fast = await put_fast(client, start=16, end=2)
    await expire_subscription()

    assert (await put_fast(client, start=0, fast_id=fast["id"]))["code"] == "tier_required"


async def test_deleted_fast_can_be_restored_after_a_downgrade(client, clock, expire_subscription):
    fast = await put_fast(client, start=20, end=4)
    await expire_subscription()
    await client.delete(f"/entries/fasts/{fast['id']}")
    clock.advance_time(seconds=3)

    await put_fast(client, start=20, end=4, fast_id=fast["id"])

    assert await list_states(client) == ["completed"]
