"""An account cannot get more model calls than its allowance and the bound on failures."""

from app.domain.errors import AppError, ErrorCode
from app.services.chat.ai_usage import MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW, UNCOUNTED_ATTEMPT_WINDOW

MODEL_BUSY = AppError(ErrorCode.MODEL_BUSY, "All 4 model slots are in use.", retryAfterSeconds=5)
MODEL_TIMEOUT = AppError(ErrorCode.MODEL_UNAVAILABLE, "Timeout.")


async def set_timezone(client, timezone):
    (await client.patch("/account", json={"timezone": timezone})).raise_for_status()


async def test_zone_a_day_ahead_gives_no_more_uses(client, clock):
    clock.set_time("2027-01-10T12:00:00+00:00")
    await client.send_chat()

    await set_timezone(client, "Pacific/Kiritimati")

    assert await client.get_remaining_ai_uses() == 14


async def test_zone_a_day_behind_gives_no_more_uses(client, clock):
    clock.set_time("2027-01-11T02:00:00+00:00")
    await client.send_chat()

    await set_timezone(client, "America/Los_Angeles")

    assert await client.get_remaining_ai_uses() == 14


async def test_allowance_resets_when_the_day_has_ended_in_both_zones(client, clock):
    clock.set_time("2027-01-10T12:00:00+00:00")
    await client.send_chat()
    await set_timezone(client, "Pacific/Kiritimati")

    clock.advance_time(hours=12)

    assert await client.get_remaining_ai_uses() == 15


async def test_recreated_account_keeps_the_count_of_the_day(create_client):
    deleted_client = await create_client("ana@example.com")
    await deleted_client.send_chat()
    await deleted_client.delete("/account")

    client = await create_client("ana@example.com")

    assert await client.get_remaining_ai_uses() == 14


async def test_account_recreated_the_next_day_has_all_uses(create_client, clock):
    deleted_client = await create_client("ana@example.com")
    await deleted_client.send_chat()
    await deleted_client.delete("/account")
    clock.advance_time(days=1)

    client = await create_client("ana@example.com")

    assert await client.get_remaining_ai_uses() == 15


async def test_failed_attempts_have_a_daily_bound(client, language_model, clock):
    attempt_count = MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW[UNCOUNTED_ATTEMPT_WINDOW]
    language_model.queue_answers(*[MODEL_TIMEOUT] * attempt_count)
    for _ in range(attempt_count):
        await client.send_chat()
        clock.advance_time(minutes=10)

    assert (await client.send_chat()).json()["code"] == "rate_limited"


async def test_busy_model_is_not_a_failed_attempt(client, language_model):
    attempt_count = min(MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW.values())
    language_model.queue_answers(*[MODEL_BUSY] * attempt_count)
    for _ in range(attempt_count):
        await client.send_chat()

    assert (await client.send_chat()).status_code == 200
