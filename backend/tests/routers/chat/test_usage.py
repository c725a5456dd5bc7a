import asyncio
from uuid import uuid4

import pytest

from app.domain.errors import AppError, ErrorCode
from app.services.chat.ai_usage import LEASE_DURATION, MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW
from tests.fakes.answers import build_answer, build_water_answer

MODEL_OUTAGE = AppError(ErrorCode.MODEL_UNAVAILABLE, "The model server answered HTTP 503.")


async def send_messages(client, message_count):
    for _ in range(message_count):
        await client.send_chat()


@pytest.mark.parametrize(("tier", "expected"), [("basic", 15), ("pro", 60), ("promax", 200)])
async def test_daily_limit_depends_on_the_tier(create_client, tier, expected):
    client = await create_client(tier=tier)

    assert await client.get_remaining_ai_uses() == expected


async def test_message_past_the_limit_is_rejected(client):
    await send_messages(client, 15)

    response = await client.send_chat()

    assert (response.status_code, response.json()["code"]) == (429, "ai_limit_reached")


async def test_limit_resets_at_local_midnight(create_client, clock):
    client = await create_client(timezone="Asia/Seoul")
    clock.set_time("2027-01-10T23:59:00+09:00")
    await send_messages(client, 15)

    clock.advance_time(minutes=1)

    assert await client.get_remaining_ai_uses() == 15


async def test_repeated_client_id_returns_the_first_result(client, language_model):
    language_model.queue_answers(build_answer(build_water_answer()))
    client_id = uuid4()

    first_response = await client.send_chat(client_id=client_id)
    second_response = await client.send_chat(client_id=client_id)

    assert second_response.json() == first_response.json()


async def test_concurrent_repeats_save_and_count_once(client, language_model):
    language_model.queue_answers(*[build_answer(build_water_answer())] * 5)
    client_id = uuid4()

    await asyncio.gather(*(client.send_chat(client_id=client_id) for _ in range(5)))

    assert len(await client.list_records("water")) == 1
    assert await client.get_remaining_ai_uses() == 14


async def test_ten_concurrent_messages_share_the_last_use(client):
    await send_messages(client, 14)

    responses = await asyncio.gather(*(client.send_chat() for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [429] * 9


@pytest.mark.parametrize(
    ("answers", "expected_code"),
    [([MODEL_OUTAGE], "model_unavailable"), (['{"reply": 1}', "{"], "model_answer_invalid")],
)
async def test_model_failure_costs_and_saves_nothing(
    client, language_model, answers, expected_code
):
    language_model.queue_answers(*answers)

    response = await client.send_chat()

    assert response.json()["code"] == expected_code
    assert await client.get_remaining_ai_uses() == 15
    assert await client.list_records("messages") == []


async def test_invalid_answer_is_retried_once(client, language_model):
    language_model.queue_answers("not JSON", build_answer())

    assert (await client.send_chat()).status_code == 200


async def test_retry_differs_from_the_first_request(client, language_model):
    language_model.queue_answers("not JSON", build_answer())

    await client.send_chat()

    first_request, second_request = language_model.requests
    assert second_request.messages != first_request.messages


async def test_message_can_be_resent_after_an_outage(client, language_model):
    language_model.queue_answers(MODEL_OUTAGE)
    client_id = uuid4()
    await client.send_chat(client_id=client_id)

    response = await client.send_chat(client_id=client_id)

    assert response.json()["aiUsage"]["remaining"] == 14


async def test_answer_after_the_lease_expired_is_discarded(client, language_model, clock):
    language_model.queue_answers(build_answer(build_water_answer()))
    language_model.may_answer.clear()
    request = asyncio.create_task(client.send_chat())
    await language_model.request_received.wait()

    clock.now += LEASE_DURATION
    language_model.may_answer.set()

    assert (await request).status_code == 503
    assert await client.list_records("water") == []


async def test_uncounted_attempts_are_rate_limited(client, language_model):
    attempt_count = min(MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW.values())
    language_model.queue_answers(*[MODEL_OUTAGE] * attempt_count)
    await send_messages(client, attempt_count)

    assert (await client.send_chat()).json()["code"] == "rate_limited"
